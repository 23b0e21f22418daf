import { Mutex } from 'async-mutex';
import { join } from 'pathe';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../core/AppError';
import { pathExists } from '../core/files';
import type { Project } from '../projects/Project';
import { listEntryFiles, listFlavors } from './androidProject';
import { BuildChecker } from './BuildChecker';
import type { BuildDependencies } from './BuildDependencies';
import type { BuildFailure } from './BuildFailure';
import { BuildHistory } from './BuildHistory';
import { BuildJob } from './BuildJob';
import { BuildLogReader } from './BuildLogReader';
import { type BuildOptions, dartDefineSchema, flavorSchema } from './BuildOptions';
import { BuildOptionsRepository } from './BuildOptionsRepository';
import { type BuildRecord, formatVersion, getBuildDirectory, pickBuildOptions } from './BuildRecord';
import { formatFailurePrompt } from './describeFailure';
import { configureGradleHome, getDefaultHeapMb, getGradleSettings, listHeapSizesMb } from './gradleHome';
import { createKeyProperties } from './keyProperties';
import { readProjectPubspec, setVersionCode } from './projectPubspec';

const PROMPT_LOG_LINE_COUNT = 40;
const DOUBLE_TAP_INTERVAL_MS = 2000;

/** What the Build form shows and offers, as the project's files define it now. */
export interface FormChoices {
  /** Null when pubspec.yaml is invalid. */
  version: string | null;
  flavors: string[];
  entryFiles: string[];
}

/** The device's build queue, and the entry to the history, the checks and the remembered options. */
export class BuildService {
  /** The running build first, then the queued ones in order. */
  readonly store = createStore(() => ({ jobs: [] as BuildJob[] }));
  readonly history: BuildHistory;
  readonly checker: BuildChecker;
  readonly options: BuildOptionsRepository;
  /** Serializes enqueueing, so that the duplicate check stays true until its job exists. */
  private readonly enqueueMutex = new Mutex();

  constructor(private readonly dependencies: BuildDependencies) {
    this.history = new BuildHistory(dependencies);
    this.checker = new BuildChecker(dependencies, this.history);
    this.options = new BuildOptionsRepository(dependencies);
    dependencies.events.subscribe('projectClosing', async ({ projectId }) => {
      const jobs = this.store.getState().jobs.filter(({ record }) => record.projectId === projectId);
      await Promise.all(jobs.map((job) => job.cancel()));
    });
  }

  /** Fails the builds that an app kill interrupted, and removes all of their files but the log. */
  async initialize(): Promise<void> {
    const { fileSystem } = this.dependencies.platform;
    for (const record of await this.history.listUnfinishedBuilds()) {
      const directory = getBuildDirectory(record);
      const entries = (await pathExists(fileSystem, directory))
        ? await fileSystem.listDirectory(directory)
        : [];
      const partialPaths = entries
        .map(({ name }) => join(directory, name))
        .filter((path) => path !== record.logPath);
      await Promise.all(partialPaths.map((path) => fileSystem.remove(path)));
      await this.history.updateBuild(record.id, { status: 'failed', failure: { kind: 'interrupted' } });
    }
  }

  /** Saves unsaved files and queues a build. Repeating a request that waits or has just started returns its id. */
  async enqueueBuild(project: Project, options: BuildOptions): Promise<string> {
    assertValidOptions(options);
    await this.dependencies.projects.assertTrusted(project.id);
    return this.enqueueMutex.runExclusive(async () => {
      await this.dependencies.editor.saveAll(project);
      const job =
        this.findDuplicateJob(project, options) ?? this.addJob(await this.insertRecord(project, options));
      return job.record.id;
    });
  }

  async cancelBuild(buildId: string): Promise<void> {
    await this.findJob(buildId)?.cancel();
  }

  async waitUntilFinished(buildId: string): Promise<BuildRecord> {
    await this.findJob(buildId)?.completion;
    return this.history.getBuild(buildId);
  }

  /** Whether a build is queued or running. */
  hasActiveBuild(): boolean {
    return this.store.getState().jobs.length > 0;
  }

  /** What the Build form remembers for the project, which Preview uses too. */
  async getRunOptions(project: Project): Promise<Pick<BuildOptions, 'flavor' | 'entryFile' | 'dartDefines'>> {
    const { flavor, entryFile, dartDefines } = await this.options.getOptions(project);
    return { flavor, entryFile, dartDefines };
  }

  async getFormChoices(project: Project): Promise<FormChoices> {
    const { fileSystem } = this.dependencies.platform;
    const [{ pubspec }, flavors, entryFiles] = await Promise.all([
      readProjectPubspec(this.dependencies, project),
      listFlavors(fileSystem, project),
      listEntryFiles(fileSystem, project),
    ]);
    return { version: pubspec ? formatVersion(pubspec) : null, flavors, entryFiles };
  }

  async getHeapRange(): Promise<{ defaultMb: number; sizesMb: number[] }> {
    const device = await this.dependencies.platform.toolchain.getDeviceInfo();
    return { defaultMb: getDefaultHeapMb(device), sizesMb: listHeapSizesMb(device) };
  }

  /** Each build does this itself. Setup calls it so that `flutter build` in the terminal fits in memory too. */
  async configureGradle(): Promise<void> {
    const { platform } = this.dependencies;
    await configureGradleHome(platform, getGradleSettings(await platform.toolchain.getDeviceInfo(), null));
  }

  setVersionCode(project: Project, versionCode: number): Promise<void> {
    return setVersionCode(this.dependencies, project, versionCode);
  }

  createKeyProperties(project: Project): Promise<void> {
    return createKeyProperties(this.dependencies, project);
  }

  openLog({ logPath }: Pick<BuildRecord, 'logPath'>): BuildLogReader {
    return new BuildLogReader(this.dependencies.platform.fileSystem, logPath);
  }

  /** Includes the log from the first error on, or its end when no line is an error. */
  async createFailurePrompt(record: BuildRecord, failure: BuildFailure): Promise<string> {
    const reader = this.openLog(record);
    const tailIndex = Math.max(0, (await reader.countLines()) - PROMPT_LOG_LINE_COUNT);
    const startIndex = Math.min(tailIndex, record.logSummary?.firstErrorLineIndex ?? tailIndex);
    const logLines = await reader.readLines(startIndex, startIndex + PROMPT_LOG_LINE_COUNT);
    return formatFailurePrompt(record, failure, logLines, this.dependencies.i18n.getFixedT(null, 'build'));
  }

  findJob(buildId: string): BuildJob | undefined {
    return this.store.getState().jobs.find(({ record }) => record.id === buildId);
  }

  /** A build that has run for longer has read the sources, which may have changed since. */
  private findDuplicateJob(project: Project, options: BuildOptions): BuildJob | undefined {
    const optionsJson = JSON.stringify(pickBuildOptions(options));
    return this.store.getState().jobs.find(({ record, store }) => {
      const { isCancelling, startedAtMs } = store.getState();
      const isRecent = startedAtMs === null || Date.now() - startedAtMs < DOUBLE_TAP_INTERVAL_MS;
      const isEqual =
        record.projectId === project.id && JSON.stringify(pickBuildOptions(record)) === optionsJson;
      return isEqual && isRecent && !isCancelling;
    });
  }

  private async insertRecord(project: Project, options: BuildOptions): Promise<BuildRecord> {
    const { platform, signing } = this.dependencies;
    const [{ pubspec }, keys] = await Promise.all([
      readProjectPubspec(this.dependencies, project),
      signing.listKeys(),
    ]);
    const id = platform.random.createUuid();
    return this.history.insertBuild({
      ...pickBuildOptions(options),
      id,
      projectId: project.id,
      status: 'queued',
      flavor: options.flavor ?? pubspec?.defaultFlavor,
      keyAlias: keys.find((key) => key.id === options.signingKeyId)?.alias,
      versionName: pubspec?.versionName,
      versionCode: pubspec?.versionCode,
      logPath: join(project.dataDirectory, 'builds', id, 'build.log'),
      startedAt: new Date(),
    });
  }

  private addJob(record: BuildRecord): BuildJob {
    const earlierJobs = this.store.getState().jobs;
    const job = new BuildJob(this.dependencies, this.history, record, earlierJobs);
    this.store.setState({ jobs: [...earlierJobs, job] });
    void job.completion.then(() =>
      this.store.setState(({ jobs }) => ({ jobs: jobs.filter((other) => other !== job) })),
    );
    return job;
  }
}

/** The flavor becomes part of a Gradle task name and of a file name. */
function assertValidOptions({ flavor, dartDefines }: BuildOptions): void {
  if (flavor !== null && !flavorSchema.safeParse(flavor).success) {
    throw new AppError('build', 'invalidFlavor', `flavor must be an identifier, got ${flavor}`);
  }
  if (!dartDefines.every((dartDefine) => dartDefineSchema.safeParse(dartDefine).success)) {
    throw new AppError('build', 'invalidDefine', 'Each of dartDefines must have the form NAME=value');
  }
}
