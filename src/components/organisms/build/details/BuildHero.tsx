import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { ProjectAvatar } from '@/components/atoms/ProjectAvatar';
import { Text } from '@/components/atoms/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { type BuildRecord, formatVersion, getDurationMs } from '@/services/build/BuildRecord';
import { createStyles } from '@/theme/createStyles';

import { formatVariant, joinLabels } from '../buildLabels';
import { BuildStatusBadge } from '../BuildStatusBadge';

type Props = { record: BuildRecord };

export function BuildHero({ record }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const { formatDayAndTime, formatDuration } = useFormatters();
  const { status, projectName, flavor } = record;
  const durationMs = getDurationMs(record);
  const duration = durationMs === null ? null : formatDuration(durationMs);
  const isSuccess = status === 'succeeded';
  // A successful build has a figure strip for its version and variant.
  const labels = isSuccess ? [duration] : [formatVersion(record), formatVariant(record, t)];

  return (
    <View style={styles.hero}>
      <ProjectAvatar name={projectName} size={72} />
      <View style={styles.text}>
        <Text variant="title" numberOfLines={2}>
          {projectName}
        </Text>
        <Text variant="callout" color="textSecondary">
          {joinLabels([formatDayAndTime(record.startedAt), ...labels])}
        </Text>
        <View style={styles.badges}>
          <BuildStatusBadge
            status={status}
            label={
              status === 'failed' && duration
                ? t('details.failedAfter', { duration })
                : t(`statuses.${status}`)
            }
          />
          {isSuccess && flavor !== null && <Badge label={flavor} />}
          {isSuccess && <Badge label={t('details.arm64Only')} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hero: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: 2 },
}));
