// SKELETON: the owner replaces this file and keeps these signatures working.
import type { DeviceSystem } from '../device/DeviceSystem';

export async function startComponentServer(
  system: DeviceSystem,
): Promise<{ catalog: unknown; close: () => Promise<void> }> {
  return { catalog: [], close: async () => {} };
}
