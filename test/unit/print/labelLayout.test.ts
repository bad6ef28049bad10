import * as fc from 'fast-check';
import { measureText } from '../../../src/components/canvas/scene/textMetrics';
import {
  getDefaultPaperSize,
  getPageLayout,
} from '../../../src/components/print/document/pageLayout';
import { fitLabelText } from '../../../src/components/print/labels/fitLabelText';
import { getLabelText } from '../../../src/components/print/labels/getLabelText';
import { CUT_MARK_MARGIN, layOutStrips } from '../../../src/components/print/labels/layOutStrips';
import { getPortPath } from '../../../src/store/model/paths';
import {
  DEFAULT_LABEL_OPTIONS,
  LABEL_OPTION_RANGES,
  type LabelOptions,
} from '../../../src/store/model/printOptions';
import { listLabelledPanelPaths } from '../../../src/store/queries/printScope';
import { TestSite } from '../../support/TestSite';
import { buildTopology } from '../../support/topology';

const { contentWidthMm } = getPageLayout('letter', 'landscape');

function layOutPanel(portCount: number, options: Partial<LabelOptions>) {
  const site = new TestSite();
  const path = site.addPanel('A', { portCount });
  return layOutStrips(
    site.inventory,
    path,
    { ...DEFAULT_LABEL_OPTIONS, ...options },
    contentWidthMm,
  );
}

test.each([
  [24, {}, ['1–12', '13–24']],
  [25, { groupSize: 8 }, ['1–8', '9–16', '17–24', '25']],
  [48, { pitchMm: 12 }, ['1–18', '19–24', '25–42', '43–48']],
  [24, { groupSize: 24 }, ['1–12', '13–24']],
  [25, { groupSize: 5 }, ['1–10', '11–20', '21–25']],
])('%i ports with %j are split as %j', (portCount, options, expected) => {
  expect(layOutPanel(portCount, options).map(({ portRange }) => portRange)).toEqual(expected);
});

test('with any valid options, every port has one label and every strip fits the page', () => {
  const optionsArbitrary = fc.record({
    pitchMm: fc.double({ ...LABEL_OPTION_RANGES.pitchMm, noNaN: true }),
    groupSize: fc.integer(LABEL_OPTION_RANGES.groupSize),
    groupGapMm: fc.integer(LABEL_OPTION_RANGES.groupGapMm),
  });
  const property = fc.property(
    fc.integer({ min: 1, max: 144 }),
    optionsArbitrary,
    (portCount, options) => {
      const strips = layOutPanel(portCount, options);
      const numbers = strips.flatMap(({ lines }) => lines.map(({ text }) => Number(text)));
      expect(numbers).toEqual(Array.from({ length: portCount }, (_, index) => index + 1));
      for (const { width } of strips)
        expect(width + 2 * CUT_MARK_MARGIN).toBeLessThanOrEqual(contentWidthMm);
    },
  );
  fc.assert(property, { seed: 7 });
});

test('any text stays inside its label, and is complete unless it ends with an ellipsis', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'Wi0 -ü室😀\n'),
    maxLength: 80,
    size: 'max',
  });
  const property = fc.property(
    textArbitrary,
    fc.integer({ min: 4, max: 40 }),
    fc.integer({ min: 3, max: 20 }),
    (text, width, height) => {
      const { lines, fontSize } = fitLabelText(text, width, height);
      for (const line of lines)
        expect(measureText(line.trimEnd(), 'semibold') * fontSize).toBeLessThan(width);
      expect(lines.length * fontSize).toBeLessThan(height);
      const [printedText, expected] = [lines.join(''), text].map((value) =>
        value.replace(/\s/g, ''),
      );
      expect(printedText).toBe(
        printedText!.endsWith('…') ? `${expected!.slice(0, printedText!.length - 1)}…` : expected,
      );
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});

test.each([
  ['A-1', 'farEnd', '2.14-A'],
  ['A-2', 'farEnd', ''],
  ['B-3', 'farEnd', 'A-3'],
  ['B-4', 'farEnd', ''],
  ['B-3', 'cableId', 'T-1'],
  ['A-1', 'label', 'A01'],
  ['A-1', 'portTitle', 'A-1'],
] as const)('the label of %s with the text %s is "%s"', (title, text, expected) => {
  const site = buildTopology('A-1=SW-1, A-1 d:2.14-A, A-2=SW-2, A-4 d:B-4, A-5 d:B-4').labelPort(
    'A-1',
    'A01',
  );
  site.addTermination('A-3', 'destination', { panel: 'B', port: '3', cableId: 'T-1' });
  const path = getPortPath(site.inventory, site.getPortId(title))!;
  expect(getLabelText(site.inventory, path, text)).toBe(expected);
});

test('equipment gets labels only when it is printed by itself', () => {
  const site = buildTopology('A-1=SW-1');
  const { rack, panel } = site.getPanel('SW');
  expect(listLabelledPanelPaths(site.inventory, rack.id)).toEqual([site.getPanel('A')]);
  expect(listLabelledPanelPaths(site.inventory, panel.id)).toEqual([site.getPanel('SW')]);
});

test('the default paper follows the region', () => {
  expect(['US', 'CA', 'DE', 'JP', null].map(getDefaultPaperSize)).toEqual([
    'letter',
    'letter',
    'a4',
    'a4',
    'a4',
  ]);
});

test('the label of a port with two inbound links is independent of their creation order', () => {
  const links = [
    ['A-1', 'destination', 'T-1'],
    ['C-1', 'source', 'T-2'],
  ] as const;
  const labels = [links, [...links].reverse()].map((orderedLinks) => {
    const site = new TestSite();
    for (const name of ['A', 'B', 'C']) site.addPanel(name);
    for (const [title, side, cableId] of orderedLinks) {
      site.addTermination(title, side, { panel: 'B', port: '1', cableId });
    }
    return getLabelText(
      site.inventory,
      getPortPath(site.inventory, site.getPortId('B-1'))!,
      'cableId',
    );
  });
  expect(labels).toEqual(['T-1', 'T-1']);
});
