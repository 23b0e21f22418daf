import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlDatabase, SqlValue } from '@/platform/storage';

import { applyMigrations } from './applyMigrations';
import migrations from './migrations/statements.json';

/** All services share one connection, so `transaction` would capture their statements too. Do not use it. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

export async function openDatabase(sqlDatabase: SqlDatabase): Promise<Database> {
  await sqlDatabase.executeSql('PRAGMA journal_mode = WAL', []);
  await applyMigrations(sqlDatabase, migrations);
  // After the migrations: rebuilding a table with foreign keys on would cascade its deletion.
  await sqlDatabase.executeSql('PRAGMA foreign_keys = ON', []);

  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await sqlDatabase.executeSql(sql, parameters);
    // For `get`, drizzle expects the first row in place of the rows, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}
