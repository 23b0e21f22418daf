import { useStore } from 'zustand';

import { useServices } from './useServices';

export function useIsSetUp(): boolean {
  return useStore(useServices().setup.store, ({ isComplete }) => isComplete);
}
