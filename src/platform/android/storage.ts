import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { KeyValueStore, SqlDatabase, SqlValue } from '../storage';
import { mapErrors } from './mapErrors';

export const preferenceStore: KeyValueStore = {
  getItem: (key) => mapErrors(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => mapErrors(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => mapErrors(() => AsyncStorage.removeItem(key)),
};

export const secretStore: KeyValueStore = {
  getItem: (key) => mapErrors(() => SecureStore.getItemAsync(key)),
  setItem: (key, value) => mapErrors(() => SecureStore.setItemAsync(key, value)),
  removeItem: (key) => mapErrors(() => SecureStore.deleteItemAsync(key)),
};

export async function openSqlDatabase(): Promise<SqlDatabase> {
  const database = await mapErrors(() => openDatabaseAsync('pipit.db'));
  return { executeSql: (sql, parameters) => mapErrors(() => executeStatement(database, sql, parameters)) };
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}
