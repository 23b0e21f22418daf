import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { Text } from '@/components/atoms/Text';
import { BreakdownBar } from '@/components/molecules/BreakdownBar';
import { usePreviousComparableBuild } from '@/hooks/useBuilds';
import type { BuildRecord } from '@/services/build/BuildRecord';
import { SIZE_CATEGORIES, type SizeBreakdown } from '@/services/build/buildResults';
import { createStyles } from '@/theme/createStyles';
import { formatMegabytes } from '@/utils/format';

type Props = { record: BuildRecord; breakdown: SizeBreakdown };

/** Anything smaller rounds to 0.0 MB. */
const MIN_VISIBLE_BYTES = 50_000;

/** Such as `+0.4`, in MB. Undefined when it would read as zero. */
function formatChange(changeBytes: number): string | undefined {
  if (Math.abs(changeBytes) < MIN_VISIBLE_BYTES) return undefined;
  return `${changeBytes > 0 ? '+' : '−'}${(Math.abs(changeBytes) / 1e6).toFixed(1)}`;
}

export function SizeCard({ record, breakdown }: Props) {
  const { t } = useTranslation('build');
  const styles = useStyles();
  const previous = usePreviousComparableBuild(record).data;
  const previousBreakdown = previous?.sizeBreakdown ?? breakdown;
  const changeBytes = (record.sizeBytes ?? 0) - (previous?.sizeBytes ?? 0);
  const change = formatChange(changeBytes);

  const segments = SIZE_CATEGORIES.filter(
    (category) => Math.max(breakdown[category], previousBreakdown[category]) >= MIN_VISIBLE_BYTES,
  ).map((category) => ({
    label: t(`details.categories.${category}`),
    value: breakdown[category],
    valueLabel: formatMegabytes(breakdown[category]),
    detail: formatChange(breakdown[category] - previousBreakdown[category]),
  }));

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyLarge" weight="semibold">
          {t('details.contents')}
        </Text>
        {previous &&
          (change ? (
            <Badge
              tone={changeBytes > 0 ? 'warning' : 'success'}
              label={t('details.sizeChange', { change, number: previous.number })}
            />
          ) : (
            <Badge label={t('details.sameSize', { number: previous.number })} />
          ))}
      </View>
      <BreakdownBar segments={segments} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
