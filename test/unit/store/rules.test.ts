import {
  countCascadeDeletions,
  deleteRecord,
  saveRecord,
} from '../../../src/store/commands/hierarchy';
import { savePatchCable } from '../../../src/store/commands/patchCables';
import { getPresentCable, listChildren, listPorts } from '../../../src/store/model/lookups';
import { normalizeName } from '../../../src/store/model/names';
import { ROOT_ID } from '../../../src/store/model/records';
import { getNextName } from '../../../src/store/model/sequence';
import { runTask } from '../../../src/store/model/task';
import { getPortUsage } from '../../../src/store/queries/portUsage';
import { TestSite } from '../../support/TestSite';

const createSave = (table, input) => (builder) => saveRecord(builder, table, input);

let site: TestSite;
beforeEach(() => {
  site = new TestSite();
});

describe('names', () => {
  test.each([
    ['Büro', 'BÜRO'],
    ['ＰＰ１', 'pp1'],
    ['Straße', 'STRASSE'],
    [' Closet  2F ', 'closet\u30002f'],
  ])('%s and %s have one key', (left, right) => {
    expect(normalizeName(left)).toBe(normalizeName(right));
  });

  test.each([
    ['  ', 'required'],
    ['x'.repeat(61), 'textTooLong'],
    ['a\nb', 'multipleLines'],
    ['a\0b', 'invalidCharacter'],
    ['a\ud800', 'invalidCharacter'],
    ['hq', 'duplicateName'],
  ])('rejects the name %j with %s', (name, code) => {
    site.addPanel('A');
    expect(site.listErrors(createSave('buildings', { name }))).toMatchObject([
      { field: 'name', code },
    ]);
  });

  test('counts code points, trims text and omits empty text', () => {
    site.applyCommand(createSave('buildings', { name: ` ${'😀'.repeat(60)} `, notes: ' ' }));
    const [building] = site.inventory.buildings.listValues();
    expect(building.name).toBe('😀'.repeat(60));
    expect(building).not.toHaveProperty('notes');
  });

  test('lists siblings in natural order', () => {
    for (const name of ['R10', 'Zoo', 'r2', 'Ärzte', 'R02'])
      site.applyCommand(createSave('buildings', { name }));
    const names = listChildren(site.inventory, 'buildings', ROOT_ID).map(({ name }) => name);
    expect(names).toEqual(['Ärzte', 'R02', 'r2', 'R10', 'Zoo']);
  });

  test.each([
    ['PP-A', 'PP-B'],
    ['R09', 'R10'],
    ['Closet 2F', 'Closet 3F'],
    ['1A', '1B'],
    ['Warehouse', undefined],
  ])('the name after %s is %s', (name, expectedName) => {
    expect(getNextName(name)).toBe(expectedName);
  });
});

describe('panels', () => {
  test.each([
    [{ portCount: 0 }, { field: 'portCount', min: 1, max: 144 }],
    [{ portCount: 1e9 }, { field: 'portCount' }],
    [{ portCount: NaN }, { field: 'portCount' }],
    [{ ruSize: 11 }, { field: 'ruSize', max: 10 }],
    [{ ruPosition: 0 }, { field: 'ruPosition', min: 1 }],
    [
      { ruPosition: 42, ruSize: 2 },
      { code: 'panelOutsideRack', heightRU: 42 },
    ],
    [{ ruPosition: 11 }, { code: 'panelOverlap', panelName: 'A', firstRU: 10, lastRU: 11 }],
  ])('rejects %j', (fields, expectedError) => {
    const { panel } = site.addPanel('A', { ruPosition: 10, ruSize: 2 });
    const input = { ...panel, id: undefined, name: 'B', ruPosition: 20, ruSize: 1, ...fields };
    expect(site.listErrors(createSave('panels', input))).toMatchObject([expectedError]);
  });

  test('allows equipment without ports and taller than 10 RU', () => {
    const { panel } = site.addPanel('UPS', { role: 'equipment', portCount: 0, ruSize: 14 });
    expect(listPorts(site.inventory, panel.id)).toEqual([]);
  });

  test('adds and removes ports with portCount, and keeps the labels of the others', () => {
    const { panel } = site.labelPort('A-2', 'Uplink').getPanel('A');
    for (const portCount of [48, 2]) {
      site.applyCommand(createSave('panels', { ...panel, portCount }));
      expect(site.inventory.ports.listValues()).toHaveLength(portCount);
      expect(listPorts(site.inventory, panel.id)[1].label).toBe('Uplink');
    }
  });

  test('rejects a portCount that would remove a port in use', () => {
    site.addPatchCable('B-1', 'A-20').addTermination('A-13', 'source', {});
    site.addPatchCable('A-24', 'B-2', { status: 'planned' });
    const command = createSave('panels', { ...site.getPanel('A').panel, portCount: 12 });
    expect(site.listErrors(command)).toMatchObject([
      { code: 'portsInUse', portNumbers: [13, 20, 24] },
    ]);
  });

  test('rejects a heightRU below the top of a panel', () => {
    const { rack } = site.addPanel('A', { ruPosition: 24, ruSize: 2 });
    expect(site.listErrors(createSave('racks', { ...rack, heightRU: 25 }))).toEqual([]);
    expect(site.listErrors(createSave('racks', { ...rack, heightRU: 24 }))).toMatchObject([
      { code: 'rackTooShort', panelNames: ['A'] },
    ]);
  });

  test('rejects more than 500,000 ports', () => {
    const { panel } = site.addPanel('A');
    const errors = site.listErrors((builder) => {
      for (let index = 0; index < 3473; index++)
        builder.put('panels', { ...panel, id: `panel${index}`, portCount: 144 });
      return { action: 'importMerge', subject: 'large' };
    });
    expect(errors).toMatchObject([{ code: 'tooManyPorts' }]);
  });
});

describe('patch cables', () => {
  test.each([
    [undefined, {}, 'farEndMissing'],
    ['B-1', { externalLabel: 'ISP' }, 'farEndConflict'],
    ['A-1', {}, 'selfPatch'],
    ['B-1', { lengthM: 0.09 }, 'lengthOutOfRange'],
    ['B-1', { lengthM: NaN }, 'lengthOutOfRange'],
    ['B-30', {}, 'portOutOfRange'],
    ['A-3', {}, 'portAlreadyPatched'],
    ['B-7', { status: 'plannedRemoval' }, 'portAlreadyPatched'],
    ['B-8', { status: 'planned' }, 'portAlreadyReserved'],
  ])('rejects a cable from A-1 to %s with %j as %s', (toTitle, fields, code) => {
    site.addPatchCable('A-3', 'B-7').addPatchCable('A-3', 'B-8', { status: 'planned' });
    const ends = {
      fromPortId: site.getPortId('A-1'),
      toPortId: toTitle && site.getPortId(toTitle),
    };
    const errors = site.listErrors((builder) =>
      savePatchCable(builder, { ...ends, status: 'installed', ...fields }),
    );
    expect(errors).toMatchObject([{ code }]);
  });

  test('stores a colour as its preset and counts only present cables', () => {
    site
      .addPatchCable('A-1', 'B-1', { colour: ' GRAY ' })
      .addPatchCable('A-2', 'B-2', { status: 'planned' });
    expect(getPresentCable(site.inventory, site.getPortId('B-1')).colour).toBe('grey');
    expect(getPortUsage(site.inventory, ROOT_ID)).toEqual({
      portCount: 48,
      patchedCount: 2,
      freeCount: 46,
    });
  });
});

test('a delete cascades and frees the far end of each patch cable', () => {
  const { building } = site.addPanel('A');
  site.addPanel('B', { building: 'Lab' });
  site.addPatchCable('B-7', 'A-3').addTermination('A-3', 'source', { device: 'SW1' });
  const counts = runTask(
    countCascadeDeletions(site.inventory, site.context, 'buildings', building.id),
  );
  expect(counts).toEqual({
    buildings: 1,
    rooms: 1,
    racks: 1,
    panels: 1,
    ports: 24,
    terminations: 1,
    patchCables: 1,
  });
  site.applyCommand((builder) => deleteRecord(builder, 'buildings', building.id));
  expect(getPresentCable(site.inventory, site.getPortId('B-7'))).toBeUndefined();
  expect(site.inventory.ports.listValues()).toHaveLength(24);
  expect(site.listErrors(createSave('buildings', building))).toMatchObject([
    { code: 'recordMissing' },
  ]);
});
