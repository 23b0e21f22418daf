import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { projectsTable } from '../projects/schema';
import type { VersionChange } from './lockFile';

export const dependencyBackupsTable = sqliteTable(
  'dependency_backups',
  {
    id: text('id').primaryKey(),
    projectId: text('project_id')
      .notNull()
      .references(() => projectsTable.id, { onDelete: 'cascade' }),
    manifestCopy: text('manifest_copy').notNull(),
    /** Null when the project had no lock file. */
    lockCopy: text('lock_copy'),
    /** The manifest as the operation wrote it. Any other text is the user's later edit. */
    changedManifest: text('changed_manifest').notNull(),
    /** Null until the operation succeeds, so a row that is null at start-up was interrupted. */
    versionChanges: text('version_changes', { mode: 'json' }).$type<VersionChange[]>(),
    createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('dependency_backups_project_id').on(table.projectId)],
);

/** What was measured of each version in the pub cache. A published version never changes. */
export const cachedPackagesTable = sqliteTable('cached_packages', {
  cacheId: text('cache_id').primaryKey(),
  /** Whether a library is a runtime or a dev package depends on the projects that use it. */
  kind: text('kind', { enum: ['library', 'plugin', 'codegen'] }).notNull(),
  sizeBytes: integer('size_bytes').notNull(),
});
