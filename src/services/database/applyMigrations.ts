import type { SqlDatabase } from '@/platform/storage';

/** Applies each pending migration in a transaction. SQLite's `user_version` counts the applied ones. */
export async function applyMigrations(sqlDatabase: SqlDatabase, migrations: string[][]): Promise<void> {
  const execute = (sql: string) => sqlDatabase.executeSql(sql, []);
  const appliedCount = Number((await execute('PRAGMA user_version'))[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(
      `The database has user_version ${appliedCount}, but this version of Pipit supports up to ${migrations.length}`,
    );
  }

  await execute('PRAGMA foreign_keys = OFF');
  for (const [index, statements] of migrations.entries()) {
    if (index < appliedCount) continue;
    await execute('BEGIN');
    try {
      for (const statement of statements) await execute(statement);
      await execute(`PRAGMA user_version = ${index + 1}`);
      await execute('COMMIT');
    } catch (error) {
      await execute('ROLLBACK');
      throw error;
    }
  }
}
