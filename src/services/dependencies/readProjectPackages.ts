import type { FileSystem } from '@/platform/fileSystem';

import type { Project } from '../projects/Project';
import { getManifestPath } from '../pubspec/getManifestPath';
import { type Dependency, type DependencySection, parsePubspec } from '../pubspec/pubspec';
import { usesBuildRunner } from './generateCode';
import { parseLockFile } from './lockFile';
import { readLockText } from './pubFiles';

export interface ProjectDependency {
  dependency: Dependency;
  section: DependencySection;
  lockedVersion: string | null;
}

interface ProjectPackages {
  manifestText: string;
  lockText: string | null;
  dependencies: ProjectDependency[];
  canGenerateCode: boolean;
}

/** Rejects with a PubspecError when the manifest is invalid. */
export async function readProjectPackages(
  fileSystem: FileSystem,
  project: Project,
): Promise<ProjectPackages> {
  const [manifestText, lockText] = await Promise.all([
    fileSystem.readText(getManifestPath(project)),
    readLockText(fileSystem, project),
  ]);
  const pubspec = parsePubspec(manifestText);
  const lockFile = parseLockFile(lockText);
  const listSection = (section: DependencySection, dependencies: Dependency[]) =>
    dependencies.map((dependency) => ({
      dependency,
      section,
      lockedVersion: lockFile.get(dependency.name)?.version ?? null,
    }));
  return {
    manifestText,
    lockText,
    dependencies: [
      ...listSection('dependencies', pubspec.dependencies),
      ...listSection('dev_dependencies', pubspec.devDependencies),
    ],
    canGenerateCode: usesBuildRunner(pubspec),
  };
}
