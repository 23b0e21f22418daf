import { createStore } from 'zustand/vanilla';

import { isCancellation } from '../core/cancellation';
import { DependencyError } from './DependencyError';
import type { PackageLocks } from './PackageLocks';
import type { PubOptions } from './PubRunner';

const MAX_LOG_LENGTH = 50_000;

export interface OperationRequest {
  kind: 'add' | 'remove' | 'update' | 'rollBack' | 'generate';
  /** The package that is added or removed. */
  packageName?: string;
}

type OperationProgress =
  /** `waiting` means that a build or another pub command holds the package lock. */
  { status: 'waiting' | 'running' | 'succeeded' | 'cancelled' } | { status: 'failed'; error: unknown };

export type PackageOperation = OperationRequest & OperationProgress & { log: string };

export function isOperationActive(operation: PackageOperation | undefined): boolean {
  return operation?.status === 'waiting' || operation?.status === 'running';
}

/** The operation that the user last started in each project. It continues when the screen closes. */
export class PackageOperations {
  /** By project id. */
  readonly store = createStore<Partial<Record<string, PackageOperation>>>(() => ({}));
  private readonly controllers = new Map<string, AbortController>();

  constructor(private readonly locks: PackageLocks) {}

  /** Rejects as `task` does, or with `operationRunning` while the project's last operation is active. */
  async runOperation(
    projectId: string,
    request: OperationRequest,
    task: (options: PubOptions) => Promise<void>,
  ) {
    if (this.controllers.has(projectId)) {
      throw new DependencyError('operationRunning', `Project ${projectId} has an active package operation`);
    }
    const controller = new AbortController();
    this.controllers.set(projectId, controller);
    let log = '';
    const publish = (progress: OperationProgress) =>
      this.store.setState({ [projectId]: { ...request, ...progress, log } });
    const onOutput = (text: string) => {
      log = (log + text).slice(-MAX_LOG_LENGTH);
      publish({ status: 'running' });
    };

    publish({ status: this.locks.isLocked(projectId) ? 'waiting' : 'running' });
    try {
      const startTask = (signal: AbortSignal) => {
        publish({ status: 'running' });
        return task({ signal, onOutput });
      };
      await this.locks.runStoppable(projectId, startTask, controller);
      publish({ status: 'succeeded' });
    } catch (error) {
      publish(isCancellation(error) ? { status: 'cancelled' } : { status: 'failed', error });
      throw error;
    } finally {
      this.controllers.delete(projectId);
    }
  }

  cancelOperation(projectId: string): void {
    this.controllers.get(projectId)?.abort();
  }

  dismissOperation(projectId: string): void {
    if (!this.controllers.has(projectId)) this.store.setState({ [projectId]: undefined });
  }
}
