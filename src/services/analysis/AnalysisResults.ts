import type { Diagnostic } from 'vscode-languageserver-types';
import { createStore } from 'zustand/vanilla';

import { Emitter } from '@/utils/Emitter';

import { listProblems, type Problem } from './Problem';

/** The server can report hundreds of files a second; the UI sees them in batches. */
const PUBLISH_INTERVAL_MS = 100;

/** Each edit is analyzed briefly. Showing that would make the status flicker while the user types. */
const ANALYZING_DELAY_MS = 1500;

export type StoppedStatus = 'stopped' | 'unavailable' | 'untrusted' | 'paused' | 'crashed';
export type AnalysisStatus = StoppedStatus | 'starting' | 'analyzing' | 'ready';

export interface AnalysisState {
  status: AnalysisStatus;
  problems: Problem[];
  /** The end of the server's error output, while `status` is `crashed`. */
  crashDetail: string | null;
}

/** What the language server has reported about one project. */
export class AnalysisResults {
  readonly store = createStore<AnalysisState>(() => ({ status: 'stopped', problems: [], crashDetail: null }));
  /** Emits the path of a file whose diagnostics changed. */
  readonly diagnosticChanges = new Emitter<string>();
  private readonly diagnosticsByPath = new Map<string, Diagnostic[]>();
  private readonly changedPaths = new Set<string>();
  private status: AnalysisStatus = 'stopped';
  private analyzingTimer: ReturnType<typeof setTimeout> | undefined;
  private publishTimer: ReturnType<typeof setTimeout> | undefined;

  getDiagnostics(path: string): Diagnostic[] {
    return this.diagnosticsByPath.get(path) ?? [];
  }

  setDiagnostics(path: string, diagnostics: Diagnostic[]): void {
    if (diagnostics.length === 0 && !this.diagnosticsByPath.has(path)) return;
    if (diagnostics.length > 0) this.diagnosticsByPath.set(path, diagnostics);
    else this.diagnosticsByPath.delete(path);
    this.changedPaths.add(path);
    this.schedulePublish();
  }

  setProgress(status: 'analyzing' | 'ready'): void {
    if (status === 'analyzing' && this.status === 'ready') {
      this.analyzingTimer ??= setTimeout(() => this.changeStatus(status), ANALYZING_DELAY_MS);
    } else this.changeStatus(status);
  }

  /** Drops the diagnostics too: a new server says nothing about files that have become clean. */
  reset(status: StoppedStatus | 'starting', crashDetail: string | null = null): void {
    for (const path of this.diagnosticsByPath.keys()) this.changedPaths.add(path);
    this.diagnosticsByPath.clear();
    this.changeStatus(status);
    this.store.setState({ crashDetail });
    this.publishState();
  }

  publishState(): void {
    clearTimeout(this.publishTimer);
    this.publishTimer = undefined;
    const changedPaths = [...this.changedPaths];
    this.changedPaths.clear();
    this.store.setState({
      status: this.status,
      ...(changedPaths.length > 0 && { problems: listProblems(this.diagnosticsByPath) }),
    });
    for (const path of changedPaths) this.diagnosticChanges.emit(path);
  }

  private changeStatus(status: AnalysisStatus): void {
    clearTimeout(this.analyzingTimer);
    this.analyzingTimer = undefined;
    if (status !== this.status) this.schedulePublish();
    this.status = status;
  }

  private schedulePublish(): void {
    this.publishTimer ??= setTimeout(() => this.publishState(), PUBLISH_INTERVAL_MS);
  }
}
