import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { projectsTable } from '../projects/schema';
import type { SketchNode } from './SketchNode';

export const sketchesTable = sqliteTable('sketches', {
  id: text('id').primaryKey(),
  projectId: text('project_id')
    .notNull()
    .references(() => projectsTable.id, { onDelete: 'cascade' }),
  name: text('name').notNull(),
  /** The top-level widgets, from top to bottom. */
  nodes: text('nodes', { mode: 'json' }).$type<SketchNode[]>().notNull(),
  updatedAt: integer('updated_at', { mode: 'timestamp_ms' }).notNull(),
});
