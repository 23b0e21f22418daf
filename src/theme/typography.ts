import type { TextStyle } from 'react-native';

export const fontFamilies = { sans: 'Inter', mono: 'JetBrainsMono' } as const;

export const fontWeights = {
  regular: '400',
  medium: '500',
  semibold: '600',
  bold: '700',
  extraBold: '800',
} as const;

export type FontWeight = keyof typeof fontWeights;

function createTextStyle(fontSize: number, lineHeight: number, weight: FontWeight, letterSpacing = 0) {
  return {
    fontFamily: fontFamilies.sans,
    fontWeight: fontWeights[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  } satisfies TextStyle;
}

export const typography = {
  display: createTextStyle(34, 40, 'extraBold', -1),
  largeTitle: createTextStyle(28, 36, 'extraBold', -0.7),
  title: createTextStyle(20, 26, 'bold', -0.3),
  heading: createTextStyle(17, 22, 'bold', -0.2),
  bodyLarge: createTextStyle(16, 22, 'regular'),
  body: createTextStyle(15, 21, 'regular'),
  bodyStrong: createTextStyle(15, 21, 'semibold'),
  callout: createTextStyle(14, 19, 'regular'),
  caption: createTextStyle(13, 17, 'medium'),
  label: createTextStyle(12, 16, 'semibold'),
  code: { ...createTextStyle(13, 21, 'regular'), fontFamily: fontFamilies.mono },
};

export type TextVariant = keyof typeof typography;
