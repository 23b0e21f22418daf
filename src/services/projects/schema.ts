import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const projectsTable = sqliteTable('projects', {
  id: text('id').primaryKey(),
  /** Also the name of the project's directory. */
  name: text('name').notNull().unique(),
  /** `orgId` and `template` are null for a cloned or imported project. */
  orgId: text('org_id'),
  template: text('template', { enum: ['app', 'game', 'empty'] }),
  /** Where the Flutter app's pubspec.yaml is, relative to the project's directory. */
  appSubdirectory: text('app_subdirectory').notNull(),
  isTrusted: integer('is_trusted', { mode: 'boolean' }).notNull(),
  signingKeyId: text('signing_key_id'),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  lastOpenedAt: integer('last_opened_at', { mode: 'timestamp_ms' }).notNull(),
});
