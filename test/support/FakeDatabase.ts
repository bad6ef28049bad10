import initSqlJs, { type Database } from 'sql.js';
import type { SqlDriver, SqlParameter } from '../../src/store/database/SqlDriver';

const WRITE_STATEMENT = /^\s*(BEGIN|INSERT|REPLACE|DELETE|COMMIT)/;

/** Real SQLite in memory, which can be told to fail a write. */
export class FakeDatabase implements SqlDriver {
  private writesBeforeFailure = Infinity;

  private constructor(private readonly database: Database) {}

  static async create(fileBytes?: Uint8Array): Promise<FakeDatabase> {
    return new FakeDatabase(new (await initSqlJs()).Database(fileBytes));
  }

  /** Fails one write statement, after `skippedCount` of them succeed. BEGIN and COMMIT count. */
  failNextWrite(skippedCount = 0): void {
    this.writesBeforeFailure = skippedCount;
  }

  /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
  exportFile(): Uint8Array {
    return this.database.export();
  }

  async executeScript(sql: string): Promise<void> {
    this.injectFailure(sql);
    this.database.exec(sql);
  }

  async runStatement(sql: string, parameters: SqlParameter[]): Promise<void> {
    this.injectFailure(sql);
    this.database.run(sql, parameters);
  }

  async queryRows<Row>(sql: string, parameters: SqlParameter[]): Promise<Row[]> {
    const rows: Row[] = [];
    this.database.each(
      sql,
      parameters,
      (row) => rows.push(row as Row),
      () => undefined,
    );
    return rows;
  }

  /** Keeps the data, so that a test can open another store on it as a restart would. */
  async closeConnection(): Promise<void> {}

  private injectFailure(sql: string): void {
    if (WRITE_STATEMENT.test(sql) && this.writesBeforeFailure-- === 0) {
      this.writesBeforeFailure = Infinity;
      throw new Error(`Injected failure for sql ${sql.slice(0, 40)}`);
    }
  }
}
