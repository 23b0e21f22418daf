import { isPlatformError } from '@/platform/PlatformError';
import type { FileSystem } from '@/platform/fileSystem';

import { getErrorText } from '../core/AppError';
import { maskSecrets } from '../process/SecretMasker';
import type { Project } from '../projects/Project';
import { readProjectFile } from './androidProject';
import { BuildFailedError, type BuildFailure, type SourceError, type SourceLocation } from './BuildFailure';

const EXCERPT_CONTEXT_LINE_COUNT = 1;
const MAX_EXCERPT_LINE_LENGTH = 200;

/** Turns whatever ended a build into the failure on its record: masked, and with the code that it points at. */
export async function toStoredFailure(
  error: unknown,
  secrets: string[],
  source: { fileSystem: FileSystem; project: Project } | undefined,
): Promise<BuildFailure> {
  const failure = classifyError(error);
  if (!('detail' in failure)) return failure;
  const detail = maskSecrets(failure.detail, secrets);
  if (!source || !('location' in failure) || !failure.location) return { ...failure, detail };

  const excerpt = await readExcerpt(source.fileSystem, source.project, failure.location);
  return { ...failure, detail, excerpt: excerpt && { ...excerpt, code: maskSecrets(excerpt.code, secrets) } };
}

function classifyError(error: unknown): BuildFailure {
  const failure: BuildFailure =
    error instanceof BuildFailedError ? error.failure : { kind: 'unknown', detail: getErrorText(error) };
  // pub, the signers and SQLite report a full disk only in their text.
  const isReportedFull = 'detail' in failure && /No space left on device|disk is full/.test(failure.detail);
  return isReportedFull || isPlatformError(error, 'diskFull') ? { kind: 'diskFull' } : failure;
}

async function readExcerpt(
  fileSystem: FileSystem,
  project: Project,
  { path, lineNumber }: SourceLocation,
): Promise<SourceError['excerpt']> {
  const lines = (await readProjectFile(fileSystem, project, path))?.text.trimEnd().split(/\r?\n/) ?? [];
  if (lineNumber > lines.length) return undefined;
  const firstLineNumber = Math.max(1, lineNumber - EXCERPT_CONTEXT_LINE_COUNT);
  const excerptLines = lines.slice(firstLineNumber - 1, lineNumber + EXCERPT_CONTEXT_LINE_COUNT);
  // A phone's width is too small to spend on indentation that every line shares.
  const indentLength = Math.min(
    ...excerptLines.map((line) => line.search(/\S/)).filter((index) => index >= 0),
  );
  const code = excerptLines
    .map((line) => line.slice(indentLength).slice(0, MAX_EXCERPT_LINE_LENGTH))
    .join('\n');
  return { firstLineNumber, code };
}
