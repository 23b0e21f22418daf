import { join, resolve } from 'pathe';

import type { FileSystem } from '@/platform/fileSystem';

import { pathExists, readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import { type Dependency, parsePubspecOverrides, type Pubspec } from '../pubspec/pubspec';
import { PubspecError } from '../pubspec/PubspecError';
import { getLanguageVersion, satisfiesConstraint } from '../pubspec/versions';
import { type LockedPackage, type LockFile, parseLockFile } from './lockFile';
import {
  findResolutionDirectory,
  getLockPath,
  type PackageConfig,
  type PackageGraph,
  readPackageConfig,
  readPackageGraph,
  readPubspec,
} from './pubFiles';

interface Resolution {
  lockFile: LockFile;
  config: PackageConfig;
  graph: PackageGraph;
}

/** A package whose pubspec can change while its version stays: a workspace member, a path or an SDK package. */
interface LocalPackage {
  directory: string;
  pubspec: Pubspec;
  isRoot: boolean;
  overrides: Dependency[];
}

/**
 * Whether `pub get` would change nothing. It compares contents, not modification times or the project's own
 * path, so the answer survives a move, a rename and a change of `version`.
 */
export async function isResolutionCurrent(fileSystem: FileSystem, project: Project): Promise<boolean> {
  const resolution = await readResolution(fileSystem, await findResolutionDirectory(fileSystem, project));
  if (!resolution || !(await hasEveryLockedPackage(fileSystem, resolution))) return false;
  const localPackages = await readLocalPackages(fileSystem, resolution);
  if (!localPackages) return false;

  const overriddenNames = new Set(
    localPackages.flatMap(({ overrides }) => overrides.map(({ name }) => name)),
  );
  const hasStaleOverride = [...resolution.lockFile.values()].some(
    ({ name, dependency }) => dependency === 'direct overridden' && !overriddenNames.has(name),
  );
  return (
    !hasStaleOverride &&
    hasEveryMember(localPackages, project.appDirectory) &&
    localPackages.every((localPackage) => isResolved(localPackage, resolution, overriddenNames))
  );
}

/** Whether `locked` has the source and a version that `dependency` asks for. Paths are not compared. */
export function matchesLockedPackage(dependency: Dependency, locked: LockedPackage | undefined): boolean {
  if (locked?.source !== dependency.source) return false;
  if (dependency.source === 'git') {
    return locked.url === dependency.url && locked.ref === (dependency.ref ?? 'HEAD');
  }
  if (dependency.source !== 'hosted') return true;
  const hasSameHost =
    !dependency.hostedUrl || dependency.hostedUrl.replace(/\/$/, '') === locked.url?.replace(/\/$/, '');
  return hasSameHost && satisfiesConstraint(locked.version, dependency.constraint);
}

async function readResolution(fileSystem: FileSystem, directory: string): Promise<Resolution | null> {
  const [lockText, config, graph] = await Promise.all([
    readTextIfExists(fileSystem, getLockPath(directory)),
    readPackageConfig(fileSystem, directory),
    readPackageGraph(fileSystem, directory),
  ]);
  return lockText !== null && config && graph ? { lockFile: parseLockFile(lockText), config, graph } : null;
}

async function hasEveryLockedPackage(fileSystem: FileSystem, { lockFile, config, graph }: Resolution) {
  if (graph.packages.length !== graph.roots.length + lockFile.size) return false;
  const results = await Promise.all(
    [...lockFile.values()].map(async (locked) => {
      const directory = config.packages.get(locked.name)?.directory;
      return directory !== undefined && isDirectoryOf(locked, directory) && pathExists(fileSystem, directory);
    }),
  );
  return results.every(Boolean);
}

/** The pub cache names a directory after the hosted version or the Git commit that it holds. */
function isDirectoryOf({ source, name, version, commit }: LockedPackage, directory: string): boolean {
  if (source === 'hosted') return directory.endsWith(`/${name}-${version}`);
  return commit === null || directory.includes(commit);
}

/** Null when one of them has no valid pubspec. */
async function readLocalPackages(fileSystem: FileSystem, { lockFile, config, graph }: Resolution) {
  const lockedNames = [...lockFile.values()]
    .filter(({ source }) => source === 'path' || source === 'sdk')
    .map(({ name }) => name);
  const localPackages = await Promise.all(
    [...graph.roots, ...lockedNames].map(async (name): Promise<LocalPackage | null> => {
      const directory = config.packages.get(name)?.directory ?? '/';
      const pubspec = await readPubspec(fileSystem, directory);
      if (pubspec?.name !== name) return null;
      const isRoot = graph.roots.includes(name);
      const overrides = isRoot ? await readOverrides(fileSystem, directory, pubspec) : [];
      return overrides && { directory, pubspec, isRoot, overrides };
    }),
  );
  return localPackages.every((localPackage) => localPackage !== null) ? localPackages : null;
}

async function readOverrides(fileSystem: FileSystem, directory: string, pubspec: Pubspec) {
  const text = await readTextIfExists(fileSystem, join(directory, 'pubspec_overrides.yaml'));
  try {
    return text === null ? pubspec.dependencyOverrides : parsePubspecOverrides(text);
  } catch (error) {
    if (error instanceof PubspecError) return null;
    throw error;
  }
}

function hasEveryMember(localPackages: LocalPackage[], appDirectory: string): boolean {
  const roots = localPackages.filter(({ isRoot }) => isRoot);
  const memberDirectories = roots.flatMap(({ directory, pubspec }) =>
    pubspec.workspacePaths.filter((path) => !/[*?{[]/.test(path)).map((path) => resolve(directory, path)),
  );
  return [appDirectory, ...memberDirectories].every((member) =>
    roots.some(({ directory }) => directory === member),
  );
}

function isResolved(
  localPackage: LocalPackage,
  resolution: Resolution,
  overriddenNames: Set<string>,
): boolean {
  const { pubspec, directory, isRoot, overrides } = localPackage;
  const { lockFile, config, graph } = resolution;
  const devDependencies = isRoot ? pubspec.devDependencies : [];
  const node = graph.packages.find(({ name }) => name === pubspec.name);
  const isSatisfied = (dependency: Dependency) => {
    if (graph.roots.includes(dependency.name)) return true;
    const isMoved =
      dependency.source === 'path' &&
      config.packages.get(dependency.name)?.directory !== resolve(directory, dependency.path);
    return !isMoved && matchesLockedPackage(dependency, lockFile.get(dependency.name));
  };
  return (
    hasSameNames(pubspec.dependencies, node?.dependencies ?? []) &&
    hasSameNames(devDependencies, node?.devDependencies ?? []) &&
    (!isRoot || hasResolvedSdk(pubspec, config)) &&
    overrides.every(isSatisfied) &&
    [...pubspec.dependencies, ...devDependencies].every(
      (dependency) => overriddenNames.has(dependency.name) || isSatisfied(dependency),
    )
  );
}

function hasSameNames(dependencies: Dependency[], names: string[]): boolean {
  return dependencies.length === names.length && dependencies.every(({ name }) => names.includes(name));
}

function hasResolvedSdk({ name, sdkConstraint }: Pubspec, { dartVersion, packages }: PackageConfig): boolean {
  // Pub reads the upper bound `<3.0.0` of a null-safe package as `<4.0.0`.
  const constraint = sdkConstraint?.replace(/<\s*3\.0\.0/, '<4.0.0').replace(/^\^2\./, '>=2.') ?? null;
  return (
    satisfiesConstraint(dartVersion, constraint) &&
    packages.get(name)?.languageVersion === getLanguageVersion(sdkConstraint)
  );
}
