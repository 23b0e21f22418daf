import { Mutex } from 'async-mutex';

import { throwIfCancelled, waitForAbort } from '../core/cancellation';
import { DependencyError } from './DependencyError';

interface TrackedTask {
  projectId: string;
  completion: Promise<unknown>;
}

/** Lets one task at a time change a project's packages, and none while versions leave the pub cache. */
export class PackageLocks {
  private readonly projectMutexes = new Map<string, Mutex>();
  private readonly cacheMutex = new Mutex();
  private readonly trackedTasks = new Map<AbortController, TrackedTask>();

  isLocked(projectId: string): boolean {
    return this.projectMutexes.get(projectId)?.isLocked() ?? false;
  }

  /** Waits for the project's lock. An abort of `signal` ends the wait with `cancelled`. */
  async runExclusive<Result>(projectId: string, task: () => Promise<Result>, signal?: AbortSignal) {
    const mutex = this.projectMutexes.get(projectId) ?? new Mutex();
    this.projectMutexes.set(projectId, mutex);
    const acquisition = mutex.acquire();
    const release = await Promise.race([acquisition, waitForAbort(signal)]);
    try {
      if (release) await this.cacheMutex.waitForUnlock();
      throwIfCancelled(signal);
      return await task();
    } finally {
      if (release) release();
      else void acquisition.then((releaseLater) => releaseLater());
    }
  }

  /** Like `runExclusive`, for a task that `stopTasks` can abort. */
  runStoppable<Result>(
    projectId: string,
    task: (signal: AbortSignal) => Promise<Result>,
    controller: AbortController,
  ): Promise<Result> {
    const completion = this.runExclusive(projectId, () => task(controller.signal), controller.signal).finally(
      () => this.trackedTasks.delete(controller),
    );
    this.trackedTasks.set(controller, { projectId, completion });
    return completion;
  }

  /** Aborts the project's stoppable tasks and those that their ends start, and waits for them. */
  async stopTasks(projectId: string): Promise<void> {
    const tasks = [...this.trackedTasks].filter(([, task]) => task.projectId === projectId);
    if (tasks.length === 0) return;
    for (const [controller] of tasks) controller.abort();
    await Promise.allSettled(tasks.map(([, { completion }]) => completion));
    await this.stopTasks(projectId);
  }

  /** Refuses instead of waiting, because a build can hold its project's lock for many minutes. */
  async runCacheRemoval<Result>(task: () => Promise<Result>): Promise<Result> {
    if ([...this.projectMutexes.values()].some((mutex) => mutex.isLocked())) {
      throw new DependencyError('cacheBusy', 'A build or a pub command is reading the pub cache');
    }
    return this.cacheMutex.runExclusive(task);
  }
}
