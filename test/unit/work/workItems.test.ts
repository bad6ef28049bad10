import * as fc from 'fast-check';
import { savePatchCable } from '../../../src/store/commands/patchCables';
import { cancelWorkItem, completeWorkItem } from '../../../src/store/commands/workItems';
import { traceCircuit } from '../../../src/store/queries/trace/traceCircuit';
import { createCopyCommand, listAllRecords, openTestStore } from '../../support/testStore';
import { WorkSite } from '../../support/WorkSite';

const VOICE = {
  cableId: 'P-1',
  cableType: 'Cat6',
  lengthM: 1,
  colour: 'yellow',
  service: 'Voice',
  comment: 'Desk phone',
};
const DATA = { cableId: 'P-2', cableType: 'Cat6A', lengthM: 2, colour: 'blue', service: 'Data' };

function completeRow(site: WorkSite, rowIndex = 0) {
  const { id } = site.listRows()[rowIndex]!;
  return site.applyCommand((builder) => completeWorkItem(builder, id));
}

function createTwoCables() {
  return new WorkSite().addPatchCable('A-1', 'B-1', VOICE).addPatchCable('B-2', 'A-2', DATA);
}

test('a cable marked for removal is traced until its item is completed', () => {
  const site = new WorkSite('A-1=B-1').planRemoval('B-1');
  expect(traceCircuit(site.inventory, site.getPortId('A-1')).hops).toHaveLength(2);
  expect(completeRow(site).describeCables()).toEqual([]);
});

test('a move to an occupied port removes both cables that it displaces', () => {
  const site = completeRow(createTwoCables().planMove('A-1', 'B-2'));
  expect(site.describeCables()).toEqual(['A-1=B-2']);
  expect(site.getCable('A-1')).toMatchObject(VOICE);
});

test.each([0, 1])('a swap is completed whole from its cable %i, with all details', (cableIndex) => {
  const site = createTwoCables().planSwap('A-1', 'A-2');
  const { id } = site.inventory.pendingCables.listValues()[cableIndex]!;
  site.applyCommand((builder) => completeWorkItem(builder, id));
  expect(site.describeCables()).toEqual(['A-1=B-2', 'A-2=B-1']);
  expect([site.getCable('A-1'), site.getCable('A-2')]).toMatchObject([VOICE, DATA]);
});

test.each([
  ['A-1="ISP", A-2=B-2', ['A-1=B-2', 'A-2=ISP']],
  ['A-1="ISP", A-2="LTE"', ['A-1=LTE', 'A-2=ISP']],
])('a swap of %s is one item', (topology, expected) => {
  const site = new WorkSite(topology).planSwap('A-1', 'A-2');
  expect(completeRow(site).describeCables()).toEqual(expected);
});

test('two swaps with the same external label stay separate', () => {
  const site = new WorkSite('A-1="ISP", A-2=B-2, A-3="ISP", A-4=B-4');
  site.planSwap('A-1', 'A-2').planSwap('A-3', 'A-4');
  expect(site.listRows().map(({ kind }) => kind)).toEqual(['swap', 'swap']);
});

test('a swap is recognised when its planned cables run in opposite directions', () => {
  const site = new WorkSite('A-1=B-1, A-2=B-2').planMove('A-1', 'B-2').planMove('B-1', 'A-2');
  expect(completeRow(site).describeCables()).toEqual(['A-1=B-2', 'A-2=B-1']);
});

test('a rotation of three cables is one swap', () => {
  const site = new WorkSite('A-1=B-1, A-2=B-2, A-3=B-3');
  site.planMove('A-1', 'B-2').planMove('A-2', 'B-3').planMove('A-3', 'B-1');
  expect(completeRow(site).describeCables()).toEqual(['A-1=B-2', 'A-2=B-3', 'A-3=B-1']);
});

test.each([
  ['B-1', 'selfPatch'],
  ['A-9', 'recordMissing'],
  ['A-2', 'portAlreadyReserved'],
])('a swap of A-1 with %s is rejected with %s', (otherTitle, code) => {
  const site = createTwoCables().planMove('B-2', 'A-5');
  expect(site.listErrors(site.createSwapCommand('A-1', otherTitle))[0]).toMatchObject({ code });
});

test.each([0, 1])(
  'a detail recorded after planning survives when row %i is completed first',
  (rowIndex) => {
    const site = createTwoCables().planMove('A-2', 'B-3').planMove('A-1', 'B-2');
    site.applyCommand((builder) =>
      savePatchCable(builder, { ...site.getCable('A-2'), comment: 'Latch broken' }),
    );
    completeRow(completeRow(site, rowIndex));
    expect(site.getCable('B-3')).toMatchObject({ ...DATA, comment: 'Latch broken' });
  },
);

test('a detail corrected after planning survives, unless the plan changes it', () => {
  const site = createTwoCables().planMove('A-1', 'B-5', { service: 'Fax' });
  const corrections = { cableId: 'P-7', comment: 'Reception', service: 'VoIP' };
  site.applyCommand((builder) =>
    savePatchCable(builder, { ...site.getCable('A-1'), ...corrections }),
  );
  expect(site.describeRows()).toEqual([['move', 'unplugFarEnd B-1', 'plugSameCable A-1 → B-5']]);
  expect(completeRow(site).getCable('B-5')).toMatchObject({
    ...VOICE,
    ...corrections,
    service: 'Fax',
  });
});

test('a detail that the plan cleared stays cleared', () => {
  const site = completeRow(createTwoCables().planMove('A-1', 'B-5', { service: undefined }));
  expect(site.getCable('A-1').service).toBeUndefined();
});

test('cancelling each kind of item restores the installed cables', () => {
  const site = new WorkSite('A-1=B-1, A-2=B-2, A-3=B-3, A-4=B-4');
  const expected = site.describeCables();
  site.planSwap('A-1', 'A-2').planMove('A-3', 'B-4').planRemoval('A-4');
  site.addPatchCable('A-5', 'B-5', { status: 'planned' });
  for (const { id } of site.listRows()) site.applyCommand((builder) => cancelWorkItem(builder, id));
  expect(site.describeCables()).toEqual(expected);
});

test('cancelling an item that was already completed keeps its cable', () => {
  const site = new WorkSite().addPatchCable('A-1', 'B-1', { status: 'planned' });
  const { id } = site.listRows()[0]!;
  completeRow(site).applyCommand((builder) => cancelWorkItem(builder, id));
  expect(site.describeCables()).toEqual(['A-1=B-1']);
});

test('a swap commits to SQLite in one transaction, which one undo reverts', async () => {
  const site = createTwoCables().planSwap('A-1', 'A-2');
  const { store, database } = await openTestStore();
  await store.executeCommand(createCopyCommand(site.inventory));
  await store.executeCommand((builder) => completeWorkItem(builder, site.listRows()[0]!.id));

  const { store: restartedStore } = await openTestStore(database);
  expect(restartedStore.inventory.patchCables.listValues()).toMatchObject([
    { status: 'installed' },
    { status: 'installed' },
  ]);
  await restartedStore.undoEntry(2);
  expect(listAllRecords(restartedStore.inventory)).toEqual(listAllRecords(site.inventory));
});

test('any set of moves, completed in any order, gives the planned patching with its details', () => {
  const farNumbersArbitrary = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7, 8, 9], { minLength: 2 });
  const property = fc.property(
    farNumbersArbitrary,
    fc.infiniteStream(fc.nat()),
    (farNumbers, choices) => {
      const site = new WorkSite();
      const moves = farNumbers.map((far, index) => [`A-${index + 1}`, `B-${far}`] as const);
      moves.forEach(([title], index) =>
        site.addPatchCable(title, `B-${index + 1}`, { cableId: title }),
      );
      for (const [title, farTitle] of moves) site.planMove(title, farTitle);
      while (site.listRows().length > 0)
        completeRow(site, choices.next().value % site.listRows().length);
      expect(site.describeCables()).toEqual(moves.map((move) => move.join('=')));
      for (const [title] of moves) expect(site.getCable(title).cableId).toBe(title);
    },
  );
  fc.assert(property, { seed: 7 });
});
