import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import packageJson from '../../package.json';
import { projectRoot } from '../runScript';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

const manifestPath = 'src/main/AndroidManifest.xml';
const toolchainModuleDirectory = path.join(projectRoot, 'modules/toolchain/android');

const expectedPermissions = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
];

const requiredConfigChanges = ['orientation', 'screenSize', 'smallestScreenSize', 'screenLayout', 'density'];

export async function checkManifest(appDirectory: string): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(appDirectory, manifestPath));
  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], undefined);
  assert.equal(application['android:networkSecurityConfig'], '@xml/network_security_config');

  const configChanges = getMainActivityOrThrow(manifest).$['android:configChanges']?.split('|') ?? [];
  assert.deepEqual(
    requiredConfigChanges.filter((change) => !configChanges.includes(change)),
    [],
  );

  await checkPermissions(manifest);
  checkCleartextDomains(appDirectory);
  await checkEngineProcess();
}

// Merges the manifests of the npm libraries as Gradle does. Those of Maven libraries are out of reach.
async function checkPermissions(appManifest: AndroidConfig.Manifest.AndroidManifest): Promise<void> {
  const libraryManifestPaths = Object.keys(packageJson.dependencies)
    .map((name) => path.join(projectRoot, 'node_modules', name, 'android'))
    .concat(toolchainModuleDirectory)
    .map((directory) => path.join(directory, manifestPath))
    .filter((file) => existsSync(file));
  const manifests = [appManifest, ...(await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync)))];
  const declarations = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $ }) => $);

  const removed = declarations
    .filter((entry) => entry['tools:node'] === 'remove')
    .map((entry) => entry['android:name']);
  const requested = declarations
    .map((entry) => entry['android:name'])
    .filter((name) => !removed.includes(name));
  assert.deepEqual([...new Set(requested)].sort(), expectedPermissions);
  assert(
    removed.includes('android.permission.REQUEST_INSTALL_PACKAGES'),
    'REQUEST_INSTALL_PACKAGES is not blocked',
  );
}

function checkCleartextDomains(appDirectory: string): void {
  const config = readFileSync(
    path.join(appDirectory, 'src/main/res/xml/network_security_config.xml'),
    'utf8',
  );
  assert.match(config, /<base-config cleartextTrafficPermitted="false"/);
  assert.deepEqual(
    [...config.matchAll(/>([^<>]+)<\/domain>/g)].map((match) => match[1]),
    ['127.0.0.1', 'localhost'],
  );
}

async function checkEngineProcess(): Promise<void> {
  const manifest = await readAndroidManifestAsync(path.join(toolchainModuleDirectory, manifestPath));
  const services = manifest.manifest.application?.[0]?.service ?? [];
  assert.deepEqual(services.find(({ $ }) => $['android:name'].endsWith('.EngineService'))?.$, {
    'android:name': 'dev.pipit.toolchain.engine.EngineService',
    'android:exported': 'false',
    'android:process': ':preview',
  });
}
