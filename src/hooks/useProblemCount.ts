import type { Project } from '@/services/projects/Project';

import { useAnalysis } from './useAnalysis';

/** Errors and warnings, for the Problems tab. Calling it starts analysis. */
export function useProblemCount(project: Project): number {
  return useAnalysis(
    project,
    ({ problems }) => problems.filter(({ severity }) => severity !== 'info').length,
  );
}
