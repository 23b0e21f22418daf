import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { GitSummary } from '../git/GitService';
import { projectsTable } from '../projects/schema';
import type { AppVersion } from '../pubspec/versions';
import type { BuildFailure } from './BuildFailure';
import { BUILD_FORMATS, BUILD_MODES, type BuildOptions } from './BuildOptions';
import type { LogSummary, SizeBreakdown, StageResult } from './buildResults';

export const buildsTable = sqliteTable(
  'builds',
  {
    /** Shown as "#14". It counts across projects and is never reused. */
    number: integer('number').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    projectId: text('project_id')
      .notNull()
      .references(() => projectsTable.id, { onDelete: 'cascade' }),
    status: text('status', { enum: ['queued', 'running', 'succeeded', 'failed', 'cancelled'] }).notNull(),
    mode: text('mode', { enum: BUILD_MODES }).notNull(),
    format: text('format', { enum: BUILD_FORMATS }).notNull(),
    flavor: text('flavor'),
    entryFile: text('entry_file').notNull(),
    dartDefines: text('dart_defines', { mode: 'json' }).$type<string[]>().notNull(),
    heapMb: integer('heap_mb'),
    /** No foreign key: the alias and the fingerprint are copies, so the record outlives its key. */
    signingKeyId: text('signing_key_id'),
    keyAlias: text('key_alias'),
    keySha256: text('key_sha256'),
    /** From pubspec.yaml. Null when it could not be parsed. */
    versionName: text('version_name'),
    versionCode: integer('version_code'),
    /** The version that Gradle reported, when it differs from pubspec.yaml's. */
    gradleVersionOverride: text('gradle_version_override', { mode: 'json' }).$type<AppVersion>(),
    git: text('git', { mode: 'json' }).$type<GitSummary>(),
    stages: text('stages', { mode: 'json' }).$type<StageResult[]>(),
    failure: text('failure', { mode: 'json' }).$type<BuildFailure>(),
    outputPath: text('output_path'),
    sizeBytes: integer('size_bytes'),
    sizeBreakdown: text('size_breakdown', { mode: 'json' }).$type<SizeBreakdown>(),
    logPath: text('log_path').notNull(),
    logSummary: text('log_summary', { mode: 'json' }).$type<LogSummary>(),
    /** The time of queueing until the build starts to run. */
    startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
    finishedAt: integer('finished_at', { mode: 'timestamp_ms' }),
  },
  (table) => [index('builds_project_index').on(table.projectId, table.number)],
);

export const buildOptionsTable = sqliteTable('build_options', {
  projectId: text('project_id')
    .primaryKey()
    .references(() => projectsTable.id, { onDelete: 'cascade' }),
  options: text('options', { mode: 'json' }).$type<BuildOptions>().notNull(),
  /** The project's linked key when the options were saved. Linking another key replaces the saved choice. */
  linkedKeyId: text('linked_key_id'),
});
