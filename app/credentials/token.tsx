import { useLocalSearchParams } from 'expo-router';

import { CredentialLoader } from '@/components/organisms/credentials/CredentialLoader';
import { TokenForm } from '@/components/organisms/credentials/TokenForm';

export default function TokenFormRoute() {
  const { credentialId, host = '' } = useLocalSearchParams<{ credentialId?: string; host?: string }>();
  if (credentialId === undefined) return <TokenForm initialHost={host} />;
  return (
    <CredentialLoader credentialId={credentialId}>
      {(credential) => <TokenForm credential={credential} initialHost={credential.host} />}
    </CredentialLoader>
  );
}
