import { darkColors, lightColors, type Colors } from './colors';
import { radii, sizes, spacing } from './tokens';
import { typography } from './typography';

export type ColorScheme = 'light' | 'dark';

export type Theme = {
  scheme: ColorScheme;
  colors: Colors;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
};

export const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: lightColors, spacing, radii, sizes, typography },
  dark: { scheme: 'dark', colors: darkColors, spacing, radii, sizes, typography },
};
