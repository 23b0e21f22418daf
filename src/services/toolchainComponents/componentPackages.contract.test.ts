import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { installPackages } from './componentPackages';

const PUBSPEC = 'name: demo_app\nenvironment:\n  sdk: ^3.4.0\ndependencies:\n  sqflite: any\n';

async function listCachedNames({ packages }: TestApp): Promise<string[]> {
  return (await packages.cache.listPackages()).map(({ name }) => name);
}

async function resolveProjectOffline(app: TestApp) {
  app.system.setConditions({ isOnline: false });
  const project = await createProjectWithFiles(app, { 'pubspec.yaml': PUBSPEC });
  const result = await app.packages.withPackageLock(project, () => app.packages.resolvePackages(project, {}));
  // A resolution is followed by an automatic check of the project, which also holds the lock.
  await app.packages.withPackageLock(project, () => Promise.resolve());
  return result;
}

test('the common plugins resolve offline once they are installed', async () => {
  const app = await createTestApp();

  await app.components.installComponent('commonPlugins');

  expect(await resolveProjectOffline(app)).toMatchObject({ status: 'resolved' });
});

test('removal keeps the packages that a project uses', async () => {
  const app = await createTestApp();
  await app.components.installComponent('commonPlugins');
  await resolveProjectOffline(app);

  await app.components.removeComponent('commonPlugins');

  expect(await listCachedNames(app)).toContain('sqflite');
  expect(await listCachedNames(app)).not.toContain('image_picker');
});

test('a component is absent after its packages were removed from the cache', async () => {
  const app = await createTestApp();
  await app.components.installComponent('codeGeneration');

  await app.packages.cache.removeUnusedPackages();

  expect((await app.restartApp()).components.isInstalled('codeGeneration')).toBe(false);
});

test('installation rejects a package whose checksum differs from the catalog', async () => {
  const app = await createTestApp();
  const packages = [{ name: 'http', version: '1.6.0', sha256: '0'.repeat(64) }];

  await expect(installPackages(app, packages, new AbortController().signal)).rejects.toMatchObject({
    code: 'checksumMismatch',
  });
});
