import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { isPlatformError } from '@/platform/PlatformError';
import { routes } from '@/routes';

import type { ReleaseHold } from '../core/BackgroundWork';
import type { Project } from '../projects/Project';
import { ActivityLog } from './ActivityLog';
import { AgentError } from './AgentError';
import { AgentSettings } from './AgentSettings';
import type { AgentServer } from './server/startAgentServer';
import type { AgentDependencies } from './tools/AgentTool';

export const AGENT_NOTIFICATION_ID = 'agent-connection';
const DISCONNECT_ACTION_ID = 'disconnect-agent';

export interface AgentConnection {
  project: Project;
  port: number;
  /** Null while the server is only listening. */
  clientName: string | null;
}

interface AgentState {
  /** One project is served at a time. Null when the server is off. */
  connection: AgentConnection | null;
  /** The "Allow changes" switch by project id. Disconnecting turns it off. */
  canChangeByProject: Partial<Record<string, boolean>>;
}

/** Turns the MCP server on and off. Nothing about that is stored, so it is off after a restart. */
export class AgentService {
  readonly store = createStore<AgentState>(() => ({ connection: null, canChangeByProject: {} }));
  readonly activityLog = new ActivityLog();
  readonly settings: AgentSettings;
  private readonly mutex = new Mutex();
  private running: { server: AgentServer; releaseHold: ReleaseHold } | null = null;
  private isAppInBackground = false;

  constructor(private readonly dependencies: AgentDependencies) {
    const { events, platform } = dependencies;
    this.settings = new AgentSettings(dependencies);
    events.subscribe('projectClosing', ({ projectId }) => this.disableConnection(projectId));
    events.subscribe('dataChanged', async ({ scope }) => {
      if (scope === 'projects') await this.settings.removeDeletedProjects();
    });
    platform.appLifecycle.subscribe((state) => {
      this.isAppInBackground = state !== 'foreground';
      if (state === 'closed') this.disconnectInBackground();
    });
    platform.notifications.subscribe(({ actionId }) => {
      if (actionId === DISCONNECT_ACTION_ID) this.disconnectInBackground();
    });
  }

  /** An app kill leaves the notification behind. */
  async initialize(): Promise<void> {
    await Promise.all([
      this.dependencies.platform.notifications.dismiss(AGENT_NOTIFICATION_ID),
      this.settings.removeDeletedProjects(),
    ]);
  }

  /** Serves `project`, and stops serving any other. Rejects with `notificationsDenied` or `portInUse`. */
  enableConnection(project: Project): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { platform, backgroundWork, i18n } = this.dependencies;
      if (this.store.getState().connection?.project.id === project.id) return;
      if (!(await platform.notifications.requestPermission())) {
        throw new AgentError('notificationsDenied', 'The Disconnect notification cannot be shown');
      }
      await this.stopServer();

      const server = await this.startServer(project);
      const releaseHold = backgroundWork.acquireHold(
        i18n.t('agent:notification.hold', { project: project.name }),
      );
      this.running = { server, releaseHold };
      try {
        await this.publishConnection({ project, port: server.port, clientName: null });
      } catch (error) {
        await this.stopServer();
        throw error;
      }
    });
  }

  /** Resolves once the agent's commands have ended. */
  disableConnection(projectId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.store.getState().connection?.project.id === projectId) await this.stopServer();
    });
  }

  setChangesAllowed(projectId: string, isAllowed: boolean): void {
    this.store.setState(({ canChangeByProject }) => ({
      canChangeByProject: { ...canChangeByProject, [projectId]: isAllowed },
    }));
  }

  /** Replaces the token, and drops the clients that used the old one. */
  regenerateToken(projectId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const token = await this.settings.replaceToken(projectId);
      if (this.store.getState().connection?.project.id === projectId) {
        await this.running?.server.replaceToken(token);
      }
    });
  }

  private async startServer(project: Project): Promise<AgentServer> {
    const { port, token } = await this.settings.getSettings(project.id);
    // The MCP SDK takes a noticeable time to load, and most launches never need it.
    const { startAgentServer } = await import('./server/startAgentServer');
    try {
      return await startAgentServer(this.dependencies, {
        project,
        port,
        token,
        activityLog: this.activityLog,
        canChange: () => this.store.getState().canChangeByProject[project.id] === true,
        isAppInBackground: () => this.isAppInBackground,
        onClientChange: (clientName) => this.handleClientChange(clientName),
      });
    } catch (error) {
      if (!isPlatformError(error, 'portInUse')) throw error;
      throw new AgentError('portInUse', `Port ${port} is in use`, { port });
    }
  }

  private async stopServer(): Promise<void> {
    const { running } = this;
    const { connection } = this.store.getState();
    if (!running || !connection) return;
    this.running = null;
    this.store.setState({ connection: null });
    this.setChangesAllowed(connection.project.id, false);
    try {
      await running.server.close();
    } finally {
      await this.dependencies.platform.notifications
        .dismiss(AGENT_NOTIFICATION_ID)
        .finally(running.releaseHold);
    }
  }

  private disconnectInBackground(): void {
    this.mutex
      .runExclusive(() => this.stopServer())
      .catch((error: unknown) => console.error('The agent server did not stop cleanly', error));
  }

  private handleClientChange(clientName: string | null): void {
    const { running } = this;
    this.mutex
      .runExclusive(async () => {
        const { connection } = this.store.getState();
        if (connection && running === this.running)
          await this.publishConnection({ ...connection, clientName });
      })
      .catch((error: unknown) => console.error('The agent notification was not updated', error));
  }

  private async publishConnection(connection: AgentConnection): Promise<void> {
    const { platform, i18n } = this.dependencies;
    const { project, port, clientName } = connection;
    this.store.setState({ connection });
    await platform.notifications.show({
      id: AGENT_NOTIFICATION_ID,
      channel: 'agent',
      title: i18n.t('agent:notification.title', { project: project.name }),
      body:
        clientName === null
          ? i18n.t('agent:status.listeningDetail', { port })
          : i18n.t('agent:status.connectedDetail', { client: clientName }),
      isOngoing: true,
      route: routes.projectPage(project.id, 'agent'),
      action: { id: DISCONNECT_ACTION_ID, label: i18n.t('agent:notification.disconnect') },
    });
  }
}
