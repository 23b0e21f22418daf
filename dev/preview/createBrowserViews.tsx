// SKELETON: the owner replaces this file and keeps these signatures working.
import type { PlatformViews } from '@/platform/preview';

import type { SurfaceChannel } from './createStandInEngine';

export function createBrowserViews(surfaceChannel: Promise<SurfaceChannel>): PlatformViews {
  return { EngineSurface: () => null, WebPreview: () => null };
}
