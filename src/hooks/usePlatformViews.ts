import { createContext, use } from 'react';

import type { PlatformViews } from '@/platform/preview';

export const PlatformViewsContext = createContext<PlatformViews | null>(null);

export function usePlatformViews(): PlatformViews {
  const views = use(PlatformViewsContext);
  if (!views) throw new Error('usePlatformViews must be called under AppRoot');
  return views;
}
