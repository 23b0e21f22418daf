import type { LucideIcon } from 'lucide-react-native';

import { PressableScale } from '@/motion/PressableScale';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => unknown;
  isSelected?: boolean;
  /** `radio` for one of several choices, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  accessibilityLabel?: string;
};

const height = 36;

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  isDisabled,
  accessibilityLabel = label,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textSecondary';
  return (
    <PressableScale
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={getHitSlop(height)}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={15} color={color} />}
      <Text variant="callout" weight="semibold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: height,
    maxWidth: 240,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
