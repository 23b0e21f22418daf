import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/motion/useLoopProgress';
import type { ColorRole } from '@/theme/colors';

import { Icon } from './Icon';

type Props = {
  size?: number;
  color?: ColorRole;
  /** Required when no text nearby says what is in progress. */
  label?: string;
};

export function Spinner({ size = 20, color = 'highlight', label }: Props) {
  const progress = useLoopProgress(900);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${progress.get() * 360}deg` }] }));
  return (
    <Animated.View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      style={[{ width: size, height: size }, rotationStyle]}
    >
      <Icon icon={LoaderCircle} size={size} color={color} />
    </Animated.View>
  );
}
