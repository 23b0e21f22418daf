import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '@/motion/PressableScale';
import type { ColorRole } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useAsyncPress } from './useAsyncPress';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'ghost';

type Props = {
  label: string;
  /** A returned promise keeps the button busy until it settles. The handler reports its own errors. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: keyof typeof metricsBySize;
  icon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const metricsBySize = {
  large: { minHeight: 54, paddingHorizontal: 16, iconSize: 20, textVariant: 'bodyLarge' },
  medium: { minHeight: 48, paddingHorizontal: 16, iconSize: 18, textVariant: 'body' },
  small: { minHeight: 40, paddingHorizontal: 14, iconSize: 16, textVariant: 'callout' },
} as const;

const labelColors: Record<ButtonVariant, ColorRole> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  ghost: 'text',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress, isBusy);
  const { minHeight, paddingHorizontal, iconSize, textVariant } = metricsBySize[size];
  const color = labelColors[variant];

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled}
      hitSlop={getHitSlop(minHeight)}
      onPress={handlePress}
      style={[styles.button, styles[variant], { minHeight, paddingHorizontal }, style]}
    >
      <View style={[styles.content, isPending && styles.hidden]}>
        {icon && <Icon icon={icon} size={iconSize} color={color} />}
        <Text variant={textVariant} weight="semibold" color={color} align="center" style={styles.label}>
          {label}
        </Text>
      </View>
      {isPending && (
        <View style={[StyleSheet.absoluteFill, styles.content]}>
          <Spinner size={iconSize} color={color} />
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { borderRadius: radii.pill, justifyContent: 'center', paddingVertical: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  // The label stays in the layout so that a busy button keeps its size.
  hidden: { opacity: 0 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.surfaceStrong },
  danger: { backgroundColor: colors.danger },
  ghost: {},
}));
