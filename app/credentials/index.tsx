import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CredentialList } from '@/components/organisms/credentials/CredentialList';
import { AUTHENTICATION_FAILURES } from '@/components/organisms/credentials/credentialRoutes';
import { HostCredentials } from '@/components/organisms/credentials/HostCredentials';
import { DetailScreen } from '@/components/templates/DetailScreen';

export default function CredentialsRoute() {
  const { t } = useTranslation('credentials');
  const { code, host } = useLocalSearchParams<{ code?: string; host?: string }>();
  const failureCode = AUTHENTICATION_FAILURES.find((knownCode) => knownCode === code);
  return (
    <DetailScreen title={t('title')} subtitle={host}>
      {failureCode && host ? <HostCredentials code={failureCode} host={host} /> : <CredentialList />}
    </DetailScreen>
  );
}
