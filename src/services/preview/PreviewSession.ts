import { Mutex } from 'async-mutex';
import { join } from 'pathe';

import { throwIfCancelled } from '../core/cancellation';
import { readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import { parsePubspec } from '../pubspec/pubspec';
import { AppExtensions } from './AppExtensions';
import { writeEntrypoint } from './generatedFiles';
import { launchEngine, launchWeb } from './launchTarget';
import { MachineClient } from './MachineClient';
import { assertRunnable, type PreviewDependencies, resolvePackages } from './prerequisites';
import type { ConsoleMessage, PreviewConsole } from './PreviewConsole';
import { ToolOutputError } from './PreviewError';
import type { PreviewState, PreviewStatus, PreviewTarget, ReloadOutcome, StartStep } from './previewState';
import { reloadApp } from './reloadApp';
import { type DartPackage, parseCompileErrors } from './sourceLocations';

const OUTPUT_POLL_INTERVAL_MS = 500;

interface SessionOptions {
  project: Project;
  target: PreviewTarget;
  appConsole: PreviewConsole;
  /** There is one engine, so a session starts after the previous one has released it. */
  previousSessionEnd: Promise<void>;
  /** Not called after the session has ended. */
  onStateChange: (changes: Partial<PreviewState>) => void;
}

/** One run of an app, from its launch until it is stopped, fails to start or crashes. */
export class PreviewSession {
  readonly project: Project;
  readonly target: PreviewTarget;
  private readonly client = new MachineClient();
  readonly extensions = new AppExtensions(this.client);
  /** Resolves once the app runs. */
  readonly started: Promise<void>;
  /** When the app last answered a request, or null when it never has. */
  lastResponseAtMs: number | null = null;

  private readonly ended: Promise<void>;
  private readonly abortController = new AbortController();
  private readonly reloadMutex = new Mutex();
  private queuedReload: { isFullRestart: boolean; outcome: Promise<ReloadOutcome> } | null = null;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private step: StartStep = 'resolvingPackages';
  private pubspecText: string | null = null;
  private dartPackage: DartPackage;

  constructor(
    private readonly dependencies: PreviewDependencies,
    private readonly options: SessionOptions,
  ) {
    ({ project: this.project, target: this.target } = options);
    this.dartPackage = { name: this.project.name, directory: this.project.appDirectory };
    const title = dependencies.i18n.t('preview:notificationTitle', { name: this.project.name });
    this.started = this.launchApp().catch((error: unknown) => {
      this.reportStartFailure(error);
      throw error;
    });
    this.ended = dependencies.backgroundWork.runWithHold(title, () => this.superviseApp());
  }

  isActive(): boolean {
    return !this.abortController.signal.aborted;
  }

  /** Whether a file saved from now on may be missing from the code that the app starts with. */
  hasReadSources(): boolean {
    return this.pubspecText !== null;
  }

  /** Resolves once flutter and the engine are gone. */
  stop(finalStatus: PreviewStatus = { phase: 'stopped' }): Promise<void> {
    this.setState({ status: finalStatus, webUrl: null, isAppResponding: false });
    this.abortController.abort();
    clearTimeout(this.pollTimer);
    return this.ended;
  }

  /** Requests that arrive while a reload is under way merge into one more. */
  requestReload(isFullRestart: boolean): Promise<ReloadOutcome> {
    this.queuedReload ??= {
      isFullRestart,
      outcome: this.reloadMutex.runExclusive(() => this.runQueuedReload()),
    };
    this.queuedReload.isFullRestart ||= isFullRestart;
    return this.queuedReload.outcome;
  }

  async checkPubspec(): Promise<void> {
    if (!this.hasReadSources()) return;
    const text = await readTextIfExists(this.dependencies.platform.fileSystem, this.getPubspecPath());
    this.setState({ hasPubspecChanged: text !== this.pubspecText });
  }

  appendToConsole(messages: ConsoleMessage[]): void {
    if (this.isActive()) this.options.appConsole.appendMessages(messages, this.dartPackage);
  }

  private async launchApp(): Promise<void> {
    const { platform, processes, editor, packages, builds, components } = this.dependencies;
    const { project, target, client } = this;
    const { signal } = this.abortController;
    this.setStep(builds.hasActiveBuild() ? 'waitingForBuild' : 'resolvingPackages');
    await this.options.previousSessionEnd;
    await assertRunnable(this.dependencies, project, target);
    await editor.saveAll(project);
    throwIfCancelled(signal);
    await resolvePackages(packages, project, signal);

    this.pubspecText = await platform.fileSystem.readText(this.getPubspecPath());
    const { name, defaultFlavor } = parsePubspec(this.pubspecText);
    this.dartPackage = { name, directory: project.appDirectory };
    const { flavor, entryFile, dartDefines } = await builds.getRunOptions(project);
    await writeEntrypoint(platform, this.dartPackage, entryFile);

    const unsubscribe = client.events.subscribe(({ event, params: { message } }) => {
      if (event === 'app.progress' && typeof message === 'string') this.setStep(this.step, message);
    });
    const onStep = (step: StartStep) => this.setStep(step);
    const context = {
      platform,
      processes,
      client,
      appDirectory: project.appDirectory,
      dartDefines,
      signal,
      onStep,
    };
    if (target === 'web') {
      this.setState({ webUrl: await launchWeb(context, flavor) });
    } else {
      const unappliedFlavor = flavor === defaultFlavor ? null : flavor;
      this.setState({ unhostedPlugins: await packages.listNativePlugins(project), unappliedFlavor });
      const onCrash = (reason: string) => void this.stop({ phase: 'crashed', reason });
      await launchEngine(context, { engineLibraryPath: components.getEngineLibraryPath(), onCrash });
    }
    unsubscribe();
    this.setState({ status: { phase: 'running' }, isAppResponding: target === 'engine' });
  }

  private reportStartFailure(error: unknown): void {
    const output = error instanceof ToolOutputError ? error.output : '';
    this.appendToolOutput(output);
    void this.stop({ phase: 'failed', error, compileErrors: parseCompileErrors(output) });
  }

  private async superviseApp(): Promise<void> {
    const [start] = await Promise.allSettled([this.started]);
    if (start.status === 'fulfilled') void this.pollOutput();
    await this.client.waitForExit();
    this.appendToolOutput(this.client.takeText());
    void this.stop({ phase: 'crashed', reason: '' });
    // An engine that failed to start or has crashed may refuse to stop, and is gone either way.
    if (this.target === 'engine')
      await Promise.allSettled([this.dependencies.platform.previewEngine.stopEngine()]);
  }

  private async pollOutput(): Promise<void> {
    // The call fails while the page loads and during a hot restart; the next one gets the same output.
    const [output] = await Promise.allSettled([this.extensions.readOutput()]);
    if (output.status === 'fulfilled') {
      if (this.lastResponseAtMs === null) this.setState({ isAppResponding: true });
      this.lastResponseAtMs = Date.now();
      this.appendToConsole(output.value);
    }
    if (this.isActive()) this.pollTimer = setTimeout(() => void this.pollOutput(), OUTPUT_POLL_INTERVAL_MS);
  }

  private async runQueuedReload(): Promise<ReloadOutcome> {
    await Promise.allSettled([this.started]);
    const isFullRestart = this.queuedReload?.isFullRestart ?? false;
    this.queuedReload = null;
    // The request goes out first, because the state change renders the UI.
    const report = reloadApp(this.client, isFullRestart);
    this.setState({ status: { phase: 'reloading', isFullRestart } });
    const { outcome, output } = await report;
    if (this.isActive()) this.options.appConsole.removeToolOutput();
    if (['compileError', 'rejected', 'failed'].includes(outcome.kind)) this.appendToolOutput(output);
    this.setState({ status: { phase: 'running' }, lastReload: outcome });
    return outcome;
  }

  private appendToolOutput(text: string): void {
    if (text !== '') this.appendToConsole([{ level: 'error', text, isFromTool: true }]);
  }

  private getPubspecPath(): string {
    return join(this.project.appDirectory, 'pubspec.yaml');
  }

  private setStep(step: StartStep, toolMessage: string | null = null): void {
    this.step = step;
    this.setState({ status: { phase: 'starting', step, toolMessage } });
  }

  private setState(changes: Partial<PreviewState>): void {
    if (this.isActive()) this.options.onStateChange(changes);
  }
}
