import type { Platform } from '@/platform/Platform';

import { getNominalMemoryGb } from '../core/deviceMemory';
import { getShortfallBytes } from '../core/freeSpace';

export const MINIMUM_MEMORY_GB = 4;
export const RECOMMENDED_MEMORY_GB = 8;

/** A reason that Setup cannot start, which the user cannot remove from inside Pipit. */
type SetupBlocker = 'unsupportedProcessor' | 'secondaryUser' | 'payloadMissing';

export interface DeviceReport {
  isArm64: boolean;
  primaryAbi: string;
  apiLevel: number;
  memoryGb: number;
  freeBytes: number;
  /** The unpacked size of the tools. Null when this build of the app carries none. */
  toolBytes: number | null;
  shortfallBytes: number;
  blocker: SetupBlocker | null;
  /** What the payload needs: nothing, a first unpack, one that replaces older tools, or one that restarts. */
  unpackReason: 'firstRun' | 'update' | 'interrupted' | null;
}

export async function createDeviceReport({ toolchain, fileSystem }: Platform): Promise<DeviceReport> {
  const [device, { bundled, installed, wasInterrupted }, freeBytes] = await Promise.all([
    toolchain.getDeviceInfo(),
    toolchain.getPayloadStatus(),
    fileSystem.getFreeBytes(),
  ]);
  const isArm64 = device.supportedAbis.includes('arm64-v8a');
  const toolBytes = (bundled ?? installed)?.unpackedBytes ?? null;

  function findBlocker(): DeviceReport['blocker'] {
    if (!isArm64) return 'unsupportedProcessor';
    if (!device.isPrimaryUser) return 'secondaryUser';
    return toolBytes === null ? 'payloadMissing' : null;
  }

  function findUnpackReason(): DeviceReport['unpackReason'] {
    if (!bundled || installed?.payloadId === bundled.payloadId) return null;
    if (wasInterrupted) return 'interrupted';
    return installed ? 'update' : 'firstRun';
  }

  const unpackReason = findUnpackReason();
  // The files of an interrupted unpack occupy space that the next unpack reclaims, so `freeBytes` understates it.
  const needsSpaceCheck = unpackReason === 'firstRun' || unpackReason === 'update';
  return {
    isArm64,
    freeBytes,
    toolBytes,
    unpackReason,
    primaryAbi: device.supportedAbis[0] ?? '',
    apiLevel: device.apiLevel,
    memoryGb: getNominalMemoryGb(device.totalMemoryBytes),
    shortfallBytes: needsSpaceCheck ? getShortfallBytes(freeBytes, toolBytes ?? 0) : 0,
    blocker: findBlocker(),
  };
}
