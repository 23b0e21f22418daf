import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { projectsTable } from '../projects/schema';
import type { Mark } from './marks';

/** The screenshot and its widgets are files in `annotations/<id>` of the project's data directory. */
export const annotationsTable = sqliteTable('annotations', {
  id: text('id').primaryKey(),
  projectId: text('project_id')
    .notNull()
    .references(() => projectsTable.id, { onDelete: 'cascade' }),
  /** The screenshot's size in logical pixels. */
  width: real('width').notNull(),
  height: real('height').notNull(),
  marks: text('marks', { mode: 'json' }).$type<Mark[]>().notNull(),
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
});
