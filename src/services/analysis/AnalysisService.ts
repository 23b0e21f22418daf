import { basename } from 'pathe';

import { throwIfCancelled } from '../core/cancellation';
import type { CoreServices } from '../core/CoreServices';
import type { EditorService } from '../editor/EditorService';
import type { Project } from '../projects/Project';
import type { ProjectService } from '../projects/ProjectService';
import { AnalysisSession } from './AnalysisSession';
import { isDartFile } from './DocumentSynchronizer';
import type { Problem } from './Problem';

export type { Problem };

const CONFIGURATION_FILE_NAMES = ['pubspec.yaml', 'analysis_options.yaml'];

interface Dependencies extends CoreServices {
  projects: ProjectService;
  editor: EditorService;
}

/** Owns the language servers. One outlives its last user, until another project needs the memory. */
export class AnalysisService {
  private readonly sessions = new Map<string, AnalysisSession>();
  private readonly holds = new Set<{ session: AnalysisSession }>();
  private readonly pauses = new Set<object>();

  constructor(private readonly dependencies: Dependencies) {
    const { events, platform } = dependencies;
    events.subscribe('fileSaved', ({ projectId, path }) => this.handleFileSaved(projectId, path));
    events.subscribe('filesChanged', ({ projectId }) => this.sessions.get(projectId)?.requestReanalysis());
    events.subscribe('projectClosing', async ({ projectId }) => {
      const session = this.sessions.get(projectId);
      this.sessions.delete(projectId);
      await session?.stopServer('stopped');
    });
    platform.appLifecycle.subscribe((state) => {
      if (state !== 'foreground') return;
      for (const session of this.sessions.values()) session.requestReanalysis();
    });
  }

  getSession(project: Project): AnalysisSession {
    const editorSession = this.dependencies.editor.getSession(project);
    const session = this.sessions.get(project.id);
    if (session?.editorSession === editorSession) return session;
    void session?.stopServer('stopped');
    const newSession = new AnalysisSession(this.dependencies.processes, editorSession);
    this.sessions.set(project.id, newSession);
    return newSession;
  }

  /** Starts the project's analysis, and keeps it running at least until the returned function is called. */
  holdAnalysis(project: Project): () => void {
    const hold = { session: this.getSession(project) };
    this.holds.add(hold);
    // After a crash, only the user's Restart tries again.
    if (hold.session.results.store.getState().status !== 'crashed') this.startInBackground(hold.session);
    return () => void this.holds.delete(hold);
  }

  /** Starts the server unless it is running. After a crash, this is the restart. */
  async startAnalysis(project: Project): Promise<void> {
    const session = this.getSession(project);
    const { isTrusted } = await this.dependencies.projects.getProject(project.id);
    if (this.sessions.get(project.id) !== session) return;
    if (!this.dependencies.processes.hasTool('dart')) return session.stopServer('unavailable');
    // The plugins in a project's analysis_options.yaml run inside the server.
    if (!isTrusted) return session.stopServer('untrusted');
    if (this.pauses.size > 0) return session.stopServer('paused');

    for (const other of this.sessions.values()) {
      if (other !== session && !this.isHeld(other)) void other.stopServer('stopped');
    }
    session.startServer();
  }

  /** Starts the language server if needed and waits until it is idle. Null when analysis is unavailable. */
  async getProblems(project: Project, signal?: AbortSignal): Promise<Problem[] | null> {
    const hold = { session: this.getSession(project) };
    this.holds.add(hold);
    try {
      await this.startAnalysis(project);
      const isIdle = await hold.session.waitUntilIdle(signal);
      throwIfCancelled(signal);
      return isIdle ? hold.session.results.store.getState().problems : null;
    } finally {
      this.holds.delete(hold);
    }
  }

  /** Stops the language server to free memory, until the returned function is called. */
  async pauseAnalysis(): Promise<() => void> {
    const pause = {};
    this.pauses.add(pause);
    await Promise.all([...this.sessions.values()].map((session) => session.stopServer('paused')));
    return () => {
      if (!this.pauses.delete(pause) || this.pauses.size > 0) return;
      for (const session of [...this.sessions.values()].filter((other) => this.isHeld(other))) {
        this.startInBackground(session);
      }
    };
  }

  private startInBackground(session: AnalysisSession): void {
    this.startAnalysis(session.editorSession.project).catch((error: unknown) =>
      session.stopServer('crashed', String(error)),
    );
  }

  private isHeld(session: AnalysisSession): boolean {
    return [...this.holds].some((hold) => hold.session === session);
  }

  private handleFileSaved(projectId: string, path: string): void {
    const session = this.sessions.get(projectId);
    if (!session) return;
    const isOpen = session.editorSession.store.getState().tabs.some((tab) => tab.path === path);
    const isReadFromDisk = isDartFile(path) ? !isOpen : CONFIGURATION_FILE_NAMES.includes(basename(path));
    if (isReadFromDisk) session.requestReanalysis();
    else session.flushChanges();
  }
}
