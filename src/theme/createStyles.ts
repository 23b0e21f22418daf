import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { ColorScheme, Theme } from './theme';
import { useTheme } from './useTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Returns a `useStyles` hook that calls `buildStyles` once per colour scheme. */
export function createStyles<const Styles extends NamedStyles>(buildStyles: (theme: Theme) => Styles) {
  const cache = new Map<ColorScheme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = cache.get(theme.scheme) ?? StyleSheet.create(buildStyles(theme));
    cache.set(theme.scheme, styles);
    return styles;
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
