import type { CoreServices } from '../core/CoreServices';
import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import type { DependencySection } from '../pubspec/pubspec';
import { DependencyBackups } from './DependencyBackups';
import { DependencyCommands } from './DependencyCommands';
import { runBuildRunner } from './generateCode';
import { getPackageAvailability, listNativePlugins, type PackageAvailability } from './packageAvailability';
import { PackageLocks } from './PackageLocks';
import { type OperationRequest, PackageOperations } from './PackageOperations';
import { PackageResolver, type ResolveResult } from './PackageResolver';
import type { PackageUpdate } from './packageUpdates';
import { PubCache } from './PubCache';
import { createPubError } from './pubFailure';
import { type PubOptions, PubRunner } from './PubRunner';
import { RegistryClient } from './RegistryClient';

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
}

/** A project's packages, the device's pub cache and the registry. */
export class PackageService {
  readonly registry: RegistryClient;
  readonly resolver: PackageResolver;
  readonly operations: PackageOperations;
  readonly backups: DependencyBackups;
  readonly cache: PubCache;
  private readonly locks = new PackageLocks();
  private readonly commands: DependencyCommands;

  constructor(private readonly dependencies: Dependencies) {
    const { locks } = this;
    const pub = new PubRunner(dependencies);
    this.registry = new RegistryClient(dependencies.platform.config.registryUrl, dependencies.network);
    this.resolver = new PackageResolver({ ...dependencies, locks, pub });
    this.operations = new PackageOperations(locks);
    this.backups = new DependencyBackups(dependencies);
    this.cache = new PubCache({ ...dependencies, locks, backups: this.backups });
    this.commands = new DependencyCommands({
      ...dependencies,
      pub,
      backups: this.backups,
      registry: this.registry,
    });
    dependencies.events.subscribe('projectClosing', ({ projectId }) => locks.stopTasks(projectId));
  }

  initialize(): Promise<void> {
    return this.backups.initialize();
  }

  /** Runs `task` while nothing else changes the project's packages. A build holds this from start to end. */
  withPackageLock<Result>(
    project: Project,
    task: () => Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return this.locks.runExclusive(project.id, task, signal);
  }

  /**
   * Runs `flutter pub get` (offline when the device is) unless the packages are up to date. The caller holds
   * the package lock. A failure is returned, with pub's output classified.
   */
  resolvePackages(project: Project, options: PubOptions): Promise<ResolveResult> {
    return this.resolver.resolvePackages(project, options);
  }

  /** Reads the manifest, the lock file and the pub cache, and starts no process. */
  getPackageAvailability(project: Project): Promise<PackageAvailability> {
    return getPackageAvailability(this.dependencies.platform, project);
  }

  /** The resolved packages that have Android plugin code. */
  listNativePlugins(project: Project): Promise<string[]> {
    return listNativePlugins(this.dependencies.platform, project);
  }

  listUpdates(project: Project, signal?: AbortSignal): Promise<PackageUpdate[]> {
    return this.commands.listUpdates(project, { signal });
  }

  addPackage(project: Project, packageName: string, section: DependencySection): Promise<void> {
    return this.runOperation(project, { kind: 'add', packageName }, (options) =>
      this.commands.addPackage(project, packageName, section, options),
    );
  }

  removePackage(project: Project, packageName: string, section: DependencySection): Promise<void> {
    return this.runOperation(project, { kind: 'remove', packageName }, (options) =>
      this.commands.removePackage(project, packageName, section, options),
    );
  }

  updatePackages(project: Project, updates: PackageUpdate[]): Promise<void> {
    return this.runOperation(project, { kind: 'update' }, async (options) => {
      // Roll back needs a lock file that matches the manifest. If resolving fails, the update may be the fix.
      await this.dependencies.editor.saveAll(project);
      await this.resolvePackages(project, options);
      await this.commands.updatePackages(project, updates, options);
    });
  }

  rollBack(project: Project, backupId: string): Promise<void> {
    return this.runOperation(project, { kind: 'rollBack' }, (options) =>
      this.commands.rollBack(project, backupId, options),
    );
  }

  /** Runs build_runner, and so the project's own code. Rejects with `notTrusted`. */
  generateCode(project: Project): Promise<void> {
    return this.runOperation(project, { kind: 'generate' }, async (options) => {
      await this.dependencies.projects.assertTrusted(project.id);
      await this.dependencies.editor.saveAll(project);
      const result = await this.resolvePackages(project, options);
      if (result.status === 'failed') throw createPubError(result.failure);
      await runBuildRunner(this.dependencies, project, options);
    });
  }

  private runOperation(
    project: Project,
    request: OperationRequest,
    task: (options: PubOptions) => Promise<void>,
  ) {
    return this.operations.runOperation(project.id, request, async (options) => {
      this.dependencies.processes.getToolPath('dart');
      await task(options);
    });
  }
}
