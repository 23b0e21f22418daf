import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

type Props = { children: ReactNode; offset?: number; style?: StyleProp<ViewStyle> };

const durationMs = 180;

/** Fades its children in and slides them up by `offset` dp when it mounts. */
export function FadeIn({ children, offset = 8, style }: Props) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: durationMs })), [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
