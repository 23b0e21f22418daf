import { existsSync, lstatSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  aapt2Path,
  deviceRootDirectory,
  execPreloadPath,
  payloadDirectories,
  payloadSections,
  payloadToolPaths,
} from '../../src/platform/payloadLayout';

const { prefix, flutter, jdk, androidSdk, ndk, pubCache, gradleUserHome, gradleReadOnlyCache } =
  payloadDirectories;
const engineArtifacts = `${flutter}/bin/cache/artifacts/engine`;
const mavenCache = `${gradleReadOnlyCache}/modules-2/files-2.1`;

/** Files and directories from which `describePayload` takes the versions. */
export const versionSources = {
  flutterVersionFile: `${flutter}/bin/cache/flutter.version.json`,
  jdkReleaseFile: `${jdk}/release`,
  dpkgStatusFile: `${prefix}/var/lib/dpkg/status`,
  sdkPlatforms: `${androidSdk}/platforms`,
  gradleDistributions: `${gradleUserHome}/wrapper/dists`,
  androidGradlePlugins: `${mavenCache}/com.android.tools.build/gradle`,
  kotlinGradlePlugins: `${mavenCache}/org.jetbrains.kotlin/kotlin-gradle-plugin`,
  pubPackages: `${pubCache}/hosted/pub.dev`,
};

export const requiredExecutables = [
  ...Object.values(payloadToolPaths),
  aapt2Path,
  `${prefix}/bin/sh`,
  `${prefix}/bin/setsid`,
  `${prefix}/bin/env`,
  `${jdk}/bin/java`,
  `${androidSdk}/cmdline-tools/latest/bin/apkanalyzer`,
  `${engineArtifacts}/android-arm64-profile/linux-arm64/gen_snapshot`,
  `${engineArtifacts}/android-arm64-release/linux-arm64/gen_snapshot`,
];

export const requiredFiles = [
  execPreloadPath,
  `${prefix}/etc/tls/cert.pem`,
  `${flutter}/bin/cache/flutter_tools.snapshot`,
  `${flutter}/packages/flutter_tools/.dart_tool/package_config.json`,
  `${ndk}/source.properties`,
  versionSources.flutterVersionFile,
  versionSources.jdkReleaseFile,
  versionSources.dpkgStatusFile,
];

/** May be empty. The flutter tool crashes without `dev` and `examples`. */
export const requiredDirectories = [payloadDirectories.temporary, `${flutter}/dev`, `${flutter}/examples`];

export const requiredNonEmptyDirectories = [
  ...payloadSections.flatMap((section) => section.roots),
  `${flutter}/.git`,
  `${androidSdk}/build-tools`,
  `${androidSdk}/licenses`,
  ...['debug', 'profile', 'release'].flatMap((mode) => [
    `${mavenCache}/io.flutter/flutter_embedding_${mode}`,
    `${mavenCache}/io.flutter/arm64_v8a_${mode}`,
  ]),
  versionSources.sdkPlatforms,
  versionSources.gradleDistributions,
  versionSources.androidGradlePlugins,
  versionSources.kotlinGradlePlugins,
  versionSources.pubPackages,
];

/** Returns one message for each problem. */
export function validatePreparedDirectory(preparedDirectory: string): string[] {
  const listProblems = (
    relativePaths: string[],
    expectation: string,
    isValid: (absolutePath: string) => boolean,
  ) =>
    relativePaths
      .filter((relativePath) => !isValid(path.join(preparedDirectory, relativePath)))
      .map((relativePath) => `${relativePath}: expected ${expectation}`);

  return [
    ...listProblems(requiredExecutables, 'an executable file', isExecutable),
    ...listProblems(requiredFiles, 'a file', (filePath) => getStat(filePath) !== undefined),
    ...listProblems(requiredDirectories, 'a directory', isDirectory),
    ...listProblems(
      requiredNonEmptyDirectories,
      'a directory with entries',
      (directory) => isDirectory(directory) && readdirSync(directory).length > 0,
    ),
    ...listProblems(
      [payloadToolPaths.bash],
      `a binary built for the prefix ${deviceRootDirectory}/${prefix}`,
      (bashPath) => !existsSync(bashPath) || readFileSync(bashPath).includes(deviceRootDirectory),
    ),
  ];
}

// Does not follow symlinks, whose absolute targets exist only on a device.
function getStat(absolutePath: string) {
  return lstatSync(absolutePath, { throwIfNoEntry: false });
}

function isExecutable(absolutePath: string): boolean {
  const stat = getStat(absolutePath);
  return stat !== undefined && !stat.isDirectory() && (stat.mode & 0o100) !== 0;
}

function isDirectory(absolutePath: string): boolean {
  return getStat(absolutePath)?.isDirectory() ?? false;
}
