import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { projectsTable } from '../projects/schema';

export const openFilesTable = sqliteTable(
  'open_files',
  {
    projectId: text('project_id')
      .notNull()
      .references(() => projectsTable.id, { onDelete: 'cascade' }),
    /** Relative to the project's directory, which a rename moves. */
    path: text('path').notNull(),
    tabIndex: integer('tab_index').notNull(),
    isActive: integer('is_active', { mode: 'boolean' }).notNull(),
    cursorLine: integer('cursor_line').notNull(),
    /** The unsaved text. Null when the tab is clean. */
    draftText: text('draft_text'),
    /** The file's text that the draft started from, for detecting a later change on disk. */
    draftBaseText: text('draft_base_text'),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.path] })],
);
