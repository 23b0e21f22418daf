import { useEffect } from 'react';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { WorkspaceHeader } from '@/components/organisms/workspace/WorkspaceHeader';
import { WorkspacePanes } from '@/components/organisms/workspace/WorkspacePanes';
import { WorkspaceTabBar } from '@/components/organisms/workspace/WorkspaceTabBar';
import { WorkspaceScreen } from '@/components/templates/WorkspaceScreen';
import { useRouteProject } from '@/hooks/useRouteProject';
import { useServices } from '@/hooks/useServices';

export default function WorkspaceRoute() {
  const project = useRouteProject();
  const { projects, editor } = useServices();
  const showError = useErrorToast();
  const projectId = project.id;

  useEffect(() => {
    async function openProject() {
      await editor.openProject(await projects.getProject(projectId));
      await projects.markOpened(projectId);
    }
    openProject().catch(showError);
  }, [editor, projects, projectId, showError]);

  return (
    <WorkspaceScreen
      header={<WorkspaceHeader project={project} />}
      tabBar={<WorkspaceTabBar project={project} />}
    >
      <WorkspacePanes key={project.rootDirectory} project={project} />
    </WorkspaceScreen>
  );
}
