import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { PressableScale } from '@/motion/PressableScale';
import { springs } from '@/motion/springs';
import { createStyles } from '@/theme/createStyles';
import { getHitSlop } from '@/theme/tokens';

type Props = { label: string; value: boolean; onChange: (value: boolean) => unknown; isDisabled?: boolean };

const trackWidth = 50;
const trackHeight = 30;
const thumbInset = 4;

export function Switch({ label, value, onChange, isDisabled }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? trackWidth - trackHeight : 0, springs.settle) }],
  }));

  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      hitSlop={getHitSlop(trackHeight)}
      onPress={() => onChange(!value)}
      style={[styles.track, value && styles.checkedTrack]}
    >
      <Animated.View style={[styles.thumb, value && styles.checkedThumb, thumbStyle]} />
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    width: trackWidth,
    height: trackHeight,
    padding: thumbInset,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceStrong,
  },
  checkedTrack: { backgroundColor: colors.highlight },
  thumb: {
    width: trackHeight - 2 * thumbInset,
    height: trackHeight - 2 * thumbInset,
    borderRadius: radii.pill,
    backgroundColor: colors.textTertiary,
  },
  checkedThumb: { backgroundColor: colors.background },
}));
