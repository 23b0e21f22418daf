import { TerminalError } from './TerminalError';

export interface Command {
  name: string;
  args: string[];
}

/** One alternative per kind of token. Ideographic space separates words too: a Japanese keyboard types it. */
const TOKEN_PATTERN =
  /(?<continuation>\\\r?\n)|(?<space>[^\S\n]+)|'(?<singleQuoted>[^']*)'|"(?<doubleQuoted>(?:[^"\\]|\\[^])*)"|\\(?<escaped>[^]?)|(?<operator>&&|\n|\|\||>>|\$\(|[|&;<>`])|(?<quote>['"])|(?<plain>[^])/g;
const SPECIAL_CHARACTER_PATTERN = /[\s'"\\|&;<>`$]/g;

/**
 * Splits a line into the commands that `&&` or a pasted line break joins, with POSIX quoting. Nothing is expanded, and the
 * shell's other operators are refused, so that they never reach a command as arguments.
 */
export function parseCommandLine(line: string): Command[] {
  const wordLists: string[][] = [[]];
  let isInWord = false;
  for (const { groups = {} } of line.matchAll(TOKEN_PATTERN)) {
    const { continuation, operator, quote, singleQuoted, doubleQuoted, escaped, plain } = groups;
    if (quote) throw new TerminalError('unclosedQuote', `line has an unclosed ${quote}`, { quote });
    if (continuation) continue;
    if (operator === '&&' || operator === '\n') wordLists.push([]);
    else if (operator) {
      throw new TerminalError('unsupportedOperator', `line uses the operator ${operator}`, { operator });
    }

    const text = singleQuoted ?? doubleQuoted?.replace(/\\(["\\$`])/g, '$1') ?? escaped ?? plain;
    const words = wordLists.at(-1) ?? [];
    if (text !== undefined) words.push((isInWord ? (words.pop() ?? '') : '') + text);
    isInWord = text !== undefined;
  }
  return wordLists.flatMap(([name, ...args]) => (name === undefined ? [] : { name, args }));
}

/** Escapes `word` so that `parseCommandLine` reads it back as one word. */
export function escapeWord(word: string): string {
  return word.replace(SPECIAL_CHARACTER_PATTERN, (character) =>
    /[\r\n]/.test(character) ? `'${character}'` : `\\${character}`,
  );
}
