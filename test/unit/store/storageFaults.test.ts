import { generateSite } from '../../../bench/sites/generateSite';
import { addSampleSite } from '../../../dev/sample/sampleSite';
import { saveRecord } from '../../../src/store/commands/hierarchy';
import { planCommand } from '../../../src/store/commands/planCommand';
import { migrateDatabase } from '../../../src/store/database/migrate';
import { MIGRATIONS } from '../../../src/store/database/schema';
import { TaskCancelledError } from '../../../src/store/model/task';
import { InventoryStore } from '../../../src/store/state/InventoryStore';
import { FakeDatabase } from '../../support/FakeDatabase';
import { createTestContext } from '../../support/TestSite';
import { listAllRecords, openTestStore } from '../../support/testStore';

const WRITE_FAILURE = { name: 'StorageError', code: 'writeFailed' };

function replaceAllRecords(builder) {
  for (const { id } of builder.inventory.buildings.listValues()) builder.remove('buildings', id);
  return generateSite({ portCount: 2500, shape: 'campus', seed: 1 })(builder);
}

function serializeState(store: InventoryStore) {
  const sortKeys = (record) => Object.entries(record).sort();
  const tables = Object.values(listAllRecords(store.inventory));
  return JSON.stringify([tables.flat().map(sortKeys), store.state.getState().history]);
}

async function openSampleStore() {
  const { store, database } = await openTestStore();
  const { entry } = await store.executeCommand(addSampleSite);
  const expectedState = serializeState(store);
  async function expectUnchangedState() {
    expect(serializeState(store)).toBe(expectedState);
    expect(serializeState((await openTestStore(database)).store)).toBe(expectedState);
  }
  return { store, database, entry, expectUnchangedState };
}

describe('a failed write', () => {
  test.each([
    ['Replace all', ({ store }) => store.executeCommand(replaceAllRecords), 2500],
    ['an undo', ({ store, entry }) => store.undoEntry(entry.id), 0],
  ])(
    'at each statement of %s, COMMIT included, changes nothing',
    async (_name, write, portCount) => {
      const fixture = await openSampleStore();
      const failureMessages = [];
      for (;;) {
        fixture.database.failNextWrite(failureMessages.length);
        const error = await write(fixture).then(
          () => undefined,
          (reason) => reason,
        );
        if (!error) break;
        expect(error).toMatchObject(WRITE_FAILURE);
        failureMessages.push(error.message);
        await fixture.expectUnchangedState();
      }
      expect(failureMessages[0]).toContain('BEGIN');
      expect(failureMessages.at(-1)).toContain('COMMIT');
      const restarted = (await openTestStore(fixture.database)).store;
      expect(restarted.inventory.ports.listValues()).toHaveLength(portCount);
      expect(serializeState(restarted)).toBe(serializeState(fixture.store));
    },
  );

  test('on a full disk changes nothing, and the next save works', async () => {
    const { store, database, expectUnchangedState } = await openSampleStore();
    const [{ page_count: pageCount }] = await database.queryRows('PRAGMA page_count', []);
    await database.executeScript(`PRAGMA max_page_count = ${pageCount + 10}`);
    await expect(store.executeCommand(replaceAllRecords)).rejects.toMatchObject({
      ...WRITE_FAILURE,
      message: expect.stringContaining('disk is full'),
    });
    await expectUnchangedState();
    await store.executeCommand((builder) => saveRecord(builder, 'buildings', { name: 'Annex' }));
    expect((await openTestStore(database)).store.inventory.buildings.listValues()).toHaveLength(4);
  });

  test('of a setting keeps the old setting', async () => {
    const { store, database } = await openTestStore();
    database.failNextWrite();
    await expect(store.updateSettings({ lengthUnit: 'ft' })).rejects.toMatchObject(WRITE_FAILURE);
    expect(store.state.getState().settings.lengthUnit).toBe('m');
  });
});

test('a commit that is cancelled partway changes nothing', async () => {
  const { store, expectUnchangedState } = await openSampleStore();
  const plan = await store.runExclusiveTask((inventory) =>
    planCommand(inventory, store.context, replaceAllRecords),
  );
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0.5 && controller.abort(),
  };
  await expect(store.commitPlan(plan, plan.description, options)).rejects.toThrow(
    TaskCancelledError,
  );
  await expectUnchangedState();
});

describe('a database that cannot be used is left untouched', () => {
  async function createSampleFile(script = 'SELECT 1') {
    const { database } = await openSampleStore();
    await database.executeScript(script);
    return Buffer.from(database.exportFile());
  }

  async function expectRefusal(fileBytes: Buffer, code: string, openDatabase = openTestStore) {
    const database = await FakeDatabase.create(Uint8Array.from(fileBytes));
    await expect(openDatabase(database)).rejects.toMatchObject({ name: 'StorageError', code });
    expect(fileBytes.equals(database.exportFile())).toBe(true);
  }

  test('a corrupt port-level table, which also blocks every write', async () => {
    const { database } = await openSampleStore();
    const [{ start, end }] = await database.queryRows(
      `SELECT (rootpage - 1) * page_size AS start, rootpage * page_size AS end
       FROM sqlite_schema, pragma_page_size WHERE name = 'terminations'`,
      [],
    );
    const fileBytes = Buffer.from(database.exportFile()).fill(0xff, start, end);
    await expectRefusal(fileBytes, 'readFailed', async (corruptDatabase) => {
      const store = await InventoryStore.open({
        ...createTestContext('new'),
        openDatabase: async () => corruptDatabase,
      });
      expect(store.inventory.buildings.listValues()).toHaveLength(3);
      return store.executeCommand(replaceAllRecords);
    });
  });

  test('a newer schema', async () => {
    await expectRefusal(
      await createSampleFile(`PRAGMA user_version = ${MIGRATIONS.length + 1}`),
      'newerDatabase',
    );
  });

  test('a migration that fails after an earlier one has run', async () => {
    const migrations = [...MIGRATIONS, 'DELETE FROM terminations', 'DROP TABLE missingTable'];
    await expectRefusal(await createSampleFile(), 'migrationFailed', (database) =>
      migrateDatabase(database, migrations),
    );
  });
});
