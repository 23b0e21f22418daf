import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from './useLoopProgress';

type Props = { style: StyleProp<ViewStyle> };

/** A box whose opacity pulses. */
export function Shimmer({ style }: Props) {
  const progress = useLoopProgress(1400);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0.45, 1, 0.45]),
  }));

  return <Animated.View aria-hidden style={[style, animatedStyle]} />;
}
