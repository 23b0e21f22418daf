import { Fragment, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { createOverlayStore, OverlayContext } from './overlayStore';
import { ToastHost } from './ToastHost';

type Props = { children: ReactNode };

/** Hosts dialogs, menus and toasts. It needs the theme, i18n, safe-area and keyboard providers above it. */
export function OverlayProvider({ children }: Props) {
  const [store] = useState(createOverlayStore);
  const current = useStore(store, (state) => state.queue[0]);
  return (
    <OverlayContext value={store}>
      {children}
      {current && <Fragment key={current.id}>{current.element}</Fragment>}
      <ToastHost />
    </OverlayContext>
  );
}
