import { addSampleSite } from '../../../dev/sample/sampleSite';
import { deleteRecord, saveRecord } from '../../../src/store/commands/hierarchy';
import { planCommand } from '../../../src/store/commands/planCommand';
import {
  appendEntry,
  EMPTY_HISTORY,
  MAX_HISTORY_PATCH_SIZE,
} from '../../../src/store/model/history';
import { MAP_NAMES } from '../../../src/store/model/inventory';
import { DEFAULT_SETTINGS } from '../../../src/store/model/settings';
import { TestSite } from '../../support/TestSite';
import { createCopyCommand, listAllRecords, openTestStore } from '../../support/testStore';

const createAddBuilding = (name) => (builder) => saveRecord(builder, 'buildings', { name });

test('a restart loads the same records and settings', async () => {
  const { store, database } = await openTestStore();
  expect(await store.executeCommand(addSampleSite)).toMatchObject({ status: 'saved' });
  await store.updateSettings({ lengthUnit: 'ft', lastPatchPanelId: 'panel' });
  await store.updateSettings({ lastPatchPanelId: undefined });
  const restarted = (await openTestStore(database)).store;
  expect(listAllRecords(restarted.inventory)).toEqual(listAllRecords(store.inventory));
  expect(restarted.state.getState().settings).toEqual({ ...DEFAULT_SETTINGS, lengthUnit: 'ft' });
});

test('a change set of many batches is stored, loaded and undone whole', async () => {
  const site = new TestSite();
  for (let index = 0; index < 150; index++)
    site.addPanel('P', { rack: `R${index}`, portCount: 144 });
  const { store, database } = await openTestStore();
  const { entry } = await store.executeCommand(createCopyCommand(site.inventory));
  const restarted = (await openTestStore(database)).store;
  expect(store.inventory.ports.listValues()).toHaveLength(21_600);
  expect(restarted.inventory.ports.listValues()).toHaveLength(21_600);
  await restarted.undoEntry(entry.id);
  expect(MAP_NAMES.flatMap((mapName) => restarted.inventory[mapName].listOwnKeys())).toEqual([]);
});

test('the second of two concurrent saves validates against the first', async () => {
  const { store } = await openTestStore();
  const command = createAddBuilding('HQ');
  const results = await Promise.all([store.executeCommand(command), store.executeCommand(command)]);
  expect(results.map(({ status }) => status)).toEqual(['saved', 'invalid']);
});

test('one change set swaps two names, positions and cables', async () => {
  const site = new TestSite().addPatchCable('A-1', 'B-1').addPatchCable('A-2', 'B-2');
  const { store, database } = await openTestStore();
  await store.executeCommand(createCopyCommand(site.inventory));
  const panels = site.inventory.panels.listValues();
  const cables = site.inventory.patchCables.listValues();
  const result = await store.executeCommand((builder) => {
    for (const index of [0, 1]) {
      builder.save('panels', { ...panels[1 - index], id: panels[index].id });
      builder.save('patchCables', { ...cables[index], toPortId: cables[1 - index].toPortId });
    }
    return { action: 'importMerge', subject: 'swap' };
  });
  expect(result.status).toBe('saved');
  expect((await openTestStore(database)).store.inventory.panels.get(panels[0].id).name).toBe('B');
});

test('the schema rejects a second cable on either end of a port', async () => {
  const site = new TestSite().addPatchCable('A-1', 'B-1');
  const { store, database } = await openTestStore();
  await store.executeCommand(createCopyCommand(site.inventory));
  const insertion = database.runStatement(
    "INSERT INTO patchCables (id, fromPortId, toPortId, status, updatedAt) VALUES ('x', ?, ?, 'installed', 0)",
    [site.getPortId('B-1'), site.getPortId('A-2')],
  );
  await expect(insertion).rejects.toThrow('UNIQUE constraint failed: cableEnds');
});

test('undo and redo of a cascading delete work after a restart, once each', async () => {
  const { store, database } = await openTestStore();
  await store.executeCommand(addSampleSite);
  const recordsBefore = listAllRecords(store.inventory);
  const { entry } = await store.executeCommand((builder) =>
    deleteRecord(builder, 'buildings', recordsBefore.buildings[0].id),
  );
  const recordsAfter = listAllRecords(store.inventory);

  const second = (await openTestStore(database)).store;
  expect(await Promise.all([second.undoEntry(entry.id), second.undoEntry(entry.id)])).toEqual([
    true,
    false,
  ]);
  expect(listAllRecords(second.inventory)).toEqual(recordsBefore);

  const third = (await openTestStore(database)).store;
  expect(await third.redoEntry(entry.id)).toBe(true);
  expect(listAllRecords(third.inventory)).toEqual(recordsAfter);
});

test('an edit discards the redo entries and makes an earlier plan stale', async () => {
  const { store } = await openTestStore();
  const { entry } = await store.executeCommand(createAddBuilding('A'));
  await store.undoEntry(entry.id);
  const plan = await store.runExclusiveTask((inventory) =>
    planCommand(inventory, store.context, createAddBuilding('B')),
  );
  await store.executeCommand(createAddBuilding('B'));
  expect(await store.redoEntry(entry.id)).toBe(false);
  expect(await store.commitPlan(plan, plan.description)).toEqual({ status: 'stale' });
});

test('counts the changes that separate the records from the last export', async () => {
  const { store } = await openTestStore();
  const getCount = () => store.state.getState().history.unexportedChangeCount;
  const first = await store.executeCommand(createAddBuilding('A'));
  await store.recordFullExport(store.inventory);
  const second = await store.executeCommand(createAddBuilding('B'));
  expect(getCount()).toBe(1);
  await store.undoEntry(second.entry.id);
  expect(getCount()).toBe(0);
  await store.undoEntry(first.entry.id);
  expect(getCount()).toBe(1);
});

test('keeps the last 100 entries and their patches', async () => {
  const { store, database } = await openTestStore();
  for (let index = 0; index < 103; index++)
    await store.executeCommand(createAddBuilding(`B${index}`));
  expect(store.state.getState().history.entries).toHaveLength(100);
  expect(await database.queryRows('SELECT entryId FROM historyPatches', [])).toHaveLength(100);
});

describe('the history size limit', () => {
  const listKeptIds = (...entries) =>
    entries
      .reduce(
        (history, [action, patchSize], id) =>
          appendEntry(history, {
            id,
            description: { action, subject: '' },
            createdAt: 0,
            patchSize,
          }),
        EMPTY_HISTORY,
      )
      .entries.map(({ id }) => id);
  const limit = MAX_HISTORY_PATCH_SIZE;

  test('exempts the latest import and everything after it', () => {
    const actions = ['addRack', 'importReplace', 'importReplace', 'editRack', 'editRack'];
    expect(listKeptIds(...actions.map((action) => [action, limit + 1]))).toEqual([2, 3, 4]);
  });

  test('keeps a large import undoable after a small delete', () => {
    expect(listKeptIds(['importReplace', limit + 1], ['deletePanel', 200])).toEqual([0, 1]);
  });
});
