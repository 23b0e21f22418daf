import { useLocalSearchParams } from 'expo-router';

import { CredentialLoader } from '@/components/organisms/credentials/CredentialLoader';
import { SshKeyScreen } from '@/components/organisms/credentials/SshKeyScreen';

export default function SshKeyRoute() {
  const { credentialId } = useLocalSearchParams<{ credentialId: string }>();
  return (
    <CredentialLoader credentialId={credentialId}>
      {(credential) => <SshKeyScreen credential={credential} />}
    </CredentialLoader>
  );
}
