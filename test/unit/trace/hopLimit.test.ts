import { traceCircuit } from '../../../src/store/queries/trace/traceCircuit';
import { formatCircuitEnds, getCircuitEnds } from '../../../src/store/queries/trace/getCircuitEnds';
import { buildPortChain, buildTopology } from '../../support/topology';

test.each([
  [64, 1, 'openEnd L-1 L-64 openEnd'],
  [64, 30, 'openEnd L-1 L-64 openEnd'],
  [64, 64, 'openEnd L-1 L-64 openEnd'],
  [65, 1, 'openEnd L-1 L-64 hopLimit'],
  [65, 65, 'hopLimit L-2 L-65 openEnd'],
  [144, 10, 'openEnd L-1 L-64 hopLimit'],
  [144, 72, 'hopLimit L-41 L-104 hopLimit'],
  [144, 140, 'hopLimit L-81 L-144 openEnd'],
])('L-1 d:L-2, … d:L-%i: from L-%i', (portCount, startNumber, expected) => {
  const site = buildPortChain(portCount);
  const trace = traceCircuit(site.inventory, site.getPortId(`L-${startNumber}`));
  const { hops, links, startIndex, stopReasons } = trace;
  expect([stopReasons[0], hops[0]!.title, hops[63]!.title, stopReasons[1]].join(' ')).toBe(
    expected,
  );
  expect([hops.length, links.length]).toEqual([64, 63]);
  expect(hops[startIndex]!.title).toBe(`L-${startNumber}`);
});

test.each([
  [62, 'SW1 → PC'],
  [63, 'SW1 → …'],
])('L-1 s:SW1, L-1 d:L-2, … L-%i d:PC: devices count as hops', (portCount, expected) => {
  const site = buildTopology(`L-1 s:SW1, L-${portCount} d:PC`, buildPortChain(portCount));
  expect(formatCircuitEnds(getCircuitEnds(site.inventory, site.getPortId('L-1')))).toBe(expected);
});
