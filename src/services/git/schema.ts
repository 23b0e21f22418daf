import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { projectsTable } from '../projects/schema';

/** What Pipit knows about a project's repository. It is kept outside `.git`, which an imported zip controls. */
export const repositoriesTable = sqliteTable('git_repositories', {
  projectId: text('project_id')
    .primaryKey()
    .references(() => projectsTable.id, { onDelete: 'cascade' }),
  /** Git itself wrote the config and hooks of a clone, so they name no program. */
  isClone: integer('is_clone', { mode: 'boolean' }).notNull().default(false),
  /** The credential chosen for the clone. Later transfers offer it first. */
  credentialId: text('credential_id'),
  commitMessageDraft: text('commit_message_draft').notNull().default(''),
});
