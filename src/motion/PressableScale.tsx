import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { springs } from './springs';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const pressedOpacity = 0.75;

type Props = Omit<PressableProps, 'style' | 'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'> & {
  onPress?: () => unknown;
  onLongPress?: () => unknown;
  /** Large surfaces take a value closer to 1. */
  pressedScale?: number;
  disabledOpacity?: number;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: scales and dims while pressed, plays a haptic, and fades when disabled. */
export function PressableScale({
  onPress,
  onLongPress,
  pressedScale = 0.96,
  disabledOpacity = 0.4,
  style,
  ...props
}: Props) {
  const pressProgress = useSharedValue(0);
  const restingOpacity = props.disabled ? disabledOpacity : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity * (1 - pressProgress.get() * (1 - pressedOpacity)),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={addHaptic(onPress, AndroidHaptics.Virtual_Key)}
      onLongPress={addHaptic(onLongPress, AndroidHaptics.Long_Press)}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, animatedStyle]}
    />
  );
}

function addHaptic(handler: (() => unknown) | undefined, haptic: AndroidHaptics) {
  if (!handler) return undefined;
  return () => {
    void performAndroidHapticsAsync(haptic);
    handler();
  };
}
