import { getCommonPrefix } from './completeLine';

const DELETE = '\x7f';
const ARROW_LETTERS = { up: 'A', down: 'B', right: 'C', left: 'D' };
const FIXED_SEQUENCES = { tab: '\t', escape: '\x1b', backspace: DELETE, enter: '\r' };

export type TerminalKey = keyof typeof ARROW_LETTERS | keyof typeof FIXED_SEQUENCES;

/** Full-screen programs switch to application cursor mode, in which the arrows send other sequences. */
export function getKeySequence(key: TerminalKey, isApplicationCursorMode: boolean): string {
  if (key === 'up' || key === 'down' || key === 'right' || key === 'left') {
    return `\x1b${isApplicationCursorMode ? 'O' : '['}${ARROW_LETTERS[key]}`;
  }
  return FIXED_SEQUENCES[key];
}

/** What Ctrl with `character` sends, or the character itself when it has no control code. */
export function getControlCharacter(character: string): string {
  return /^[@-_a-z ]$/.test(character) ? String.fromCharCode(character.charCodeAt(0) & 0x1f) : character;
}

/**
 * The keystrokes that turn `previousText` into `text`. A soft keyboard reports edits and not keys:
 * an input method replaces the characters that it is composing.
 */
export function getEditSequence(previousText: string, text: string): string {
  const keptLength = getCommonPrefix(previousText, text).length;
  const deletedCount = Array.from(previousText.slice(keptLength)).length;
  return DELETE.repeat(deletedCount) + text.slice(keptLength);
}
