import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Row } from '@/components/molecules/Row';
import { RowGroup } from '@/components/molecules/RowGroup';
import { Section } from '@/components/molecules/Section';
import { useLinkedProjects } from '@/hooks/useLinkedProjects';
import { useSigningKeys } from '@/hooks/useSigningKeys';
import { routes } from '@/routes';
import { isBackedUp, isExpired, type SigningKey } from '@/services/signing/SigningKey';
import { createStyles } from '@/theme/createStyles';

import { QueryState } from '../common/QueryState';
import { KeyBadge } from './KeyBadge';
import { keyRoutes } from './keyRoutes';

export function SigningKeyList() {
  const { t } = useTranslation('signing');
  const styles = useStyles();
  const keysQuery = useSigningKeys();
  return (
    <Section title={t('list.title')}>
      <QueryState query={keysQuery}>
        {(keys) => (
          <RowGroup>
            {keys.length === 0 && (
              <Row
                icon={KeyRound}
                iconTone="highlight"
                title={t('list.emptyTitle')}
                subtitle={t('list.emptyMessage')}
              />
            )}
            {keys.map((signingKey) => (
              <SigningKeyRow key={signingKey.id} signingKey={signingKey} />
            ))}
          </RowGroup>
        )}
      </QueryState>
      <View style={styles.actions}>
        <Button
          label={t('list.create')}
          icon={Plus}
          size="medium"
          onPress={() => router.navigate(keyRoutes.create)}
          style={styles.action}
        />
        <Button
          label={t('list.import')}
          icon={FileInput}
          size="medium"
          variant="secondary"
          onPress={() => router.navigate(keyRoutes.import)}
          style={styles.action}
        />
      </View>
    </Section>
  );
}

function SigningKeyRow({ signingKey }: { signingKey: SigningKey }) {
  const projectNames = useLinkedProjects(signingKey.id).map(({ name }) => name);
  const needsAttention = isExpired(signingKey) || !isBackedUp(signingKey);
  return (
    <Row
      hasChevron
      icon={KeyRound}
      title={signingKey.alias}
      subtitle={[signingKey.certCN, ...projectNames].join(' · ')}
      numberOfLines={1}
      onPress={() => router.navigate(routes.signingKey(signingKey.id))}
    >
      {needsAttention && <KeyBadge signingKey={signingKey} />}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
}));
