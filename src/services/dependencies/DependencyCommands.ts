import { isCancellation, throwIfCancelled } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import { createOfflineError } from '../core/NetworkStatus';
import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import { removeDependency, setDependencyConstraint } from '../pubspec/editPubspec';
import { getManifestPath } from '../pubspec/getManifestPath';
import { type DependencySection, parsePubspec } from '../pubspec/pubspec';
import type { DependencyBackups } from './DependencyBackups';
import { DependencyError } from './DependencyError';
import { parseLockFile } from './lockFile';
import { findDeclaration, type PackageUpdate, parsePackageUpdates } from './packageUpdates';
import { createPubError, type PubFailure } from './pubFailure';
import { readLockText, writeLockText } from './pubFiles';
import type { PubOptions, PubRunner } from './PubRunner';
import { dependencyNameSchema, isOfflineError, type RegistryClient } from './RegistryClient';

/** Any package shows whether the registry answers. Every new project depends on this one. */
const PROBE_PACKAGE_NAME = 'cupertino_icons';

interface Dependencies extends CoreServices {
  editor: EditorService;
  backups: DependencyBackups;
  pub: PubRunner;
  registry: RegistryClient;
}

/** The steps of each operation on a project's packages. The caller holds the package lock. */
export class DependencyCommands {
  constructor(private readonly dependencies: Dependencies) {}

  /** Does what `pub add` does, which would drop the manifest's byte order mark and write behind the editor. */
  async addPackage(project: Project, name: string, section: DependencySection, options: PubOptions) {
    const { backups, pub, editor, platform } = this.dependencies;
    if (!dependencyNameSchema.safeParse(name).success) {
      throw new DependencyError('invalidPackageName', `name is not a package name: ${name}`, { name });
    }
    await backups.runTransaction(project, {
      keepsBackup: false,
      editManifest: (text) => {
        if (findDeclaration(parsePubspec(text), name)) {
          throw new DependencyError('alreadyAdded', `The manifest already lists ${name}`, { name });
        }
        return setDependencyConstraint(text, section, name, 'any');
      },
      resolve: async () => {
        assertSucceeded(
          await this.watchRegistry(name, options, (watched) => pub.getPackages(project, watched)),
        );
        const version = parseLockFile(await readLockText(platform.fileSystem, project)).get(name)?.version;
        if (version === undefined) return;
        await editor.editFile(project, getManifestPath(project), (text) =>
          setDependencyConstraint(text, section, name, `^${version}`),
        );
      },
    });
  }

  async removePackage(project: Project, name: string, section: DependencySection, options: PubOptions) {
    const { backups, pub } = this.dependencies;
    await backups.runTransaction(project, {
      keepsBackup: false,
      editManifest: (text) => removeDependency(text, section, name),
      resolve: async () => assertSucceeded(await pub.getPackages(project, options)),
    });
  }

  /** Changes nothing, so it needs no lock. */
  async listUpdates(project: Project, options: PubOptions): Promise<PackageUpdate[]> {
    const { pub, platform, processes } = this.dependencies;
    processes.getToolPath('dart');
    const resource = this.assertOnlineForUpdates();
    const pubspec = parsePubspec(await platform.fileSystem.readText(getManifestPath(project)));
    const { stdout, failure } = await this.watchRegistry(resource, options, (watched) =>
      pub.runPub(project, ['outdated', '--json'], watched),
    );
    assertSucceeded(failure);
    return parsePackageUpdates(stdout, pubspec);
  }

  async updatePackages(project: Project, updates: PackageUpdate[], options: PubOptions): Promise<void> {
    const { backups, pub } = this.dependencies;
    // Without names, `pub upgrade` would take every package, the unselected major upgrades too.
    if (updates.length === 0) return;
    const resource = this.assertOnlineForUpdates();
    const args = ['upgrade', ...updates.map(({ name }) => name)];
    await backups.runTransaction(project, {
      keepsBackup: true,
      editManifest: (text) => updates.reduce(raiseConstraint, text),
      resolve: async () => {
        const result = await this.watchRegistry(resource, options, (watched) =>
          pub.runPub(project, args, watched),
        );
        assertSucceeded(result.failure);
      },
    });
  }

  async rollBack(project: Project, backupId: string, options: PubOptions): Promise<void> {
    const { backups, pub, platform } = this.dependencies;
    const { manifestCopy, lockCopy } = await backups.getBackup(backupId);
    await backups.runTransaction(project, {
      keepsBackup: false,
      editManifest: () => manifestCopy,
      resolve: async () => {
        await writeLockText(platform.fileSystem, project, lockCopy);
        assertSucceeded(
          await (lockCopy === null
            ? pub.getPackages(project, options)
            : pub.getLockedPackages(project, options)),
        );
      },
    });
  }

  private assertOnlineForUpdates(): string {
    const resource = this.dependencies.i18n.t('dependencies:update.resource');
    this.dependencies.network.assertOnline(resource);
    return resource;
  }

  /**
   * Stops `task` with an offline error that names `resource` when the registry does not answer.
   * Pub itself would wait for minutes.
   */
  private async watchRegistry<Result>(
    resource: string,
    options: PubOptions,
    task: (options: PubOptions) => Promise<Result>,
  ): Promise<Result> {
    const { registry, network } = this.dependencies;
    if (!network.isOnline()) return task(options);
    throwIfCancelled(options.signal);
    const controller = new AbortController();
    options.signal?.addEventListener('abort', () => controller.abort());
    registry.getPackage(PROBE_PACKAGE_NAME, controller.signal).catch((error: unknown) => {
      if (isOfflineError(error)) controller.abort();
    });
    try {
      return await task({ ...options, signal: controller.signal });
    } catch (error) {
      throw isCancellation(error) && !options.signal?.aborted ? createOfflineError(resource) : error;
    } finally {
      controller.abort();
    }
  }
}

function raiseConstraint(text: string, { constrainingSection, name, toVersion }: PackageUpdate): string {
  return constrainingSection
    ? setDependencyConstraint(text, constrainingSection, name, `^${toVersion}`)
    : text;
}

function assertSucceeded(failure: PubFailure | null): void {
  if (failure) throw createPubError(failure);
}
