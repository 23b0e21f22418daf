import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type Toast = {
  tone: 'success' | 'danger' | 'neutral';
  icon: LucideIcon;
  message: string;
  action?: { label: string; onPress: () => unknown };
};

type OverlayState = {
  /** Pending dialogs and menus. Only the first is shown. */
  queue: { id: number; element: ReactElement }[];
  nextId: number;
  /** The open modal windows, bottom first. */
  layerIds: string[];
  toast: Toast | null;
};

export type OverlayStore = StoreApi<OverlayState>;

export const OverlayContext = createContext<OverlayStore | null>(null);

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ queue: [], nextId: 0, layerIds: [], toast: null }));
}

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayProvider ancestor');
  return store;
}

/** Queues the element that `render` returns, and resolves when that element calls `close`. */
export function presentOverlay<Result>(
  store: OverlayStore,
  render: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  return new Promise((resolve) => {
    const id = store.getState().nextId;
    const element = render((result) => {
      store.setState(({ queue }) => ({ queue: queue.filter((entry) => entry.id !== id) }));
      resolve(result);
    });
    store.setState(({ queue }) => ({ queue: [...queue, { id, element }], nextId: id + 1 }));
  });
}
