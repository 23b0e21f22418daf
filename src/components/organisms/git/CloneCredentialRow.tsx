import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';
import { credentialRoutes } from '@/components/organisms/credentials/credentialRoutes';
import { useMenu } from '@/components/overlays/useMenu';
import { useCredentials } from '@/hooks/useCredentials';
import { getCredentialLabel } from '@/services/credentials/Credential';
import { isCredentialFor, type RemoteLocation } from '@/services/git/remoteUrl';

type Props = {
  /** Null until the URL is valid. */
  location: RemoteLocation | null;
  credentialId: string | null;
  isDisabled: boolean;
  onChange: (credentialId: string | null) => void;
};

const automaticValue = 'automatic';
const addValue = 'add';

/** Picks which of the credentials for the URL's host the clone offers first. */
export function CloneCredentialRow({ location, credentialId, isDisabled, onChange }: Props) {
  const { t } = useTranslation('git');
  const menu = useMenu();
  const { data: allCredentials = [] } = useCredentials();
  const credentials = allCredentials.filter(
    (credential) => !location || isCredentialFor(credential, location),
  );
  const selectedCredential = credentials.find(({ id }) => id === credentialId);
  const fallbackLabel = t(credentials.length > 0 ? 'clone.automatic' : 'clone.noCredential');

  async function chooseCredential() {
    const value = await menu.open({
      title: t('clone.credential'),
      selectedValue: selectedCredential?.id ?? automaticValue,
      items: [
        {
          value: automaticValue,
          label: t('clone.automatic'),
          subtitle: t('clone.automaticHint'),
          icon: Sparkles,
        },
        ...credentials.map((credential) => ({
          value: credential.id,
          label: getCredentialLabel(credential),
          icon: KeyRound,
        })),
        { value: addValue, label: t('clone.addCredential'), icon: Plus },
      ],
    });
    if (value === addValue) {
      router.navigate(
        location ? credentialRoutes.add(location.credentialType, location.host) : credentialRoutes.list,
      );
    } else if (value !== null) {
      onChange(value === automaticValue ? null : value);
    }
  }

  return (
    <Row
      hasChevron
      icon={KeyRound}
      title={t('clone.credential')}
      subtitle={selectedCredential ? getCredentialLabel(selectedCredential) : fallbackLabel}
      isDisabled={isDisabled}
      onPress={chooseCredential}
    />
  );
}
