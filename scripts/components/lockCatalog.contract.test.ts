import { type Component, listPinnedPackages } from '@/services/toolchainComponents/catalog';
import { createTestApp, type TestApp } from '@dev/testing/createTestApp';

import { lockCatalog } from './lockCatalog';

/** Locks the components of the fixture catalog that have `kind`, starting from no lock. */
function lockFixtures({ components, platform, system }: TestApp, kind: Component['kind']) {
  const catalog = components.catalog.filter((component) => component.kind === kind);
  return lockCatalog(
    catalog.map((component) => ({ ...component, lock: null })),
    {
      registryUrl: platform.config.registryUrl,
      workingDirectory: system.directory,
      environment: platform.toolchain.layout.environment as NodeJS.ProcessEnv,
    },
  );
}

test('measures the size and checksum of each archive', async () => {
  const app = await createTestApp();

  const catalog = await lockFixtures(app, 'archive');

  expect(catalog).toEqual(app.components.catalog.filter(({ kind }) => kind === 'archive'));
});

test('pins the transitive dependencies of the packages', async () => {
  const catalog = await lockFixtures(await createTestApp(), 'packages');

  const names = catalog.flatMap(listPinnedPackages).map(({ name }) => name);

  expect(names).toEqual(expect.arrayContaining(['http', 'http_parser', 'sqflite_android', 'build']));
});

test('names the URL when a download stops', async () => {
  const app = await createTestApp({ downloadMode: 'interrupted' });

  await expect(lockFixtures(app, 'archive')).rejects.toThrow(/^Cannot download http:.*debugEngine\.zip/);
});
