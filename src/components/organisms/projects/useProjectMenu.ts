import FileArchive from 'lucide-react-native/icons/file-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';
import { directoryNameSchema, findNameIssue } from '@/services/projects/projectNames';

import { useProjectExport } from './useProjectExport';

export function useProjectMenu(allProjects: Project[]): (project: Project) => Promise<void> {
  const { projects } = useServices();
  const { t } = useTranslation('projects');
  const menu = useMenu();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const exportProject = useProjectExport();

  async function renameProject(project: Project) {
    const otherNames = allProjects.filter(({ id }) => id !== project.id).map(({ name }) => name);
    const name = await dialogs.prompt({
      title: t('rename.title'),
      message: t('rename.message'),
      label: t('rename.label'),
      confirmLabel: t('menu.rename'),
      initialValue: project.name,
      isCode: true,
      validate: (text) => {
        const issue = findNameIssue(directoryNameSchema, text.trim(), otherNames);
        return issue && t(`nameIssues.${issue}`);
      },
    });
    if (name === null) return;
    await projects.renameProject(project.id, name.trim());
    toast.success(t('rename.done', { name: name.trim() }));
  }

  async function deleteProject({ id, name }: Project) {
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('menu.delete'),
      isDestructive: true,
      requiredText: name,
    });
    if (!isConfirmed) return;
    await projects.deleteProject(id);
    toast.success(t('delete.done', { name }));
  }

  return async (project) => {
    const action = await menu.open({
      title: project.name,
      items: [
        { value: 'rename', label: t('menu.rename'), icon: Pencil },
        { value: 'export', label: t('menu.exportZip'), icon: FileArchive },
        { value: 'delete', label: t('menu.delete'), icon: Trash2, isDestructive: true },
      ],
    });
    const handlers = { rename: renameProject, export: exportProject, delete: deleteProject };
    if (action !== null) await handlers[action](project).catch(showError);
  };
}
