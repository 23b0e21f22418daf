import { View } from 'react-native';
import Animated, { clamp, interpolate, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLoopProgress } from '@/motion/useLoopProgress';
import type { ColorRole } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/useTheme';

type Props = {
  label: string;
  /** From 0 to 1. The bar is indeterminate without a finite value. */
  value?: number | null;
  trackColor?: ColorRole;
};

const indeterminatePercent = 35;

export function ProgressBar({ label, value, trackColor = 'surfaceStrong' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent =
    typeof value === 'number' && Number.isFinite(value) ? Math.round(clamp(value, 0, 1) * 100) : undefined;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }]}
    >
      {percent === undefined ? <IndeterminateFill /> : <DeterminateFill percent={percent} />}
    </View>
  );
}

function DeterminateFill({ percent }: { percent: number }) {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return <Animated.View style={[styles.fill, widthStyle]} />;
}

function IndeterminateFill() {
  const styles = useStyles();
  const progress = useLoopProgress(1300);
  const offsetStyle = useAnimatedStyle(() => ({
    left: `${interpolate(progress.get(), [0, 1], [-indeterminatePercent, 100])}%` as const,
  }));
  return <Animated.View style={[styles.fill, styles.indeterminate, offsetStyle]} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: { height: 6, alignSelf: 'stretch', borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', backgroundColor: colors.highlight },
  indeterminate: { width: `${indeterminatePercent}%`, borderRadius: radii.pill },
}));
