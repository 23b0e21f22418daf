import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useMenu } from '@/components/overlays/useMenu';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import type { Component } from '@/services/toolchainComponents/catalog';

import { useErrorToast } from '../common/useErrorToast';

export function useComponentActions(component: Component) {
  const { t } = useTranslation('settings');
  const { components } = useServices();
  const menu = useMenu();
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();
  const { id, kind } = component;
  const name = t(`components.${id}.name`);

  /** Returns at once, because the row shows the progress in place of its button. */
  function installComponent(): void {
    components
      .installComponent(id)
      .then(() => toast.success(t('components.installDone', { name })), showError);
  }

  function confirmRemoval(): Promise<boolean> {
    return dialogs.confirm({
      title: t('components.removal.title', { name }),
      message: t(`components.removal.${kind}`),
      confirmLabel: t('components.removal.confirm'),
      isDestructive: true,
    });
  }

  async function openMenu(): Promise<void> {
    const isInstalled = components.isInstalled(id);
    const label = t(isInstalled ? 'components.removal.confirm' : 'components.removal.discard');
    const choice = await menu.open({
      title: name,
      subtitle:
        kind === 'packages' ? Object.keys(component.dependencies).join(', ') : t(`components.${id}.purpose`),
      items: [{ value: 'remove', label, icon: Trash, isDestructive: true }],
    });
    if (choice === null || (isInstalled && !(await confirmRemoval()))) return;
    await components
      .removeComponent(id)
      .then(() => toast.success(t('components.removal.done', { name })), showError);
  }

  return { installComponent, openMenu, cancelInstallation: () => components.cancelInstallation(id) };
}
