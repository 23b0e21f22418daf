import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { chartColors } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';

type Segment = {
  label: string;
  /** Only the ratio to the other segments' values matters. */
  value: number;
  valueLabel: string;
  /** Secondary text before `valueLabel`, such as a change. */
  detail?: string;
};

type Props = { segments: readonly Segment[] };

export function BreakdownBar({ segments }: Props) {
  const styles = useStyles();
  const total = segments.reduce((sum, { value }) => sum + value, 0);
  const entries = segments.map((segment, index) => ({
    ...segment,
    backgroundColor: chartColors[index % chartColors.length],
  }));

  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.bar, total === 0 && styles.emptyBar]}>
        {entries
          .filter(({ value }) => value > 0)
          .map(({ label, value, backgroundColor }) => (
            <View
              key={label}
              style={[styles.segment, { flexGrow: (value / total) * 100, backgroundColor }]}
            />
          ))}
      </View>
      {entries.map(({ label, valueLabel, detail, backgroundColor }) => (
        <View key={label} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor }]} />
          <Text variant="callout" style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" color="textTertiary">
            {detail}
          </Text>
          <Text variant="callout" weight="semibold" align="right" style={styles.value}>
            {valueLabel}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { gap: 9 },
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radii.pill, overflow: 'hidden' },
  emptyBar: { backgroundColor: colors.surfaceStrong },
  segment: { minWidth: 3 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
  label: { flex: 1 },
  value: { minWidth: 60 },
}));
