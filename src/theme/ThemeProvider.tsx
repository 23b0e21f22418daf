import type { ReactNode } from 'react';

import { themes, type ColorScheme } from './theme';
import { ThemeContext } from './useTheme';

type Props = { scheme: ColorScheme; children: ReactNode };

export function ThemeProvider({ scheme, children }: Props) {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}
