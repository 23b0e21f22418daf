import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { createTestApp, type TestApp } from '@dev/testing/createTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

import shippedCatalog from '../../../assets/components.json';
import { flutterEngineHash } from '../../platform/payloadLayout';
import { parseCatalog } from './catalog';
import { ComponentService } from './ComponentService';

const getEngineState = ({ components }: TestApp) => components.store.getState().components.debugEngine;

function getEngineProgress(app: TestApp): number {
  const state = getEngineState(app);
  return state && 'progress' in state ? (state.progress ?? 0) : 0;
}

/** Starts a slow download of the debug engine and returns when part of it is on disk. */
async function startSlowDownload() {
  const app = await createTestApp({ downloadMode: 'slow' });
  const outcome = Promise.allSettled([app.components.installComponent('debugEngine')]);
  await waitUntil(() => getEngineProgress(app) >= 0.03);
  return { app, outcome };
}

describe('installComponent', () => {
  test('puts a read-only engine library in place', async () => {
    const { components } = await createTestApp();

    await components.installComponent('debugEngine');

    expect(statSync(components.getEngineLibraryPath()).mode & 0o777).toBe(0o444);
  });

  test('puts the Web SDK where the flutter tool looks for it', async () => {
    const { components, platform } = await createTestApp();

    await components.installComponent('webPreview');

    const cacheEntries = readdirSync(join(platform.toolchain.layout.flutterRoot, 'bin/cache'));
    expect(cacheEntries).toEqual(expect.arrayContaining(['flutter_web_sdk', 'flutter_web_sdk.stamp']));
  });

  test('stays installed after a restart', async () => {
    const app = await createTestApp();
    await app.components.installComponent('debugEngine');

    expect(getEngineState(await app.restartApp())).toEqual({ status: 'installed' });
  });

  test('downloads once when it is called twice', async () => {
    const { components, platform } = await createTestApp();
    const downloadFile = jest.spyOn(platform.downloader, 'downloadFile');

    await Promise.all([
      components.installComponent('debugEngine'),
      components.installComponent('debugEngine'),
    ]);

    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  test('names the component when offline', async () => {
    const { components } = await createTestApp({ isOnline: false });

    await expect(components.installComponent('debugEngine')).rejects.toMatchObject({
      code: 'offline',
      parameters: { resource: 'Debug engine' },
    });
  });

  test('requires 500 MB beyond the size of the component', async () => {
    const { components } = await createTestApp({ freeBytes: 500_000_000 });

    await expect(components.installComponent('debugEngine')).rejects.toMatchObject({
      code: 'insufficientStorage',
    });
  });

  test('refuses a component that is not locked', async () => {
    const app = await createTestApp();
    const componentCatalog = app.components.catalog.map((component) => ({ ...component, lock: null }));
    const platform = { ...app.platform, config: { ...app.platform.config, componentCatalog } };

    await expect(
      new ComponentService({ ...app, platform }).installComponent('debugEngine'),
    ).rejects.toMatchObject({
      code: 'componentUnlocked',
    });
  });

  test('fails and installs nothing when the checksum differs', async () => {
    const app = await createTestApp({ downloadMode: 'corrupt' });

    await expect(app.components.installComponent('debugEngine')).rejects.toThrow();

    expect(getEngineState(app)).toMatchObject({ status: 'failed', error: { code: 'checksumMismatch' } });
    expect(existsSync(app.components.getEngineLibraryPath())).toBe(false);
  });

  test.each(['corrupt', 'interrupted'] as const)('succeeds on a retry after a %s download', async (mode) => {
    const app = await createTestApp({ downloadMode: mode });
    await expect(app.components.installComponent('debugEngine')).rejects.toThrow();
    app.system.setConditions({ downloadMode: 'ok' });

    await app.components.installComponent('debugEngine');

    expect(getEngineState(app)).toEqual({ status: 'installed' });
  });
});

describe('a download in progress', () => {
  test('fails with offline when the network goes', async () => {
    const { app, outcome } = await startSlowDownload();

    app.system.setConditions({ isOnline: false });
    await outcome;

    expect(getEngineState(app)).toMatchObject({ status: 'failed', error: { code: 'offline' } });
  });

  test('resumes from its earlier progress after a cancellation', async () => {
    const { app } = await startSlowDownload();
    await app.components.cancelInstallation('debugEngine');
    app.system.setConditions({ downloadMode: 'ok' });
    const pausedProgress = getEngineProgress(app);
    const progressValues: number[] = [];
    app.components.store.subscribe(() => progressValues.push(getEngineProgress(app)));

    await app.components.installComponent('debugEngine');

    expect(pausedProgress).toBeGreaterThan(0);
    expect(Math.min(...progressValues.slice(0, -1))).toBe(pausedProgress);
  });

  test('can be resumed after an app kill', async () => {
    const { app } = await startSlowDownload();

    const restartedApp = await app.restartApp();

    expect(getEngineState(restartedApp)?.status).toBe('absent');
    expect(getEngineProgress(restartedApp)).toBeGreaterThan(0);
  });

  test('is discarded by removeComponent', async () => {
    const { app } = await startSlowDownload();

    await app.components.removeComponent('debugEngine');

    expect(await app.platform.fileSystem.getTotalSize(app.directories.components)).toBe(0);
  });
});

test('removeComponent frees the files of an installed component', async () => {
  const app = await createTestApp();
  await app.components.installComponent('debugEngine');

  await app.components.removeComponent('debugEngine');

  expect(await app.platform.fileSystem.getTotalSize(app.directories.components)).toBe(0);
  expect(getEngineState(app)).toEqual({ status: 'absent', progress: 0 });
});

test('the Web preview is absent again after Setup replaced the Flutter SDK', async () => {
  const { components, platform, events } = await createTestApp();
  await components.installComponent('webPreview');
  rmSync(join(platform.toolchain.layout.flutterRoot, 'bin/cache'), { recursive: true });

  await events.emitAndWait('dataChanged', { scope: 'storage' });

  expect(components.isInstalled('webPreview')).toBe(false);
});

test('the shipped archives belong to the engine of the payload', () => {
  const archives = parseCatalog(shippedCatalog).filter((component) => component.kind === 'archive');

  expect(archives.map(({ version, url }) => version === flutterEngineHash && url.includes(version))).toEqual([
    true,
    true,
  ]);
});
