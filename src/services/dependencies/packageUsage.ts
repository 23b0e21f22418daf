import type { FileSystem } from '@/platform/fileSystem';

import { readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import { getCacheId } from './cacheLayout';
import type { DependencyBackup } from './DependencyBackups';
import { listHostedPackages, type LockFile, parseLockFile } from './lockFile';
import { findResolutionDirectory, getLockPath, type PackageGraph, readPackageGraph } from './pubFiles';

export interface PackageUse {
  projectId: string;
  projectName: string;
  /** `backup` means that only a backup's lock file names the version. */
  kind: 'runtime' | 'dev' | 'backup';
}

/** The versions that the project's lock file and its backups name, by cache id. */
export async function readPackageUses(
  fileSystem: FileSystem,
  project: Project,
  backups: DependencyBackup[],
): Promise<Map<string, PackageUse>> {
  const directory = await findResolutionDirectory(fileSystem, project);
  const [lockText, graph] = await Promise.all([
    readTextIfExists(fileSystem, getLockPath(directory)),
    readPackageGraph(fileSystem, directory),
  ]);
  const uses = new Map<string, PackageUse>();
  const addUses = (lockFile: LockFile, getKind: (name: string) => PackageUse['kind']) => {
    for (const locked of listHostedPackages(lockFile)) {
      uses.set(getCacheId(locked), {
        projectId: project.id,
        projectName: project.name,
        kind: getKind(locked.name),
      });
    }
  };

  for (const { lockCopy } of backups) addUses(parseLockFile(lockCopy), () => 'backup');
  const lockFile = parseLockFile(lockText);
  const runtimeNames = graph && findRuntimePackageNames(graph);
  addUses(lockFile, (name) => {
    const isRuntime = runtimeNames?.has(name) ?? lockFile.get(name)?.dependency !== 'direct dev';
    return isRuntime ? 'runtime' : 'dev';
  });
  return uses;
}

/** The packages that the roots reach without a dev dependency. */
function findRuntimePackageNames({ roots, packages }: PackageGraph): Set<string> {
  const dependenciesByName = new Map(packages.map(({ name, dependencies }) => [name, dependencies]));
  const names = new Set(roots);
  // Iterating a set also visits the items that are added on the way.
  for (const name of names) {
    for (const dependency of dependenciesByName.get(name) ?? []) names.add(dependency);
  }
  return names;
}
