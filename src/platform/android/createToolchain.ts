import * as Device from 'expo-device';

import type { NativeModules } from '../../../modules/toolchain/nativeModules';
import { createToolchainLayout } from '../payloadLayout';
import type { Toolchain } from '../toolchain';
import { mapErrors } from './mapErrors';
import { getPayloadStatus, unpackPayload } from './payload';
import { spawnProcess } from './spawnProcess';

export function createToolchain({ files, payload, processes, system }: NativeModules): Toolchain {
  // A crash or a JavaScript reload leaves children that hold memory and locks. Only spawning waits for this.
  const orphanCleanup = Promise.allSettled([processes.killAllDescendants()]);

  return {
    layout: createToolchainLayout(files.dataDirectory),
    spawnProcess: async (options) => {
      await orphanCleanup;
      return spawnProcess(processes, options);
    },
    killProcess: (pid) => mapErrors(() => processes.killProcess(pid)),
    getDeviceInfo: () =>
      Promise.resolve({
        supportedAbis: Device.supportedCpuArchitectures ?? [],
        totalMemoryBytes: Device.totalMemory ?? 0,
        apiLevel: Device.platformApiLevel ?? 0,
        processorCount: system.processorCount,
        isPrimaryUser: system.isPrimaryUser,
      }),
    getPayloadStatus: () => getPayloadStatus(files),
    unpackPayload: (onProgress) => unpackPayload(files, payload, onProgress),
  };
}
