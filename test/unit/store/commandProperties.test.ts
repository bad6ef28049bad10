import * as fc from 'fast-check';
import { deepStrictEqual } from 'node:assert';
import { formatExport } from '../../../dev/cliOutput';
import en from '../../../src/components/i18n/locales/en.json';
import { IMPORT_MODES, planImport } from '../../../src/store/csv/planImport';
import { readImportText } from '../../../src/store/csv/readImportSource';
import { getRedoEntry, getUndoEntry } from '../../../src/store/model/history';
import { type Inventory, MAP_NAMES } from '../../../src/store/model/inventory';
import type { LayeredMap } from '../../../src/store/model/LayeredMap';
import { runTask } from '../../../src/store/model/task';
import { searchInventory } from '../../../src/store/queries/search/searchInventory';
import type { InventoryStore } from '../../../src/store/state/InventoryStore';
import type { FakeDatabase } from '../../support/FakeDatabase';
import {
  buildInitialSite,
  RANDOM_COMMANDS,
  RANDOM_SEEDS,
  RANDOM_NAMES,
  RandomInput,
} from '../../support/randomCommands';
import { createCopyCommand, openTestStore } from '../../support/testStore';

type Operation = (store: InventoryStore, input: RandomInput, exports: string[]) => Promise<unknown>;

function getHistory(store: InventoryStore) {
  return store.state.getState().history;
}

function undoLatestEntry(store: InventoryStore) {
  return store.undoEntry(getUndoEntry(getHistory(store))?.id ?? 0);
}

function redoEarliestEntry(store: InventoryStore) {
  return store.redoEntry(getRedoEntry(getHistory(store))?.id ?? 0);
}

const importEarlierExport: Operation = async (store, input, exports) => {
  const mode = input.pickItem(IMPORT_MODES);
  const source = runTask(readImportText(input.pickItem(exports)))!;
  const { plan } = runTask(planImport(store.inventory, store.context, source, { mode }));
  const action = mode === 'merge' ? 'importMerge' : 'importReplace';
  if (plan) await store.commitPlan(plan, { action, subject: 'export.csv' });
};

const OPERATIONS: readonly Operation[] = [
  ...RANDOM_COMMANDS.map<Operation>(
    (command) => (store, input) => store.executeCommand((builder) => command(builder, input)),
  ),
  importEarlierExport,
  undoLatestEntry,
  redoEarliestEntry,
];

function listSortedEntries(map: LayeredMap<unknown>) {
  return map
    .listOwnKeys()
    .sort()
    .map((key) => {
      const value = map.get(key);
      return [key, value instanceof Set ? Array.from(value).sort() : value];
    });
}

/** Returns the contents of every table and index, and the results of the search index. */
function describeInventory(inventory: Inventory) {
  const maps = MAP_NAMES.map((mapName) => [mapName, listSortedEntries(inventory[mapName])]);
  const searchResults = RANDOM_NAMES.map((name) => searchInventory(inventory, name));
  return { ...Object.fromEntries(maps), searchResults };
}

async function expectDatabaseToEqualStore(database: FakeDatabase, store: InventoryStore) {
  const { store: reloadedStore } = await openTestStore(database);
  deepStrictEqual(describeInventory(store.inventory), describeInventory(reloadedStore.inventory));
  expect(getHistory(store)).toEqual(getHistory(reloadedStore));
  return reloadedStore;
}

function countAppliedEntries(store: InventoryStore) {
  return getHistory(store).entries.filter(({ isUndone }) => !isUndone).length;
}

test('any sequence of commands is undone and redone exactly, and the database equals the inventory', async () => {
  const savedActions = new Set<string>();
  const property = fc.asyncProperty(RANDOM_SEEDS, async (operationSeeds) => {
    const { store, database } = await openTestStore();
    /** The export at each count of applied history entries. */
    const exports = [formatExport(store.inventory)];
    await store.executeCommand(createCopyCommand(buildInitialSite().inventory));
    exports.push(formatExport(store.inventory));

    for (const seed of operationSeeds) {
      const input = new RandomInput(store.inventory, seed);
      const operation = input.pickItem(OPERATIONS);
      const history = getHistory(store);
      await operation(store, input, exports);
      const isRestore = operation === undoLatestEntry || operation === redoEarliestEntry;
      if (!isRestore && getHistory(store) !== history) {
        exports[countAppliedEntries(store)] = formatExport(store.inventory);
        savedActions.add(getUndoEntry(getHistory(store))!.description.action);
      }
      expect(formatExport(store.inventory)).toBe(exports[countAppliedEntries(store)]);
      await expectDatabaseToEqualStore(database, store);
    }

    const restartedStore = await expectDatabaseToEqualStore(database, store);
    for (const restoreEntry of [undoLatestEntry, redoEarliestEntry]) {
      while (await restoreEntry(restartedStore)) {
        expect(formatExport(restartedStore.inventory)).toBe(
          exports[countAppliedEntries(restartedStore)],
        );
      }
      await expectDatabaseToEqualStore(database, restartedStore);
      const expectedCount = restoreEntry === undoLatestEntry ? 0 : getHistory(store).entries.length;
      expect(countAppliedEntries(restartedStore)).toBe(expectedCount);
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
  expect(Array.from(savedActions).sort()).toEqual(Object.keys(en.changes).sort());
});
