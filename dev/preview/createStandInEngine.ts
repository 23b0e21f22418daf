// SKELETON: the owner replaces this file and keeps these signatures working.
import type { PreviewEngine } from '@/platform/preview';

/** What the browser's EngineSurface needs from the engine. It crosses the bridge: plain data and async functions only. */
export type SurfaceChannel = object;

/** One per app process. `stopEngine` is called when the app is killed. */
export function createStandInEngine(): { engine: PreviewEngine; surfaceChannel: SurfaceChannel } {
  return { engine: { startEngine: async () => '', stopEngine: async () => {} }, surfaceChannel: {} };
}
