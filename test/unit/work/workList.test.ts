import { formatRackPath } from '../../../src/components/i18n/formatters';
import { isSameWorkRow } from '../../../src/components/work/isSameWorkRow';
import { saveRecord } from '../../../src/store/commands/hierarchy';
import { savePatchCable } from '../../../src/store/commands/patchCables';
import { formatPortTitle } from '../../../src/store/model/paths';
import { canSwapWith, previewSwap } from '../../../src/store/queries/work/previewSwap';
import { listPortChoices } from '../../../src/store/queries/pickerChoices';
import { getWorkList } from '../../../src/store/queries/work/workList';
import { WorkSite } from '../../support/WorkSite';

const PLANNED = { status: 'planned' } as const;
const BLUE = { cableType: 'Cat6', lengthM: 1, colour: 'blue' };

test('each row says what to unplug and then what to plug in', () => {
  const site = new WorkSite('A-1=B-1, A-2=B-2, A-3=B-3, A-4=B-4, A-5=B-5, A-6=B-6');
  site.planSwap('A-2', 'A-1').planMove('A-3', 'B-4').planRemoval('A-5');
  site.planMove('A-6', 'B-9', { lengthM: 3 }).addPatchCable('A-7', 'B-7', PLANNED);
  expect(site.describeRows()).toEqual([
    [
      'swap',
      'unplugFarEnd B-1',
      'unplugFarEnd B-2',
      'plugSameCable A-1 → B-2',
      'plugSameCable A-2 → B-1',
    ],
    ['move', 'removeCable A-4 → B-4', 'unplugFarEnd B-3', 'plugSameCable A-3 → B-4'],
    ['removal', 'removeCable A-5 → B-5'],
    ['move', 'removeCable A-6 → B-6', 'plugNewCable A-6 → B-9'],
    ['install', 'plugNewCable A-7 → B-7'],
  ]);
});

test('a row follows the rows that free its ports', () => {
  const site = new WorkSite('A-1=B-1, A-2=B-2, A-3=B-3');
  site.planMove('A-1', 'B-2').planMove('A-2', 'B-3').planRemoval('A-3');
  expect(site.describeRows()).toEqual([
    ['removal', 'removeCable A-3 → B-3'],
    ['move', 'awaitOtherItem A-3 → B-3', 'unplugFarEnd B-2', 'plugSameCable A-2 → B-3'],
    ['move', 'awaitOtherItem A-2 → B-2', 'unplugFarEnd B-1', 'plugSameCable A-1 → B-2'],
  ]);
});

test('a planned cable between the ports of an installed one replaces it', () => {
  const site = new WorkSite('A-1=B-1').addPatchCable('B-1', 'A-1', PLANNED);
  expect(site.describeRows()).toEqual([
    ['install', 'removeCable A-1 → B-1', 'plugNewCable B-1 → A-1'],
  ]);
});

test('rows are grouped by room and rack in natural order, and name ports in other racks', () => {
  const site = new WorkSite();
  site.addPanel('A', { rack: 'R10' });
  site.addPanel('B', { rack: 'R2' });
  site.addPanel('C', { room: 'Annex' });
  site.addPatchCable('A-10', 'B-1', PLANNED).addPatchCable('A-2', 'B-2', PLANNED);
  site.addPatchCable('B-3', 'B-4', PLANNED).addPatchCable('C-1', 'B-5', PLANNED);
  const groups = getWorkList(site.inventory).racks.map(({ path, rows }) => [
    formatRackPath(path),
    ...rows.map((row) => formatPortTitle(row.path)),
  ]);
  expect(groups).toEqual([
    ['HQ › Annex › R1', 'C-1'],
    ['HQ › Room › R2', 'B-3'],
    ['HQ › Room › R10', 'A-2', 'A-10'],
  ]);
  expect(site.describeRows()[0]).toEqual(['install', 'plugNewCable C-1 → B-5 (Room › R2)']);
});

test('totals count new cables by type, length and colour, and omit moved ones', () => {
  const site = new WorkSite();
  for (const number of [1, 2, 3, 4, 5]) site.addPatchCable(`A-${number}`, `B-${number}`, BLUE);
  site.planSwap('A-1', 'A-2').planMove('A-3', 'B-13', { service: 'Voice' }).planRemoval('A-4');
  site.planMove('A-5', 'B-15', { lengthM: 10 });
  site.addPatchCable('A-6', 'B-6', { ...PLANNED, ...BLUE });
  site.addPatchCable('A-7', 'B-7', { ...PLANNED, ...BLUE, cableType: 'CAT6' });
  site.addPatchCable('A-8', 'B-8', { ...PLANNED, ...BLUE, colour: 'red' });
  expect(getWorkList(site.inventory).cableTotals).toMatchObject([
    { ...BLUE, cableCount: 2 },
    { ...BLUE, colour: 'red', cableCount: 1 },
    { ...BLUE, lengthM: 10, cableCount: 1 },
  ]);
});

test('one installed cable is reused by only one of two plans at its ends', () => {
  const site = new WorkSite('A-1=B-1').planMove('A-1', 'B-2').planMove('B-1', 'A-2');
  expect(getWorkList(site.inventory).cableTotals).toMatchObject([{ cableCount: 1 }]);
});

test('a row stays the same until a commit changes its steps, cables or ports', () => {
  const site = new WorkSite('A-1=B-1, A-2=C-2').planMove('A-1', 'C-2');
  const isSameAfter = (applyEdit: () => unknown) => {
    const getRow = () => site.listRows().find(({ kind }) => kind === 'move')!;
    const row = getRow();
    applyEdit();
    return isSameWorkRow(row, getRow());
  };
  const renamePanel = (builder) =>
    saveRecord(builder, 'panels', { ...site.getPanel('B').panel, name: 'D' });
  const editCable = (builder) =>
    savePatchCable(builder, { ...site.getCable('A-1'), colour: 'red' });
  expect(isSameAfter(() => site.addPatchCable('A-9', 'B-9', PLANNED))).toBe(true);
  expect(isSameAfter(() => site.labelPort('A-1', 'AP'))).toBe(false);
  expect(isSameAfter(() => site.applyCommand(renamePanel))).toBe(false);
  expect(isSameAfter(() => site.applyCommand(editCable))).toBe(false);
  expect(isSameAfter(() => site.planRemoval('A-2'))).toBe(false);
});

test('the swap form offers only unreserved ports of other installed cables', () => {
  const site = new WorkSite('A-1=A-2, A-3=B-3, A-4=B-4, A-5=B-5')
    .planRemoval('A-4')
    .planMove('A-5', 'B-6');
  const choices = listPortChoices(site.inventory, site.getPanel('A').panel.id).filter((choice) =>
    canSwapWith(site.getCable('A-1'), choice),
  );
  expect(choices.map(({ port }) => port.number)).toEqual([3]);
  const { row } = previewSwap(
    site.inventory,
    site.context,
    site.getPortId('A-1'),
    site.getPortId('A-3'),
  );
  expect(row?.kind).toBe('swap');
  expect(site.listRows()).toHaveLength(2);
});
