export type SqlValue = string | number | null;

/** The two operations that the app needs from SQLite. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute(script: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}
