import { Mutex } from 'async-mutex';
import { eq, notInArray } from 'drizzle-orm';
import { z } from 'zod';

import type { CoreServices } from '../core/CoreServices';
import { projectsTable } from '../projects/schema';
import { AgentError } from './AgentError';
import { AgentTokens } from './AgentTokens';
import { agentSettingsTable } from './schema';

const DEFAULT_PORT = 8765;

/** An app cannot bind a lower port. */
export const PORT_RANGE = { min: 1024, max: 65_535 };
export const portSchema = z.int().min(PORT_RANGE.min).max(PORT_RANGE.max);

export interface ConnectionSettings {
  port: number;
  token: string;
}

/** Each project's port and token. They are kept, so that a client's configuration stays valid. */
export class AgentSettings {
  private readonly tokens: AgentTokens;
  private readonly mutex = new Mutex();

  constructor(private readonly core: CoreServices) {
    this.tokens = new AgentTokens(core.platform);
  }

  /** Creates the settings on first use. */
  getSettings(projectId: string): Promise<ConnectionSettings> {
    const { database } = this.core;
    return this.mutex.runExclusive(async () => {
      const [row] = await database.select().from(agentSettingsTable).where(matchProject(projectId));
      if (!row) await database.insert(agentSettingsTable).values({ projectId, port: DEFAULT_PORT });
      const token = (await this.tokens.findToken(projectId)) ?? (await this.tokens.generateToken(projectId));
      return { port: row?.port ?? DEFAULT_PORT, token };
    });
  }

  /** Takes effect when the server next starts. */
  async setPort(projectId: string, port: number): Promise<void> {
    if (!portSchema.safeParse(port).success) {
      throw new AgentError('invalidPort', `port is outside the allowed range: ${port}`, PORT_RANGE);
    }
    await this.core.database
      .insert(agentSettingsTable)
      .values({ projectId, port })
      .onConflictDoUpdate({ target: agentSettingsTable.projectId, set: { port } });
    this.core.events.emit('dataChanged', { scope: 'agent' });
  }

  async replaceToken(projectId: string): Promise<string> {
    const token = await this.mutex.runExclusive(() => this.tokens.generateToken(projectId));
    this.core.events.emit('dataChanged', { scope: 'agent' });
    return token;
  }

  async removeDeletedProjects(): Promise<void> {
    const { database } = this.core;
    const projectIds = database.select({ id: projectsTable.id }).from(projectsTable);
    const isOrphan = notInArray(agentSettingsTable.projectId, projectIds);
    for (const { projectId } of await database.select().from(agentSettingsTable).where(isOrphan)) {
      await this.tokens.removeToken(projectId);
      await database.delete(agentSettingsTable).where(matchProject(projectId));
    }
  }
}

function matchProject(projectId: string) {
  return eq(agentSettingsTable.projectId, projectId);
}
