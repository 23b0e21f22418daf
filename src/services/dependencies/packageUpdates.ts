import { z } from 'zod';

import type { Dependency, DependencySection, Pubspec } from '../pubspec/pubspec';
import { compareVersions, isBreakingUpgrade, satisfiesConstraint } from '../pubspec/versions';
import type { VersionChange } from './lockFile';

export interface PackageUpdate extends VersionChange {
  /** The new version may break code that was written for the old one. */
  isMajor: boolean;
  /** Left out unless the user selects it: a major upgrade of a direct dependency, or one past its constraint. */
  isOptIn: boolean;
  /** The section whose constraint excludes `toVersion` and must be raised. */
  constrainingSection: DependencySection | null;
}

const versionSchema = z.object({ version: z.string() }).nullable();
const outdatedSchema = z.object({
  packages: z.array(
    z.object({
      package: z.string(),
      current: versionSchema,
      upgradable: versionSchema,
      resolvable: versionSchema,
    }),
  ),
});

/** Reads `pub outdated --json`. A package with a compatible and an opt-in update is listed for each. */
export function parsePackageUpdates(stdout: string, pubspec: Pubspec): PackageUpdate[] {
  // flutter may print notices around the JSON.
  const json = stdout.slice(stdout.indexOf('{'), stdout.lastIndexOf('}') + 1);
  return outdatedSchema
    .parse(JSON.parse(json))
    .packages.flatMap(({ package: name, current, upgradable, resolvable }) => {
      if (!current) return [];
      const declaration = findDeclaration(pubspec, name);
      // A transitive package reaches its resolvable version only by following an opt-in update.
      const candidates = [upgradable, ...(declaration ? [resolvable] : [])];
      const updates = candidates.flatMap((candidate) =>
        candidate && compareVersions(candidate.version, current.version) > 0
          ? [
              describeUpdate(
                { name, fromVersion: current.version, toVersion: candidate.version },
                declaration,
              ),
            ]
          : [],
      );
      const newestOptIn = updates.filter(({ isOptIn }) => isOptIn).slice(-1);
      return [...updates.filter(({ isOptIn }) => !isOptIn).slice(0, 1), ...newestOptIn];
    });
}

interface Declaration {
  section: DependencySection;
  dependency: Dependency;
}

export function findDeclaration(
  { dependencies, devDependencies }: Pubspec,
  name: string,
): Declaration | null {
  const runtimeDependency = dependencies.find((dependency) => dependency.name === name);
  if (runtimeDependency) return { section: 'dependencies', dependency: runtimeDependency };
  const devDependency = devDependencies.find((dependency) => dependency.name === name);
  return devDependency ? { section: 'dev_dependencies', dependency: devDependency } : null;
}

function describeUpdate(change: VersionChange, declaration: Declaration | null): PackageUpdate {
  const isMajor = isBreakingUpgrade(change.fromVersion, change.toVersion);
  const dependency = declaration?.dependency;
  const isExcluded =
    dependency?.source === 'hosted' && !satisfiesConstraint(change.toVersion, dependency.constraint);
  return {
    ...change,
    isMajor,
    isOptIn: declaration !== null && (isMajor || isExcluded),
    constrainingSection: declaration && isExcluded ? declaration.section : null,
  };
}

/** What an update applies: the selected opt-in updates, and the others' compatible ones. */
export function selectUpdates(updates: PackageUpdate[], optInNames: string[]): PackageUpdate[] {
  return updates.filter(({ name, isOptIn }) => isOptIn === optInNames.includes(name));
}
