// SKELETON: the owner replaces this file and keeps these signatures working.
import type { Project } from '@/services/projects/Project';

type Props = { project: Project; isVisible: boolean; placement: 'split' | 'tab' | 'side' };

/** Toolbar, app and console. It fills its parent and stays mounted while hidden. `side` is the tablet pane; on a phone the pane offers to switch the `previewPlacement` setting. */
export function PreviewPane(props: Props) {
  return null;
}
