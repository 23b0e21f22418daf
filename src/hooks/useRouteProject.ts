import { createContext, use } from 'react';

import type { Project } from '@/services/projects/Project';

export const RouteProjectContext = createContext<Project | null>(null);

/** The project of a route under `/projects/[projectId]`, which that directory's layout has loaded. */
export function useRouteProject(): Project {
  const project = use(RouteProjectContext);
  if (!project) throw new Error('useRouteProject must be called under /projects/[projectId]');
  return project;
}
