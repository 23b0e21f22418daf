// SKELETON: the owner replaces this file and keeps these signatures working.
import type { Project } from '@/services/projects/Project';

type Props = { project: Project; onShowPreview: () => void };

/** The header's Run/Reload button. It calls `onShowPreview` when the preview pane should come into view. */
export function PreviewRunButton(props: Props) {
  return null;
}
