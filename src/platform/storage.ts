export type SqlValue = string | number | null;

export interface SqlDatabase {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeSql: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
}

/** Keys may contain letters, digits, `.`, `-` and `_`. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
