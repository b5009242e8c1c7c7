export type SqlValue = string | number | null;
export type SqlStatement = [sql: string, parameters: SqlValue[]];

export interface SqlDatabase {
  selectRows(sql: string, parameters?: SqlValue[]): Promise<unknown[]>;
  /** Runs `statements` in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): void;
}

export interface SqlDatabaseFile {
  /** Creates the file if it is missing. A damaged file or a wrong key fails the first statement instead. */
  openDatabase(): Promise<SqlDatabase>;
  /** Close the database first. */
  deleteDatabase(): Promise<void>;
}
