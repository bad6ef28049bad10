import { traceCircuit } from '../../../src/store/queries/trace/traceCircuit';
import { TestSite } from '../../support/TestSite';
import { buildTopology } from '../../support/topology';

const DESK = 'A-3 s:SW1, A-3=B-7, B-7 d:Desk 12';
const DESK_PATH = '(device) SW1, A-3, B-7, Desk 12 (device)';
const OUTLET = 'SW-5=A-1, A-1 d:Outlet';
const OUTLET_PATH = '(device) SW, A-1, Outlet (device)';
const TRUNK = 'A-1 s:SW1, A-1=B-1, C-1=D-1, D-1 d:PC';
const TRUNK_PORTS = 'A-1 B-1 C-1 D-1';
const FULL_PATH = '(device) SW1, A-1, B-1, C-1, D-1, PC (device)';

function expectTrace(site: TestSite, startTitles: string, expected: string) {
  for (const startTitle of startTitles.split(' ')) {
    const portId = site.getPortId(startTitle);
    const { hops, links, startIndex, stopReasons } = traceCircuit(site.inventory, portId);
    const titles = hops.map(({ title }) => title).join(', ');
    expect(`(${stopReasons[0]}) ${titles} (${stopReasons[1]})`).toBe(expected);
    expect(hops[startIndex]?.portId).toBe(portId);
    expect(links).toHaveLength(hops.length - 1);
  }
}

function testTopologies(cases: [topology: string, startTitles: string, expected: string][]) {
  test.each(cases)('%s: from %s', (topology, startTitles, expected) =>
    expectTrace(buildTopology(topology), startTitles, expected),
  );
}

describe('patch cables and devices', () => {
  testTopologies([
    [DESK, 'A-3 B-7', DESK_PATH],
    [`${DESK}, A-3 d:B-7, B-7 s:A-3`, 'A-3 B-7', DESK_PATH],
    [`${DESK}, B-7 s:SW1`, 'A-3 B-7', DESK_PATH],
    [`${DESK}, B-7 s:sw1`, 'A-3 B-7', DESK_PATH],
    [`${DESK}, A-3 d:Desk 9`, 'A-3', DESK_PATH],
    ['A-1 s:SW1, A-1 d:Outlet', 'A-1', '(device) SW1, A-1, Outlet (device)'],
    ['A-1="ISP", A-1 d:Outlet', 'A-1', '(externalLabel) ISP, A-1, Outlet (device)'],
    ['A-3=B-7', 'A-3', '(openEnd) A-3, B-7 (openEnd)'],
    ['A-3=B-7', 'B-7', '(openEnd) B-7, A-3 (openEnd)'],
    ['A-3=B-7', 'A-1', '(openEnd) A-1 (openEnd)'],
    ['A-1 s:, A-1 d:A-1', 'A-1', '(openEnd) A-1 (openEnd)'],
    ['A-1 d:A-1+PC', 'A-1', '(openEnd) A-1, PC (device)'],
  ]);

  test('A-1=B-1 to be removed, A-1=C-1 planned: follows only the present cable', () => {
    const site = new TestSite()
      .addPatchCable('A-1', 'B-1', { status: 'plannedRemoval' })
      .addPatchCable('A-1', 'C-1', { status: 'planned' });
    expectTrace(site, 'A-1', '(openEnd) A-1, B-1 (openEnd)');
    expectTrace(site, 'C-1', '(openEnd) C-1 (openEnd)');
  });
});

describe('equipment', () => {
  testTopologies([
    [OUTLET, 'SW-5 A-1', OUTLET_PATH],
    [`${OUTLET}, A-1 s:SW`, 'SW-5 A-1', OUTLET_PATH],
    [`${OUTLET}, A-1 s:SW-5`, 'SW-5 A-1', OUTLET_PATH],
    [`${OUTLET}, A-1 s:SW-6`, 'SW-5 A-1', OUTLET_PATH],
    [`${OUTLET}, SW-5 d:A-1`, 'SW-5 A-1', OUTLET_PATH],
    [`${OUTLET}, SW-5 s:Router`, 'SW-5 A-1', OUTLET_PATH],
    ['SW-5=A-1, A-1 s:SW-5', 'SW-5 A-1', '(device) SW, A-1 (openEnd)'],
    ['SW-5=A-1, A-1 s:SW-5, B-1 d:A-1', 'SW-5 A-1', '(device) SW, A-1 (conflict)'],
    ['A-1=SW-5', 'SW-5 A-1', '(device) SW, A-1 (openEnd)'],
    ['A-1=SW-5', 'SW-1', '(device) SW (openEnd)'],
    ['A-1=SW-5, A-1 s:Carrier', 'SW-5 A-1', '(device) Carrier, A-1, SW (device)'],
  ]);
});

describe('trunks', () => {
  testTopologies([
    ['B-1 d:C-1', 'B-1 C-1', '(openEnd) B-1, C-1 (openEnd)'],
    [`${TRUNK}, B-1 d:C-1`, TRUNK_PORTS, FULL_PATH],
    [`${TRUNK}, C-1 s:B-1`, TRUNK_PORTS, FULL_PATH],
    [`${TRUNK}, B-1 d:C-1, C-1 s:B-1`, TRUNK_PORTS, FULL_PATH],
    [`${TRUNK}, B-1 d:C-1, C-1 d:B-1`, TRUNK_PORTS, FULL_PATH],
    [`${TRUNK}, B-1 d:C-1, B-1 s:C-1`, TRUNK_PORTS, FULL_PATH],
    [`${TRUNK}, B-1 s:B-1, B-1 d:C-1, C-1 s:B-1, C-1 d:C-1`, TRUNK_PORTS, FULL_PATH],
    [`${TRUNK}, B-1 d:c-01`, TRUNK_PORTS, FULL_PATH],
  ]);

  test(`${TRUNK}, B-1 d:C-1 by its label`, () => {
    const site = buildTopology(TRUNK)
      .labelPort('C-1', 'Uplink A')
      .addTermination('B-1', 'destination', { panel: 'C', port: 'uplink a' });
    expectTrace(site, TRUNK_PORTS, FULL_PATH);
  });
});

describe('a termination that names a port and a device', () => {
  testTopologies([
    [`${TRUNK}, B-1 d:C-1+PC`, TRUNK_PORTS, FULL_PATH],
    ['A-1 s:C-1+SW1', 'A-1', '(device) SW1, C-1, A-1 (openEnd)'],
    ['A-1 s:C-1+SW1', 'C-1', '(openEnd) C-1, A-1 (openEnd)'],
    ['A-1 d:B-1+First, B-1 d:C-1+Last', 'A-1', '(openEnd) A-1, B-1, C-1, Last (device)'],
    ['A-1 d:B-1+PC, B-1=C-1', 'A-1', '(openEnd) A-1, B-1, C-1, PC (device)'],
    ['B-1 d:C-1+PC, C-1 s:B-2', 'B-1', '(openEnd) B-1, C-1 (conflict)'],
  ]);
});

describe('conflicts and loops', () => {
  const ring = 'A-1=B-1, B-1 d:C-1, C-1=D-1, D-1 d:A-1';
  testTopologies([
    [`${TRUNK}, B-1 d:C-1, B-2 d:C-1`, 'D-1', '(conflict) C-1, D-1, PC (device)'],
    ['B-1 d:C-1, C-1 s:B-2', 'B-1', '(openEnd) B-1, C-1 (conflict)'],
    ['B-1 d:C-1, C-1 s:B-2', 'C-1 B-2', '(openEnd) B-2, C-1 (conflict)'],
    ['A-1 s:SW1, A-1=B-1, B-1 d:A-1', 'A-1', '(device) SW1, A-1, B-1 (loop)'],
    [ring, 'A-1', '(loop) A-1, B-1, C-1, D-1 (loop)'],
    [ring, 'B-1', '(loop) C-1, D-1, A-1, B-1 (loop)'],
    [ring, 'C-1', '(loop) C-1, D-1, A-1, B-1 (loop)'],
    [ring, 'D-1', '(loop) A-1, B-1, C-1, D-1 (loop)'],
  ]);

  test('B-1 d:C-1, … B-24 d:C-1, then C-1=D-1: follows a change to the shared port', () => {
    const records = Array.from({ length: 24 }, (_, index) => `B-${index + 1} d:C-1`);
    const site = buildTopology(records.join(', '));
    expectTrace(site, 'B-9', '(openEnd) B-9, C-1 (conflict)');
    expectTrace(buildTopology('C-1=D-1', site), 'B-9', '(openEnd) B-9, C-1, D-1 (openEnd)');
  });
});

describe('unresolved text', () => {
  test('B-1 d:PP-1, with a panel PP in two rooms', () => {
    const site = new TestSite();
    site.addPanel('PP', { room: 'East' });
    site.addPanel('PP', { room: 'West' });
    expectTrace(buildTopology('B-1 d:PP-1', site), 'B-1', '(openEnd) B-1, PP-1 (ambiguous)');
  });

  test('B-1 d:F-1, with F only in another building', () => {
    const site = new TestSite();
    site.addPanel('F', { building: 'Annex' });
    expectTrace(buildTopology('B-1 d:F-1', site), 'B-1', '(openEnd) B-1, F-1 (unmatched)');
    expect(traceCircuit(site.inventory, site.getPortId('B-1')).hops[1]?.kind).toBe('text');
    site.addTermination('B-1', 'destination', { building: 'Annex', panel: 'F', port: '1' });
    expectTrace(site, 'B-1 F-1', '(openEnd) B-1, F-1 (openEnd)');
  });

  test.each(['rack', 'panel', 'port'])('B-1 d: with only a %s', (field) => {
    const site = new TestSite().addTermination('B-1', 'destination', { [field]: 'X9' });
    expectTrace(site, 'B-1', '(openEnd) B-1, X9 (unmatched)');
  });
});
