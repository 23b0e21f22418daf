import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { findBlocker, type PreviewBlocker } from '@/services/preview/prerequisites';
import type { ConsoleEntry } from '@/services/preview/PreviewConsole';
import { type PreviewState, type PreviewTarget, STOPPED_STATE } from '@/services/preview/previewState';

import { useServices } from './useServices';

const NO_ENTRIES: ConsoleEntry[] = [];

/** Another project's preview counts as stopped. */
export function usePreviewState(projectId: string): PreviewState {
  const state = useStore(useServices().preview.store);
  return state.projectId === projectId ? state : { ...state, ...STOPPED_STATE };
}

export function usePreviewConsole(projectId: string): ConsoleEntry[] {
  const { preview } = useServices();
  const entries = useStore(preview.console.store, (state) => state.entries);
  return useStore(preview.store, (state) => state.projectId === projectId) ? entries : NO_ENTRIES;
}

/** Why `target` cannot run, null when it can, and undefined until the device's Android version is known. */
export function usePreviewBlocker(target: PreviewTarget): PreviewBlocker | null | undefined {
  const { platform, components } = useServices();
  const { data: apiLevel } = useQuery({
    queryKey: ['apiLevel'],
    queryFn: async () => (await platform.toolchain.getDeviceInfo()).apiLevel,
    staleTime: Infinity,
  });
  return useStore(components.store, () =>
    apiLevel === undefined ? undefined : findBlocker(target, apiLevel, components),
  );
}
