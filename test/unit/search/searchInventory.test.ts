import * as fc from 'fast-check';
import { addSampleSite } from '../../../dev/sample/sampleSite';
import { deleteRecord, saveRecord } from '../../../src/store/commands/hierarchy';
import { savePatchCable } from '../../../src/store/commands/patchCables';
import { savePortLabel } from '../../../src/store/commands/ports';
import { deleteTermination } from '../../../src/store/commands/terminations';
import type { Inventory } from '../../../src/store/model/inventory';
import { getPresentCable } from '../../../src/store/model/lookups';
import { formatPortTitle, formatRecordPath, getPortPath } from '../../../src/store/model/paths';
import { runTask } from '../../../src/store/model/task';
import { listMatchedFields } from '../../../src/store/queries/search/matchedFields';
import { buildSearchIndex } from '../../../src/store/queries/search/searchIndex';
import { searchInventory } from '../../../src/store/queries/search/searchInventory';
import { TestSite } from '../../support/TestSite';
import { createCopyCommand, openTestStore } from '../../support/testStore';

function searchTitles({ inventory }: { inventory: Inventory }, queryText: string, limit?: number) {
  return searchInventory(inventory, queryText, limit).hits.map(({ table, id }) =>
    table === 'ports'
      ? formatPortTitle(getPortPath(inventory, id)!)
      : formatRecordPath(inventory, id),
  );
}

function createSiteWithDevices(...devices: string[]) {
  const site = new TestSite();
  devices.forEach((device, index) =>
    site.addTermination(`P-${index + 1}`, 'destination', { device }),
  );
  return site;
}

describe('searched text', () => {
  test.each(['cableId', 'device', 'devicePort', 'service', 'comment'])(
    'finds the %s of a termination on either side',
    (field) => {
      const site = new TestSite()
        .addTermination('A-1', 'source', { [field]: 'xyz' })
        .addTermination('A-2', 'destination', { [field]: 'xyz' });
      expect(searchTitles(site, 'yz')).toEqual(['A-1', 'A-2']);
    },
  );

  test.each(['cableId', 'service', 'comment'])('finds the %s of a cable at both ends', (field) => {
    const site = new TestSite()
      .addPatchCable('A-1', 'B-2', { [field]: 'xyz' })
      .addPatchCable('A-1', 'B-3', { [field]: 'xyz', status: 'planned' });
    expect(searchTitles(site, 'xyz')).toEqual(['A-1', 'B-2', 'B-3']);
  });

  test('finds port labels, external labels, names and notes', () => {
    const site = new TestSite()
      .labelPort('A-1', 'North AP')
      .addPatchCable('A-2', undefined, { externalLabel: 'ISP north' });
    site.addPanel('B', {
      building: 'North 1',
      room: 'North 2',
      rack: 'North 3',
      notes: 'Faces north',
    });
    expect(searchTitles(site, 'north')).toEqual([
      'North 1',
      'North 1 › North 2',
      'North 1 › North 2 › North 3',
      'North 1 › North 2 › North 3 › B',
      'A-1',
      'A-2',
    ]);
  });

  test.each([
    ['Büro Straße', 'BURO strasse'],
    ['Reception', 'réception'],
    ['Cœur de réseau', 'coeur'],
    ['Łódź Østerbro', 'lodz osterbro'],
    ['ＡＰ－１２', 'ap-12'],
    ['カメラ', 'ｶﾒﾗ'],
    ['接入交换机', '交换'],
    ['2.14–B', '2.14-b'],
    ["Chef's desk", 'chef’s'],
    ['Door controller east', '  EAST\u3000door '],
    ['a.*(b[', '.*(b['],
  ])('finds %j by %j', (device, queryText) => {
    expect(searchTitles(createSiteWithDevices('other', device), queryText)).toEqual(['P-2']);
  });

  test.each(['', ' \n', '\0', 'desk printer', 'deskprinter'])(
    'finds nothing for %j',
    (queryText) => {
      expect(searchTitles(createSiteWithDevices('desk', 'printer'), queryText)).toEqual([]);
    },
  );

  test('finds exactly the ports that a scan of every port finds', () => {
    const word = fc.constantFrom('x', 'y', 'z', 'xy', 'zx');
    const text = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
    const devices = fc.array(text, { minLength: 1, maxLength: 120, size: 'max' });
    const getTitle = (index: number) => `P${Math.floor(index / 3)}-${(index % 3) + 1}`;
    const property = fc.property(devices, text, (deviceTexts, queryText) => {
      const site = new TestSite();
      const expectedTitles = deviceTexts.flatMap((device, index) => {
        site.addTermination(getTitle(index), 'destination', { device });
        return queryText.split(' ').every((part) => device.includes(part)) ? getTitle(index) : [];
      });
      expect(searchTitles(site, queryText, Infinity).sort()).toEqual(expectedTitles.sort());
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });

  test('a location narrows the results, and alone finds only itself', () => {
    const site = createSiteWithDevices('Printer');
    site.addPanel('W', { building: 'Warehouse' });
    site.addTermination('W-1', 'destination', { device: 'Printer' });
    expect(searchTitles(site, 'printer wareh')).toEqual(['W-1']);
    expect(searchTitles(site, 'warehouse')).toEqual(['Warehouse']);
  });
});

describe('ports by panel and number', () => {
  const site = new TestSite().addTermination('PP-A-1', 'destination', { device: 'Desk 3' });
  site.addPanel('PP-AB');
  site.addPanel('Panel 1');
  site.addPanel('Panel 2');

  test.each([
    'PP-A 3',
    'PP-A-3',
    'pp-a/03',
    '3 PP-A',
    'PP-A · Port 3',
    'Port 3 PP-A',
    'hq r1 pp-a 3',
    'pp-a 3 roo',
    'ＰＰ－Ａ　ポート３',
  ])('%j finds the empty port PP-A-3 first', (queryText) => {
    expect(searchTitles(site, queryText)[0]).toBe('PP-A-3');
  });

  test('a number in the name of a panel is not its port number', () => {
    expect(searchTitles(site, 'panel 2 1')[0]).toBe('Panel 2-1');
    expect(searchTitles(site, 'panel 2')[0]).toBe('HQ › Room › R1 › Panel 2');
  });

  test('a word in the notes of a panel does not name its ports', () => {
    const notedSite = new TestSite();
    notedSite.addPanel('PP-A', { notes: 'Serves the floor above' });
    expect(searchTitles(notedSite, 'floor 3')).toEqual([]);
  });

  test('finds no port past portCount, and keeps the panel while a title is typed', () => {
    expect(searchTitles(site, 'PP-A 25')).toEqual([]);
    expect(searchTitles(site, 'PP-A-')).toEqual(['HQ › Room › R1 › PP-A']);
  });
});

describe('ranking', () => {
  test('orders a whole field, a whole word, a prefix and a substring', () => {
    const site = createSiteWithDevices('Helpdesk', 'Desktop', 'Front desk', 'Desk');
    expect(searchTitles(site, 'desk')).toEqual(['P-4', 'P-3', 'P-2', 'P-1']);
  });

  test('the last port is first if it is the only exact match, whatever the limit', () => {
    const site = createSiteWithDevices(...Array<string>(23).fill('Exit'), 'X');
    expect(searchTitles(site, 'x', 2)).toEqual(['P-24', 'P-1']);
  });

  test('a limited search returns the start of the unlimited one', () => {
    const { inventory } = new TestSite().applyCommand(addSampleSite);
    const word = fc.constantFrom(
      ...'a 1 3 c- pp-a fo-1 data 2.14 closet 2f r1 gi1/0/1 sw'.split(' '),
    );
    const words = fc.array(word, { minLength: 1, maxLength: 3 });
    const property = fc.property(words, fc.integer({ min: 1, max: 60 }), (queryWords, limit) => {
      const { hits } = searchInventory(inventory, queryWords.join(' '), Infinity);
      expect(new Set(hits.map(({ id }) => id)).size).toBe(hits.length);
      expect(searchInventory(inventory, queryWords.join(' '), limit)).toEqual({
        hits: hits.slice(0, limit),
        hasMore: hits.length > limit,
      });
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('the index', () => {
  test('follows a moved cable, a rename and a delete', () => {
    const site = new TestSite().addPatchCable('A-1', 'B-1', { cableId: 'X9' });
    const { building, panel } = site.addPanel('C');
    expect(searchTitles(site, 'hq x9')).toEqual(['A-1', 'B-1']);

    const cable = getPresentCable(site.inventory, site.getPortId('A-1'))!;
    site.applyCommand((builder) =>
      savePatchCable(builder, { ...cable, toPortId: site.getPortId('C-5') }),
    );
    expect(searchTitles(site, 'hq x9')).toEqual(['A-1', 'C-5']);

    site.applyCommand((builder) =>
      saveRecord(builder, 'buildings', { ...building, name: 'Depot' }),
    );
    expect(searchTitles(site, 'hq x9')).toEqual([]);
    expect(searchTitles(site, 'depot x9')).toEqual(['A-1', 'C-5']);

    site.applyCommand((builder) => deleteRecord(builder, 'panels', panel.id));
    expect(searchTitles(site, 'x9')).toEqual([]);
  });

  test('follows an import, its undo and its redo', async () => {
    const { store } = await openTestStore();
    expect(searchTitles(store, 'desk')).toEqual([]);
    await store.executeCommand(createCopyCommand(createSiteWithDevices('Desk').inventory));
    expect(searchTitles(store, 'desk')).toEqual(['P-1']);
    await store.undoEntry(1);
    expect(searchTitles(store, 'desk')).toEqual([]);
    await store.redoEntry(1);
    expect(searchTitles(store, 'desk')).toEqual(['P-1']);
  });

  test('follows the first edit after a restart', async () => {
    const site = createSiteWithDevices('Desk');
    const { store: firstStore, database } = await openTestStore();
    await firstStore.executeCommand(createCopyCommand(site.inventory));
    const { store } = await openTestStore(database);
    expect(searchTitles(store, 'desk')).toEqual(['P-1']);
    await store.executeCommand((builder) =>
      deleteTermination(builder, site.getPortId('P-1'), 'destination'),
    );
    expect(searchTitles(store, 'desk')).toEqual([]);
  });

  test('reads only the edited panel again', () => {
    const site = new TestSite().labelPort('A-1', 'a').labelPort('B-1', 'b');
    const before = runTask(buildSearchIndex(site.inventory));
    const after = runTask(
      buildSearchIndex(site.addTermination('B-2', 'source', { device: 'c' }).inventory),
    );
    expect(after.hierarchyBlocks).toBe(before.hierarchyBlocks);
    expect(after.portGroups[0]!.entries[0]).toBe(before.portGroups[0]!.entries[0]);
    expect(after.portGroups[0]!.entries[1]!.entries).toHaveLength(2);
  });

  test('is unaffected by an uncommitted draft and by a commit during its build', () => {
    const site = new TestSite().labelPort('A-1', 'first');
    const task = buildSearchIndex(site.inventory);
    task.next();
    site.labelPort('A-1', 'second');
    runTask(task);
    const plan = site.planCommand((builder) =>
      savePortLabel(builder, site.getPortId('A-1'), 'third'),
    );
    expect(plan.status === 'valid' && searchTitles({ inventory: plan.draft }, 'third')).toEqual([
      'A-1',
    ]);
    expect(['first', 'second', 'third'].map((text) => searchTitles(site, text))).toEqual([
      [],
      ['A-1'],
      [],
    ]);
  });
});

test('lists the matched fields, with a long comment cut around the match', () => {
  const comment = `${'before '.repeat(40)}\nwater damage ${'after '.repeat(40)}`;
  const { inventory } = new TestSite().addTermination('A-1', 'source', {
    comment,
    cableId: 'C-7',
    service: 'Data',
  });
  const [hit] = searchInventory(inventory, 'c-7 water').hits;
  expect(listMatchedFields(inventory, hit!, 'c-7 water')).toEqual([
    { name: 'comment', value: expect.stringMatching(/^….{16}water damage .{35}…$/) },
    { name: 'cableId', value: 'C-7' },
  ]);
});
