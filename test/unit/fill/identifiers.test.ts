import { fillPorts } from '../../../src/store/commands/fill/fillPorts';
import { previewFill } from '../../../src/store/commands/fill/previewFill';
import { listPorts } from '../../../src/store/model/lookups';
import { applyFill, createInput, readTermination, tracePorts } from '../../support/fillCommands';
import { TestSite } from '../../support/TestSite';
import { listAllRecords } from '../../support/testStore';
import { buildTopology } from '../../support/topology';

describe('outlets', () => {
  test('counts double outlets and their cable IDs', () => {
    const site = new TestSite();
    const rows = applyFill(site, 'outlets', 'A 2-4', {
      firstValue: ' 2.14-A ',
      firstCableId: 'C-0099',
      service: 'Data',
    });
    expect(rows.map(({ result }) => result?.value)).toEqual(['2.14-A', '2.14-B', '2.15-A']);
    expect(readTermination(site, 'A-4', 'destination')).toEqual({
      device: '2.15-A',
      cableId: 'C-0101',
      service: 'Data',
    });
    expect(tracePorts(site, 'A-1', 'A-2', 'A-5')).toEqual(['A-1', 'A-2 2.14-A', 'A-5']);
  });

  test('skips an outlet, an inbound trunk and a different cable ID, without shifting the count', () => {
    const site = buildTopology('A-1 d:Printer, B-1 s:A-2').addTermination('A-3', 'destination', {
      cableId: 'X',
    });
    const rows = applyFill(site, 'outlets', 'A 1-4', { firstValue: 'D1', firstCableId: 'C1' });
    expect(rows.map(({ occupants }) => occupants[0]?.text)).toEqual([
      'Printer',
      'B-1',
      'X',
      undefined,
    ]);
    expect(tracePorts(site, 'A-1', 'A-2', 'A-3', 'A-4')).toEqual([
      'A-1 Printer',
      'A-2 B-1',
      'A-3',
      'A-4 D4',
    ]);
  });

  test('overwriting keeps the fields that the fill leaves blank', () => {
    const keptFields = { cableId: 'C1', cableType: 'Cat6', service: 'Voice', comment: 'Tested' };
    const site = new TestSite().addTermination('A-1', 'destination', {
      ...keptFields,
      device: 'PC',
      devicePort: 'eth0',
    });
    applyFill(site, 'outlets', 'A 1-1', {
      firstValue: 'D1',
      cableType: ' ',
      shouldOverwrite: true,
    });
    expect(readTermination(site, 'A-1', 'destination')).toEqual({ ...keptFields, device: 'D1' });
  });

  test.each(['A-1 d:B-1, B-1 s:A-1', 'B-1 s:A-1', 'A-1 d:B-1, B-1 d:A-1+PC'])(
    'overwriting the trunk %s leaves no path at its far end',
    (topology) => {
      const site = buildTopology(topology);
      applyFill(site, 'outlets', 'A 1-1', { firstValue: 'D1', shouldOverwrite: true });
      expect(tracePorts(site, 'A-1', 'B-1')).toEqual(['A-1 D1', 'B-1']);
      expect(site.inventory.terminations.listValues()).toHaveLength(1);
    },
  );
});

describe('cable IDs', () => {
  test('numbers an outlet, both records of a trunk and an empty port', () => {
    const site = buildTopology('A-1 d:PC, A-2 d:B-2, B-2 s:A-2');
    applyFill(site, 'cableIds', 'A 1-3', { firstValue: 'C-0099' });
    expect(readTermination(site, 'A-1', 'destination')).toEqual({
      device: 'PC',
      cableId: 'C-0099',
    });
    expect(readTermination(site, 'A-2', 'destination')?.cableId).toBe('C-0100');
    expect(readTermination(site, 'B-2', 'source')?.cableId).toBe('C-0100');
    expect(readTermination(site, 'A-3', 'destination')).toEqual({ cableId: 'C-0101' });
  });

  test('an ID at the far end alone makes a port occupied', () => {
    const site = buildTopology('A-1 d:B-1').addTermination('B-1', 'source', {
      panel: 'A',
      port: '1',
      cableId: 'T1',
    });
    expect(applyFill(site, 'cableIds', 'A 1-1', { firstValue: 'C1' })).toMatchObject([
      { occupants: [{ text: 'T1' }], result: undefined },
    ]);
  });

  test('numbers each patch cable once and adds none', () => {
    const site = buildTopology('A-1=A-2, A-4=B-1');
    applyFill(site, 'cableIds', 'A 1-4', { firstValue: 'P1', target: 'patchCable' });
    expect(site.inventory.patchCables.listValues().map(({ cableId }) => cableId)).toEqual([
      'P1',
      'P4',
    ]);
  });
});

describe('port labels', () => {
  test.each([
    [false, ['Gi1/0/1', 'WAN', 'Gi1/0/3']],
    [true, ['Gi1/0/1', 'Gi1/0/2', 'Gi1/0/3']],
  ])(
    'with shouldOverwrite %s gives %j and keeps a link by label',
    (shouldOverwrite, expectedLabels) => {
      const site = new TestSite()
        .labelPort('A-2', 'WAN')
        .addTermination('B-1', 'destination', { panel: 'A', port: 'WAN' });
      applyFill(site, 'portLabels', 'A 1-3', { firstValue: 'Gi1/0/1', shouldOverwrite });
      const ports = listPorts(site.inventory, site.getPanel('A').panel.id);
      expect(ports.flatMap(({ label }) => label ?? [])).toEqual(expectedLabels);
      expect(tracePorts(site, 'B-1')).toEqual(['B-1 A-2']);
    },
  );
});

test.each([
  ['outlets', 'A 0-4', {}, { field: 'firstPort', code: 'integerOutOfRange' }],
  ['outlets', 'A x-4', {}, { field: 'firstPort', code: 'integerOutOfRange' }],
  ['outlets', 'A 5-4', {}, { field: 'lastPort', min: 5, max: 24 }],
  ['clear', 'A 1-1e9', {}, { field: 'lastPort', max: 24 }],
  ['outlets', 'A 1-4', { firstValue: ' ' }, { field: 'firstValue', code: 'required' }],
  ['outlets', 'A 1-4', { firstValue: 'Lobby' }, { field: 'firstValue', code: 'notCountable' }],
  ['outlets', 'A 1-4', { firstValue: '1', firstCableId: 'blue' }, { field: 'firstCableId' }],
  ['portLabels', 'A 1-2', { firstValue: '9'.repeat(60) }, { field: 'label', code: 'textTooLong' }],
  ['trunk', 'A 1-8', {}, { field: 'farPanelId', code: 'required' }],
  ['trunk', 'A 1-8 B 18', {}, { code: 'rangePastPanelEnd', lastPort: 25, portCount: 24 }],
  ['trunk', 'A 1-8 B 1', { firstStrand: 0 }, { field: 'firstStrand' }],
  ['patchCables', 'A 1-8 A 8', {}, { field: 'farFirstPort', code: 'rangesOverlap' }],
  ['patchCables', 'A 1-3 B 1', { isCrossed: true }, { code: 'oddPortCount' }],
  ['patchCables', 'A 1-1 B 1', { lengthM: NaN }, { code: 'lengthOutOfRange' }],
  ['patchCables', 'A 1-1 B 1', { panelId: 'deleted' }, { code: 'recordMissing' }],
] as const)('rejects %s on %s with %j', (mode, ranges, fields, expectedError) => {
  const site = new TestSite();
  const input = createInput(site, mode, ranges, fields);
  expect(site.listErrors((builder) => fillPorts(builder, input))).toMatchObject([expectedError]);
});

test('a preview writes nothing', () => {
  const site = buildTopology('A-1 d:B-2');
  const records = listAllRecords(site.inventory);
  const input = createInput(site, 'trunk', 'A 1-8 B 1', { shouldOverwrite: true });
  expect(previewFill(site.inventory, site.context, input).status).toBe('valid');
  expect(listAllRecords(site.inventory)).toEqual(records);
  expect(tracePorts(site, 'B-2')).toEqual(['A-1 B-2']);
});
