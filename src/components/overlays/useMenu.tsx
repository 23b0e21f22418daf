import { useMemo } from 'react';

import { MenuSheet, type MenuOptions } from './MenuSheet';
import { presentOverlay, useOverlayStore } from './overlayStore';

/** `open` resolves to the chosen item's value, or to `null` when the sheet is dismissed. */
export function useMenu() {
  const store = useOverlayStore();
  return useMemo(
    () => ({
      open: <const Value,>(options: MenuOptions<Value>) =>
        presentOverlay<Value | null>(store, (close) => <MenuSheet<Value> {...options} onClose={close} />),
    }),
    [store],
  );
}
