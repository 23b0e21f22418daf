import { existsSync } from 'node:fs';
import { rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { PlatformError } from '@/platform/PlatformError';
import type { PayloadInfo, PayloadSection, Toolchain } from '@/platform/toolchain';

import type { DeviceSystem } from '../device/DeviceSystem';

const SECTIONS: PayloadSection[] = ['system', 'flutter', 'jdk', 'androidSdk', 'gradle'];
const STEPS_PER_SECTION = 10;

/** Acts out an unpack and its failures. The stand-in tools themselves are installed when the device starts. */
export function createStandInPayload(
  system: DeviceSystem,
  payloadInfo: PayloadInfo,
  appExit: AbortSignal,
): Pick<Toolchain, 'getPayloadStatus' | 'unpackPayload'> {
  const startedMarkerPath = join(system.directory, 'payload-started');
  const installedMarkerPath = join(system.directory, 'payload-installed');

  return {
    getPayloadStatus: () =>
      Promise.resolve({
        bundled: system.conditions.payload === 'missing' ? null : payloadInfo,
        installed: existsSync(installedMarkerPath) ? payloadInfo : null,
        wasInterrupted: existsSync(startedMarkerPath),
      }),

    unpackPayload: async (onProgress) => {
      const { payload, unpackDurationMs, isDiskFull } = system.conditions;
      if (payload === 'missing') throw new PlatformError('payloadMissing', 'This build has no payload');
      await writeFile(startedMarkerPath, '');
      const totalBytes = payloadInfo.unpackedBytes;
      const stepCount = SECTIONS.length * STEPS_PER_SECTION;
      for (const [sectionIndex, section] of SECTIONS.entries()) {
        for (let step = 1; step <= STEPS_PER_SECTION; step++) {
          await delay(unpackDurationMs / stepCount, undefined, { signal: appExit });
          const unpackedBytes = (totalBytes * (sectionIndex * STEPS_PER_SECTION + step)) / stepCount;
          onProgress({ section, sectionIndex, sectionCount: SECTIONS.length, unpackedBytes, totalBytes });
        }
        if (payload === 'corrupt')
          throw new PlatformError('payloadCorrupt', `Checksum mismatch in ${section}`);
        if (isDiskFull) throw new PlatformError('diskFull', `No space left to unpack ${section}`);
      }
      await rename(startedMarkerPath, installedMarkerPath);
    },
  };
}
