import { Buffer } from 'buffer';

const MAX_FILE_NAME_BYTES = 255;
const RESERVED_NAMES = new Set(['', '.', '..', '.git']);

/** Whether `name` is one path segment that the file system and Git both accept. */
export function isValidFileName(name: string): boolean {
  return (
    !RESERVED_NAMES.has(name.trim()) &&
    !/[/\\\p{Cc}]/u.test(name) &&
    Buffer.byteLength(name) <= MAX_FILE_NAME_BYTES
  );
}

/** The paths that contain every word of `query`, with matches in the file name first. */
export function filterPathsByName(relativePaths: string[], query: string): string[] {
  const words = query.toLowerCase().split(/\s+/);
  const containsWords = (text: string) => words.every((word) => text.toLowerCase().includes(word));
  const isNameMatch = (path: string) => containsWords(path.slice(path.lastIndexOf('/') + 1));
  const matchingPaths = relativePaths.filter(containsWords);
  return [...matchingPaths.filter(isNameMatch), ...matchingPaths.filter((path) => !isNameMatch(path))];
}
