// SKELETON: the owner replaces this file and keeps these signatures working.
import type { Project } from '@/services/projects/Project';

type Props = { project: Project; isVisible: boolean };

/** Tabs, editor and key row. It fills its parent and stays mounted while hidden. The workspace shrinks it above the keyboard. */
export function EditorPane(props: Props) {
  return null;
}
