import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** No foreign key: the row must outlive its project until the token in the secure store has been removed. */
export const agentSettingsTable = sqliteTable('agent_settings', {
  projectId: text('project_id').primaryKey(),
  port: integer('port').notNull(),
});
