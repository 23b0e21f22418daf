import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorRole } from '@/theme/colors';
import { fontFamilies, fontWeights, type FontWeight, type TextVariant } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  isMono?: boolean;
};

export function Text({ variant = 'body', color = 'text', weight, align, isMono, style, ...props }: Props) {
  const { colors, typography } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isMono && { fontFamily: fontFamilies.mono, fontWeight: fontWeights.regular },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
    />
  );
}
