import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { DeviceConditions } from '@dev/device/conditions';
import { createTestApp } from '@dev/testing/createTestApp';
import { waitUntil } from '@dev/testing/waitUntil';

const GIB = 2 ** 30;

test('stays complete after a restart', async () => {
  const app = await createTestApp({ isOnline: false });
  expect(app.setup.store.getState().isComplete).toBe(false);
  await app.setup.runSetup();

  const { setup } = await app.restartApp();

  expect(setup.store.getState().isComplete).toBe(true);
});

test('creates the debug key', async () => {
  const { setup, platform } = await createTestApp();

  await setup.runSetup();

  expect(existsSync(join(platform.toolchain.layout.homeDirectory, '.android/debug.keystore'))).toBe(true);
});

test('limits the memory of Gradle before the first build', async () => {
  const { setup, platform } = await createTestApp();

  await setup.runSetup();

  const propertiesPath = join(platform.toolchain.layout.gradleUserHome, 'gradle.properties');
  expect(await platform.fileSystem.readText(propertiesPath)).toContain('org.gradle.jvmargs=-Xmx');
});

test('unpacks once when it is started twice', async () => {
  const { setup, platform } = await createTestApp();
  const unpackPayload = jest.spyOn(platform.toolchain, 'unpackPayload');

  await Promise.all([setup.runSetup(), setup.runSetup()]);

  expect(unpackPayload).toHaveBeenCalledTimes(1);
});

test.each<[string, Partial<DeviceConditions>]>([
  ['unsupportedProcessor', { supportedAbis: ['armeabi-v7a'] }],
  ['secondaryUser', { isPrimaryUser: false }],
  ['payloadMissing', { payload: 'missing' }],
  ['payloadCorrupt', { payload: 'corrupt' }],
  ['insufficientStorage', { freeBytes: 4_600_000_000 }],
  ['diskFull', { isDiskFull: true }],
])('fails with %s', async (code, conditions) => {
  const { setup } = await createTestApp(conditions);

  await expect(setup.runSetup()).rejects.toMatchObject({ code });

  expect(setup.store.getState()).toMatchObject({ isComplete: false, status: { phase: 'failed' } });
});

test('completes on a retry after a failure', async () => {
  const { setup, system } = await createTestApp({ payload: 'corrupt' });
  await expect(setup.runSetup()).rejects.toThrow();
  system.setConditions({ payload: 'valid' });

  await setup.runSetup();

  expect(setup.store.getState().isComplete).toBe(true);
});

test('is not complete, even after a restart, when a tool does not start', async () => {
  const app = await createTestApp();
  writeFileSync(app.processes.getToolPath('apksigner'), '#!/bin/sh\necho "Bad system call" >&2\nexit 1\n');

  await expect(app.setup.runSetup()).rejects.toMatchObject({
    parameters: { tool: 'apksigner', detail: 'Bad system call' },
  });

  expect((await app.restartApp()).setup.store.getState().isComplete).toBe(false);
});

describe('getDeviceReport', () => {
  test('reports the shortfall against the tools and the 500 MB reserve', async () => {
    const { setup } = await createTestApp({ freeBytes: 3_500_000_000 });

    expect(await setup.getDeviceReport()).toMatchObject({ toolBytes: 4.2e9, shortfallBytes: 1.2e9 });
  });

  test.each([
    [2.8, 3],
    [3.6, 4],
  ])('reports %d GiB of memory as %d GB, and allows it', async (reportedGib, memoryGb) => {
    const { setup } = await createTestApp({ totalMemoryBytes: reportedGib * GIB });

    expect(await setup.getDeviceReport()).toMatchObject({ memoryGb, blocker: null });
  });

  test('reports an unpack that an app kill interrupted', async () => {
    const app = await createTestApp({ unpackDurationMs: 20_000 });
    void app.setup.runSetup();
    await waitUntil(async () => (await app.platform.toolchain.getPayloadStatus()).wasInterrupted);

    const { setup } = await app.restartApp();

    expect(await setup.getDeviceReport()).toMatchObject({ unpackReason: 'interrupted' });
  });

  test('reports an update when the app carries a newer payload', async () => {
    const { setup, platform } = await createTestApp();
    await setup.runSetup();
    const status = await platform.toolchain.getPayloadStatus();
    const bundled = status.bundled && { ...status.bundled, payloadId: 'newer' };
    jest.spyOn(platform.toolchain, 'getPayloadStatus').mockResolvedValue({ ...status, bundled });

    await setup.initialize();

    expect(setup.store.getState().isComplete).toBe(false);
    expect(await setup.getDeviceReport()).toMatchObject({ unpackReason: 'update' });
  });
});
