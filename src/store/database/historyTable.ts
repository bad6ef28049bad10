import type { TablePatch } from '../model/changeSet';
import { splitIntoBatches } from './recordTables';
import type { SqlDriver } from './SqlDriver';

/** Replaces the patches of `entryId`, and returns their size in UTF-16 code units. */
export async function writePatches(
  driver: SqlDriver,
  entryId: number,
  patches: readonly TablePatch[],
): Promise<number> {
  await driver.runStatement('DELETE FROM historyPatches WHERE entryId = ?', [entryId]);
  let patchSize = 0;
  for (const { table, items } of patches) {
    for (const batch of splitIntoBatches(items)) {
      const patchJson = JSON.stringify({ table, items: batch });
      patchSize += patchJson.length;
      await driver.runStatement('INSERT INTO historyPatches (entryId, patch) VALUES (?, ?)', [
        entryId,
        patchJson,
      ]);
    }
  }
  return patchSize;
}

export async function deleteOtherPatches(
  driver: SqlDriver,
  keptEntryIds: readonly number[],
): Promise<void> {
  await driver.runStatement(
    'DELETE FROM historyPatches WHERE entryId NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(keptEntryIds)],
  );
}

/** Reads one row for each query, so that no single result holds a whole import. */
export async function readPatches(driver: SqlDriver, entryId: number): Promise<TablePatch[]> {
  const patches: TablePatch[] = [];
  for (let afterId = 0; ;) {
    const [row] = await driver.queryRows<{ id: number; patch: string }>(
      'SELECT id, patch FROM historyPatches WHERE entryId = ? AND id > ? ORDER BY id LIMIT 1',
      [entryId, afterId],
    );
    if (!row) return patches;
    patches.push(JSON.parse(row.patch) as TablePatch);
    afterId = row.id;
  }
}
