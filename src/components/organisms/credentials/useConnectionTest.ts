import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useToast } from '@/components/overlays/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/hooks/useServices';
import type { Credential } from '@/services/credentials/Credential';
import { sshAddressSchema } from '@/services/credentials/credentialInputs';

import { DEFAULT_HOST } from './hostingPages';
import { useHostTrust } from './useHostTrust';

/** Returns a function that asks for an address, logs in there with an SSH key and reports the result. */
export function useConnectionTest(): (credential: Credential) => Promise<void> {
  const { credentials } = useServices();
  const { t } = useTranslation('credentials');
  const dialogs = useDialogs();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const runWithHostTrust = useHostTrust();

  return async ({ id, host }) => {
    const address = await dialogs.prompt({
      title: t('test.title'),
      label: t('test.address'),
      initialValue: `git@${host || DEFAULT_HOST}`,
      confirmLabel: t('test.connect'),
      isCode: true,
      keyboardType: 'email-address',
      validate: (value) => (sshAddressSchema.safeParse(value).success ? null : t('issues.sshAddressFormat')),
    });
    if (address === null) return;
    try {
      if (await runWithHostTrust(() => credentials.testSshKey(id, address)))
        toast.success(t('test.succeeded', { address }));
    } catch (error) {
      await dialogs.alert({ title: t('test.failed'), message: getErrorMessage(error) });
    }
  };
}
