import { join } from 'pathe';

import { Emitter } from '@/utils/Emitter';
import { toFileUri } from '@/utils/fileUri';

import { EditorError } from '../editor/EditorError';
import type { EditorSession } from '../editor/EditorSession';
import type { ProcessRunner } from '../process/ProcessRunner';
import { AnalysisResults, type StoppedStatus } from './AnalysisResults';
import { applyWorkspaceEdit } from './applyWorkspaceEdit';
import { DocumentSynchronizer } from './DocumentSynchronizer';
import { ResponseError } from './JsonRpcConnection';
import { LanguageServer } from './LanguageServer';

interface ServerRun {
  server: LanguageServer;
  /** Null until the server has answered `initialize`. */
  documents: DocumentSynchronizer | null;
  isAnalyzing: boolean;
  /** The server reports that it is idle once before its first analysis begins. */
  hasBegunAnalysis: boolean;
  reanalysis: 'none' | 'running' | 'queued';
}

/** One project's language server, across its restarts. */
export class AnalysisSession {
  readonly results = new AnalysisResults();
  private readonly activity = new Emitter<null>();
  private run: ServerRun | null = null;

  constructor(
    private readonly processes: ProcessRunner,
    readonly editorSession: EditorSession,
  ) {}

  /** Whether the server accepts requests. */
  isConnected(): boolean {
    return Boolean(this.run?.documents);
  }

  startServer(): void {
    if (this.run) return;
    this.results.reset('starting');
    const server = new LanguageServer(this.processes, this.editorSession.project.rootDirectory, {
      onDiagnostics: (path, diagnostics) => this.results.setDiagnostics(path, diagnostics),
      onAnalyzingChange: (isAnalyzing) => this.updateRun(run, { isAnalyzing }),
      onApplyEdit: (edit) => applyWorkspaceEdit(this.editorSession, edit),
      onCrash: (detail) => void this.stopServer('crashed', detail),
    });
    const run: ServerRun = {
      server,
      documents: null,
      isAnalyzing: false,
      hasBegunAnalysis: false,
      reanalysis: 'none',
    };
    this.run = run;
    this.initializeServer(run).catch((error: unknown) => this.handleFailure(run, error));
  }

  async stopServer(status: StoppedStatus, crashDetail?: string): Promise<void> {
    const { run } = this;
    this.run = null;
    run?.documents?.dispose();
    this.results.reset(status, crashDetail);
    this.activity.emit(null);
    await run?.server.stopServer();
  }

  /** Sends the editor's pending changes first. Rejects with `analysisNotRunning` or a `ResponseError`. */
  async sendRequest<Result>(method: string, params?: object): Promise<Result> {
    if (!this.run?.documents) {
      throw new EditorError('analysisNotRunning', `No language server is running for ${method}`);
    }
    this.flushChanges();
    return this.run.server.connection.sendRequest<Result>(method, params);
  }

  flushChanges(): void {
    this.run?.documents?.flushChanges();
  }

  /** Makes the server read the project from disk again. It does not support `workspace/didChangeWatchedFiles`. */
  requestReanalysis(): void {
    const { run } = this;
    if (!run?.documents) return;
    const isIdle = run.reanalysis === 'none';
    this.updateRun(run, { reanalysis: 'queued' });
    if (isIdle) this.reanalyzeProject(run).catch((error: unknown) => this.handleFailure(run, error));
  }

  /** Resolves to false when the server stops or `signal` aborts first. */
  async waitUntilIdle(signal?: AbortSignal): Promise<boolean> {
    const { run } = this;
    if (!run) return false;
    const isInterrupted = () => this.run !== run || signal?.aborted === true;
    await this.waitForActivity(() => isInterrupted() || isRunIdle(run), signal);
    // The server may not have noticed the latest edit yet.
    if (!isInterrupted())
      await this.waitForQueuedWork().catch((error: unknown) => this.handleFailure(run, error));
    await this.waitForActivity(() => isInterrupted() || isRunIdle(run), signal);
    this.results.publishState();
    return !isInterrupted();
  }

  private async initializeServer(run: ServerRun): Promise<void> {
    await run.server.initialize();
    if (this.run !== run) return;
    this.updateRun(run, { documents: new DocumentSynchronizer(run.server.connection, this.editorSession) });
    await this.waitForQueuedWork();
    this.updateRun(run, { hasBegunAnalysis: true });
  }

  private async reanalyzeProject(run: ServerRun): Promise<void> {
    while (run.reanalysis === 'queued') {
      this.updateRun(run, { reanalysis: 'running' });
      await this.sendRequest('dart/reanalyze');
      await this.waitForQueuedWork();
    }
    this.updateRun(run, { reanalysis: 'none' });
  }

  /** Any answer to a hover, even an error, follows the `isAnalyzing: true` for the messages before it. */
  private async waitForQueuedWork(): Promise<void> {
    const uri = toFileUri(join(this.editorSession.project.appDirectory, 'lib/main.dart'));
    try {
      await this.sendRequest('textDocument/hover', {
        textDocument: { uri },
        position: { line: 0, character: 0 },
      });
    } catch (error) {
      if (!(error instanceof ResponseError)) throw error;
    }
  }

  private updateRun(run: ServerRun, changes: Partial<ServerRun>): void {
    Object.assign(run, changes);
    if (this.run === run) this.results.setProgress(isRunIdle(run) ? 'ready' : 'analyzing');
    this.activity.emit(null);
  }

  private async handleFailure(run: ServerRun, error: unknown): Promise<void> {
    if (this.run === run) await this.stopServer('crashed', String(error));
  }

  private waitForActivity(isSatisfied: () => boolean, signal?: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const checkCondition = () => {
        if (!isSatisfied()) return;
        unsubscribe();
        signal?.removeEventListener('abort', checkCondition);
        resolve();
      };
      const unsubscribe = this.activity.subscribe(checkCondition);
      signal?.addEventListener('abort', checkCondition);
      checkCondition();
    });
  }
}

function isRunIdle({ hasBegunAnalysis, isAnalyzing, reanalysis }: ServerRun): boolean {
  return hasBegunAnalysis && !isAnalyzing && reanalysis === 'none';
}
