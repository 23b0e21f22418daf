import { router } from 'expo-router';
import KeySquare from 'lucide-react-native/icons/key-square';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import type { Credential } from '@/services/credentials/Credential';

import { credentialRoutes } from './credentialRoutes';

type Props = { credentials: Credential[] };

export const credentialIcons = { https_token: Ticket, ssh_key: KeySquare };

export function CredentialRows({ credentials }: Props) {
  const { t } = useTranslation('credentials');
  return (
    <RowGroup>
      {credentials.map((credential) => {
        const { id, type, host, name, username } = credential;
        const isToken = type === 'https_token';
        return (
          <Row
            key={id}
            hasChevron
            icon={credentialIcons[type]}
            title={isToken ? host : name}
            subtitle={[t(`types.${type}`), isToken ? username : host || t('sshKey.anyHost')].join(' · ')}
            numberOfLines={1}
            onPress={() =>
              router.navigate(isToken ? credentialRoutes.edit(credential) : credentialRoutes.sshKey(id))
            }
          />
        );
      })}
    </RowGroup>
  );
}
