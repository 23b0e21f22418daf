import { router } from 'expo-router';
import GitBranch from 'lucide-react-native/icons/git-branch';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { QueryState } from '@/components/organisms/common/QueryState';
import { useCredentials } from '@/hooks/useCredentials';
import { createStyles } from '@/theme/createStyles';

import { credentialRoutes } from './credentialRoutes';
import { credentialIcons, CredentialRows } from './CredentialRows';
import { KnownHostList } from './KnownHostList';

const credentialTypes = ['https_token', 'ssh_key'] as const;

/** The Git credentials part of the Keys tab. It does not scroll by itself. */
export function CredentialList() {
  const { t } = useTranslation('credentials');
  const styles = useStyles();
  const query = useCredentials();
  const emptyRow = (
    <RowGroup>
      <Row
        icon={GitBranch}
        iconTone="highlight"
        title={t('list.emptyTitle')}
        subtitle={t('list.emptyMessage')}
      />
    </RowGroup>
  );

  return (
    <>
      <Section title={t('list.title')}>
        <QueryState query={query}>
          {(credentials) =>
            credentials.length === 0 ? emptyRow : <CredentialRows credentials={credentials} />
          }
        </QueryState>
        <View style={styles.buttons}>
          {credentialTypes.map((type) => (
            <Button
              key={type}
              size="medium"
              variant="secondary"
              icon={credentialIcons[type]}
              label={t(`list.add.${type}`)}
              onPress={() => router.navigate(credentialRoutes.add(type))}
              style={styles.button}
            />
          ))}
        </View>
      </Section>
      <KnownHostList />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
}));
