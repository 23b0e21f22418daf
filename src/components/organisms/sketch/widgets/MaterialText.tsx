import type { TextProps } from 'react-native';

import { Text } from '@/components/atoms/Text';

import { materialColors, materialTextStyles } from './material';

type Props = TextProps & { variant?: keyof typeof materialTextStyles; color?: string };

/** Text on the canvas, which scales with the canvas and not with the system's font size. */
export function MaterialText({
  variant = 'bodyLarge',
  color = materialColors.onSurface,
  style,
  ...props
}: Props) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...props}
      style={[materialTextStyles[variant], { color }, style]}
    />
  );
}
