import { isPlatformError } from '@/platform/PlatformError';
import type { FileSystem } from '@/platform/fileSystem';

import { getErrorText } from '../core/AppError';
import { maskSecrets } from '../process/SecretMasker';
import type { Project } from '../projects/Project';
import { readProjectFile } from './androidProject';
import { listDefineSecrets } from './buildCommand';
import type { BuildDependencies } from './BuildDependencies';
import {
  BuildFailedError,
  type BuildFailure,
  type SourceError,
  type SourceErrorKind,
  type SourceLocation,
} from './BuildFailure';
import type { BuildRow } from './BuildRecord';
import { findToolMismatches } from './toolMismatches';

const EXCERPT_CONTEXT_LINE_COUNT = 1;
const MAX_EXCERPT_LINE_LENGTH = 200;

/** Turns whatever ended a build into the failure on its record: masked, and with the code that it points at. */
export async function toStoredFailure(
  dependencies: BuildDependencies,
  { projectId, dartDefines }: Pick<BuildRow, 'projectId' | 'dartDefines'>,
  error: unknown,
): Promise<BuildFailure> {
  const failure = classifyError(error);
  if (!('detail' in failure)) return failure;
  const secrets = listDefineSecrets(dartDefines);
  const detail = maskSecrets(failure.detail, secrets);
  if (!('location' in failure)) return { ...failure, detail };

  // The failure is worth recording even when the project's files are unreadable.
  const { location, excerpt } = await findSource(dependencies, projectId, failure).catch(() => failure);
  return {
    ...failure,
    detail,
    location,
    excerpt: excerpt && { ...excerpt, code: maskSecrets(excerpt.code, secrets) },
  };
}

async function findSource(
  dependencies: BuildDependencies,
  projectId: string,
  { kind, detail, location: reportedLocation }: { kind: SourceErrorKind } & SourceError,
): Promise<Omit<SourceError, 'detail'>> {
  const project = await dependencies.projects.getProject(projectId);
  // Gradle reports the line that applies a plugin, which is not the line that sets the version.
  const mismatches = kind === 'incompatibleTool' ? await findToolMismatches(dependencies, project) : [];
  const mismatch =
    mismatches.find(({ requiredVersion }) => detail.includes(requiredVersion)) ?? mismatches[0];
  const location = mismatch?.location ?? reportedLocation;
  if (!location) return { location };
  return { location, excerpt: await readExcerpt(dependencies.platform.fileSystem, project, location) };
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
