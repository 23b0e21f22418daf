import type { DirectoryEntry } from '@/platform/fileSystem';

const GENERATED_DIRECTORY_NAMES = new Set(['build', '.dart_tool', '.gradle']);
const BUILD_DEFINITION_PATTERN = /^(pubspec\.yaml|(build|settings)\.gradle(\.kts)?)$/;

/** Tools write these only beside a pubspec or a Gradle script. Elsewhere, as in `lib/features/build`, they are source. */
export function isGeneratedDirectory(entry: DirectoryEntry, siblings: DirectoryEntry[]): boolean {
  return (
    entry.kind === 'directory' &&
    GENERATED_DIRECTORY_NAMES.has(entry.name) &&
    siblings.some(({ name }) => BUILD_DEFINITION_PATTERN.test(name))
  );
}
