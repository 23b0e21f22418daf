import { join } from 'pathe';
import { createStore } from 'zustand/vanilla';

import { readTextIfExists } from '../core/files';
import type { Project } from '../projects/Project';
import type { PreviewScreenshot } from './AppExtensions';
import { correctWidgetLines } from './correctWidgetLines';
import type { PreviewDependencies } from './prerequisites';
import { PreviewConsole } from './PreviewConsole';
import { PreviewError } from './PreviewError';
import { PreviewSession } from './PreviewSession';
import {
  isAppRunning,
  type PreviewState,
  type PreviewTarget,
  type ReloadOutcome,
  STOPPED_STATE,
} from './previewState';
import type { Point, WidgetTree } from './widgetTree';

/** flutter's Web server gives up on a page 15 s after it disconnects, and a new page takes seconds to connect. */
const PAGE_RECONNECT_TIMEOUT_MS = 8000;

/** Runs one project's app at a time, on the debug engine or on the Web. */
export class PreviewService {
  readonly store = createStore<PreviewState>(() => ({ projectId: null, target: 'engine', ...STOPPED_STATE }));
  readonly console = new PreviewConsole();
  private session: PreviewSession | null = null;

  constructor(private readonly dependencies: PreviewDependencies) {
    const { events, platform } = dependencies;
    events.subscribe('fileSaved', ({ projectId, path }) => this.handleFileSaved(projectId, path));
    events.subscribe('filesChanged', ({ projectId }) => this.findSession(projectId)?.checkPubspec());
    events.subscribe('projectClosing', async ({ projectId }) => {
      if (this.session?.project.id === projectId) await this.stopPreview();
    });
    platform.appLifecycle.subscribe((state) => {
      if (state === 'closed') void this.stopPreview();
    });
  }

  /**
   * Stops any other preview, and resolves once the app runs; the Web preview's page loads after that.
   * A failure is thrown and is also the store's status. Rejects with `cancelled` after `stopPreview`.
   */
  startPreview(project: Project, target = this.store.getState().target): Promise<void> {
    const session = this.findSession(project.id);
    return (session?.target === target ? session : this.replaceSession(project, target)).started;
  }

  async stopPreview(): Promise<void> {
    const sessionEnd = this.session?.stop();
    this.store.setState(STOPPED_STATE);
    await sessionEnd;
  }

  /** Stops the preview and chooses what the next start runs on. */
  async selectTarget(target: PreviewTarget): Promise<void> {
    const sessionEnd = this.stopPreview();
    this.store.setState({ target });
    await sessionEnd;
  }

  /** Hot reloads the saved files and keeps the app's state. */
  async reloadPreview(projectId: string): Promise<ReloadOutcome> {
    return this.reloadSession(this.getRunningSession(projectId), false);
  }

  /** Resets the app's state: by a hot restart, or by a new launch when that would not be enough. */
  async restartPreview(projectId: string): Promise<ReloadOutcome> {
    const session = this.getRunningSession(projectId);
    const { hasPubspecChanged, lastReload } = this.store.getState();
    if (hasPubspecChanged || lastReload?.kind === 'failed') return this.relaunchSession(session);
    return this.reloadSession(session, true);
  }

  async getWidgetTree(projectId: string): Promise<WidgetTree> {
    const { extensions, project } = this.getRespondingSession(projectId);
    const tree = await extensions.getWidgetTree(project.appDirectory);
    const { fileSystem } = this.dependencies.platform;
    const readSource = (path: string) => readTextIfExists(fileSystem, join(project.appDirectory, path));
    return { ...tree, widgets: await correctWidgetLines(tree.widgets, readSource) };
  }

  /** `point` is in logical pixels. Resolves after the frame that follows the tap. */
  async injectTap(projectId: string, point: Point): Promise<void> {
    await this.getRespondingSession(projectId).extensions.injectTap(point);
  }

  async captureScreenshot(projectId: string): Promise<PreviewScreenshot> {
    return this.getRespondingSession(projectId).extensions.captureScreenshot();
  }

  /** An error of the Web preview's page itself. The app's own output arrives through its extensions. */
  handlePageError(text: string): void {
    this.session?.appendToConsole([{ level: 'error', text }]);
  }

  /** A view has started to load `webUrl`, which stays blank if the previous page has been gone for too long. */
  handlePageOpened(): void {
    const lastResponseAtMs = this.session?.lastResponseAtMs ?? Date.now();
    if (Date.now() - lastResponseAtMs > PAGE_RECONNECT_TIMEOUT_MS) this.handlePageLost();
  }

  handlePageLost(): void {
    const { session } = this;
    if (!session?.isActive()) return;
    // A page that never loaded would fail again, without end.
    if (session.lastResponseAtMs === null) void session.stop({ phase: 'crashed', reason: '' });
    else this.replaceSession(session.project, session.target);
  }

  private replaceSession(project: Project, target: PreviewTarget): PreviewSession {
    const previousSessionEnd = this.session?.stop() ?? Promise.resolve();
    this.console.clear();
    this.store.setState({ ...STOPPED_STATE, projectId: project.id, target });
    this.session = new PreviewSession(this.dependencies, {
      project,
      target,
      appConsole: this.console,
      previousSessionEnd,
      onStateChange: (changes) => this.store.setState(changes),
    });
    return this.session;
  }

  private async relaunchSession({ project, target }: PreviewSession): Promise<ReloadOutcome> {
    const startedAtMs = Date.now();
    await this.replaceSession(project, target).started;
    return { kind: 'restarted', durationMs: Date.now() - startedAtMs };
  }

  private async reloadSession(session: PreviewSession, isFullRestart: boolean): Promise<ReloadOutcome> {
    const outcome = await session.requestReload(isFullRestart);
    // A page that has yet to load gets the new code. After a lost one, flutter serves only blank pages.
    const hasLostPage = outcome.kind === 'noPage' && session.lastResponseAtMs !== null;
    return hasLostPage && session.isActive() ? this.relaunchSession(session) : outcome;
  }

  private async handleFileSaved(projectId: string, path: string): Promise<void> {
    const session = this.findSession(projectId);
    if (!session?.hasReadSources()) return;
    if (path.endsWith('/pubspec.yaml')) await session.checkPubspec();
    if (!path.endsWith('.dart')) return;
    // During a launch, flutter may count the saved file as already loaded, and only a restart loads it.
    const isLaunching = this.store.getState().status.phase === 'starting';
    // The outcome, or the failure of a relaunch, is in the store.
    await Promise.allSettled([this.reloadSession(session, isLaunching)]);
  }

  private findSession(projectId: string): PreviewSession | null {
    return this.session?.isActive() && this.session.project.id === projectId ? this.session : null;
  }

  private getRunningSession(projectId: string): PreviewSession {
    const session = this.findSession(projectId);
    if (session && isAppRunning(this.store.getState().status)) return session;
    throw new PreviewError('notRunning', `The preview of project ${projectId} is not running`);
  }

  private getRespondingSession(projectId: string): PreviewSession {
    const session = this.getRunningSession(projectId);
    if (this.store.getState().isAppResponding) return session;
    throw new PreviewError(
      'pageNotLoaded',
      'The Web preview has no page yet; it loads while Pipit shows the preview',
    );
  }
}
