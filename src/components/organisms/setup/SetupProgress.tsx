import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/atoms/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Text } from '@/components/atoms/Text';
import type { SetupStatus } from '@/services/setup/SetupService';
import { createStyles } from '@/theme/createStyles';
import { formatBytes } from '@/utils/format';

type Props = { status: Extract<SetupStatus, { phase: 'unpacking' | 'checkingTools' }> };

export function SetupProgress({ status }: Props) {
  const { t } = useTranslation('setup');
  const styles = useStyles();
  const progress = status.phase === 'unpacking' ? status.progress : null;
  const ratio = progress && progress.unpackedBytes / progress.totalBytes;
  const title = progress ? t(`sections.${progress.section}`) : t(`progress.${status.phase}`);
  const caption = progress
    ? t('progress.detail', {
        unpackedSize: formatBytes(progress.unpackedBytes),
        totalSize: formatBytes(progress.totalBytes),
        stepNumber: progress.sectionIndex + 1,
        stepCount: progress.sectionCount,
      })
    : t('progress.background');

  return (
    <Card>
      <View style={styles.header}>
        <Text aria-live="polite" variant="bodyLarge" weight="semibold" style={styles.title}>
          {title}
        </Text>
        {ratio !== null && (
          <Text variant="code" color="textSecondary">
            {t('progress.percent', { percent: Math.floor(ratio * 100) })}
          </Text>
        )}
      </View>
      <ProgressBar label={title} value={ratio} />
      <Text variant="caption" color="textTertiary">
        {caption}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
