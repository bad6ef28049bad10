import {
  type PatchCableInput,
  planCableMove,
  savePatchCableFromPort,
} from '../../../src/store/commands/patchCables';
import { getPlannedCable, getPresentCable } from '../../../src/store/model/lookups';
import { TestSite } from '../../support/TestSite';

const DETAILS = { cableId: 'P-1', cableType: 'Cat6A', lengthM: 1.234567, colour: 'blue' };

// A-3 = B-7
function createPatchedSite() {
  const site = new TestSite().addPatchCable('A-3', 'B-7', DETAILS);
  const cable = getPresentCable(site.inventory, site.getPortId('A-3'))!;
  const saveFromB = (changes: Partial<PatchCableInput>) => {
    const ends = { fromPortId: site.getPortId('B-7'), toPortId: site.getPortId('A-3') };
    site.applyCommand((builder) =>
      savePatchCableFromPort(builder, ends.fromPortId, { ...cable, ...ends, ...changes }),
    );
    return site.inventory.patchCables.get(cable.id);
  };
  return { site, cable, saveFromB };
}

describe('savePatchCableFromPort, from the toPort end', () => {
  test('leaves an unedited cable identical, timestamp included', () => {
    const { cable, saveFromB } = createPatchedSite();
    expect(saveFromB({})).toEqual(cable);
  });

  test.each([
    ['fromPortId', 'toPortId'],
    ['toPortId', 'fromPortId'],
  ])('stores a moved %s as %s and keeps the details', (inputField, storedField) => {
    const { site, cable, saveFromB } = createPatchedSite();
    const portId = site.getPortId('C-1');
    expect(saveFromB({ [inputField]: portId })).toEqual({
      ...cable,
      [storedField]: portId,
      updatedAt: expect.any(Number),
    });
  });

  test('keeps the viewed port when the far end becomes an external label', () => {
    const { site, saveFromB } = createPatchedSite();
    const savedCable = saveFromB({ toPortId: undefined, externalLabel: 'ISP' });
    expect(savedCable).toMatchObject({ fromPortId: site.getPortId('B-7'), externalLabel: 'ISP' });
    expect(getPresentCable(site.inventory, site.getPortId('A-3'))).toBeUndefined();
  });
});

describe('planCableMove', () => {
  test('reserves an occupied port and changes no present cable', () => {
    const { site, cable } = createPatchedSite();
    const toPortId = site.addPatchCable('A-4', 'B-8').getPortId('B-8');
    site.applyCommand((builder) => planCableMove(builder, { ...cable, toPortId }));
    expect(site.inventory.patchCables.get(cable.id)).toEqual(cable);
    expect(getPresentCable(site.inventory, toPortId)?.fromPortId).toBe(site.getPortId('A-4'));
    expect(getPlannedCable(site.inventory, toPortId)).toMatchObject({
      ...DETAILS,
      fromPortId: cable.fromPortId,
    });
  });

  test('rejects a cable that no longer exists', () => {
    const { site, cable } = createPatchedSite();
    const errors = site.listErrors((builder) =>
      planCableMove(builder, { ...cable, id: 'missing' }),
    );
    expect(errors).toEqual([{ field: 'id', code: 'recordMissing' }]);
  });
});
