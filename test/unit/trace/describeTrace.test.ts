import { i18n } from '../../../src/components/i18n/i18n';
import { describeTrace } from '../../../src/components/trace/describeTrace';
import { formatTraceText } from '../../../src/components/trace/formatTraceText';
import type { LengthUnit } from '../../../src/store/model/settings';
import { formatCircuitEnds, getCircuitEnds } from '../../../src/store/queries/trace/getCircuitEnds';
import { TestSite } from '../../support/TestSite';
import { buildTopology } from '../../support/topology';

function describePort(site: TestSite, title: string, lengthUnit: LengthUnit = 'm') {
  return describeTrace(site.inventory, i18n.t, site.getPortId(title), lengthUnit);
}

test.each([
  ['A-3 s:SW1, A-3=B-7, B-7 d:Desk 12', []],
  ['A-3 s:SW1, A-3=B-7, B-7 d:Desk 12, A-3 d:Desk 9', ['A-3: Desk 9']],
  ['A-3 s:SW1, A-3=B-7, B-7 d:Desk 12, A-3 d:B-7, B-7 s:A-3', ['A-3: B-7', 'B-7: A-3']],
  ['A-3 d:B-7, B-7 s:A-3', []],
  ['SW-5=A-3, A-3 s:SW-5', []],
  ['SW-5=A-3, SW-5 s:Router', ['SW: Router']],
  ['B-2 d:A-3, B-1 d:A-3', ['A-3: B-1', 'A-3: B-2']],
])('%s: lists the unused links from A-3', (topology, expected) => {
  const { hops } = describePort(buildTopology(topology), 'A-3');
  expect(
    hops.flatMap(({ hop, otherHops }) => otherHops.map(({ title }) => `${hop.title}: ${title}`)),
  ).toEqual(expected);
});

test.each([
  ['A-2=B-2', 'Nothing is connected to A-1.'],
  ['A-1=B-1', 'B-1 has no termination.'],
  ['A-1=B-1, B-1 d:', 'The termination of B-1 names no further device or port.'],
  ['A-1 d:B-1', 'B-1 has no patch cable.'],
  ['A-1 d:Missing-4', 'No port matches “Missing-4”.'],
  ['A-1 d:B-1, B-1 s:C-1', 'More than one cable claims the same side of B-1'],
  ['A-1=B-1, B-1 d:C-1, C-1=D-1, D-1 d:B-1', 'Loop detected D-1 leads back to B-1.'],
])('%s: explains the last end from A-1', (topology, expected) => {
  const { lastEnd } = describePort(buildTopology(topology), 'A-1');
  expect(lastEnd?.reasonLines.join(' ')).toContain(expected);
});

test('A-1=B-1 planned: explains that the cable is not installed, once', () => {
  const site = new TestSite().addPatchCable('A-1', 'B-1', { status: 'planned' });
  expect(describePort(site, 'A-1')).toMatchObject({
    firstEnd: undefined,
    lastEnd: { reasonLines: ['The patch cable for A-1 is planned, but not installed yet.'] },
  });
});

test('A-1=B-1 of 3.048 m, B-1 d:C-1, C-1=D-1 without a length: states a minimum in feet', () => {
  const site = buildTopology('B-1 d:C-1, C-1=D-1').addPatchCable('A-1', 'B-1', { lengthM: 3.048 });
  expect(describePort(site, 'A-1', 'ft').summary).toBe('4 hops · at least 10 ft of patch cable');
});

test('A-1 s:SW1, A-1 d:Desk 9, A-1=B-1, B-1 d:C-1, C-1 s:B-1: formats every record as text', () => {
  const site = buildTopology('A-1 s:SW1@Gi0/1, A-1 d:Desk 9')
    .addPatchCable('A-1', 'B-1', { cableId: 'P-7', colour: 'blue', lengthM: 2, service: 'Data' })
    .addTermination('B-1', 'destination', {
      panel: 'C',
      port: '1',
      cableId: 'T-1',
      strandPair: '4',
    })
    .addTermination('C-1', 'source', { panel: 'B', port: '1', cableId: 'T-1', cableType: 'Cat6' });
  expect(formatTraceText(i18n.t, describePort(site, 'A-1')).split('\n')).toEqual([
    'Trace · 4 hops · 2 m of patch cable',
    '',
    '1. SW1',
    '   Gi0/1',
    '   ↓ Cable',
    '2. A-1 · Start',
    '   HQ › Room › R1 · RU 42',
    '   Also connected · Desk 9',
    '   ↓ Patch cable P-7 · Blue · 2 m · Data',
    '3. B-1',
    '   HQ › Room › R1 · RU 41',
    '   ↓ Cable T-1 · Pair 4 · Cat6',
    '4. C-1',
    '   HQ › Room › R1 · RU 40',
    'Path ends · C-1 has no patch cable.',
  ]);
});

test.each([
  ['A-1 s:SW1@Gi0/1, A-1=B-1, B-1 d:Desk', 'SW1 Gi0/1 → Desk'],
  ['SW-5=A-1, A-1 d:Outlet', 'SW-5 → Outlet'],
  ['A-1 d:Outlet', 'A-1 → Outlet'],
  ['A-2 d:Outlet', ''],
])('%s: formats the circuit ends of A-1', (topology, expected) => {
  const site = buildTopology(topology);
  expect(formatCircuitEnds(getCircuitEnds(site.inventory, site.getPortId('A-1')))).toBe(expected);
});
