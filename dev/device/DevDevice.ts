import { existsSync } from 'node:fs';
import { mkdir, readFile, realpath, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { startComponentServer } from '../components/startComponentServer';
import { type AppProcess, type DeviceResources, startAppProcess } from '../platform/startAppProcess';
import { startFixtureRegistry } from '../registry/startFixtureRegistry';
import { installStandInToolchain } from '../tools/installStandInToolchain';
import type { DeviceConditions } from './conditions';
import { DeviceSystem } from './DeviceSystem';

/** A simulated phone in a directory, with its fixture servers. It runs one app process at a time. */
export class DevDevice {
  private appProcess: AppProcess | null = null;

  private constructor(
    readonly system: DeviceSystem,
    private readonly resources: DeviceResources,
    private readonly servers: { close: () => Promise<void> }[],
  ) {}

  static async start(directory: string, conditions: Partial<DeviceConditions> = {}): Promise<DevDevice> {
    await mkdir(directory, { recursive: true });
    const system = new DeviceSystem(await realpath(directory));
    system.setConditions(conditions);

    const [registry, componentServer] = await Promise.all([
      startRegistryOnStablePort(system),
      startComponentServer(system),
    ]);
    const toolchain = await installStandInToolchain(system, registry.url);
    const resources = { ...toolchain, registryUrl: registry.url, componentCatalog: componentServer.catalog };
    return new DevDevice(system, resources, [registry, componentServer]);
  }

  /** Kills the running app process, as Android would, and starts a new one on the same data. */
  async launchApp(): Promise<AppProcess> {
    await this.killApp();
    this.appProcess = await startAppProcess(this.system, this.resources);
    return this.appProcess;
  }

  async killApp(): Promise<void> {
    await this.appProcess?.kill();
  }

  async stop(): Promise<void> {
    await this.killApp();
    await Promise.all(this.servers.map((server) => server.close()));
  }
}

/** Lock files and the pub cache contain the registry's URL, so its port must survive a restart. */
async function startRegistryOnStablePort(system: DeviceSystem) {
  const portPath = join(system.directory, 'registry-port');
  const port = existsSync(portPath) ? Number(await readFile(portPath, 'utf8')) : 0;
  const registry = await startFixtureRegistry(system, port);
  await writeFile(portPath, new URL(registry.url).port);
  return registry;
}
