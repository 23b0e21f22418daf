// SKELETON: the owner replaces this file and keeps these signatures working.
import type { Project } from '@/services/projects/Project';

type Props = { project: Project };

/** Fills its parent. */
export function ProblemsPane(props: Props) {
  return null;
}
