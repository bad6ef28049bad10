import type { Command } from '../../src/store/commands/planCommand';
import type { Inventory } from '../../src/store/model/inventory';
import { compareCodeUnits } from '../../src/store/model/names';
import { mapTables, TABLE_NAMES } from '../../src/store/model/records';
import { InventoryStore } from '../../src/store/state/InventoryStore';
import { FakeDatabase } from './FakeDatabase';
import { createTestContext } from './TestSite';

let storeCount = 0;

/** Opens a fully loaded store. Pass an earlier store's `database` to simulate a restart. */
export async function openTestStore(existingDatabase?: FakeDatabase) {
  const database = existingDatabase ?? (await FakeDatabase.create());
  const context = createTestContext(`store${++storeCount}-`);
  const store = await InventoryStore.open({ ...context, openDatabase: async () => database });
  await store.loadCompletion;
  return { store, database };
}

/** Returns every record by table, in ID order, for comparing two inventories. */
export function listAllRecords(inventory: Inventory) {
  return mapTables((table) =>
    inventory[table].listValues().sort((left, right) => compareCodeUnits(left.id, right.id)),
  );
}

/** Returns a command that adds every record of `inventory`, such as that of a `TestSite`. */
export function createCopyCommand(inventory: Inventory): Command {
  return (builder) => {
    for (const table of TABLE_NAMES) {
      for (const record of inventory[table].listValues()) builder.put(table, record);
    }
    return { action: 'importMerge', subject: 'copy' };
  };
}
