import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { parseFlavors } from '@/services/build/flavors';

import type { DeviceConditions } from '../../../device/conditions';
import { ToolExit } from '../commandLine';
import { findDartErrors } from './findDartErrors';
import { formatDartFailure, formatGradleFailure, getFailureOutputs } from './gradleFailures';

const TASK_NAMES = [
  'pre%Build',
  'generate%ResValues',
  'check%AarMetadata',
  'compileFlutterBuild%',
  'map%SourceSetPaths',
  'merge%Resources',
  'process%Manifest',
  'compile%Kotlin',
  'dexBuilder%',
  'merge%JniLibFolders',
  'strip%DebugSymbols',
  'package%',
];
const OUTPUT_STEP_COUNT = 10 * TASK_NAMES.length;

interface GradleTask {
  name: string;
  /** The capitalized flavor and mode, such as `StagingRelease`. */
  variantName: string;
  flavor: string | undefined;
}

export function readAppScript(): string {
  const paths = ['android/app/build.gradle.kts', 'android/app/build.gradle'];
  const path = paths.find((candidate) => existsSync(candidate));
  if (!path) throw new ToolExit('[!] Your app is using an unsupported Gradle project.');
  return readFileSync(path, 'utf8');
}

/** Prints what Gradle would, for as long as the conditions say, and throws when the task fails. */
export async function runGradleTask(task: GradleTask, conditions: DeviceConditions): Promise<void> {
  const startedAtMs = Date.now();
  const status = `Running Gradle task '${task.name}'...`.padEnd(64);
  console.log(status);
  const configurationFailure = findConfigurationFailure(task);
  if (!configurationFailure) await printProgress(task, conditions);
  const failure = configurationFailure ?? findExecutionFailure(conditions);
  console.log(`${status}${((Date.now() - startedAtMs) / 1000).toFixed(1).padStart(7)}s`);
  if (failure) throw new ToolExit(`${failure}\nGradle task ${task.name} failed with exit code 1`);
}

function findConfigurationFailure({ name, flavor }: GradleTask): string | undefined {
  const script = readAppScript();
  if (script.includes('key.properties') && !existsSync('android/key.properties')) {
    const where = `Build file '${resolve('android/app/build.gradle.kts')}' line: 1`;
    return formatGradleFailure('null cannot be cast to non-null type kotlin.String', where);
  }
  if (flavor !== undefined && !parseFlavors([script]).includes(flavor)) {
    return formatGradleFailure(`Task '${name}' not found in root project 'android' and its subprojects.`);
  }
  return undefined;
}

function findExecutionFailure({ buildFailure }: DeviceConditions): string | undefined {
  const dartErrors = findDartErrors();
  if (dartErrors.length > 0) return formatDartFailure(dartErrors.join('\n'));
  const outputs: Record<string, string> = getFailureOutputs(process.cwd());
  return buildFailure === null ? undefined : outputs[buildFailure];
}

async function printProgress({ variantName }: GradleTask, conditions: DeviceConditions): Promise<void> {
  const { buildDurationMs, buildLogLineCount } = conditions;
  const startedAtMs = Date.now();
  let printedLineCount = 0;
  for (let step = 1; step <= OUTPUT_STEP_COUNT; step++) {
    const remainingMs = startedAtMs + (buildDurationMs * step) / OUTPUT_STEP_COUNT - Date.now();
    if (remainingMs > 0) await delay(remainingMs);
    let text = '';
    while (printedLineCount < (buildLogLineCount * step) / OUTPUT_STEP_COUNT) {
      text += `Transforming library-${++printedLineCount}.aar with DexingWithClasspathTransform for arm64-v8a\n`;
    }
    const taskName = TASK_NAMES[(step - 1) / 10];
    if (taskName && process.env.PIPIT_BUILD_DIRECTORY)
      text += `> Task :app:${taskName.replace('%', variantName)}\n`;
    if (!process.stdout.write(text)) await once(process.stdout, 'drain');
  }
}
