import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqlDriver, SqlParameter } from '../database/SqlDriver';

const DATABASE_NAME = 'patchline.db';

export async function openSqliteDatabase(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // The store has about 30 distinct statements. Keeping them saves two native calls on each use.
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function executeStatement<Row>(
    sql: string,
    parameters: SqlParameter[],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    return statement.executeAsync<Row>(parameters);
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await executeStatement(sql, parameters);
    },
    queryRows: async <Row>(sql: string, parameters: SqlParameter[]) =>
      (await executeStatement<Row>(sql, parameters)).getAllAsync(),
    // Closing also finalizes the statements.
    closeConnection: () => database.closeAsync(),
  };
}
