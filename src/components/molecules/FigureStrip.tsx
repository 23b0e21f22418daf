import { View } from 'react-native';

import { Text } from '@/components/atoms/Text';
import { createStyles } from '@/theme/createStyles';

type Props = { figures: readonly { label: string; value: string }[] };

export function FigureStrip({ figures }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="caption" color="textTertiary" align="center">
            {label}
          </Text>
          <Text variant="bodyLarge" weight="semibold" align="center">
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
}));
