import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useServices } from '@/hooks/useServices';

/** Returns a function that resolves to whether a project's code may run, and asks if it is not yet trusted. */
export function useTrustGate(): (projectId: string) => Promise<boolean> {
  const { projects } = useServices();
  const dialogs = useDialogs();
  const { t } = useTranslation();

  return async (projectId) => {
    const { isTrusted, name } = await projects.getProject(projectId);
    if (isTrusted) return true;
    const isConfirmed = await dialogs.confirm({
      title: t('trust.title', { name }),
      message: t('trust.message'),
      confirmLabel: t('trust.confirm'),
    });
    if (isConfirmed) await projects.trustProject(projectId);
    return isConfirmed;
  };
}
