import { eq } from 'drizzle-orm';

import type { Database } from '../database/openDatabase';
import { repositoriesTable } from './schema';

type RepositoryRecord = Omit<typeof repositoriesTable.$inferSelect, 'projectId'>;

const DEFAULT_RECORD: RepositoryRecord = { isClone: false, credentialId: null, commitMessageDraft: '' };

export class RepositoryRecords {
  constructor(private readonly database: Database) {}

  async getRecord(projectId: string): Promise<RepositoryRecord> {
    const [row] = await this.database
      .select()
      .from(repositoriesTable)
      .where(eq(repositoriesTable.projectId, projectId));
    return row ?? DEFAULT_RECORD;
  }

  async updateRecord(projectId: string, changes: Partial<RepositoryRecord>): Promise<void> {
    await this.database
      .insert(repositoriesTable)
      .values({ projectId, ...changes })
      .onConflictDoUpdate({ target: repositoriesTable.projectId, set: changes });
  }
}
