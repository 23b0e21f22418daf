import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useIsPreviewActive } from '@/hooks/useIsPreviewActive';
import { useServices } from '@/hooks/useServices';
import { useWorkspacePane } from '@/hooks/useWorkspacePane';
import { useWindowClass } from '@/theme/useWindowClass';

import { layOutPreviewBelowCode, layOutSinglePane, layOutTablet, type Region } from './workspaceLayout';

/** Chooses the arrangement of panes for the window, the selected tab and the keyboard. */
export function useWorkspaceLayout(
  projectId: string,
  size: { width: number; height: number },
  touchedRegion: Region,
) {
  const settings = useStore(useServices().settings.store);
  const { pane, bottomPane } = useWorkspacePane(projectId);
  const isTablet = useWindowClass() === 'tablet';
  const isPreviewActive = useIsPreviewActive(projectId);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (isTablet) return { ...layOutTablet(size, settings, bottomPane), previewPlacement: 'side' as const };
  const { previewPlacement, previewSplitRatio } = settings;
  const isSplit = pane === 'code' && isPreviewActive && previewPlacement === 'split';
  if (isSplit && !isKeyboardVisible)
    return { ...layOutPreviewBelowCode(size, previewSplitRatio), previewPlacement };

  // Above the keyboard there is space for one half of the split: the one being typed in.
  const singlePane = isSplit && touchedRegion === 'preview' ? 'preview' : pane;
  return { ...layOutSinglePane(size, singlePane), previewPlacement: 'tab' as const };
}
