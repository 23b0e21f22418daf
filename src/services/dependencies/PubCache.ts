import { eq } from 'drizzle-orm';
import { basename, join } from 'pathe';

import { throwIfCancelled } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import { withStagingDirectory } from '../core/staging';
import type { ProjectService } from '../projects/ProjectService';
import type { Pubspec } from '../pubspec/pubspec';
import { compareVersions } from '../pubspec/versions';
import { type CacheEntry, getHashPath, getPackageDirectory, listCacheEntries } from './cacheLayout';
import type { DependencyBackups } from './DependencyBackups';
import { DependencyError } from './DependencyError';
import type { PackageLocks } from './PackageLocks';
import { type PackageUse, readPackageUses } from './packageUsage';
import { readPubspec } from './pubFiles';
import { cachedPackagesTable } from './schema';

const MEASURE_BATCH_SIZE = 20;
const BUILDER_LIBRARY_NAMES = new Set(['build', 'build_runner', 'source_gen']);

export type PackageRole = 'runtime' | 'dev' | 'plugin' | 'codegen';
export type PackageMeasurement = typeof cachedPackagesTable.$inferSelect;
/** By cache id. */
export type PackageMeasurements = Map<string, PackageMeasurement>;

export interface CachedPackage extends CacheEntry {
  uses: PackageUse[];
  /** The toolchain or the templates need it. */
  isProtected: boolean;
}

interface Dependencies extends CoreServices {
  projects: ProjectService;
  backups: DependencyBackups;
  locks: PackageLocks;
}

export function getPackageRole({ uses }: CachedPackage, { kind }: PackageMeasurement): PackageRole {
  if (kind !== 'library') return kind;
  const hasUse = (useKind: PackageUse['kind']) => uses.some((use) => use.kind === useKind);
  return hasUse('dev') && !hasUse('runtime') ? 'dev' : 'runtime';
}

export function isUnusedPackage({ uses, isProtected }: CachedPackage): boolean {
  return uses.length === 0 && !isProtected;
}

/** The hosted packages on the device, which all projects share. */
export class PubCache {
  constructor(private readonly dependencies: Dependencies) {}

  /** By name, newest version first. It opens no package, so its time hardly depends on the cache's size. */
  async listPackages(): Promise<CachedPackage[]> {
    const { platform } = this.dependencies;
    const [entries, usesById, { installed, bundled }] = await Promise.all([
      listCacheEntries(platform),
      this.readUses(),
      platform.toolchain.getPayloadStatus(),
    ]);
    const protectedNames = new Set((installed ?? bundled)?.bundledPackages);
    return entries.sort(compareEntries).map((entry) => ({
      ...entry,
      uses: usesById.get(entry.cacheId) ?? [],
      isProtected: protectedNames.has(`${entry.name}-${entry.version}`),
    }));
  }

  /** Finds the size and kind of each version, and reports the stored ones and then each new batch. */
  async measurePackages(
    entries: CacheEntry[],
    {
      signal,
      onProgress,
    }: { signal?: AbortSignal; onProgress?: (measurements: PackageMeasurements) => void } = {},
  ): Promise<PackageMeasurements> {
    const { database } = this.dependencies;
    const measurements = new Map(
      (await database.select().from(cachedPackagesTable)).map((row) => [row.cacheId, row]),
    );
    const newEntries = entries.filter(({ cacheId }) => !measurements.has(cacheId));
    for (let index = 0; index < newEntries.length; index += MEASURE_BATCH_SIZE) {
      throwIfCancelled(signal);
      onProgress?.(new Map(measurements));
      const batch = newEntries.slice(index, index + MEASURE_BATCH_SIZE);
      const rows = await Promise.all(batch.map((entry) => this.measurePackage(entry)));
      for (const row of rows) measurements.set(row.cacheId, row);
      // A size of 0 means that the version was removed in the meantime.
      const storedRows = rows.filter(({ sizeBytes }) => sizeBytes > 0);
      // Storing only saves time later, and must not hide the sizes from a user whose disk is full.
      if (storedRows.length > 0) {
        await Promise.allSettled([
          database.insert(cachedPackagesTable).values(storedRows).onConflictDoNothing(),
        ]);
      }
    }
    return measurements;
  }

  /** Also removes a version that is in use. Its projects download it again when they next resolve. */
  async removePackage(cacheId: string): Promise<void> {
    await this.removeMatchingPackages((cached) => {
      if (cached.cacheId === cacheId && cached.isProtected) {
        throw new DependencyError('protectedPackage', `The toolchain needs ${cacheId}`, {
          name: cached.name,
        });
      }
      return cached.cacheId === cacheId;
    });
  }

  /** Resolves to the number of versions removed. */
  removeUnusedPackages(): Promise<number> {
    return this.removeMatchingPackages(isUnusedPackage);
  }

  private removeMatchingPackages(shouldRemove: (cached: CachedPackage) => boolean): Promise<number> {
    const { locks, events } = this.dependencies;
    return locks.runCacheRemoval(async () => {
      const removedPackages = (await this.listPackages()).filter(shouldRemove);
      try {
        for (const { cacheId } of removedPackages) await this.removeFiles(cacheId);
      } finally {
        for (const scope of ['packages', 'storage'] as const) events.emit('dataChanged', { scope });
      }
      return removedPackages.length;
    });
  }

  private async removeFiles(cacheId: string): Promise<void> {
    const { platform, database } = this.dependencies;
    // Pub trusts any directory in its cache, so a version leaves in one atomic move and never half deleted.
    await withStagingDirectory(this.dependencies, (stagingDirectory) =>
      platform.fileSystem.move(
        getPackageDirectory(platform, cacheId),
        join(stagingDirectory, basename(cacheId)),
      ),
    );
    await platform.fileSystem.remove(getHashPath(platform, cacheId));
    await database.delete(cachedPackagesTable).where(eq(cachedPackagesTable.cacheId, cacheId));
  }

  private async readUses(): Promise<Map<string, PackageUse[]>> {
    const { projects, backups, platform } = this.dependencies;
    const [allProjects, allBackups] = await Promise.all([projects.listProjects(), backups.listBackups()]);
    const usesByProject = await Promise.all(
      allProjects.map((project) => {
        const projectBackups = allBackups.filter(({ projectId }) => projectId === project.id);
        return readPackageUses(platform.fileSystem, project, projectBackups);
      }),
    );
    const usesById = new Map<string, PackageUse[]>();
    for (const projectUses of usesByProject) {
      for (const [cacheId, use] of projectUses)
        usesById.set(cacheId, [...(usesById.get(cacheId) ?? []), use]);
    }
    return usesById;
  }

  private async measurePackage({ cacheId }: CacheEntry): Promise<PackageMeasurement> {
    const { platform } = this.dependencies;
    const directory = getPackageDirectory(platform, cacheId);
    const [sizeBytes, pubspec] = await Promise.all([
      platform.fileSystem.getTotalSize(directory),
      readPubspec(platform.fileSystem, directory),
    ]);
    return { cacheId, sizeBytes, kind: pubspec ? getPackageKind(pubspec) : 'library' };
  }
}

function getPackageKind({ name, plugin, dependencies }: Pubspec): PackageMeasurement['kind'] {
  if (plugin) return 'plugin';
  const names = [name, ...dependencies.map((dependency) => dependency.name)];
  return names.some((candidate) => BUILDER_LIBRARY_NAMES.has(candidate)) ? 'codegen' : 'library';
}

function compareEntries(a: CacheEntry, b: CacheEntry): number {
  if (a.name === b.name) return compareVersions(b.version, a.version);
  return a.name < b.name ? -1 : 1;
}
