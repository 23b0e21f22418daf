import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/organisms/common/useErrorToast';
import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useServices } from '@/hooks/useServices';
import { type Credential, getCredentialLabel } from '@/services/credentials/Credential';

/** Returns a function that confirms, calls `leaveScreen` while the credential still exists, and deletes it. */
export function useCredentialDeletion(): (credential: Credential, leaveScreen: () => void) => Promise<void> {
  const { credentials } = useServices();
  const { t } = useTranslation('credentials');
  const dialogs = useDialogs();
  const toast = useToast();
  const showError = useErrorToast();

  return async (credential, leaveScreen) => {
    const name = getCredentialLabel(credential);
    const isConfirmed = await dialogs.confirm({
      title: t('deletion.title', { name }),
      message: t(`deletion.messages.${credential.type}`),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    leaveScreen();
    await credentials
      .deleteCredential(credential.id)
      .then(() => toast.success(t('deletion.done', { name })), showError);
  };
}
