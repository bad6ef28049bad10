export type SqlParameter = string | number | null;

/** One SQLite connection. Its caller runs one operation at a time. */
export interface SqlDriver {
  /** Runs any number of statements without parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters: SqlParameter[]): Promise<void>;
  queryRows<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]>;
  closeConnection(): Promise<void>;
}
