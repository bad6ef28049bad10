import type { SqlDriver } from '../../src/store/database/SqlDriver';
import type { CommandContext } from '../../src/store/model/ChangeSetBuilder';
import { countRecords } from '../../src/store/model/inventory';
import { InventoryStore } from '../../src/store/state/InventoryStore';
import { addSampleSite } from './sampleSite';

/** Writes the sample site through the app's own store if the database has no building. */
export async function loadSampleSite(driver: SqlDriver, context: CommandContext): Promise<void> {
  const store = await InventoryStore.open({
    ...context,
    // The app goes on to use this connection.
    openDatabase: async () => ({ ...driver, closeConnection: () => Promise.resolve() }),
  });
  if (countRecords(store.inventory, 'buildings') === 0) {
    const result = await store.executeCommand(addSampleSite);
    if (result.status === 'invalid') {
      throw new Error(`addSampleSite has violations ${JSON.stringify(result.violations)}`);
    }
  }
  await store.close();
}
