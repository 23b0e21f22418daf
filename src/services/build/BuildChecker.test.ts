import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';
import {
  corruptKeyPassword,
  createBuildOptions,
  createTestKey,
  FLAVORS_SCRIPT,
  insertTestBuild,
} from '@dev/testing/testBuilds';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import type { BuildOptions } from './BuildOptions';

const PUBSPEC = 'name: demo_app\nversion: 1.2.0+7 # shipped\nenvironment:\n  sdk: ^3.10.0\n';
const HTTP_PUBSPEC = `${PUBSPEC}dependencies:\n  http: ^1.0.0\n`;
const APP_SCRIPT_PATH = 'android/app/build.gradle';
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const PERMISSION = '<uses-permission android:name="android.permission.INTERNET"/>';
const RELEASE = { mode: 'release' } as const;

async function createFixture(files: Record<string, string> = {}) {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, { 'pubspec.yaml': PUBSPEC, ...files });
  async function listProblems(changes: Partial<BuildOptions> = {}) {
    const checks = await app.builds.checker.checkProject(project, createBuildOptions(changes));
    return checks.filter(({ severity }) => severity !== 'passed');
  }
  return { app, project, listProblems };
}

test('finds no problem in a plain project', async () => {
  const { listProblems } = await createFixture();

  expect(await listProblems()).toEqual([]);
});

test('blocks a release without a key', async () => {
  const { app } = await createFixture();

  expect(await app.builds.checker.checkKey({ mode: 'release', signingKeyId: null })).toEqual([
    { severity: 'blocking', kind: 'keyUnusable', problem: 'notSelected' },
  ]);
});

test('blocks a key that does not unlock', async () => {
  const { app } = await createFixture();
  const key = await createTestKey(app);
  await corruptKeyPassword(app, key);

  expect(await app.builds.checker.checkKey({ mode: 'debug', signingKeyId: key.id })).toMatchObject([
    { problem: 'locked' },
  ]);
});

test('blocks on low storage, with the shortfall', async () => {
  const { app, listProblems } = await createFixture();
  app.system.setConditions({ freeBytes: 1_000_000_000 });

  expect(await listProblems()).toEqual([
    { severity: 'blocking', kind: 'insufficientStorage', shortfallBytes: 500_000_000 },
  ]);
});

test('blocks an invalid pubspec', async () => {
  const { listProblems } = await createFixture({ 'pubspec.yaml': 'name: [' });

  expect(await listProblems()).toMatchObject([{ severity: 'blocking', kind: 'invalidPubspec' }]);
});

test.each([
  ["apply from: 'flavors.gradle'", 'android/app/flavors.gradle'],
  ['apply(from = "$rootDir/flavors.gradle.kts")', 'android/flavors.gradle.kts'],
  ['apply { from("../flavors.gradle") }', 'android/flavors.gradle'],
])('requires a flavor that %s defines', async (statement, path) => {
  const { listProblems } = await createFixture({ [APP_SCRIPT_PATH]: statement, [path]: FLAVORS_SCRIPT });

  expect(await listProblems()).toEqual([{ severity: 'blocking', kind: 'flavorRequired' }]);
});

test.each([
  ['dart', '^3.99.0', 'pubspec.yaml', 'name: a\nenvironment:\n  sdk: ^3.99.0\n', 3],
  [
    'gradle',
    '8.3',
    'android/gradle/wrapper/gradle-wrapper.properties',
    '#\r\ndistributionUrl=https\\://a/gradle-8.3-all.zip\r\n',
    2,
  ],
  [
    'androidGradlePlugin',
    '8.1.0',
    'android/settings.gradle',
    'plugins {\n  id "com.android.application" version "8.1.0" apply false\n}',
    2,
  ],
  [
    'androidGradlePlugin',
    '7.3.0',
    'android/build.gradle',
    "dependencies {\n  classpath 'com.android.tools.build:gradle:7.3.0'\n}",
    2,
  ],
  ['compileSdk', '34', APP_SCRIPT_PATH, 'android {\n  // compileSdk 30\n  compileSdkVersion 34\n}', 3],
  ['ndk', '27.0.12077973', APP_SCRIPT_PATH, 'android {\n  ndkVersion = "27.0.12077973"\n}', 2],
])('warns that the project needs %s %s', async (tool, requiredVersion, path, text, lineNumber) => {
  const { listProblems } = await createFixture({ [path]: text });

  expect(await listProblems()).toMatchObject([
    { kind: 'toolMismatch', tool, requiredVersion, location: { path, lineNumber } },
  ]);
});

test('accepts a null-safe Dart 2 constraint, as Dart 3 does', async () => {
  const { listProblems } = await createFixture({
    'pubspec.yaml': "name: a\nenvironment:\n  sdk: '>=2.17.0 <3.0.0'\n",
  });

  expect(await listProblems()).toEqual([]);
});

test.each([
  ['warns when it is absent', '', ['internetPermissionMissing']],
  ['warns when it is commented out', `<!-- ${PERMISSION} -->`, ['internetPermissionMissing']],
  ['passes when it is granted', PERMISSION, []],
])('INTERNET in a release that uses http: %s', async (_, permission, expectedKinds) => {
  const manifest = `<manifest>${permission}<application/></manifest>`;
  const { listProblems } = await createFixture({ 'pubspec.yaml': HTTP_PUBSPEC, [MANIFEST_PATH]: manifest });

  expect((await listProblems(RELEASE)).map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('names the packages that are missing offline', async () => {
  const { app, listProblems } = await createFixture({ 'pubspec.yaml': HTTP_PUBSPEC });
  app.system.setConditions({ isOnline: false });

  expect(await listProblems()).toMatchObject([{ kind: 'packagesMissing', packageNames: ['http'] }]);
});

test('offers a build number above every used one', async () => {
  const { app, project, listProblems } = await createFixture();
  await insertTestBuild(app, project, { ...RELEASE, versionCode: 7 });
  await insertTestBuild(app, project, { ...RELEASE, versionCode: 9 });

  expect(await listProblems(RELEASE)).toMatchObject([{ kind: 'versionCodeUsed', nextVersionCode: 10 }]);
});

test.each([{ format: 'aab' }, { flavor: 'staging' }, { status: 'failed' }, { mode: 'debug' }] as const)(
  'does not count the build number of a build with %j',
  async (changes) => {
    const { app, project, listProblems } = await createFixture();
    await insertTestBuild(app, project, { ...RELEASE, versionCode: 7, ...changes });

    expect(await listProblems(RELEASE)).toEqual([]);
  },
);

test('changes only the build number in the pubspec', async () => {
  const { app, project } = await createFixture();

  await app.builds.setVersionCode(project, 8);

  expect(readFileSync(join(project.appDirectory, 'pubspec.yaml'), 'utf8')).toBe(PUBSPEC.replace('+7', '+8'));
});

test("warns when the key differs from the previous build's", async () => {
  const { app, project, listProblems } = await createFixture();
  const key = await createTestKey(app);
  await insertTestBuild(app, project, { signingKeyId: key.id, keyAlias: key.alias, keySha256: key.sha256 });

  expect(await listProblems()).toMatchObject([
    { kind: 'keyChanged', previousKeyId: key.id, previousAlias: 'upload' },
  ]);
});

test('counts analysis errors and points at the first', async () => {
  const { app, project } = await createFixture();
  const problem = {
    path: join(project.appDirectory, 'lib/a.dart'),
    columnNumber: 1,
    message: 'Bad',
    code: null,
  };
  jest.spyOn(app.analysis, 'getProblems').mockResolvedValue([
    { ...problem, severity: 'warning', lineNumber: 1 },
    { ...problem, severity: 'error', lineNumber: 2 },
  ]);

  expect(await app.builds.checker.checkAnalysis(project)).toMatchObject([
    { kind: 'analysisErrors', errorCount: 1, location: { path: 'lib/a.dart', lineNumber: 2 } },
  ]);
});
