import type { DimensionValue } from 'react-native';

import { Shimmer } from '@/motion/Shimmer';
import { radii } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

type Props = { width?: DimensionValue; height?: number; radius?: number };

export function Skeleton({ width = '100%', height = 14, radius = radii.sm }: Props) {
  const { colors } = useTheme();
  return <Shimmer style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceStrong }} />;
}
