import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';

import { useAppDirectoryChoice } from './useAppDirectoryChoice';

export function useProjectImport(): () => Promise<void> {
  const { projectArchives } = useServices();
  const { t } = useTranslation('projects');
  const chooseApp = useAppDirectoryChoice();
  const getErrorMessage = useErrorMessage();
  const dialogs = useDialogs();
  const toast = useToast();

  return async () => {
    try {
      const project = await projectArchives.importProject(chooseApp);
      if (project) toast.success(t('imported', { name: project.name }));
    } catch (error) {
      await dialogs.alert({ title: t('importFailed'), message: getErrorMessage(error) });
    }
  };
}
