import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Text } from '@/components/atoms/Text';
import { useServices } from '@/hooks/useServices';
import type { Transfer } from '@/services/git/TransferRunner';
import { createStyles } from '@/theme/createStyles';

type Props = { transferKey: string; transfer: Transfer };

export function TransferCard({ transferKey, transfer: { kind, host, phase, fraction } }: Props) {
  const { transfers } = useServices().git;
  const { t } = useTranslation(['git', 'ui']);
  const styles = useStyles();
  const title = t(`transfer.titles.${kind}`);
  const percent = fraction === null ? '' : `${Math.round(fraction * 100)}%`;

  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="bodyStrong" aria-live="polite">
            {title}
          </Text>
          <Text variant="caption" color="textTertiary" numberOfLines={2}>
            {[t(`transfer.phases.${phase}`), percent, host].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {phase !== 'merging' && (
          <Button
            size="small"
            variant="secondary"
            label={t('ui:cancel')}
            onPress={() => transfers.cancelTransfer(transferKey)}
          />
        )}
      </View>
      <ProgressBar label={title} value={fraction} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
