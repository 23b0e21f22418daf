import { join } from 'pathe';

import { CommonError } from '../core/AppError';
import type { CoreServices } from '../core/CoreServices';
import { withStagingDirectory } from '../core/staging';
import { isUnusedPackage, type PubCache } from '../dependencies/PubCache';
import { type Component, includesPackage, listPinnedPackages, type PinnedPackage } from './catalog';
import { ComponentError } from './ComponentError';
import { createPubspec, readPinnedPackages } from './pubProject';

const TIMEOUT_MS = 20 * 60_000;

/** Adds the packages to the pub cache, and checks that pub fetched the archives that the catalog names. */
export async function installPackages(core: CoreServices, packages: PinnedPackage[], signal: AbortSignal) {
  const { platform, processes } = core;
  if (!processes.hasTool('dart')) {
    throw new CommonError('toolUnavailable', 'Installing pub packages requires dart', { tool: 'dart' });
  }
  const dependencies = Object.fromEntries(packages.map(({ name, version }) => [name, version]));

  await withStagingDirectory(core, async (workingDirectory) => {
    await platform.fileSystem.writeText(join(workingDirectory, 'pubspec.yaml'), createPubspec(dependencies));
    const { exitCode, stderr } = await processes.runCommand({
      tool: 'flutter',
      args: ['pub', 'get'],
      workingDirectory,
      signal,
      timeoutMs: TIMEOUT_MS,
    });
    if (exitCode !== 0) {
      throw new ComponentError('packagesFailed', `flutter pub get exited with code ${exitCode}: ${stderr}`, {
        detail: stderr.trim().split('\n', 1).join(''),
      });
    }
    const lockFileText = await platform.fileSystem.readText(join(workingDirectory, 'pubspec.lock'));
    assertChecksums(packages, readPinnedPackages(lockFileText));
  });
}

/** Keeps the versions that a project, the toolchain or one of `keptComponents` needs. */
export async function removeUnusedPackages(
  cache: PubCache,
  component: Component,
  keptComponents: Component[],
) {
  const ownPackages = listPinnedPackages(component);
  if (ownPackages.length === 0) return;
  const keptPackages = keptComponents.flatMap(listPinnedPackages);
  for (const cached of (await cache.listPackages()).filter(isUnusedPackage)) {
    if (includesPackage(ownPackages, cached) && !includesPackage(keptPackages, cached)) {
      await cache.removePackage(cached.cacheId);
    }
  }
}

function assertChecksums(expectedPackages: PinnedPackage[], fetchedPackages: PinnedPackage[]): void {
  for (const { name, sha256 } of expectedPackages) {
    const fetchedSha256 = fetchedPackages.find((fetched) => fetched.name === name)?.sha256;
    if (fetchedSha256 !== sha256) {
      throw new ComponentError(
        'checksumMismatch',
        `${name} has SHA-256 ${fetchedSha256}, expected ${sha256}`,
      );
    }
  }
}
