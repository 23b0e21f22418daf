import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { cachePackages, createLockText } from '@dev/testing/testPackages';
import { createProjectWithFiles, writeProjectFiles } from '@dev/testing/testProjects';

import { getHostDirectoryName } from './cacheLayout';
import { getPackageRole } from './PubCache';

async function createFixture(cachedIds: string[], lockedIds: string[], dependency?: string) {
  const app = await createTestApp();
  await cachePackages(app, cachedIds);
  const project = await createProjectWithFiles(app, {
    'pubspec.lock': createLockText(app, lockedIds, dependency),
  });
  return { app, project, cache: app.packages.cache };
}

async function findPackage({ packages }: TestApp, packageId: string) {
  const cached = (await packages.cache.listPackages()).find(({ cacheId }) =>
    cacheId.endsWith(`/${packageId}`),
  );
  if (!cached) throw new Error(`The cache has no ${packageId}`);
  return cached;
}

async function listPackageIds({ packages }: TestApp) {
  return (await packages.cache.listPackages()).map(({ name, version }) => `${name}-${version}`);
}

const BUNDLED_IDS = ['cupertino_icons-1.0.8', 'flutter_lints-6.0.0'];

test.each([
  ['https://pub.dev', 'pub.dev'],
  ['https://pub.dartlang.org', 'pub.dev'],
  ['http://127.0.0.1:8181', 'localhost%588181'],
  ['https://a.test/dart/', 'a.test%47dart%47'],
])('the cache directory of %s is %s', (url, expected) => {
  expect(getHostDirectoryName(url)).toBe(expected);
});

test('lists versions by name, newest first', async () => {
  const { app } = await createFixture(['http-0.13.6', 'provider-6.1.5+1', 'http-1.6.0'], []);

  expect(await listPackageIds(app)).toEqual([
    ...BUNDLED_IDS,
    'http-1.6.0',
    'http-0.13.6',
    'provider-6.1.5+1',
  ]);
});

test("finds a use in the lock file of a pub workspace's root", async () => {
  const { app, project } = await createFixture(['http-1.6.0'], []);
  const rootDirectory = `${app.directories.staging}/workspace`;
  await writeProjectFiles(
    app,
    { rootDirectory },
    {
      'pubspec.yaml': 'name: root\nworkspace: [apps/mobile]\n',
      'pubspec.lock': createLockText(app, ['http-1.6.0']),
      'apps/mobile/pubspec.yaml': 'name: mobile\nresolution: workspace\n',
    },
  );
  await app.projects.addProject(rootDirectory, {
    ...project,
    name: 'workspace',
    appSubdirectory: 'apps/mobile',
  });

  expect((await findPackage(app, 'http-1.6.0')).uses).toMatchObject([{ projectName: 'workspace' }]);
});

test.each([
  ['http-1.6.0', 'direct main', 'runtime'],
  ['mocktail-1.0.4', 'direct dev', 'dev'],
  ['sqflite-2.4.2', 'direct main', 'plugin'],
  ['freezed-3.2.3', 'direct dev', 'codegen'],
])('%s as a %s dependency has the role %s', async (packageId, dependency, expected) => {
  const { app, cache } = await createFixture([packageId], [packageId], dependency);
  const cached = await findPackage(app, packageId);

  const measurement = (await cache.measurePackages([cached])).get(cached.cacheId);

  expect(measurement && getPackageRole(cached, measurement)).toBe(expected);
});

test('measures each version only once', async () => {
  const { app, cache } = await createFixture(['http-1.6.0'], []);
  const firstMeasurements = await cache.measurePackages(await cache.listPackages());
  const getTotalSize = jest.spyOn(app.platform.fileSystem, 'getTotalSize');

  expect(await cache.measurePackages(await cache.listPackages())).toEqual(firstMeasurements);
  expect(getTotalSize).not.toHaveBeenCalled();
});

test('removeUnusedPackages keeps used and bundled versions', async () => {
  const { app, cache } = await createFixture(['http-1.2.2', 'http-1.6.0'], ['http-1.2.2']);

  await cache.removeUnusedPackages();

  expect(await listPackageIds(app)).toEqual([...BUNDLED_IDS, 'http-1.2.2']);
});

test('removePackage removes a version that is in use', async () => {
  const { app, cache } = await createFixture(['http-1.6.0'], ['http-1.6.0']);

  await cache.removePackage((await findPackage(app, 'http-1.6.0')).cacheId);

  expect(await listPackageIds(app)).toEqual(BUNDLED_IDS);
});

test('removePackage works on a full disk', async () => {
  const { app, cache } = await createFixture(['http-1.6.0'], []);
  app.system.setConditions({ isDiskFull: true });

  await cache.removePackage((await findPackage(app, 'http-1.6.0')).cacheId);

  expect(await listPackageIds(app)).toEqual(BUNDLED_IDS);
});

test('removePackage refuses a version that the templates need', async () => {
  const { app, cache } = await createFixture([], []);
  const { cacheId } = await findPackage(app, 'flutter_lints-6.0.0');

  await expect(cache.removePackage(cacheId)).rejects.toMatchObject({ code: 'protectedPackage' });
});

test('refuses a removal during a build', async () => {
  const { app, project, cache } = await createFixture(['http-1.6.0'], []);

  const removal = app.packages.withPackageLock(project, () => cache.removeUnusedPackages());

  await expect(removal).rejects.toMatchObject({ code: 'cacheBusy' });
});
