import { useLocalSearchParams } from 'expo-router';

import { CredentialLoader } from '@/components/organisms/credentials/CredentialLoader';
import { SshKeyForm } from '@/components/organisms/credentials/SshKeyForm';

export default function SshKeyFormRoute() {
  const { credentialId, host = '' } = useLocalSearchParams<{ credentialId?: string; host?: string }>();
  if (credentialId === undefined) return <SshKeyForm initialHost={host} />;
  return (
    <CredentialLoader credentialId={credentialId}>
      {(credential) => <SshKeyForm credential={credential} initialHost={credential.host} />}
    </CredentialLoader>
  );
}
