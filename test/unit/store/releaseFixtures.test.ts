import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { CSV_COLUMNS } from '../../../src/store/csv/columns';
import { exportInventory } from '../../../src/store/csv/exportInventory';
import { planImport } from '../../../src/store/csv/planImport';
import { readImportBytes } from '../../../src/store/csv/readImportSource';
import { MIGRATIONS } from '../../../src/store/database/schema';
import { getRedoEntry } from '../../../src/store/model/history';
import { runTask } from '../../../src/store/model/task';
import { FakeDatabase } from '../../support/FakeDatabase';
import { listAllRecords, openTestStore } from '../../support/testStore';

/** One directory for each schema version, with files that its release wrote. Never edit them. */
const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/releases');

const readFixture = (version, name) => readFileSync(path.join(FIXTURE_DIRECTORY, version, name));

/** Compares the columns that the fixture has, so that a later release may add columns. */
function expectFixtureRecords(inventory, version) {
  const fixture = runTask(readImportBytes(readFixture(version, 'export.csv')));
  const exportedText = runTask(exportInventory(inventory)).chunks.join('');
  const listCells = ({ rows }) =>
    rows.map(({ cells }) => [...fixture.columns].map((column) => cells[column]));
  expect(listCells(runTask(readImportBytes(Buffer.from(exportedText))))).toEqual(
    listCells(fixture),
  );
}

test('the fixtures of the current schema version use every CSV column', () => {
  const { rows } = runTask(readImportBytes(readFixture(String(MIGRATIONS.length), 'export.csv')));
  expect(new Set(rows.flatMap(({ cells }) => Object.keys(cells)))).toEqual(new Set(CSV_COLUMNS));
});

describe.each(readdirSync(FIXTURE_DIRECTORY))('format version %s', (version) => {
  const openFixtureStore = async () =>
    (await openTestStore(await FakeDatabase.create(readFixture(version, 'patchline.db')))).store;

  test('its CSV export imports whole', async () => {
    const { store } = await openTestStore();
    const source = runTask(readImportBytes(readFixture(version, 'export.csv')));
    const { plan, errors } = runTask(
      planImport(store.inventory, store.context, source, { mode: 'replace' }),
    );
    expect(errors).toEqual([]);
    expectFixtureRecords(plan.draft, version);
  });

  test('its database opens whole, with its settings', async () => {
    const store = await openFixtureStore();
    expectFixtureRecords(store.inventory, version);
    expect(store.state.getState().settings).toMatchObject({
      lengthUnit: 'ft',
      lastPatchDetails: { lengthM: 1.524 },
    });
    expect(store.state.getState().history.unexportedChangeCount).toBe(1);
  });

  test('its history can be redone and undone', async () => {
    const store = await openFixtureStore();
    const { history } = store.state.getState();
    await store.redoEntry(getRedoEntry(history).id);
    const buildingCounts = [store.inventory.buildings.listValues().length];
    for (const { id } of [...history.entries].reverse()) {
      await store.undoEntry(id);
      buildingCounts.push(store.inventory.buildings.listValues().length);
    }
    expect(buildingCounts).toEqual([3, 2, 3, 3, 0]);
    expect(Object.values(listAllRecords(store.inventory)).flat()).toEqual([]);
  });
});
