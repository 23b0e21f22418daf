import { diffArrays } from 'diff';

/** Replaces the base lines from `start` up to `end` with `text`. */
interface Hunk {
  start: number;
  end: number;
  text: string;
}

/** Applies two sets of changes to `baseText`. Null when both change the same lines in different ways. */
export function mergeEdits(baseText: string, ourText: string, theirText: string): string | null {
  const lines = splitLines(baseText);
  const ourHunks = listHunks(lines, ourText);
  const theirHunks = listHunks(lines, theirText).filter(
    (their) => !ourHunks.some((our) => isSameHunk(our, their)),
  );
  if (ourHunks.some((our) => theirHunks.some((their) => our.start < their.end && their.start < our.end))) {
    return null;
  }
  const lastHunkFirst = [...ourHunks, ...theirHunks].sort((a, b) => b.start - a.start || b.end - a.end);
  for (const { start, end, text } of lastHunkFirst) lines.splice(start, end - start, text);
  return lines.join('');
}

/** Each line keeps its line ending. */
export function splitLines(text: string): string[] {
  return text.match(/[^\n]*\n|[^\n]+/g) ?? [];
}

function listHunks(baseLines: string[], text: string): Hunk[] {
  const hunks: Hunk[] = [];
  let index = 0;
  for (const { added, removed, value } of diffArrays(baseLines, splitLines(text))) {
    const end = added ? index : index + value.length;
    const previousHunk = hunks.at(-1);
    if (added && previousHunk?.end === index) previousHunk.text += value.join('');
    else if (added || removed) hunks.push({ start: index, end, text: added ? value.join('') : '' });
    index = end;
  }
  return hunks;
}

function isSameHunk(a: Hunk, b: Hunk): boolean {
  return a.start === b.start && a.end === b.end && a.text === b.text;
}
