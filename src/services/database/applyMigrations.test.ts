import { openSqlDatabase } from '@dev/platform/nodeStorage';

import { applyMigrations } from './applyMigrations';

const FIRST_MIGRATION = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];

async function openMigratedDatabase() {
  const database = openSqlDatabase(':memory:');
  await applyMigrations(database, [FIRST_MIGRATION]);
  return database;
}

test('applies only the migrations that are pending', async () => {
  const database = await openMigratedDatabase();

  await applyMigrations(database, [FIRST_MIGRATION, ['ALTER TABLE notes ADD rank INTEGER DEFAULT 1']]);

  expect(await database.executeSql('SELECT * FROM notes', [])).toEqual([['kept', 1]]);
});

test('rolls a failed migration back', async () => {
  const database = await openMigratedDatabase();

  await expect(
    applyMigrations(database, [FIRST_MIGRATION, ['DELETE FROM notes', 'NOT SQL']]),
  ).rejects.toBeDefined();

  expect(await database.executeSql('SELECT * FROM notes', [])).toEqual([['kept']]);
});

test('refuses a database that a newer version wrote', async () => {
  await expect(applyMigrations(await openMigratedDatabase(), [])).rejects.toThrow('user_version 1');
});
