const COLOR_CODES = { red: 31, blue: 34, gray: 90 };

/** Erases the screen and the scrollback, and moves the cursor to the first cell. */
export const CLEAR_SCREEN = '\x1b[H\x1b[2J\x1b[3J';
export const RESET_TERMINAL = '\x1bc';
/** Leaves the alternate screen and the modes that a program set, without erasing anything. */
export const RESET_MODES = '\x1b7\x1b[?1047l\x1b[r\x1b8\x1b[?1000l\x1b[!p';

export function colorize(color: keyof typeof COLOR_CODES, text: string): string {
  return `\x1b[${COLOR_CODES[color]}m${text}\x1b[0m`;
}

/** What a PTY does to a program's output. */
export function convertLineEndings(text: string): string {
  return text.replace(/\r?\n/g, '\r\n');
}
