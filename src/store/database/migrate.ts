import { MIGRATIONS } from './schema';
import type { SqlDriver } from './SqlDriver';
import { StorageError, wrapStorageErrors } from './StorageError';
import { runTransaction } from './transaction';

/** Upgrades the schema in one transaction. A newer or unreadable database is left untouched. */
export async function migrateDatabase(
  driver: SqlDriver,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [row] = await driver.queryRows<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > migrations.length) {
    const message = `schemaVersion ${schemaVersion} exceeds supported version ${migrations.length}`;
    throw new StorageError('newerDatabase', message);
  }
  if (schemaVersion === migrations.length) return;
  await wrapStorageErrors('migrationFailed', () =>
    runTransaction(driver, async () => {
      for (const script of migrations.slice(schemaVersion)) await driver.executeScript(script);
      await driver.executeScript(`PRAGMA user_version = ${migrations.length}`);
    }),
  );
}
