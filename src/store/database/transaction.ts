import type { SqlDriver } from './SqlDriver';

/**
 * Runs `operation` in one transaction on `driver`. expo-sqlite's own helpers do not fit:
 * `withTransactionAsync` lets unrelated statements join the transaction, and
 * `withExclusiveTransactionAsync` opens a second connection with foreign keys off.
 */
export async function runTransaction<Result>(
  driver: SqlDriver,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await driver.executeScript('BEGIN IMMEDIATE');
    const result = await operation();
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already; ROLLBACK then fails.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
