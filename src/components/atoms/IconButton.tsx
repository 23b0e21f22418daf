import type { LucideIcon } from 'lucide-react-native';

import { PressableScale } from '@/motion/PressableScale';
import type { ColorRole } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { useAsyncPress } from './useAsyncPress';

type Props = {
  icon: LucideIcon;
  label: string;
  /** A returned promise keeps the button busy until it settles. */
  onPress: () => unknown;
  onLongPress?: () => unknown;
  variant?: 'plain' | 'filled' | 'highlighted';
  size?: keyof typeof metricsBySize;
  color?: ColorRole;
  isBusy?: boolean;
  isDisabled?: boolean;
};

const metricsBySize = {
  large: { diameter: 54, iconSize: 20 },
  medium: { diameter: 48, iconSize: 21 },
  small: { diameter: 38, iconSize: 18 },
};

export function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'plain',
  size = 'medium',
  color = variant === 'highlighted' ? 'highlight' : 'text',
  isBusy = false,
  isDisabled = false,
}: Props) {
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress, isBusy);
  const { diameter, iconSize } = metricsBySize[size];

  return (
    <PressableScale
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      hitSlop={getHitSlop(diameter)}
      pressedScale={0.9}
      onPress={handlePress}
      onLongPress={onLongPress}
      style={[styles.button, styles[variant], { width: diameter, height: diameter }]}
    >
      {isPending ? (
        <Spinner size={iconSize} color={color} />
      ) : (
        <Icon icon={icon} size={iconSize} color={color} />
      )}
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  button: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  plain: {},
  filled: { backgroundColor: colors.surfaceStrong },
  highlighted: { backgroundColor: colors.highlightSoft },
}));
