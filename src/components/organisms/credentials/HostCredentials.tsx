import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Text } from '@/components/atoms/Text';
import { Notice } from '@/components/molecules/Notice';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useCredentials } from '@/hooks/useCredentials';
import { isCredentialFor } from '@/services/git/remoteUrl';

import { type AuthenticationFailure, credentialRoutes } from './credentialRoutes';
import { credentialIcons, CredentialRows } from './CredentialRows';

/** Says why a host refused the login, and lists that host's credentials. */
export function HostCredentials({ code, host }: AuthenticationFailure) {
  const { t } = useTranslation('credentials');
  const query = useCredentials();
  const credentialType = code === 'sshKeyRejected' ? 'ssh_key' : 'https_token';

  return (
    <QueryState query={query}>
      {(allCredentials) => {
        const credentials = allCredentials.filter((credential) =>
          isCredentialFor(credential, { credentialType, host }),
        );
        const isEmpty = credentials.length === 0;
        return (
          <>
            <Notice tone="warning" title={t(`failure.${code}`)} message={t(`errors.${code}`, { host })} />
            {!isEmpty && <CredentialRows credentials={credentials} />}
            <Button
              variant={isEmpty ? 'primary' : 'secondary'}
              icon={credentialIcons[credentialType]}
              label={t(`list.add.${credentialType}`)}
              onPress={() => router.navigate(credentialRoutes.add(credentialType, host))}
            />
            <Text variant="caption" color="textTertiary" align="center">
              {t('failure.retryHint')}
            </Text>
          </>
        );
      }}
    </QueryState>
  );
}
