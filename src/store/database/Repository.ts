import {
  type ChangeSet,
  invertChangeSet,
  type RecordChange,
  type TablePatch,
} from '../model/changeSet';
import { EMPTY_HISTORY, type History } from '../model/history';
import { type InventoryRecord, TABLE_NAMES, type TableName } from '../model/records';
import { DEFAULT_SETTINGS, type Settings } from '../model/settings';
import { type TaskOptions, throwIfCancelled } from '../model/task';
import { deleteOtherPatches, readPatches, writePatches } from './historyTable';
import { migrateDatabase } from './migrate';
import {
  deleteRecords,
  insertRecords,
  readRowBatch,
  type RowBatch,
  splitIntoBatches,
} from './recordTables';
import type { SqlDriver } from './SqlDriver';
import { wrapStorageErrors } from './StorageError';
import { runTransaction } from './transaction';

/**
 * None of these writes to an existing file. The page cache (in KiB) holds an import of 50,000
 * ports, and in-memory statement journals need no temporary directory, which Android lacks.
 */
const CONNECTION_PRAGMAS = `
PRAGMA foreign_keys = ON;
PRAGMA page_size = 16384;
PRAGMA cache_size = -32768;
PRAGMA temp_store = MEMORY`;

type StoredValues = Settings & { readonly history: History };

/** The history entry that a change set's inverse is stored under. */
export interface HistoryUpdate {
  readonly entryId: number;
  readonly createHistory: (patchSize: number) => History;
}

/** All database access. Each method fails with a `StorageError`; calls must not overlap. */
export class Repository {
  private constructor(private readonly driver: SqlDriver) {}

  /** Opens and migrates the database. On failure the connection is closed and nothing is reset. */
  static open(openDatabase: () => Promise<SqlDriver>): Promise<Repository> {
    return wrapStorageErrors('openFailed', async () => {
      const driver = await openDatabase();
      try {
        await driver.executeScript(CONNECTION_PRAGMAS);
        await migrateDatabase(driver);
        return new Repository(driver);
      } catch (error) {
        await driver.closeConnection();
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.driver.closeConnection();
  }

  readRowBatch(table: TableName, afterId: string): Promise<RowBatch> {
    return wrapStorageErrors('readFailed', () => readRowBatch(this.driver, table, afterId));
  }

  readPatches(entryId: number): Promise<TablePatch[]> {
    return wrapStorageErrors('readFailed', () => readPatches(this.driver, entryId));
  }

  readValues(): Promise<StoredValues> {
    return wrapStorageErrors('readFailed', async () => {
      const [row] = await this.driver.queryRows<{ valuesJson: string }>(
        "SELECT json_group_object(key, json(value)) AS valuesJson FROM keyValues WHERE value <> 'null'",
        [],
      );
      const storedValues = JSON.parse(row?.valuesJson ?? '{}') as Partial<StoredValues>;
      return { ...DEFAULT_SETTINGS, history: EMPTY_HISTORY, ...storedValues };
    });
  }

  writeValues(values: Partial<StoredValues>): Promise<void> {
    const rows = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value ?? null)]);
    return wrapStorageErrors('writeFailed', () =>
      this.driver.runStatement(
        'REPLACE INTO keyValues SELECT value ->> 0, value ->> 1 FROM json_each(?)',
        [JSON.stringify(rows)],
      ),
    );
  }

  /** Writes `changeSet`, its inverse and the new history in one transaction. */
  applyChangeSet(
    changeSet: ChangeSet,
    { entryId, createHistory }: HistoryUpdate,
    options: TaskOptions = {},
  ): Promise<History> {
    return wrapStorageErrors('writeFailed', () =>
      runTransaction(this.driver, async () => {
        await this.writeRecords(changeSet, options);
        const patchSize = await writePatches(this.driver, entryId, invertChangeSet(changeSet));
        const history = createHistory(patchSize);
        await deleteOtherPatches(
          this.driver,
          history.entries.map(({ id }) => id),
        );
        await this.writeValues({ history });
        throwIfCancelled(options);
        return history;
      }),
    );
  }

  private async writeRecords(changeSet: ChangeSet, options: TaskOptions): Promise<void> {
    // Children are deleted first and inserted last, which avoids deferred foreign key scans.
    const writes = [
      ...[...TABLE_NAMES].reverse().flatMap((table) => this.listWrites(changeSet, table, 'before')),
      ...TABLE_NAMES.flatMap((table) => this.listWrites(changeSet, table, 'after')),
    ];
    for (const [index, writeBatch] of writes.entries()) {
      throwIfCancelled(options);
      await writeBatch();
      options.onProgress?.((index + 1) / writes.length);
    }
  }

  private listWrites(
    changeSet: ChangeSet,
    table: TableName,
    version: 'before' | 'after',
  ): (() => Promise<void>)[] {
    const changes: readonly RecordChange<InventoryRecord>[] = changeSet[table];
    const records = changes.map((change) => change[version]).filter((item) => item !== undefined);
    const writeRecords = version === 'before' ? deleteRecords : insertRecords;
    return splitIntoBatches(records).map((batch) => () => writeRecords(this.driver, table, batch));
  }
}
