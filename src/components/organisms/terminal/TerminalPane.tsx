// SKELETON: the owner replaces this file and keeps these signatures working.
import type { Project } from '@/services/projects/Project';

type Props = { project: Project; isVisible: boolean };

/** Fills its parent. Mounted when first shown, then stays mounted while hidden. The workspace shrinks it above the keyboard. */
export function TerminalPane(props: Props) {
  return null;
}
