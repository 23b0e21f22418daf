import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { CachedPackage } from '@/services/dependencies/PubCache';

import { useErrorToast } from '../common/useErrorToast';
import { formatPackageUse } from './formatPackageUse';

/** Removes versions from the pub cache after a confirmation. */
export function useCacheRemoval() {
  const { cache } = useServices().packages;
  const { t } = useTranslation('dependencies');
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const confirmRemoval = (title: string, message: string) =>
    dialogs.confirm({ title, message, confirmLabel: t('installed.remove'), isDestructive: true });

  async function removeVersion({ cacheId, name, version, uses }: CachedPackage) {
    const names = uses.map((use) => `• ${formatPackageUse(t, use)}`).join('\n');
    const message =
      uses.length > 0 ? t('cache.removeUsedMessage', { names }) : t('cache.removeUnusedMessage');
    if (!(await confirmRemoval(t('cache.removeTitle', { name, version }), message))) return;
    await cache
      .removePackage(cacheId)
      .then(() => toast.success(t('cache.removed', { name, version })), showError);
  }

  async function removeUnused(unusedCount: number) {
    const title = t('cache.removeUnusedTitle', { count: unusedCount });
    if (!(await confirmRemoval(title, t('cache.removeAllUnusedMessage')))) return;
    await cache
      .removeUnusedPackages()
      .then((count) => toast.success(t('cache.removedUnused', { count })), showError);
  }

  return { removeVersion, removeUnused };
}
