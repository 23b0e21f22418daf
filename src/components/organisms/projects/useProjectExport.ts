import Download from 'lucide-react-native/icons/download';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { Project } from '@/services/projects/Project';

export function useProjectExport(): (project: Project) => Promise<void> {
  const { projectArchives } = useServices();
  const { t } = useTranslation('projects');
  const menu = useMenu();
  const toast = useToast();
  const showError = useErrorToast();

  return async (project) => {
    const destination = await menu.open({
      title: t('menu.exportZip'),
      subtitle: t('export.subtitle'),
      items: [
        { value: 'downloads', label: t('export.toDownloads'), icon: Download },
        { value: 'share', label: t('export.share'), icon: Share2 },
      ],
    });
    if (destination === null) return;
    toast.info(t('exporting', { name: project.name }));
    try {
      if (destination === 'share') await projectArchives.shareProject(project);
      else toast.success(t('export.done', { location: await projectArchives.exportToDownloads(project) }));
    } catch (error) {
      showError(error);
    }
  };
}
