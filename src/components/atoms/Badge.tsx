import type { LucideIcon } from 'lucide-react-native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { toneRoles, type Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: LucideIcon; style?: StyleProp<ViewStyle> };

export function Badge({ label, tone = 'neutral', icon, style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneRoles[tone];
  // The outer row keeps the pill at its content width in a column and lets a row centre it.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} size={13} color={foreground} />}
        <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  container: { flexDirection: 'row' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
