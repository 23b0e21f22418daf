import { join } from 'pathe';

import type { PubFailure } from '../dependencies/pubFailure';
import { isSigningError, SigningError } from '../signing/SigningError';
import { listFlavors } from './androidProject';
import type { BuildContext } from './BuildContext';
import { BuildFailedError, type BuildFailure } from './BuildFailure';
import { type BuildRow, getArtifactFileName, getBuildDirectory, getWorkDirectory } from './BuildRecord';
import type { StageName } from './buildResults';
import { getRelevantLines } from './classifyBuildFailure';
import { compileArtifact } from './compileArtifact';
import { findKeyProblem, measureStorage } from './prerequisites';
import { readProjectPubspec } from './projectPubspec';
import { verifyArtifact } from './verifyArtifact';

/** Times and reports a stage. A task that resolves to `skipped` had nothing to do. */
type StageRunner = <Result>(name: StageName, task: () => Promise<Result>) => Promise<Result>;

/** Returns the fields of a successful record. Throws a BuildFailedError for each failure that it can classify. */
export async function runPipeline(context: BuildContext, runStage: StageRunner): Promise<Partial<BuildRow>> {
  const { platform, record } = context;
  const fileName = getArtifactFileName(record);
  const unverifiedPath = join(getWorkDirectory(record), fileName);
  const outputPath = join(getBuildDirectory(record), fileName);

  await runStage('check', () => assertBuildable(context));
  await runStage('packages', () => resolvePackages(context));
  await runStage('compile', async () =>
    platform.fileSystem.copy(await compileArtifact(context), unverifiedPath),
  );
  await runStage('sign', () => signArtifact(context, unverifiedPath));
  const artifactFacts = await runStage('verify', () => verifyArtifact(context, unverifiedPath));
  await platform.fileSystem.move(unverifiedPath, outputPath);
  return { ...artifactFacts, outputPath };
}

/** The form's blocking checks again: the build may have waited in the queue, or come from Build again. */
async function assertBuildable(context: BuildContext): Promise<void> {
  const { platform, project, record } = context;
  const [{ error }, { shortfallBytes }, keyProblem, flavors] = await Promise.all([
    readProjectPubspec(context, project),
    measureStorage(context, project),
    findKeyProblem(context, record),
    listFlavors(platform.fileSystem, project),
  ]);
  if (error) throw new BuildFailedError({ kind: 'invalidPubspec', ...error });
  if (shortfallBytes > 0) throw new BuildFailedError({ kind: 'insufficientStorage', shortfallBytes });
  if (keyProblem) throw new BuildFailedError({ kind: 'keyUnusable', problem: keyProblem });
  if (record.flavor === null && flavors.length > 0) throw new BuildFailedError({ kind: 'flavorRequired' });
}

async function resolvePackages({
  packages,
  project,
  log,
  signal,
}: BuildContext): Promise<'done' | 'skipped'> {
  const result = await packages.resolvePackages(project, {
    signal,
    onOutput: (text) => log.writeChunk('pub', text),
  });
  if (result.status === 'failed') throw new BuildFailedError(toBuildFailure(result.failure));
  return result.status === 'upToDate' ? 'skipped' : 'done';
}

function toBuildFailure(failure: PubFailure): BuildFailure {
  switch (failure.kind) {
    case 'missingPackage':
      return { kind: 'missingPackage', packageName: failure.packageName };
    case 'versionConflict':
      return { kind: 'versionConflict', detail: failure.explanation };
    case 'sdkMismatch':
      return {
        kind: 'incompatibleTool',
        detail: failure.explanation,
        location: null,
      };
    case 'unknown':
      return { kind: 'unknown', detail: getRelevantLines(failure.output) };
  }
}

async function signArtifact(
  { signing, record, log, signal }: BuildContext,
  path: string,
): Promise<'done' | 'skipped'> {
  if (record.signingKeyId === null) return 'skipped';
  log.writeLine(`Signing with ${record.keyAlias ?? ''}`);
  await signing
    .signArtifact(path, record.format, record.signingKeyId, {
      signal,
      onOutput: (text) => log.writeChunk('signer', text),
    })
    .catch((error: unknown) => {
      if (isSigningError(error, 'keyNotFound'))
        throw new BuildFailedError({ kind: 'keyUnusable', problem: 'missing' });
      throw error instanceof SigningError
        ? new BuildFailedError({ kind: 'signingFailed', detail: error.message })
        : error;
    });
  return 'done';
}
