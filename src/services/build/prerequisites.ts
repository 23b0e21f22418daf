import { join } from 'pathe';

import { pathExists } from '../core/files';
import { getShortfallBytes } from '../core/freeSpace';
import type { Project } from '../projects/Project';
import type { BuildDependencies } from './BuildDependencies';
import type { KeyProblem } from './BuildFailure';
import type { BuildOptions } from './BuildOptions';

// Rough sizes of what Gradle writes under build/ for one arm64 variant, with room for Pipit's copy.
const FIRST_BUILD_BYTES = 1_000_000_000;
const INCREMENTAL_BUILD_BYTES = 300_000_000;

export async function measureStorage({ platform }: BuildDependencies, project: Project) {
  const [freeBytes, hasBuildDirectory] = await Promise.all([
    platform.fileSystem.getFreeBytes(),
    pathExists(platform.fileSystem, join(project.appDirectory, 'build/app')),
  ]);
  const estimatedBytes = hasBuildDirectory ? INCREMENTAL_BUILD_BYTES : FIRST_BUILD_BYTES;
  return { freeBytes, shortfallBytes: getShortfallBytes(freeBytes, estimatedBytes) };
}

/** Null when the selected key, or the debug key, can sign this build. */
export async function findKeyProblem(
  { signing }: BuildDependencies,
  { mode, signingKeyId }: Pick<BuildOptions, 'mode' | 'signingKeyId'>,
): Promise<KeyProblem | null> {
  if (signingKeyId === null) return mode === 'release' ? 'notSelected' : null;
  const status = await signing.checkKey(signingKeyId);
  return status === 'usable' ? null : status;
}
