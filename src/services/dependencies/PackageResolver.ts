import { basename } from 'pathe';
import { createStore } from 'zustand/vanilla';

import { getErrorText } from '../core/AppError';
import { isCancellation } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import { readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import { getManifestPath } from '../pubspec/getManifestPath';
import { isResolutionCurrent } from './isResolutionCurrent';
import type { PackageLocks } from './PackageLocks';
import type { PubFailure } from './pubFailure';
import { readLockText } from './pubFiles';
import type { PubOptions, PubRunner } from './PubRunner';

const RESOLUTION_INPUT_NAMES = new Set(['pubspec.yaml', 'pubspec_overrides.yaml', 'pubspec.lock']);

export type ResolveResult = { status: 'upToDate' | 'resolved' } | { status: 'failed'; failure: PubFailure };
/** Only automatic resolving has `cancel`. A build or a preview cancels its own. */
type ResolveState = ResolveResult | { status: 'resolving'; cancel?: () => void };

interface Dependencies extends CoreServices {
  projects: ProjectService;
  locks: PackageLocks;
  pub: PubRunner;
}

/** Keeps each project's packages resolved: on request, and by itself when its files change. */
export class PackageResolver {
  /** By project id. */
  readonly store = createStore<Partial<Record<string, ResolveState>>>(() => ({}));
  private readonly scheduledProjectIds = new Set<string>();
  /** The inputs that pub could not resolve, by project id. Its own `filesChanged` must not make it try again. */
  private readonly unresolvedInputs = new Map<string, string>();

  constructor(private readonly dependencies: Dependencies) {
    const { events, network } = dependencies;
    events.subscribe('projectAdded', ({ projectId }) => this.scheduleResolve(projectId));
    events.subscribe('filesChanged', ({ projectId }) => this.scheduleResolve(projectId));
    events.subscribe('fileSaved', ({ projectId, path }) => {
      if (RESOLUTION_INPUT_NAMES.has(basename(path))) this.retryResolve(projectId);
    });
    network.store.subscribe(({ isOnline }, previous) => {
      if (!isOnline || previous.isOnline) return;
      for (const projectId of [...this.unresolvedInputs.keys()]) this.retryResolve(projectId);
    });
  }

  /** The caller holds the package lock. */
  async resolvePackages(project: Project, options: PubOptions, cancel?: () => void): Promise<ResolveResult> {
    const { platform, events, pub } = this.dependencies;
    if (await isResolutionCurrent(platform.fileSystem, project)) {
      this.unresolvedInputs.delete(project.id);
      return this.publishState(project.id, { status: 'upToDate' });
    }
    this.publishState(project.id, { status: 'resolving', cancel });
    try {
      // Read before pub starts, so that a save while it runs is not taken for inputs that failed.
      const inputs = await this.readInputs(project);
      const failure = await pub.getPackages(project, options);
      const isCurrent = !failure && (await isResolutionCurrent(platform.fileSystem, project));
      if (isCurrent || inputs === null) this.unresolvedInputs.delete(project.id);
      else this.unresolvedInputs.set(project.id, inputs);
      events.emit('filesChanged', { projectId: project.id });
      events.emit('dataChanged', { scope: 'packages' });
      return this.publishState(project.id, failure ? { status: 'failed', failure } : { status: 'resolved' });
    } catch (error) {
      this.clearState(project.id);
      throw error;
    }
  }

  /** Resolves in the background when that is needed, once the project's lock is free. */
  scheduleResolve(projectId: string): void {
    if (this.scheduledProjectIds.has(projectId)) return;
    this.scheduledProjectIds.add(projectId);
    const controller = new AbortController();
    const resolveInputs = () => {
      this.scheduledProjectIds.delete(projectId);
      return this.resolveChangedInputs(projectId, controller);
    };
    this.dependencies.locks.runStoppable(projectId, resolveInputs, controller).catch((error: unknown) => {
      this.scheduledProjectIds.delete(projectId);
      if (isCancellation(error)) return;
      this.publishState(projectId, {
        status: 'failed',
        failure: { kind: 'unknown', output: getErrorText(error) },
      });
    });
  }

  /** Like `scheduleResolve`, also for inputs that failed before. */
  retryResolve(projectId: string): void {
    this.unresolvedInputs.delete(projectId);
    this.scheduleResolve(projectId);
  }

  clearState(projectId: string): void {
    this.store.setState({ [projectId]: undefined });
  }

  private async resolveChangedInputs(projectId: string, controller: AbortController): Promise<void> {
    const project = await this.dependencies.projects.getProject(projectId);
    const inputs = await this.readInputs(project);
    if (inputs === null || inputs === this.unresolvedInputs.get(projectId)) return;
    await this.resolvePackages(project, { signal: controller.signal }, () => controller.abort());
  }

  /** Null when the project has no manifest. */
  private async readInputs(project: Project): Promise<string | null> {
    const { fileSystem } = this.dependencies.platform;
    const manifest = await readTextIfExists(fileSystem, getManifestPath(project));
    return manifest === null ? null : manifest + ((await readLockText(fileSystem, project)) ?? '');
  }

  private publishState<State extends ResolveState>(projectId: string, state: State): State {
    this.store.setState({ [projectId]: state });
    return state;
  }
}
