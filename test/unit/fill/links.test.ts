import { CLEAR_TARGETS } from '../../../src/store/commands/fill/fillInput';
import { getPlannedCable, listPortCables } from '../../../src/store/model/lookups';
import { applyFill, readTermination, tracePorts } from '../../support/fillCommands';
import { TestSite } from '../../support/TestSite';
import { buildTopology } from '../../support/topology';

describe('trunk', () => {
  test('records both ends in another building, with an offset and two strands a port', () => {
    const site = new TestSite();
    site.addPanel('A');
    site.addPanel('B', { building: 'Depot' });
    site.addPanel('B');
    applyFill(site, 'trunk', 'A 1-8 B 11', { cableId: 'T-1', strandsPerPort: 2 });
    expect(tracePorts(site, 'A-1', 'B-18', 'B-10')).toEqual(['A-1 B-11', 'A-8 B-18', 'B-10']);
    const sharedFields = { cableId: 'T-1', strandPair: '15/16', room: 'Room', rack: 'R1' };
    expect(readTermination(site, 'A-8', 'destination')).toEqual({
      ...sharedFields,
      building: 'Depot',
      panel: 'B',
      port: '18',
    });
    expect(readTermination(site, 'B-18', 'source')).toEqual({
      ...sharedFields,
      building: 'HQ',
      panel: 'A',
      port: '8',
    });
  });

  test('skips a pair at both ends when either end is occupied', () => {
    const site = buildTopology('A-1 d:PC, B-2 s:NTE, C-1 d:B-3');
    const rows = applyFill(site, 'trunk', 'A 1-4 B 1');
    expect(rows.map(({ result }) => result?.strandPair)).toEqual([
      undefined,
      undefined,
      undefined,
      '4',
    ]);
    expect(tracePorts(site, 'B-1', 'A-2', 'A-3', 'A-4')).toEqual(['B-1', 'A-2', 'A-3', 'A-4 B-4']);
  });

  test('overwriting disconnects the old partners of both ends, which keep their comments', () => {
    const site = buildTopology('A-1 d:C-1, D-1 d:B-1, B-1 s:D-1');
    site.addTermination('C-1', 'source', {
      panel: 'A',
      port: '1',
      cableId: 'T-0',
      comment: 'Dirty',
    });
    applyFill(site, 'trunk', 'A 1-1 B 1', { shouldOverwrite: true });
    expect(tracePorts(site, 'A-1', 'B-1', 'C-1', 'D-1')).toEqual([
      'A-1 B-1',
      'A-1 B-1',
      'C-1',
      'D-1',
    ]);
    expect(readTermination(site, 'C-1', 'source')).toEqual({ comment: 'Dirty' });
  });

  test('overwriting can shift a trunk by one port', () => {
    const site = new TestSite();
    applyFill(site, 'trunk', 'A 1-2 B 1');
    applyFill(site, 'trunk', 'A 1-2 B 2', { shouldOverwrite: true });
    expect(tracePorts(site, 'B-1', 'B-2', 'B-3')).toEqual(['B-1', 'A-1 B-2', 'A-2 B-3']);
    expect(site.inventory.terminations.listValues()).toHaveLength(4);
  });

  test('recording a trunk again from its far end never duplicates it', () => {
    const site = new TestSite();
    applyFill(site, 'trunk', 'A 1-1 B 1');
    expect(applyFill(site, 'trunk', 'B 1-1 A 1')[0]?.result).toBeUndefined();
    applyFill(site, 'trunk', 'B 1-1 A 1', { shouldOverwrite: true });
    expect(tracePorts(site, 'A-1')).toEqual(['B-1 A-1']);
    expect(site.inventory.terminations.listValues()).toHaveLength(2);
  });

  test('overwriting the same trunk keeps its cable ID', () => {
    const site = new TestSite();
    applyFill(site, 'trunk', 'A 1-1 B 1', { cableId: 'T-1' });
    applyFill(site, 'trunk', 'A 1-1 B 1', { cableType: 'OS2', shouldOverwrite: true });
    expect(readTermination(site, 'B-1', 'source')).toMatchObject({
      cableId: 'T-1',
      cableType: 'OS2',
    });
  });
});

describe('patch cables', () => {
  test('crosses each pair', () => {
    const site = new TestSite();
    applyFill(site, 'patchCables', 'A 2-5 B 6', {
      isCrossed: true,
      colour: 'Aqua',
      lengthM: 2,
      firstCableId: 'P9',
    });
    expect(
      tracePorts(site, 'A-2', 'A-3', 'A-4', 'A-5').map((trace) => /B-\d/.exec(trace)?.[0]),
    ).toEqual(['B-7', 'B-6', 'B-9', 'B-8']);
    expect(listPortCables(site.inventory, site.getPortId('B-6'))).toMatchObject([
      { colour: 'aqua', lengthM: 2, cableId: 'P10' },
    ]);
  });

  test('skips ports that are patched or reserved at either end', () => {
    const site = buildTopology('A-1="ISP", C-1=B-2').addPatchCable('B-3', 'C-3', {
      status: 'planned',
    });
    const rows = applyFill(site, 'patchCables', 'A 1-4 B 1');
    expect(rows.map(({ occupants }) => occupants[0]?.text)).toEqual([
      'ISP',
      'C-1',
      'C-3',
      undefined,
    ]);
    expect(rows.map(({ result }) => result?.value)).toEqual([
      undefined,
      undefined,
      undefined,
      'B-4',
    ]);
    expect(site.inventory.patchCables.listValues()).toHaveLength(4);
  });

  test('overwriting removes the cables at both ends, and a termination that repeats one', () => {
    const site = buildTopology('A-1=SW-5, A-1 s:SW-5, B-1=SW-9');
    applyFill(site, 'patchCables', 'A 1-1 SW 9', { shouldOverwrite: true });
    expect(tracePorts(site, 'SW-9', 'SW-5', 'B-1')).toEqual(['SW A-1', 'SW', 'B-1']);
  });

  test.each(['installed', 'planned'] as const)(
    'overwriting the same %s cable keeps its other fields',
    (status) => {
      const site = new TestSite().addPatchCable('B-1', 'A-1', {
        status,
        comment: 'Tight',
        colour: 'red',
      });
      applyFill(site, 'patchCables', 'A 1-1 B 1', { colour: 'blue', shouldOverwrite: true });
      expect(site.inventory.patchCables.listValues()).toMatchObject([
        { status: 'installed', comment: 'Tight', colour: 'blue' },
      ]);
    },
  );

  test('a plan replaces an earlier plan and unplugs nothing', () => {
    const site = buildTopology('A-1=SW-1').addPatchCable('A-1', 'SW-2', { status: 'planned' });
    const [row] = applyFill(site, 'patchCables', 'A 1-1 B 1', {
      status: 'planned',
      shouldOverwrite: true,
    });
    expect(row?.occupants.map(({ survivesOverwrite }) => survivesOverwrite)).toEqual([true, false]);
    expect(tracePorts(site, 'A-1', 'B-1')).toEqual(['SW A-1', 'B-1']);
    expect(getPlannedCable(site.inventory, site.getPortId('A-1'))?.toPortId).toBe(
      site.getPortId('B-1'),
    );
  });
});

describe('clear', () => {
  function createCabledSite() {
    return buildTopology(
      'A-1=SW-1, SW-1 d:A-1, A-1 d:B-1, B-1 s:A-1, B-1 d:PC, C-2 d:A-2, A-4 d:Desk',
    )
      .addPatchCable('A-2', 'SW-2', { status: 'planned' })
      .labelPort('A-1', 'Uplink');
  }

  test('removes every link of the range at both ends, and nothing else', () => {
    const site = createCabledSite();
    const rows = applyFill(site, 'clear', 'A 1-3', { clearTargets: CLEAR_TARGETS });
    expect(rows.map(({ occupants }) => occupants.map(({ text }) => text))).toEqual([
      ['B-1', 'SW-1', 'Uplink'],
      ['C-2', 'SW-2'],
      [],
    ]);
    expect(tracePorts(site, 'A-1', 'SW-1', 'B-1', 'C-2', 'A-4')).toEqual([
      'A-1',
      'SW',
      'B-1 PC',
      'C-2',
      'A-4 Desk',
    ]);
    expect(site.inventory.patchCables.listValues()).toEqual([]);
    expect(site.inventory.ports.get(site.getPortId('A-1'))?.label).toBeUndefined();
  });

  test('keeps what is not among clearTargets', () => {
    const site = createCabledSite();
    applyFill(site, 'clear', 'A 1-24', { clearTargets: ['patchCable'] });
    expect(tracePorts(site, 'A-1')).toEqual(['A-1 B-1 PC']);
    expect(site.inventory.patchCables.listValues()).toMatchObject([{ status: 'planned' }]);
    expect(site.inventory.ports.get(site.getPortId('A-1'))?.label).toBe('Uplink');
  });
});
