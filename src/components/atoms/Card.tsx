import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { PressableScale } from '@/motion/PressableScale';
import { toneRoles, type Tone } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

type Props = {
  children: ReactNode;
  tone?: Tone;
  /** A pressable card is one control, so it must not contain another. */
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  /** Defaults to the text that the card contains. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, tone = 'neutral', onPress, onLongPress, accessibilityLabel, style }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const backgroundColor = tone === 'neutral' ? colors.surface : colors[toneRoles[tone].background];
  const cardStyle = [styles.card, { backgroundColor }, style];

  if (!onPress && !onLongPress) return <View style={cardStyle}>{children}</View>;
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      pressedScale={0.98}
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </PressableScale>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
}));
