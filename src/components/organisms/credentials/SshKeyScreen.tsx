import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { IconCircle } from '@/components/atoms/IconCircle';
import { Text } from '@/components/atoms/Text';
import { ActionBar } from '@/components/molecules/ActionBar';
import { CodeBlock } from '@/components/molecules/CodeBlock';
import { Field } from '@/components/molecules/Field';
import { FigureStrip } from '@/components/molecules/FigureStrip';
import { useCopyText } from '@/components/organisms/common/useCopyText';
import { DetailScreen } from '@/components/templates/DetailScreen';
import { useFormatters } from '@/hooks/useFormatters';
import type { Credential } from '@/services/credentials/Credential';
import { createStyles } from '@/theme/createStyles';

import { credentialRoutes } from './credentialRoutes';
import { credentialIcons } from './CredentialRows';
import { HostingPageButton } from './HostingPageButton';
import { DEFAULT_HOST } from './hostingPages';
import { useConnectionTest } from './useConnectionTest';
import { useCredentialDeletion } from './useCredentialDeletion';

type Props = { credential: Credential };

export function SshKeyScreen({ credential }: Props) {
  const { t } = useTranslation('credentials');
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const copyText = useCopyText();
  const deleteCredential = useCredentialDeletion();
  const testConnection = useConnectionTest();
  const publicKey = credential.publicKey ?? '';
  const [algorithm = ''] = publicKey.replace(/^ssh-/, '').split(/[ -]/);

  return (
    <DetailScreen
      title={t('types.ssh_key')}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('sshKey.editTitle')}
            onPress={() => router.navigate(credentialRoutes.edit(credential))}
          />
          <IconButton
            icon={Trash}
            color="danger"
            label={t('deletion.confirm')}
            onPress={() => deleteCredential(credential, () => router.back())}
          />
        </>
      }
      actionBar={
        <ActionBar
          action={{
            label: t('sshKey.copy'),
            icon: Copy,
            onPress: () => copyText(publicKey, t('sshKey.copied')),
          }}
        />
      }
    >
      <View style={styles.identity}>
        <IconCircle icon={credentialIcons.ssh_key} tone="highlight" size={72} />
        <Text role="heading" variant="title" style={styles.name}>
          {credential.name}
        </Text>
      </View>
      <FigureStrip
        figures={[
          { label: t('sshKey.algorithm'), value: algorithm.toUpperCase() },
          { label: t('token.host'), value: credential.host || t('sshKey.anyHost') },
          { label: t('sshKey.added'), value: formatDate(credential.createdAt) },
        ]}
      />
      <Field label={t('sshKey.publicKey')} hint={t('sshKey.publicKeyHint')}>
        <CodeBlock code={publicKey} />
      </Field>
      <Field label={t('sshKey.fingerprint')}>
        <CodeBlock code={credential.fingerprint ?? ''} />
      </Field>
      <HostingPageButton host={credential.host || DEFAULT_HOST} page="sshKeyUrl" />
      <Button
        size="medium"
        variant="secondary"
        icon={PlugZap}
        label={t('test.title')}
        onPress={() => testConnection(credential)}
      />
    </DetailScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  name: { flex: 1 },
}));
