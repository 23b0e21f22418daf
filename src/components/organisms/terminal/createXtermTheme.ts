import type { ITheme } from '@xterm/xterm';

import type { Colors } from '@/theme/colors';

/** Maps ANSI colours to the theme's roles. The others keep xterm's values, which it adjusts for contrast. */
export function createXtermTheme(colors: Colors): ITheme {
  return {
    background: colors.background,
    foreground: colors.text,
    cursor: colors.text,
    cursorAccent: colors.background,
    selectionBackground: colors.highlightSoft,
    brightBlack: colors.textTertiary,
    red: colors.danger,
    brightRed: colors.danger,
    green: colors.syntaxString,
    brightGreen: colors.success,
    yellow: colors.syntaxNumber,
    brightYellow: colors.warning,
    blue: colors.highlight,
    brightBlue: colors.highlight,
    magenta: colors.syntaxKeyword,
    brightMagenta: colors.syntaxKeyword,
  };
}
