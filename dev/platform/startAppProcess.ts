import { randomBytes, randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

import type { LoopbackSockets, TcpServer } from '@/platform/network';
import type { Platform } from '@/platform/Platform';
import type { PayloadInfo, Toolchain, ToolchainLayout } from '@/platform/toolchain';

import { version } from '../../package.json';
import type { DeviceSystem } from '../device/DeviceSystem';
import { createStandInEngine, type SurfaceChannel } from '../preview/createStandInEngine';
import { haltAfterExit } from './haltAfterExit';
import { nodeArchiver } from './nodeArchiver';
import { createNodeFileSystem } from './nodeFileSystem';
import { createNodeDownloader, startTcpServer } from './nodeNetwork';
import { NodeProcesses } from './nodeProcesses';
import { createFileKeyValueStore, openSqlDatabase } from './nodeStorage';
import { createStandInHandoff } from './standInHandoff';
import { createStandInPayload } from './standInPayload';
import { createSystemAdapters } from './standInSystem';

const BUNDLED_ASSETS_DIRECTORY = join(__dirname, '../../assets/bundled');

/** What the device sets up once and every launch of the app shares. */
export interface DeviceResources {
  layout: ToolchainLayout;
  payloadInfo: PayloadInfo;
  registryUrl: string;
  componentCatalog: unknown;
}

export interface AppProcess {
  platform: Platform;
  surfaceChannel: SurfaceChannel;
  /** Ends the app's child processes, sockets and downloads without warning it. */
  kill: () => Promise<void>;
}

/** Builds the Node adapters for one launch of the app. */
export async function startAppProcess(system: DeviceSystem, resources: DeviceResources): Promise<AppProcess> {
  const dataDirectory = join(system.directory, 'files');
  const cacheDirectory = join(system.directory, 'cache');
  await Promise.all([dataDirectory, cacheDirectory].map((path) => mkdir(path, { recursive: true })));

  const exitController = new AbortController();
  const appExit = exitController.signal;
  setMaxListeners(0, appExit);
  const fileSystem = createNodeFileSystem(() => system.conditions);
  const processes = new NodeProcesses();
  const { executeSql, close: closeDatabase } = openSqlDatabase(join(dataDirectory, 'pipit.db'));
  const { engine, surfaceChannel } = createStandInEngine();
  const tcpServers: TcpServer[] = [];
  const startServer: LoopbackSockets['startServer'] = async (options) => {
    const server = await startTcpServer(options);
    tcpServers.push(server);
    return server;
  };

  const adapters: Omit<Platform, 'config' | 'random'> = {
    ...createSystemAdapters(system, appExit),
    toolchain: createToolchain(system, resources, processes, appExit),
    fileSystem,
    bundledAssets: { readText: (path) => fileSystem.readText(join(BUNDLED_ASSETS_DIRECTORY, path)) },
    archiver: nodeArchiver,
    sqlDatabase: { executeSql },
    preferenceStore: createFileKeyValueStore(join(system.directory, 'preferences')),
    secretStore: createFileKeyValueStore(join(system.directory, 'secrets')),
    downloader: createNodeDownloader(appExit),
    loopbackSockets: { startServer },
    fileHandoff: createStandInHandoff(system, fileSystem, cacheDirectory),
    previewEngine: engine,
  };

  return {
    platform: {
      ...haltAfterExit(adapters, appExit),
      random: { createUuid: () => randomUUID(), getBytes: (byteCount) => randomBytes(byteCount) },
      config: {
        appVersion: version,
        systemLanguages: [system.conditions.systemLanguage],
        dataDirectory,
        cacheDirectory,
        registryUrl: resources.registryUrl,
        componentCatalog: resources.componentCatalog,
      },
    },
    surfaceChannel,
    kill: async () => {
      if (appExit.aborted) return;
      exitController.abort();
      processes.killAllProcesses();
      closeDatabase();
      system.foregroundServiceTitle = null;
      await Promise.all([engine.stopEngine(), ...tcpServers.map((server) => server.close())]);
    },
  };
}

function createToolchain(
  system: DeviceSystem,
  { layout, payloadInfo }: DeviceResources,
  processes: NodeProcesses,
  appExit: AbortSignal,
): Toolchain {
  return {
    ...createStandInPayload(system, payloadInfo, appExit),
    layout,
    spawnProcess: (options) => {
      system.commandLog.push([options.executablePath, ...options.args]);
      return processes.spawnProcess(options);
    },
    killProcess: processes.killProcess,
    getDeviceInfo: () => {
      const { supportedAbis, totalMemoryBytes, apiLevel, isPrimaryUser } = system.conditions;
      const processorCount = availableParallelism();
      return Promise.resolve({ supportedAbis, totalMemoryBytes, apiLevel, isPrimaryUser, processorCount });
    },
  };
}
