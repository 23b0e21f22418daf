import { join, resolve } from 'pathe';

import { isInsideDirectory } from '../core/files';
import { formatBuildCommand, getBuildArgs, getDebugSigningArgs } from './buildCommand';
import type { BuildContext } from './BuildContext';
import { BuildFailedError } from './BuildFailure';
import { getWorkDirectory } from './BuildRecord';
import { classifyBuildFailure } from './classifyBuildFailure';
import {
  configureGradleHome,
  getGradleSettings,
  type GradleSettings,
  killGradleDaemon,
  prepareGradleRun,
} from './gradleHome';
import { isKeyPropertiesMissing } from './keyProperties';
import { OutputDigest } from './OutputDigest';

export const OUTPUTS_DIRECTORY = 'build/app/outputs';
const BUILT_LINE_PATTERN = /^✓ Built (.+?)(?: \([\d.]+MB\))?$/m;
/** Some file systems round modification times down to two seconds. */
const MODIFICATION_TIME_TOLERANCE_MS = 2000;

/** Runs `flutter build` and returns the path of the fresh, debug-signed file that it reports. */
export async function compileArtifact(context: BuildContext): Promise<string> {
  const { platform, project, record, analysis, log } = context;
  const settings = getGradleSettings(await platform.toolchain.getDeviceInfo(), record.heapMb);
  await configureGradleHome(platform, settings);
  // flutter reports whatever file has the expected name, even one from an earlier build.
  await platform.fileSystem.remove(join(project.appDirectory, OUTPUTS_DIRECTORY));
  log.writeLine(`$ ${formatBuildCommand(record)}`);
  log.writeLine(`Gradle heap: ${settings.heapMb} MB, workers: ${settings.workerCount}`);

  const startedAtMs = Date.now();
  const resumeAnalysis = settings.isLowMemory ? await analysis.pauseAnalysis() : undefined;
  try {
    const { exitCode, output } = await runFlutterBuild(context, settings);
    if (exitCode !== 0) throw await createFailure(context, { exitCode, output, heapMb: settings.heapMb });
    return await findFreshOutput(context, output, startedAtMs);
  } catch (error) {
    if (shouldKillDaemon(error)) await killGradleDaemon(platform, getWorkDirectory(record));
    throw error;
  } finally {
    resumeAnalysis?.();
  }
}

async function runFlutterBuild(context: BuildContext, { isLowMemory }: GradleSettings) {
  const { platform, processes, network, signing, project, record, log, signal } = context;
  const digest = new OutputDigest();
  const handle = await processes.startProcess({
    tool: 'flutter',
    args: [
      ...getBuildArgs(record),
      ...getDebugSigningArgs(await signing.getDebugKey()),
      ...(isLowMemory ? ['--no-android-gradle-daemon'] : []),
    ],
    workingDirectory: project.appDirectory,
    environment: await prepareGradleRun(platform, getWorkDirectory(record), { isOnline: network.isOnline() }),
    signal,
    onOutput: (stream, text) => {
      digest.addChunk(stream, text);
      log.writeChunk(stream, text);
    },
  });
  await handle.closeStdin();
  return { exitCode: await handle.waitForExit(), output: digest.getText() };
}

async function createFailure(
  { platform, project, record }: BuildContext,
  run: { exitCode: number; output: string; heapMb: number },
): Promise<BuildFailedError> {
  return new BuildFailedError(
    classifyBuildFailure({
      ...run,
      appDirectory: project.appDirectory,
      flavor: record.flavor,
      isKeyPropertiesMissing: await isKeyPropertiesMissing(platform.fileSystem, project),
    }),
  );
}

/** After an ordinary failure the daemon is idle and stays warm. Otherwise it may be busy or out of memory. */
function shouldKillDaemon(error: unknown): boolean {
  if (!(error instanceof BuildFailedError)) return true;
  return ['outOfMemory', 'killedByAndroid', 'invalidOutput'].includes(error.failure.kind);
}

async function findFreshOutput({ platform, project }: BuildContext, output: string, startedAtMs: number) {
  // flutter exits with code 0 on SIGTERM, so the "Built" line is required too.
  const builtPath = BUILT_LINE_PATTERN.exec(output)?.[1];
  const path = resolve(project.appDirectory, builtPath ?? '');
  const stat = isInsideDirectory(project.rootDirectory, path)
    ? await platform.fileSystem.getStat(path)
    : null;
  if (stat?.kind !== 'file') throw new BuildFailedError({ kind: 'invalidOutput', problem: 'missing' });
  if (stat.modifiedAtMs < startedAtMs - MODIFICATION_TIME_TOLERANCE_MS) {
    throw new BuildFailedError({ kind: 'invalidOutput', problem: 'stale' });
  }
  return path;
}
