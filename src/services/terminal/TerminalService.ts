import { createStore } from 'zustand/vanilla';

import type { Project } from '../projects/Project';
import { CommandHistory } from './CommandHistory';
import type { ProgramDependencies } from './ProgramRunner';
import { TerminalError } from './TerminalError';
import { TerminalSession } from './TerminalSession';

/** Android allows 32 child processes across all apps, and a flutter command takes several. */
const MAX_SESSION_COUNT = 6;

export interface ProjectTerminal {
  sessions: TerminalSession[];
  activeSession: TerminalSession | null;
  history: CommandHistory;
}

/** Each project's terminal sessions. They live here, so that they outlive the pane. */
export class TerminalService {
  /** Keyed by project id. A project has no entry until its first session opens. */
  readonly store = createStore<Partial<Record<string, ProjectTerminal>>>(() => ({}));

  constructor(private readonly dependencies: ProgramDependencies) {
    dependencies.events.subscribe('projectClosing', ({ projectId }) => this.closeProject(projectId));
    dependencies.platform.appLifecycle.subscribe((state) => {
      if (state !== 'closed') return;
      for (const projectId of Object.keys(this.store.getState())) void this.closeProject(projectId);
    });
  }

  ensureSession(project: Project): void {
    if (!this.store.getState()[project.id]?.activeSession) this.openSession(project);
  }

  /** Opens a session and makes it the active one. */
  openSession(project: Project): TerminalSession {
    const { sessions = [], history = new CommandHistory() } = this.store.getState()[project.id] ?? {};
    if (sessions.length >= MAX_SESSION_COUNT) {
      const parameters = { maxCount: MAX_SESSION_COUNT };
      throw new TerminalError(
        'tooManySessions',
        `${project.name} has ${sessions.length} sessions`,
        parameters,
      );
    }
    const session: TerminalSession = new TerminalSession(this.dependencies, {
      project,
      history,
      sessionNumber: (sessions.at(-1)?.sessionNumber ?? 0) + 1,
      onExit: () => void this.closeSession(project.id, session),
    });
    this.store.setState({
      [project.id]: { sessions: [...sessions, session], activeSession: session, history },
    });
    return session;
  }

  selectSession(projectId: string, activeSession: TerminalSession): void {
    const terminal = this.store.getState()[projectId];
    if (terminal?.sessions.includes(activeSession)) {
      this.store.setState({ [projectId]: { ...terminal, activeSession } });
    }
  }

  /** Resolves once the session's command has ended. */
  async closeSession(projectId: string, session: TerminalSession): Promise<void> {
    const terminal = this.store.getState()[projectId];
    if (!terminal) return;
    const sessions = terminal.sessions.filter((other) => other !== session);
    const activeSession =
      terminal.activeSession === session ? (sessions.at(-1) ?? null) : terminal.activeSession;
    this.store.setState({ [projectId]: { ...terminal, sessions, activeSession } });
    await session.interrupt();
  }

  private async closeProject(projectId: string): Promise<void> {
    const { sessions = [] } = this.store.getState()[projectId] ?? {};
    await Promise.all(sessions.map((session) => this.closeSession(projectId, session)));
  }
}
