import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp } from '@dev/testing/createTestApp';
import { createProjectWithFiles } from '@dev/testing/testProjects';

import { clearBuildCaches, measureStorageUsage } from './storageUsage';

const FILES = {
  'lib/build/page.dart': 'a'.repeat(10),
  'build/app/output.apk': 'b'.repeat(200),
  '.dart_tool/flutter_build/app.dill': 'c'.repeat(3000),
};

test('counts build caches apart from the projects', async () => {
  const app = await createTestApp();
  await createProjectWithFiles(app, FILES);

  const { bytesByCategory } = await measureStorageUsage(app);

  expect(bytesByCategory).toMatchObject({ projects: 10, buildCaches: 3200, packages: 0 });
});

test('clearBuildCaches removes the caches and keeps source in a directory named build', async () => {
  const app = await createTestApp();
  const { rootDirectory } = await createProjectWithFiles(app, FILES);

  await clearBuildCaches(app);

  expect(Object.keys(FILES).filter((path) => existsSync(join(rootDirectory, path)))).toEqual([
    'lib/build/page.dart',
  ]);
});

test('clearBuildCaches refuses while a build is active', async () => {
  const app = await createTestApp();
  jest.spyOn(app.builds, 'hasActiveBuild').mockReturnValue(true);

  await expect(clearBuildCaches(app)).rejects.toMatchObject({ code: 'cachesInUse' });
});
