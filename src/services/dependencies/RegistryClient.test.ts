import { createServer } from 'node:http';

import { listenOnLoopback } from '@dev/host/listenOnLoopback';
import { createTestApp } from '@dev/testing/createTestApp';

import { RegistryClient } from './RegistryClient';

const OFFLINE_ERROR = { code: 'offline', parameters: { resource: 'http' } };

test('lists the packages that match a query', async () => {
  const { packages } = await createTestApp();

  expect(await packages.registry.searchPackages('http_p')).toEqual(['http_parser', 'http_legacy_adapter']);
});

test('reads the latest version and the description of a package', async () => {
  const { packages } = await createTestApp();

  expect(await packages.registry.getPackage('sqflite')).toMatchObject({
    latestVersion: '2.4.2',
    description: 'SQLite for Flutter.',
    isPlugin: true,
  });
});

test('rejects with packageNotFound for an unknown name', async () => {
  const { packages } = await createTestApp();

  await expect(packages.registry.getPackage('unknown')).rejects.toMatchObject({ code: 'packageNotFound' });
});

test.each([
  { isOnline: false },
  { registryMode: 'serverError' as const },
  { registryMode: 'timeout' as const },
])('rejects with offline under %j', async (conditions) => {
  const { platform, network } = await createTestApp(conditions);
  const registry = new RegistryClient(platform.config.registryUrl, network, 200);

  await expect(registry.searchPackages('http')).rejects.toMatchObject(OFFLINE_ERROR);
});

test('rejects with offline when a captive portal answers', async () => {
  const portal = await listenOnLoopback(createServer((_, response) => response.end('<h1>Sign in</h1>')));
  const registry = new RegistryClient(portal.url, { assertOnline: jest.fn() });

  await expect(registry.getPackage('http').finally(portal.close)).rejects.toMatchObject(OFFLINE_ERROR);
});

test('rejects with cancelled after an abort', async () => {
  const { packages } = await createTestApp({ registryMode: 'timeout' });
  const controller = new AbortController();

  const search = packages.registry.searchPackages('http', controller.signal);
  controller.abort();

  await expect(search).rejects.toMatchObject({ code: 'cancelled' });
});
