import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { CredentialError } from '@/services/credentials/CredentialError';

import { AUTHENTICATION_FAILURES, credentialRoutes } from './credentialRoutes';
import { useHostTrust } from './useHostTrust';

/**
 * Like `useHostTrust`. In addition, a refused login opens Credentials for its host and a changed host key is
 * explained; both resolve to false. Other errors are rethrown.
 */
export function useAuthenticationRecovery(): (action: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation('credentials');
  const dialogs = useDialogs();
  const getErrorMessage = useErrorMessage();
  const runWithHostTrust = useHostTrust();

  return async (action) => {
    try {
      return await runWithHostTrust(action);
    } catch (error) {
      if (!(error instanceof CredentialError)) throw error;
      const code = AUTHENTICATION_FAILURES.find((failureCode) => failureCode === error.code);
      if (code) router.navigate(credentialRoutes.failure({ code, host: String(error.parameters.host) }));
      else if (error.code === 'hostKeyChanged')
        await dialogs.alert({ title: t('hosts.changedTitle'), message: getErrorMessage(error) });
      else throw error;
      return false;
    }
  };
}
