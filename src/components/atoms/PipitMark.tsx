import Svg, { Path } from 'react-native-svg';

import { brandGradient, onBrandGradient } from '@/theme/colors';

import { GradientTile } from './GradientTile';

type Props = { size?: number };

// The same outline as assets/icons/mark.svg.
const birdPath =
  'M4 34 22.5 19.5C24 12 27 8 32 8c3.5 0 6 2 7 5l5.5 2-5.5 2.5C40 28 34 34 25.5 34c-3.5 0-6.5-1-9-3Z' +
  'M29 19.5c.5 5-3.5 8.2-9.5 7.7M24 34l-1.5 7H26M30 33.5l1 7.5h3.5M33 14.3v.2';

/** The app icon. */
export function PipitMark({ size = 80 }: Props) {
  return (
    <GradientTile colors={brandGradient} size={size}>
      <Svg width={size * 0.66} height={size * 0.66} viewBox="0 0 48 48">
        <Path
          d={birdPath}
          fill="none"
          stroke={onBrandGradient}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </GradientTile>
  );
}
