import * as fc from 'fast-check';
import { formatPortTitle, getPortPath } from '../../../src/store/model/paths';
import { runTask } from '../../../src/store/model/task';
import { auditInventory } from '../../../src/store/queries/audit/auditInventory';
import { createFarHop, formatHopName } from '../../../src/store/queries/trace/hops';
import { traceCircuit } from '../../../src/store/queries/trace/traceCircuit';
import { listUnusedLinks } from '../../../src/store/queries/trace/unusedLinks';
import { createTestContext, TestSite } from '../../support/TestSite';
import { buildTopology } from '../../support/topology';

const RUN_OPTIONS = { seed: 20270107, numRuns: 400 };

function summarizeTrace(site: TestSite, title: string) {
  const trace = traceCircuit(site.inventory, site.getPortId(title));
  const hops = trace.hops.map((hop, index) =>
    [
      hop,
      ...listUnusedLinks(site.inventory, trace, index).map((link) =>
        createFarHop(site.inventory, link),
      ),
    ]
      .map(formatHopName)
      .join('+'),
  );
  return [trace.stopReasons[0], ...hops, trace.stopReasons[1]];
}

describe('[end] … P-1 … P-2 … P-n … [end], each link recorded in any way', () => {
  type Operator = '=' | ' s:' | ' d:';

  /** The two links of a port use different operators, so that no two of them conflict. */
  const portArbitrary = fc.record({
    operators: fc.shuffledSubarray<Operator>(['=', ' s:', ' d:'], { minLength: 3 }),
    recordedAt: fc.constantFrom('previous', 'own', 'both'),
  });
  const endArbitrary = fc.constantFrom('open', 'named', 'text', 'equipment');
  const chainArbitrary = fc.record({
    ports: fc.array(portArbitrary, { minLength: 2, maxLength: 62, size: 'medium' }),
    ends: fc.tuple(endArbitrary, endArbitrary),
  });
  type Chain = typeof chainArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

  /** Returns the end's records, and its part of the expected trace from the port outwards. */
  function createEnd(title: string, operator: Operator, end: string, number: number) {
    const createResult = (farEnd: string, stopReason: string) => ({
      records: [`${title}${operator}${farEnd}`],
      expected: [farEnd.replaceAll('"', ''), stopReason],
    });
    if (end === 'open') return { records: [], expected: ['openEnd'] };
    if (end === 'equipment') return createResult(`SW-${number}`, 'device');
    if (operator === '=') return createResult(`"ISP ${number}"`, 'externalLabel');
    return end === 'text'
      ? createResult(`Missing-${number}`, 'unmatched')
      : createResult(`Device ${number}`, 'device');
  }

  function createChain({ ports, ends }: Chain) {
    const titles = ports.map((_, index) => `P-${index + 1}`);
    let incoming = ports[0]!.operators[0]!;
    const getOutgoing = (index: number) =>
      ports[index]!.operators.find((operator) => operator !== incoming)!;
    const firstEnd = createEnd('P-1', incoming, ends[0], 1);
    const records = ports.slice(1).flatMap(({ operators, recordedAt }, index) => {
      const outgoing = getOutgoing(index);
      const previousRecord = `${titles[index]}${outgoing}${titles[index + 1]}`;
      if (outgoing === '=') incoming = '=';
      else if (recordedAt === 'both') incoming = operators.find((operator) => operator !== '=')!;
      else incoming = outgoing === ' s:' ? ' d:' : ' s:';
      const ownRecord = `${titles[index + 1]}${incoming}${titles[index]}`;
      if (recordedAt === 'both' && outgoing !== '=') return [previousRecord, ownRecord];
      return recordedAt === 'own' ? ownRecord : previousRecord;
    });
    const lastEnd = createEnd(titles.at(-1)!, getOutgoing(ports.length - 1), ends[1], 2);
    return {
      topology: [...firstEnd.records, ...records, ...lastEnd.records].join(', '),
      expected: [...firstEnd.expected.reverse(), ...titles, ...lastEnd.expected],
    };
  }

  test('every port yields the whole chain or its reverse', () => {
    const property = fc.property(chainArbitrary.map(createChain), ({ topology, expected }) => {
      const site = new TestSite();
      site.addPanel('P', { portCount: 62 });
      buildTopology(topology, site);
      for (const title of expected.filter((name) => /^(P|SW)-/.test(name))) {
        expect([expected, [...expected].reverse()]).toContainEqual(summarizeTrace(site, title));
      }
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 150 });
  });
});

describe('A-1, A-2, B-1, B-2, C-1, C-2, SW-1 with any records between them', () => {
  const titles = ['A-1', 'A-2', 'B-1', 'B-2', 'C-1', 'C-2', 'SW-1'];
  const farEndArbitrary = fc.option(fc.constantFrom(...titles, 'PC@1', 'B-1+PC@1', 'Missing-1'), {
    freq: 3,
  });
  const recordsArbitrary = fc
    .tuple(fc.shuffledSubarray(titles), fc.array(farEndArbitrary, { minLength: 14, maxLength: 14 }))
    .map(([patchedTitles, farEnds]) => [
      'D-1=D-2',
      ...patchedTitles.flatMap((title, index) =>
        index % 2 ? `${patchedTitles[index - 1]}=${title}` : [],
      ),
      ...farEnds.flatMap((farEnd, index) =>
        farEnd ? `${titles[index >> 1]} ${'sd'[index % 2]}:${farEnd}` : [],
      ),
    ]);

  function buildSite(records: string[], context = createTestContext()) {
    const site = new TestSite(context);
    for (const name of 'ABCD') site.addPanel(name, { portCount: 2 });
    site.addPanel('SW', { role: 'equipment', portCount: 1 });
    return buildTopology(records.join(', '), site);
  }

  function summarizeSite(site: TestSite) {
    const findings = runTask(auditInventory(site.inventory)).map((finding) => ({
      rule: finding.rule,
      titles: [finding.portId, ...finding.otherPortIds].map((portId) =>
        formatPortTitle(getPortPath(site.inventory, portId)!),
      ),
    }));
    return { traces: titles.map((title) => summarizeTrace(site, title)), findings };
  }

  test('traces and findings do not depend on record IDs or on the order of entry', () => {
    const property = fc.property(recordsArbitrary, (records) => {
      let nextId = 999;
      const descendingContext = { ...createTestContext(), generateId: () => `id${nextId--}` };
      const reversedSite = buildSite([...records].reverse(), descendingContext);
      expect(summarizeSite(reversedSite)).toEqual(summarizeSite(buildSite(records)));
    });
    fc.assert(property, RUN_OPTIONS);
  });

  test('the audit reports a loop exactly when a trace stops with one', () => {
    const property = fc.property(recordsArbitrary, (records) => {
      const { traces, findings } = summarizeSite(buildSite(records));
      expect(findings.some(({ rule }) => rule === 'loop')).toBe(traces.flat().includes('loop'));
    });
    fc.assert(property, RUN_OPTIONS);
  });
});
