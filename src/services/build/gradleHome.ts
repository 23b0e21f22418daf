import { join } from 'pathe';

import type { Platform } from '@/platform/Platform';
import type { DeviceInfo } from '@/platform/toolchain';

import { getNominalMemoryGb } from '../core/deviceMemory';
import { readTextIfExists } from '../core/files';

const INIT_SCRIPT_NAME = 'pipit.init.gradle';
const DAEMON_IDLE_TIMEOUT_MS = 15 * 60_000;
/** When Gradle fills the disk, removing the marker frees enough to store the build's record. */
const MARKER_BYTES = 128 * 1024;
const HEAP_SIZES_MB = [1024, 1536, 2048, 3072, 4096, 6144];

export interface GradleSettings {
  heapMb: number;
  workerCount: number;
  /** Below 6 GB, no daemon stays in memory and the analyzer pauses during a build. */
  isLowMemory: boolean;
}

/** A third of the device's memory, in steps of 256 MB and at most 4 GB. */
export function getDefaultHeapMb({ totalMemoryBytes }: DeviceInfo): number {
  return Math.min(4096, Math.floor((getNominalMemoryGb(totalMemoryBytes) * 1024) / 3 / 256) * 256);
}

/** The limits that the user can choose. Above half of the device's memory, Android kills the build before the heap fills. */
export function listHeapSizesMb({ totalMemoryBytes }: DeviceInfo): number[] {
  return HEAP_SIZES_MB.filter((sizeMb) => sizeMb <= (getNominalMemoryGb(totalMemoryBytes) * 1024) / 2);
}

export function getGradleSettings(device: DeviceInfo, heapOverrideMb: number | null): GradleSettings {
  const memoryGb = getNominalMemoryGb(device.totalMemoryBytes);
  return {
    heapMb: heapOverrideMb ?? getDefaultHeapMb(device),
    workerCount: Math.min(device.processorCount, memoryGb < 8 ? 2 : 4),
    isLowMemory: memoryGb < 6,
  };
}

/** These properties take precedence over a project's own, whose template asks for an 8 GB heap. */
export async function configureGradleHome(
  { bundledAssets, fileSystem, toolchain }: Platform,
  { heapMb, workerCount, isLowMemory }: GradleSettings,
): Promise<void> {
  const { gradleUserHome, gradleProperties } = toolchain.layout;
  const properties = {
    'org.gradle.jvmargs': `-Xmx${heapMb}m -XX:MaxMetaspaceSize=512m -Dfile.encoding=UTF-8`,
    'org.gradle.workers.max': workerCount,
    'org.gradle.daemon': !isLowMemory,
    'org.gradle.daemon.idletimeout': DAEMON_IDLE_TIMEOUT_MS,
    'org.gradle.vfs.watch': false,
    // Android allows 32 child processes across all apps, and a Kotlin daemon would take its own heap.
    'kotlin.compiler.execution.strategy': 'in-process',
    ...gradleProperties,
  };
  const propertiesPath = join(gradleUserHome, 'gradle.properties');
  const existingLines = ((await readTextIfExists(fileSystem, propertiesPath)) ?? '').split('\n');
  const userLines = existingLines.filter(
    (line) => line !== '' && !((line.split('=')[0] ?? '').trim() in properties),
  );
  const ownLines = Object.entries(properties).map(([name, value]) => `${name}=${String(value)}`);
  await fileSystem.writeText(propertiesPath, [...userLines, ...ownLines, ''].join('\n'));

  const initScript = await bundledAssets.readText(`gradle/${INIT_SCRIPT_NAME}`);
  await fileSystem.writeText(join(gradleUserHome, 'init.d', INIT_SCRIPT_NAME), initScript);
}

/** Creates the marker that the init script requires, and returns the variables that it reads. */
export async function prepareGradleRun(
  { fileSystem }: Platform,
  workDirectory: string,
  network: { isOnline: boolean },
): Promise<Record<string, string>> {
  await fileSystem.writeText(join(workDirectory, 'running'), ' '.repeat(MARKER_BYTES));
  return { PIPIT_BUILD_DIRECTORY: workDirectory, PIPIT_GRADLE_OFFLINE: String(!network.isOnline) };
}

/** The daemon has its own session, so it keeps building after the client's process group is killed. */
export async function killGradleDaemon(
  { fileSystem, toolchain }: Platform,
  workDirectory: string,
): Promise<void> {
  await fileSystem.remove(join(workDirectory, 'running'));
  const pid = Number(await readTextIfExists(fileSystem, join(workDirectory, 'daemon.pid')));
  if (Number.isInteger(pid) && pid > 1) await toolchain.killProcess(pid);
}
