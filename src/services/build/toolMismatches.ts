import minVersion from 'semver/ranges/min-version';
import satisfies from 'semver/functions/satisfies';
import validRange from 'semver/ranges/valid';

import type { FileSystem } from '@/platform/fileSystem';
import type { ToolVersions } from '@/platform/toolchain';

import type { Project } from '../projects/Project';
import {
  findLineNumber,
  type ProjectFile,
  readAppScripts,
  readGradleScript,
  readProjectFile,
} from './androidProject';
import type { BuildDependencies } from './BuildDependencies';
import type { SourceLocation } from './BuildFailure';
import {
  findTermsAfter,
  type GradleNode,
  listAllStatements,
  listTerms,
  parseGradleScript,
} from './gradleSyntax';
import { readProjectPubspec } from './projectPubspec';

export interface ToolMismatch {
  tool: 'dart' | 'gradle' | 'androidGradlePlugin' | 'compileSdk' | 'ndk';
  requiredVersion: string;
  bundledVersion: string;
  location: SourceLocation;
}

type Requirement = Pick<ToolMismatch, 'requiredVersion' | 'location'>;

const PLUGIN_COORDINATE_PREFIX = 'com.android.tools.build:gradle:';

/** The tool versions that the project names literally and the toolchain does not have. */
export async function findToolMismatches(
  dependencies: BuildDependencies,
  project: Project,
): Promise<ToolMismatch[]> {
  const { toolchain, fileSystem } = dependencies.platform;
  const [payload, result] = await Promise.all([
    toolchain.getPayloadStatus(),
    readProjectPubspec(dependencies, project),
  ]);
  const bundled = (payload.installed ?? payload.bundled)?.toolVersions;
  if (!bundled) return [];
  return [
    ...(result.error ? [] : findDartMismatch(result.text, result.pubspec.sdkConstraint, bundled.dart)),
    ...(await findAndroidToolMismatches(fileSystem, project, bundled)),
  ];
}

async function findAndroidToolMismatches(
  fileSystem: FileSystem,
  project: Project,
  bundled: ToolVersions,
): Promise<ToolMismatch[]> {
  const [wrapper, settings, rootScript, appScripts] = await Promise.all([
    readProjectFile(fileSystem, project, 'android/gradle/wrapper/gradle-wrapper.properties'),
    readGradleScript(fileSystem, project, 'android/settings.gradle'),
    readGradleScript(fileSystem, project, 'android/build.gradle'),
    readAppScripts(fileSystem, project),
  ]);
  const rootScripts = [settings, rootScript].filter((script) => script !== null);
  return [
    ...findVersionMismatch('gradle', wrapper ? findWrapperVersion(wrapper) : undefined, [bundled.gradle]),
    ...findVersionMismatch('androidGradlePlugin', findVersion(rootScripts, readPluginVersion), [
      bundled.androidGradlePlugin,
    ]),
    ...findVersionMismatch(
      'compileSdk',
      findVersion(appScripts, readCompileSdk),
      bundled.compileSdks.map(String),
    ),
    ...findVersionMismatch('ndk', findVersion(appScripts, readNdkVersion), [bundled.ndk]),
  ];
}

function findDartMismatch(
  pubspecText: string,
  sdkConstraint: string | null,
  bundledVersion: string,
): ToolMismatch[] {
  if (sdkConstraint === null || !validRange(sdkConstraint)) return [];
  // Dart 3 reads the upper bound <3.0.0 as <4.0.0 when the lower bound has null safety.
  const isNullSafe = (minVersion(sdkConstraint)?.compare('2.12.0-0') ?? -1) >= 0;
  const range = isNullSafe
    ? sdkConstraint.replace(/<\s*3\.0\.0/, '<4.0.0').replace(/^\^2\./, '<4.0.0 >=2.')
    : sdkConstraint;
  if (satisfies(bundledVersion, range)) return [];
  const location = {
    path: 'pubspec.yaml',
    lineNumber: findLineNumber(pubspecText, /^[ \t]+sdk:(?!\s*flutter)/m),
  };
  return [{ tool: 'dart', requiredVersion: sdkConstraint, bundledVersion, location }];
}

function findVersionMismatch(
  tool: ToolMismatch['tool'],
  requirement: Requirement | undefined,
  bundledVersions: string[],
) {
  if (!requirement || bundledVersions.includes(requirement.requiredVersion)) return [];
  return [{ tool, ...requirement, bundledVersion: bundledVersions.join(', ') }];
}

function findWrapperVersion({ path, text }: ProjectFile): Requirement | undefined {
  const pattern = /^distributionUrl.*\/gradle-(.+)-(?:all|bin)\.zip/m;
  const requiredVersion = pattern.exec(text)?.[1];
  if (requiredVersion === undefined) return undefined;
  return { requiredVersion, location: { path, lineNumber: findLineNumber(text, pattern) } };
}

function findVersion(
  scripts: ProjectFile[],
  readVersion: (statement: GradleNode[]) => string | undefined,
): Requirement | undefined {
  for (const { path, text } of scripts) {
    for (const statement of listAllStatements(parseGradleScript(text))) {
      const requiredVersion = readVersion(statement);
      if (requiredVersion !== undefined && /^\d/.test(requiredVersion)) {
        return { requiredVersion, location: { path, lineNumber: statement[0]?.lineNumber ?? 1 } };
      }
    }
  }
  return undefined;
}

function readPluginVersion(statement: GradleNode[]): string | undefined {
  const texts = listTerms(statement).map(({ text }) => text);
  if (texts.includes('com.android.application')) return findTermsAfter(statement, ['version'])?.[0]?.text;
  return texts
    .find((text) => text.startsWith(PLUGIN_COORDINATE_PREFIX))
    ?.slice(PLUGIN_COORDINATE_PREFIX.length);
}

function readCompileSdk(statement: GradleNode[]): string | undefined {
  return findTermsAfter(statement, ['compileSdk', 'compileSdkVersion'])?.[0]?.text.replace('android-', '');
}

function readNdkVersion(statement: GradleNode[]): string | undefined {
  return findTermsAfter(statement, ['ndkVersion'])?.[0]?.text;
}
