import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'libsql';

import type { KeyValueStore, SqlDatabase, SqlValue } from '@/platform/storage';

import { toPromise } from './toPromise';

export function openSqlDatabase(path: string): SqlDatabase & { close: () => void } {
  const database = new Database(path);
  // A simulated device needs no protection from power loss, and tests run much faster without it.
  database.exec('PRAGMA synchronous = OFF');
  return {
    executeSql: (sql, parameters) =>
      toPromise(() => {
        const statement = database.prepare(sql);
        if (statement.columns().length > 0) return statement.raw(true).all(parameters) as SqlValue[][];
        statement.run(parameters);
        return [];
      }),
    close: () => void database.close(),
  };
}

/** One file per key. Nothing is encrypted, so it must hold test secrets only. */
export function createFileKeyValueStore(directory: string): KeyValueStore {
  mkdirSync(directory, { recursive: true });
  function getPath(key: string): string {
    if (!/^[\w.-]+$/.test(key))
      throw new Error(`key may contain letters, digits, ".", "-" and "_", got "${key}"`);
    return join(directory, key);
  }
  return {
    getItem: (key) => toPromise(() => (existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null)),
    setItem: (key, value) =>
      toPromise(() => {
        writeFileSync(`${getPath(key)}~`, value);
        renameSync(`${getPath(key)}~`, getPath(key));
      }),
    removeItem: (key) => toPromise(() => rmSync(getPath(key), { force: true })),
  };
}
