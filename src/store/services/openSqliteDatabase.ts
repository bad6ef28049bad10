import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../database/SqlDriver';

const DATABASE_NAME = 'patchline.db';

export async function openSqliteDatabase(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters) => {
      await database.runAsync(sql, parameters);
    },
    queryRows: (sql, parameters) => database.getAllAsync(sql, parameters),
    closeConnection: () => database.closeAsync(),
  };
}
