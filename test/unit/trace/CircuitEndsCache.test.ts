import * as fc from 'fast-check';
import { listPorts } from '../../../src/store/model/lookups';
import { CircuitEndsCache } from '../../../src/store/queries/trace/CircuitEndsCache';
import { getCircuitEnds } from '../../../src/store/queries/trace/getCircuitEnds';
import { MAX_HOP_COUNT } from '../../../src/store/queries/trace/traceCircuit';
import { TestSite } from '../../support/TestSite';
import { buildPortChain, buildTopology } from '../../support/topology';

function listPortIds(site: TestSite, ...panelNames: string[]) {
  return panelNames.flatMap((name) =>
    listPorts(site.inventory, site.getPanel(name).panel.id).map(({ id }) => id),
  );
}

/** Each port in turn is the first one that a new cache traces. */
function expectUncachedEnds({ inventory }: TestSite, portIds: string[]) {
  const expected = portIds.map((portId) => getCircuitEnds(inventory, portId));
  for (const firstPortId of portIds) {
    const cache = new CircuitEndsCache(inventory);
    cache.getEnds(firstPortId);
    expect(portIds.map((portId) => cache.getEnds(portId))).toEqual(expected);
  }
}

test('returns the ends that a trace from each port finds, with any records between the ports', () => {
  const titles = ['A-1', 'A-2', 'A-3', 'A-4', 'A-5', 'SW-1', 'SW-2'];
  const farEndArbitrary = fc.oneof(
    { weight: 12, arbitrary: fc.constant(undefined) },
    { weight: 3, arbitrary: fc.constantFrom(...titles) },
    { weight: 2, arbitrary: fc.constantFrom('PC@1', 'A-1+PC@1', 'A-2+AP', 'Missing-1') },
  );
  const farEndsArbitrary = fc.array(farEndArbitrary, { minLength: 14, maxLength: 14 });
  const property = fc.property(
    fc.shuffledSubarray(titles),
    farEndsArbitrary,
    (patchedTitles, farEnds) => {
      const site = new TestSite();
      site.addPanel('A', { portCount: 6 });
      site.addPanel('SW', { role: 'equipment', portCount: 2 });
      const cables = patchedTitles.flatMap((title, index) =>
        index % 2 ? [] : `${title}=${patchedTitles[index + 1] ?? '"ISP"'}`,
      );
      const terminations = farEnds.flatMap((farEnd, index) =>
        farEnd ? `${titles[index >> 1]} ${'sd'[index % 2]}:${farEnd}` : [],
      );
      buildTopology(['A-6 d:PC', ...cables, ...terminations].join(', '), site);
      expectUncachedEnds(site, listPortIds(site, 'A', 'SW'));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
});

test.each([
  ['no direction', 'A-1=A-2, A-2 d:A-3, A-3 d:A-2, A-3=A-4'],
  ['a device on a trunk', 'A-1=A-2, A-2 d:A-3+PC, A-3=A-4'],
  ['a branch', 'A-1=A-2, A-2 d:A-3, A-3=A-4, A-3 d:PC'],
  ['a loop', 'A-1=A-2, A-2 d:A-3, A-3=A-4, A-4 d:A-1'],
  ['a conflict', 'A-1=A-2, A-2 d:A-3, A-3=A-4, A-5 d:A-3'],
])('returns the ends that each port finds in a circuit with %s', (_description, topology) => {
  const site = buildTopology(topology);
  expectUncachedEnds(site, listPortIds(site, 'A'));
});

test.each([MAX_HOP_COUNT, MAX_HOP_COUNT + 1])(
  'applies the hop limit to a chain of %i ports',
  (portCount) => {
    const site = buildPortChain(portCount);
    expectUncachedEnds(site, listPortIds(site, 'L'));
  },
);

test('the ports of an unbranched circuit share the results of two traces', () => {
  const site = buildPortChain(50);
  const cache = new CircuitEndsCache(site.inventory);
  expect(new Set(listPortIds(site, 'L').map((portId) => cache.getEnds(portId))).size).toBe(2);
});
