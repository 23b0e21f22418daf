import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import { isSigningError } from '@/services/signing/SigningError';
import type { SigningKey } from '@/services/signing/SigningKey';

/** Returns a function that asks for the keystore password, then for the key's own if it has one. */
export function useUnlockKey(): (signingKey: SigningKey) => Promise<void> {
  const { t } = useTranslation('signing');
  const { signing } = useServices();
  const dialogs = useDialogs();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();

  return async ({ id, alias }) => {
    const promptOptions = {
      title: t('unlock.title', { alias }),
      confirmLabel: t('unlock.confirm'),
      isSecret: true,
    };
    const unlockKey = async (storePassword: string, keyPassword: string) => {
      await signing.unlockKey(id, { storePassword, keyPassword });
      toast.success(t('unlock.done'));
      return null;
    };

    let hasOwnPassword = false as boolean;
    const storePassword = await dialogs.prompt({
      ...promptOptions,
      label: t('import.storePassword'),
      validate: (password) =>
        unlockKey(password, password).catch((error: unknown) => {
          hasOwnPassword = isSigningError(error, 'wrongKeyPassword');
          return hasOwnPassword ? null : getErrorMessage(error);
        }),
    });
    if (storePassword === null || !hasOwnPassword) return;

    await dialogs.prompt({
      ...promptOptions,
      label: t('import.keyPassword'),
      hint: t('import.keyPasswordHint'),
      validate: (keyPassword) => unlockKey(storePassword, keyPassword).catch(getErrorMessage),
    });
  };
}
