import { useStore } from 'zustand';

import { useServices } from './useServices';

/** True from Run until Stop. The phone workspace then shows the preview below the code. */
export function useIsPreviewActive(projectId: string): boolean {
  const { store } = useServices().preview;
  return useStore(store, (state) => state.projectId === projectId && state.status.phase !== 'stopped');
}
