// SKELETON: the owner replaces this file and keeps these signatures working.
import type { Project } from '@/services/projects/Project';

/** Errors and warnings, for the Problems tab. The workspace calls it on mount, which starts analysis. */
export function useProblemCount(project: Project): number {
  return 0;
}
