import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Returns a value that repeats from 0 to 1 every `periodMs`, or stays at 0.5 with reduced motion. */
export function useLoopProgress(periodMs: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    progress.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(progress);
  }, [isMotionReduced, periodMs, progress]);

  return progress;
}
