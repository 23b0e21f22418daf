import { router } from 'expo-router';
import Bot from 'lucide-react-native/icons/bot';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSliders from 'lucide-react-native/icons/file-sliders';
import GitBranch from 'lucide-react-native/icons/git-branch';
import History from 'lucide-react-native/icons/history';
import Package from 'lucide-react-native/icons/package';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useTranslation } from 'react-i18next';

import { useProjectExport } from '@/components/organisms/projects/useProjectExport';
import { useMenu } from '@/components/overlays/useMenu';
import { routes } from '@/routes';
import type { Project } from '@/services/projects/Project';

const menuItems = [
  { value: 'git', icon: GitBranch },
  { value: 'dependencies', icon: Package },
  { value: 'manifest', icon: FileSliders },
  { value: 'sketch', icon: PencilRuler },
  { value: 'builds', icon: History },
  { value: 'agent', icon: Bot },
  { value: 'exportZip', icon: FileArchive },
] as const;

export function useWorkspaceMenu(project: Project): () => Promise<void> {
  const { t } = useTranslation('workspace');
  const menu = useMenu();
  const exportProject = useProjectExport();

  return async () => {
    const items = menuItems.map((item) => ({ ...item, label: t(`menu.${item.value}`) }));
    const choice = await menu.open({ title: project.name, items });
    if (choice === 'exportZip') await exportProject(project);
    else if (choice !== null) router.navigate(routes.projectPage(project.id, choice));
  };
}
