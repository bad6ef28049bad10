import * as fc from 'fast-check';
import { IMPORT_MODES, type ImportMode, planImport } from '../../../src/store/csv/planImport';
import { StorageError } from '../../../src/store/database/StorageError';
import { TaskCancelledError } from '../../../src/store/model/task';
import type { InventoryStore } from '../../../src/store/state/InventoryStore';
import { CsvSite, exportText, readSource } from '../../support/CsvSite';
import type { FakeDatabase } from '../../support/FakeDatabase';
import { createCopyCommand, openTestStore } from '../../support/testStore';
import { siteFactoryArbitrary } from './siteArbitrary';

const DESCRIPTION = { action: 'importMerge', subject: 'site.csv' } as const;
const FILE_TEXT = new CsvSite()
  .addPatchCable('A-1', 'B-2')
  .addTermination('C-1', 'source', { device: 'SW1' })
  .exportText();

async function openStoreWith(site = new CsvSite().addPatchCable('A-1', 'B-1')) {
  const { store, database } = await openTestStore();
  await store.executeCommand(createCopyCommand(site.inventory));
  return { store, database, initialText: site.exportText() };
}

async function planText(store: InventoryStore, text: string, mode: ImportMode) {
  const options = { mode, removesMissingCables: true };
  const { plan } = await store.runExclusiveTask((inventory) =>
    planImport(inventory, store.context, readSource(text), options),
  );
  return plan;
}

/** Asserts the export of the running store and of one that is opened from its database. */
async function expectStoredText(store: InventoryStore, database: FakeDatabase, expected: string) {
  expect(exportText(store.inventory)).toBe(expected);
  expect(exportText((await openTestStore(database)).store.inventory)).toBe(expected);
}

test('an import is stored as previewed, and one undo restores the earlier export', async () => {
  await fc.assert(
    fc.asyncProperty(
      siteFactoryArbitrary,
      siteFactoryArbitrary,
      fc.constantFrom(...IMPORT_MODES),
      async (createSite, createOtherSite, mode) => {
        const { store, database, initialText } = await openStoreWith(createSite());
        const plan = await planText(store, createOtherSite().exportText(), mode);
        fc.pre(plan !== undefined);
        const previewedText = exportText(plan.draft);
        const result = await store.commitPlan(plan, DESCRIPTION);
        await expectStoredText(store, database, previewedText);
        if (result.status === 'saved' && result.entry) await store.undoEntry(result.entry.id);
        await expectStoredText(store, database, initialText);
      },
    ),
    { seed: 20270107, numRuns: 50 },
  );
});

test.each(IMPORT_MODES)(
  'a write that fails at any statement of %s changes nothing',
  async (mode) => {
    const { store, database, initialText } = await openStoreWith();
    const plan = (await planText(store, FILE_TEXT, mode))!;
    let failureCount = 0;
    for (; ; failureCount++) {
      database.failNextWrite(failureCount);
      const result = await store.commitPlan(plan, DESCRIPTION).catch((error: unknown) => error);
      if (!(result instanceof StorageError)) break;
      await expectStoredText(store, database, initialText);
    }
    expect(failureCount).toBeGreaterThan(5);
    expect(exportText(store.inventory)).toBe(FILE_TEXT);
  },
);

test('cancelling during the write changes nothing', async () => {
  const { store, database, initialText } = await openStoreWith();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  const plan = (await planText(store, FILE_TEXT, 'replace'))!;
  await expect(store.commitPlan(plan, DESCRIPTION, options)).rejects.toThrow(TaskCancelledError);
  await expectStoredText(store, database, initialText);
});

test.each(IMPORT_MODES)('a plan for %s is stale after another commit', async (mode) => {
  const { store } = await openStoreWith();
  const plan = (await planText(store, FILE_TEXT, mode))!;
  await store.undoEntry(1);
  expect(await store.commitPlan(plan, DESCRIPTION)).toEqual({ status: 'stale' });
});
