import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createServices, type Services } from '@/createServices';

import type { DeviceConditions } from '../device/conditions';
import { DevDevice } from '../device/DevDevice';
import type { DeviceSystem } from '../device/DeviceSystem';

export interface TestApp extends Services {
  system: DeviceSystem;
  /** Kills the app without warning and starts it again on the same data. */
  restartApp: () => Promise<TestApp>;
}

const devices: DevDevice[] = [];

afterEach(async () => {
  for (const device of devices.splice(0)) {
    await device.stop();
    await rm(device.system.directory, { recursive: true, force: true, maxRetries: 5 });
  }
});

/** The app's real services on a new simulated device, which is removed after the test. */
export async function createTestApp(conditions: Partial<DeviceConditions> = {}): Promise<TestApp> {
  const device = await DevDevice.start(await mkdtemp(join(tmpdir(), 'pipit-')), conditions);
  devices.push(device);
  return launchApp(device);
}

async function launchApp(device: DevDevice): Promise<TestApp> {
  const { platform } = await device.launchApp();
  return { ...(await createServices(platform)), system: device.system, restartApp: () => launchApp(device) };
}
