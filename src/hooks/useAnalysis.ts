import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { AnalysisState } from '@/services/analysis/AnalysisResults';
import type { Project } from '@/services/projects/Project';

import { useServices } from './useServices';

/** Selects from the project's analysis, which runs while the calling component is mounted. */
export function useAnalysis<Selected>(
  project: Project,
  select: (state: AnalysisState) => Selected,
): Selected {
  const { analysis } = useServices();
  const session = analysis.getSession(project);
  const { isTrusted } = project;
  // Granting trust lets a refused analysis start.
  useEffect(() => analysis.holdAnalysis(session.editorSession.project), [analysis, session, isTrusted]);
  return useStore(session.results.store, select);
}
