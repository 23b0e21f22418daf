import { router, usePathname } from 'expo-router';

import { useServices } from '@/hooks/useServices';
import { showWorkspacePane } from '@/hooks/useWorkspacePane';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';

import { useErrorToast } from './useErrorToast';

/** Returns a function that shows a file, by absolute path, in the project's editor, from any screen. */
export function useOpenSource(): (project: Project, path: string, lineNumber?: number) => Promise<void> {
  const { editor } = useServices();
  const pathname = usePathname();
  const showError = useErrorToast();

  return (project, path, lineNumber) =>
    editor.openFile(project, path, lineNumber).then(() => {
      showWorkspacePane(project.id, 'code');
      const workspaceRoute = routes.workspace(project.id);
      if (pathname !== workspaceRoute) router.dismissTo(workspaceRoute);
    }, showError);
}
