import { createTestApp } from '@dev/testing/createTestApp';
import { cachePackages, createLockText } from '@dev/testing/testPackages';
import { createProjectWithFiles } from '@dev/testing/testProjects';

test.each([
  ['a locked version that is cached', 'http: ^1.0.0', ['http-1.6.0'], ['http-1.6.0'], []],
  ['a locked version that left the cache', 'http: ^1.0.0', ['http-1.6.0'], ['http-1.2.2'], ['http']],
  [
    'a transitive version that left the cache',
    'http: any',
    ['http-1.6.0', 'async-2.13.1'],
    ['http-1.6.0'],
    ['async'],
  ],
  ['a new dependency with a cached version', 'http: ^1.0.0', [], ['http-1.2.2'], []],
  ['a new dependency whose cached version is too old', 'http: ^1.5.0', [], ['http-1.2.2'], ['http']],
  ['a raised constraint that a cached version meets', 'http: ^1.5.0', ['http-1.2.2'], ['http-1.6.0'], []],
  ['a path dependency', 'local: { path: ../local }', [], [], []],
])('%s', async (_, dependency, lockedIds, cachedIds, expected) => {
  const app = await createTestApp();
  await cachePackages(app, cachedIds);
  const project = await createProjectWithFiles(app, {
    'pubspec.yaml': `name: app\ndependencies:\n  ${dependency}\n`,
    'pubspec.lock': createLockText(app, lockedIds, 'transitive'),
  });

  expect((await app.packages.getPackageAvailability(project)).missingPackageNames).toEqual(expected);
});

test('a dependency that was removed from the manifest is not missing', async () => {
  const app = await createTestApp();
  const project = await createProjectWithFiles(app, {
    'pubspec.yaml': 'name: app\n',
    'pubspec.lock': createLockText(app, ['http-1.6.0']),
  });

  expect((await app.packages.getPackageAvailability(project)).missingPackageNames).toEqual([]);
});
