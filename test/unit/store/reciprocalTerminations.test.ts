import {
  deleteBothTrunkEnds,
  getReciprocalEdit,
  saveBothTrunkEnds,
} from '../../../src/store/commands/reciprocalTerminations';
import type { TerminationInput } from '../../../src/store/commands/terminations';
import { listTerminations } from '../../../src/store/model/lookups';
import { getResolvedPortId } from '../../../src/store/model/portIndex';
import type { TerminationSide } from '../../../src/store/model/records';
import { TestSite } from '../../support/TestSite';

// A-1 d:B-1, B-1 s:A-1
function createTrunk(farSide: TerminationSide = 'source') {
  const site = new TestSite()
    .addTermination('A-1', 'destination', { panel: 'B', port: '1', cableId: 'T-1' })
    .addTermination('B-1', farSide, { panel: 'A', port: '1', cableId: 'T-1', service: 'Voice' });
  const listRecords = (title: string) => listTerminations(site.inventory, site.getPortId(title));
  const input = listRecords('A-1')[0]!;
  const saveEdit = (changes: Partial<TerminationInput>) =>
    site.applyCommand((builder) => saveBothTrunkEnds(builder, { ...input, ...changes }));
  return { site, input, listRecords, saveEdit };
}

test.each(['source', 'destination'] as const)(
  'copies only the edited cable fields to a reciprocal %s',
  (farSide) => {
    const { listRecords, saveEdit } = createTrunk(farSide);
    const [before] = listRecords('B-1');
    saveEdit({ cableId: '', cableType: 'OS2', comment: 'Spliced' });
    expect(listRecords('B-1')).toEqual([
      { ...before, cableId: undefined, cableType: 'OS2', updatedAt: expect.any(Number) },
    ]);
  },
);

test.each([
  { comment: 'Spliced' },
  { cableId: ' T-1 ', strandPair: '' },
  { service: 'Voice' },
  { panel: 'b', port: '01', building: ' ' },
])('offers no reciprocal edit for %j', (changes) => {
  const { site, input } = createTrunk();
  expect(getReciprocalEdit(site.inventory, { ...input, ...changes })).toBeUndefined();
});

test('moves the reciprocal record to a new far end', () => {
  const { listRecords, saveEdit } = createTrunk();
  saveEdit({ port: '2' });
  expect(listRecords('B-1')).toEqual([]);
  expect(listRecords('B-2')).toMatchObject([{ side: 'source', panel: 'A', service: 'Voice' }]);
});

test('a reciprocal record that moves to another building still resolves to the edited port', () => {
  const { site, input, listRecords, saveEdit } = createTrunk();
  for (const name of ['A', 'C']) site.addPanel(name, { building: 'Annex' });
  saveEdit({ building: 'Annex', panel: 'C' });
  const [moved] = listRecords('C-1');
  expect(getResolvedPortId(site.inventory, moved!)).toBe(input.portId);
});

test('never replaces a termination at the new far end', () => {
  const { site, listRecords, saveEdit } = createTrunk();
  site.addTermination('B-2', 'source', { device: 'SW1' });
  const expectedRecords = listRecords('B-2');
  saveEdit({ port: '2' });
  expect(listRecords('B-1')).toEqual([]);
  expect(listRecords('B-2')).toEqual(expectedRecords);
});

test.each([{ panel: '' }, { panel: 'Unknown' }, { panel: 'A' }])(
  'deletes the reciprocal record when %j leaves no link',
  (changes) => {
    const { listRecords, saveEdit } = createTrunk();
    saveEdit(changes);
    expect(listRecords('A-1')).toHaveLength(1);
    expect(listRecords('B-1')).toEqual([]);
  },
);

test('deletes both ends and keeps the far port’s other termination', () => {
  const { site, input, listRecords } = createTrunk();
  site.addTermination('B-1', 'destination', { device: 'PC' });
  site.applyCommand((builder) => deleteBothTrunkEnds(builder, input.portId, input.side));
  expect([...listRecords('A-1'), ...listRecords('B-1')]).toMatchObject([{ device: 'PC' }]);
});
