import { createStore } from 'zustand/vanilla';

import { routes } from '@/routes';
import { formatMegabytes } from '@/utils/format';

import { getErrorText } from '../core/AppError';
import { throwIfCancelled, waitForAbort } from '../core/cancellation';
import type { Project } from '../projects/Project';
import { listDefineSecrets } from './buildCommand';
import type { BuildDependencies } from './BuildDependencies';
import type { BuildHistory } from './BuildHistory';
import { BuildLogWriter, type LogSnapshot } from './BuildLogWriter';
import { type BuildRecord, type BuildRow, getArtifactFileName, getWorkDirectory } from './BuildRecord';
import type { StageName, StageResult } from './buildResults';
import { describeFailure } from './describeFailure';
import { readProjectPubspec } from './projectPubspec';
import { runPipeline } from './runPipeline';
import { toStoredFailure } from './toStoredFailure';

export interface BuildProgress {
  /** Null while the build waits in the queue. */
  startedAtMs: number | null;
  /** Null when the project has no comparable build. */
  estimatedMs: number | null;
  finishedStages: StageResult[];
  currentStage: { name: StageName; startedAtMs: number } | null;
  isCancelling: boolean;
  log: LogSnapshot;
}

/** One build, from the queue to its final record. */
export class BuildJob {
  readonly store = createStore<BuildProgress>(() => ({
    startedAtMs: null,
    estimatedMs: null,
    finishedStages: [],
    currentStage: null,
    isCancelling: false,
    log: { lineCount: 0, warningCount: 0, firstErrorLineIndex: null, tailLines: [] },
  }));
  /** Resolves once the final record is stored and no process of this build is left. It never rejects. */
  readonly completion: Promise<void>;
  private readonly controller = new AbortController();
  private readonly log: BuildLogWriter;

  constructor(
    private readonly dependencies: BuildDependencies,
    private readonly history: BuildHistory,
    public record: BuildRecord,
    earlierJobs: BuildJob[],
  ) {
    const { platform, backgroundWork, i18n } = dependencies;

    this.log = new BuildLogWriter({
      fileSystem: platform.fileSystem,
      path: record.logPath,
      secrets: listDefineSecrets(record.dartDefines),
      onFlush: (log) => this.store.setState({ log }),
    });
    this.completion = backgroundWork
      .runWithHold(i18n.t('build:notifications.building', { name: record.projectName }), async () => {
        await this.waitForTurn(earlierJobs);
        await this.finish(await this.run());
      })
      .catch((error: unknown) => console.error(`Build ${record.id} could not be finalized`, error));
  }

  cancel(): Promise<void> {
    this.store.setState({ isCancelling: true });
    this.controller.abort();
    return this.completion;
  }

  private async waitForTurn(earlierJobs: BuildJob[]): Promise<void> {
    await Promise.race([
      Promise.all(earlierJobs.map(({ completion }) => completion)),
      waitForAbort(this.controller.signal),
    ]);
  }

  private async run(): Promise<Partial<BuildRow>> {
    const { projects, packages } = this.dependencies;
    const { signal } = this.controller;
    try {
      throwIfCancelled(signal);
      const project = await projects.getProject(this.record.projectId);
      await this.start(project);
      const context = { ...this.dependencies, project, record: this.record, log: this.log, signal };
      const result = await packages.withPackageLock(project, () => runPipeline(context, this.runStage));
      return { ...result, status: 'succeeded' };
    } catch (error) {
      if (signal.aborted) return { status: 'cancelled' };
      return { status: 'failed', failure: await toStoredFailure(this.dependencies, this.record, error) };
    }
  }

  /** Records the state of the sources now, which can differ from when the build was queued. */
  private async start(project: Project): Promise<void> {
    const startedAt = new Date();
    this.store.setState({ startedAtMs: startedAt.getTime() });
    const [{ pubspec }, git, estimatedMs] = await Promise.all([
      readProjectPubspec(this.dependencies, project),
      this.dependencies.git.getSummary(project).catch((error: unknown) => {
        this.log.writeLine(`Warning: the Git status is unreadable: ${getErrorText(error)}`);
        return null;
      }),
      this.history.estimateDurationMs(this.record),
    ]);
    this.store.setState({ estimatedMs });
    const version = { versionName: pubspec?.versionName ?? null, versionCode: pubspec?.versionCode ?? null };
    await this.updateRecord({ status: 'running', startedAt, git, ...version });
  }

  private readonly runStage = async <Result>(
    name: StageName,
    task: () => Promise<Result>,
  ): Promise<Result> => {
    throwIfCancelled(this.controller.signal);
    const startedAtMs = Date.now();
    this.store.setState({ currentStage: { name, startedAtMs } });
    let status: StageResult['status'] = 'stopped';
    try {
      const result = await task();
      await this.log.flush();
      status = result === 'skipped' ? 'skipped' : 'done';
      return result;
    } finally {
      const stage = { name, status, durationMs: Date.now() - startedAtMs };
      this.store.setState(({ finishedStages }) => ({
        finishedStages: [...finishedStages, stage],
        currentStage: null,
      }));
    }
  };

  private async finish(outcome: Partial<BuildRow>): Promise<void> {
    const { platform, events, i18n } = this.dependencies;
    const t = i18n.getFixedT(null, 'build');
    const failureText = outcome.failure && describeFailure(outcome.failure, t);
    if (failureText) this.log.writeLine(`Error: ${failureText.title}. ${failureText.message}`);
    // On a full disk, removing the partial files makes room for the record. The log's end may be lost.
    await Promise.allSettled([platform.fileSystem.remove(getWorkDirectory(this.record)), this.log.flush()]);
    const { finishedStages: stages } = this.store.getState();
    await this.updateRecord({ ...outcome, stages, logSummary: this.log.summary, finishedAt: new Date() });
    events.emit('filesChanged', { projectId: this.record.projectId });
    events.emit('dataChanged', { scope: 'storage' });
    if (outcome.status === 'cancelled') return;

    const { id, projectId, projectName: name, sizeBytes } = this.record;
    await platform.notifications.show({
      id: `build-${projectId}`,
      channel: 'builds',
      title: t(failureText ? 'notifications.failed' : 'notifications.succeeded', { name }),
      body: failureText?.title ?? `${getArtifactFileName(this.record)} · ${formatMegabytes(sizeBytes ?? 0)}`,
      route: routes.build(id),
    });
  }

  private async updateRecord(changes: Partial<BuildRow>): Promise<void> {
    await this.history.updateBuild(this.record.id, changes);
    this.record = { ...this.record, ...changes };
  }
}
