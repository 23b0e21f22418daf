import { escapeWord } from './commandLine';
import { BUILTIN_NAMES, PROGRAM_NAMES } from './commandNames';
import type { SessionFiles } from './SessionFiles';
import { TerminalError } from './TerminalError';

const LAST_WORD_PATTERN = /(?:\\.|[^\s\\])*$/;
const COMMAND_POSITION_PATTERN = /(^|&&)\s*$/;

export interface Completion {
  /** The line, extended by what all candidates have in common. */
  line: string;
  /** The choices that remain, when there are several. */
  candidates: { label: string; line: string }[];
}

/** Completes the last word of `line` as a command name or a path. */
export async function completeLine(line: string, files: SessionFiles): Promise<Completion> {
  const wordIndex = line.search(LAST_WORD_PATTERN);
  const precedingText = line.slice(0, wordIndex);
  const word = line.slice(wordIndex).replace(/\\(.)/g, '$1');
  const directory = word.slice(0, word.lastIndexOf('/') + 1);
  const prefix = word.slice(directory.length);

  const names = COMMAND_POSITION_PATTERN.test(precedingText)
    ? [...PROGRAM_NAMES, ...BUILTIN_NAMES]
    : await listNames(files, directory);
  const matches = names.filter((name) => name.startsWith(prefix) && (prefix !== '' || !name.startsWith('.')));
  const insertName = (name: string) => precedingText + escapeWord(directory + name);
  const candidates = matches.map((name) => ({
    label: name,
    line: insertName(name) + (name.endsWith('/') ? '' : ' '),
  }));

  if (candidates.length <= 1) return { line: candidates[0]?.line ?? line, candidates: [] };
  return { line: insertName(matches.reduce(getCommonPrefix)), candidates };
}

export function getCommonPrefix(first: string, second: string): string {
  const secondCharacters = Array.from(second);
  const characters = Array.from(first);
  const differenceIndex = characters.findIndex((character, index) => character !== secondCharacters[index]);
  return differenceIndex === -1 ? first : characters.slice(0, differenceIndex).join('');
}

async function listNames(files: SessionFiles, typedDirectory: string): Promise<string[]> {
  try {
    const { path, stat } = await files.resolveTarget(typedDirectory || '.');
    const entries = stat?.kind === 'directory' ? await files.listEntries(path) : [];
    return entries.map(({ name, kind }) => (kind === 'directory' ? `${name}/` : name));
  } catch (error) {
    if (error instanceof TerminalError) return [];
    throw error;
  }
}
