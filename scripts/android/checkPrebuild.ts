import assert from 'node:assert/strict';
import { copyFileSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { listBundledFiles } from '../../plugins/withBundledFiles';
import { previewProcessGuard } from '../../plugins/withPreviewProcessGuard';
import { getBundledAssetPath } from '../../src/platform/android/bundledAssetPath';
import { applicationId, flutterEngineHash } from '../../src/platform/payloadLayout';
import { projectRoot } from '../runScript';
import { checkManifest } from './checkManifest';
import { runExpo } from './runExpo';

const expectedGradleProperties = {
  'android.minSdkVersion': '28',
  'android.targetSdkVersion': '28',
  // R8 would rename the members that the engine finds through JNI and reflection.
  'android.enableMinifyInReleaseBuilds': 'false',
  'android.extraMavenRepos': '[{"url":"https://storage.googleapis.com/download.flutter.io"}]',
  'pipit.flutterEngineHash': flutterEngineHash,
  'pipit.payloadDirectory': 'payload',
  'pipit.payloadPartExtension': 'part',
  reactNativeArchitectures: 'arm64-v8a',
};

/** Generates the Android project in `workDirectory`, which leaves a maintainer's own `android/` alone. */
export async function checkPrebuild(workDirectory: string): Promise<void> {
  for (const file of ['app.json', 'package.json']) {
    copyFileSync(path.join(projectRoot, file), path.join(workDirectory, file));
  }
  for (const directory of ['assets', 'modules', 'node_modules', 'plugins']) {
    symlinkSync(path.join(projectRoot, directory), path.join(workDirectory, directory));
  }
  runExpo(['prebuild', '--platform', 'android', '--no-install'], workDirectory);

  const appDirectory = path.join(workDirectory, 'android/app');
  await checkManifest(appDirectory);
  checkGradleProperties(path.join(workDirectory, 'android/gradle.properties'));
  checkBuildScript(appDirectory);
  checkMainApplication(appDirectory);
  checkBundledFiles(appDirectory);
  console.log('Prebuild: the manifest, the Gradle files and the bundled assets are as expected.');
}

function checkGradleProperties(propertiesPath: string): void {
  const entries = AndroidConfig.Properties.parsePropertiesFile(readFileSync(propertiesPath, 'utf8')).flatMap(
    (item) =>
      item.type === 'property' && item.key in expectedGradleProperties ? [[item.key, item.value]] : [],
  );
  assert.deepEqual(Object.fromEntries(entries), expectedGradleProperties);
}

function checkBuildScript(appDirectory: string): void {
  const buildScript = readFileSync(path.join(appDirectory, 'build.gradle'), 'utf8');
  assert(buildScript.includes(`applicationId '${applicationId}'`), `applicationId is not ${applicationId}`);
  for (const script of ['payload.gradle', 'release-check.gradle']) {
    assert(buildScript.includes(`apply from: '${script}'`), `build.gradle does not apply ${script}`);
    assert(existsSync(path.join(appDirectory, script)), `${script} is missing`);
  }
}

function checkMainApplication(appDirectory: string): void {
  const sourcePath = path.join(
    appDirectory,
    'src/main/java',
    ...applicationId.split('.'),
    'MainApplication.kt',
  );
  const source = readFileSync(sourcePath, 'utf8');
  const guardIndex = source.indexOf(previewProcessGuard);
  assert(
    guardIndex >= 0 && guardIndex < source.indexOf('loadReactNative(this)'),
    'MainApplication starts React Native in the :preview process',
  );
}

function checkBundledFiles(appDirectory: string): void {
  const missingFiles = listBundledFiles(projectRoot).filter(
    ({ relativePath }) =>
      !existsSync(path.join(appDirectory, 'src/main/assets', getBundledAssetPath(relativePath))),
  );
  assert.deepEqual(missingFiles, []);
  assert(
    existsSync(path.join(appDirectory, 'src/main/res/drawable-xxhdpi/notification_icon.png')),
    'No notification_icon',
  );
}
