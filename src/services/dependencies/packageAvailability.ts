import { join } from 'pathe';

import type { Platform } from '@/platform/Platform';

import { pathExists } from '../core/files';
import type { Project } from '../projects/Project';
import type { Dependency } from '../pubspec/pubspec';
import { satisfiesConstraint } from '../pubspec/versions';
import { getCacheId, listCacheEntries } from './cacheLayout';
import { matchesLockedPackage } from './isResolutionCurrent';
import { listHostedPackages, type LockFile, parseLockFile } from './lockFile';
import { findResolutionDirectory, readLockText, readPackageConfig, readPubspec } from './pubFiles';

export interface PackageAvailability {
  packageCount: number;
  missingPackageNames: string[];
}

export async function getPackageAvailability(
  platform: Platform,
  project: Project,
): Promise<PackageAvailability> {
  const { fileSystem } = platform;
  const [pubspec, lockText, cacheEntries, config] = await Promise.all([
    readPubspec(fileSystem, project.appDirectory),
    readLockText(fileSystem, project),
    listCacheEntries(platform),
    findResolutionDirectory(fileSystem, project).then((directory) =>
      readPackageConfig(fileSystem, directory),
    ),
  ]);
  const lockFile = parseLockFile(lockText);
  const declared = pubspec ? [...pubspec.dependencies, ...pubspec.devDependencies] : [];
  const isWorkspaceMember = (name: string) => config?.packages.has(name) === true && !lockFile.has(name);
  const isOverridden = (name: string) => pubspec?.dependencyOverrides.some((other) => other.name === name);
  const unlocked = declared.filter(
    (dependency) =>
      !matchesLockedPackage(dependency, lockFile.get(dependency.name)) &&
      !isOverridden(dependency.name) &&
      !isWorkspaceMember(dependency.name),
  );

  const cacheIds = new Set(cacheEntries.map(({ cacheId }) => cacheId));
  const hasCachedVersion = (dependency: Dependency) =>
    dependency.source !== 'hosted' ||
    cacheEntries.some(
      ({ name, version }) => name === dependency.name && satisfiesConstraint(version, dependency.constraint),
    );
  const missingPackages = [
    ...unlocked.filter((dependency) => !hasCachedVersion(dependency)),
    ...listKeptPackages(lockFile, declared, unlocked).filter((locked) => !cacheIds.has(getCacheId(locked))),
  ];
  return {
    packageCount: new Set([...lockFile.keys(), ...declared.map(({ name }) => name)]).size,
    missingPackageNames: missingPackages.map(({ name }) => name).sort(),
  };
}

/** The locked packages that the next `pub get` certainly needs. */
function listKeptPackages(lockFile: LockFile, declared: Dependency[], unlocked: Dependency[]) {
  const hasName = (dependencies: Dependency[], name: string) =>
    dependencies.some((other) => other.name === name);
  const isKept = (name: string) => hasName(declared, name) && !hasName(unlocked, name);
  // When a direct dependency goes or changes, the lock file cannot tell which transitive ones go with it.
  const keepsTransitivePackages = [...lockFile.values()].every(
    ({ name, dependency }) => !/^direct (main|dev)$/.test(dependency) || isKept(name),
  );
  return listHostedPackages(lockFile).filter(
    ({ name }) => isKept(name) || (keepsTransitivePackages && !hasName(unlocked, name)),
  );
}

/** The resolved packages that have Android plugin code. */
export async function listNativePlugins({ fileSystem }: Platform, project: Project): Promise<string[]> {
  const config = await readPackageConfig(fileSystem, await findResolutionDirectory(fileSystem, project));
  const names = await Promise.all(
    [...(config?.packages ?? [])].map(async ([name, { directory }]) => {
      // Few packages have an android directory, and looking for it costs less than parsing a pubspec.
      if (!(await pathExists(fileSystem, join(directory, 'android')))) return [];
      return (await readPubspec(fileSystem, directory))?.plugin?.hasAndroidCode ? [name] : [];
    }),
  );
  return names.flat().sort();
}
