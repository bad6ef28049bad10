import { expect, test } from '@playwright/test';
import type { PrintOptions } from '../../src/components/print/document/renderDocument';
import { renderPortLabels } from '../../src/components/print/renderPortLabels';
import { renderRackReport } from '../../src/components/print/renderRackReport';
import { renderWorkList } from '../../src/components/print/renderWorkList';
import { saveRecord } from '../../src/store/commands/hierarchy';
import { DEFAULT_LABEL_OPTIONS, type LabelOptions } from '../../src/store/model/printOptions';
import { ROOT_ID } from '../../src/store/model/records';
import { runTask } from '../../src/store/model/task';
import { TestSite } from '../support/TestSite';
import { buildTopology } from '../support/topology';
import { removeWhitespace, measureDistance, printToPdf } from './support/pdfSteps';

const OPTIONS: PrintOptions = { language: 'en', paperSize: 'a4', lengthUnit: 'm', createdAt: 0 };
const TOLERANCE_MM = 0.2;

function renderReport(site: TestSite, options?: Partial<PrintOptions>) {
  return runTask(renderRackReport(site.inventory, ROOT_ID, { ...OPTIONS, ...options })).html;
}

function renderLabels(
  site: TestSite,
  labels?: Partial<LabelOptions>,
  paperSize = OPTIONS.paperSize,
) {
  const labelOptions = { ...DEFAULT_LABEL_OPTIONS, ...labels };
  return runTask(renderPortLabels(site.inventory, ROOT_ID, labelOptions, { ...OPTIONS, paperSize }))
    .html;
}

for (const [paperSize, pitchMm, groupSize, groupGapMm, stripPortCount] of [
  ['a4', 17.5, 6, 6, 12],
  ['letter', 17.5, 6, 6, 12],
  ['a4', 15.88, 8, 9.5, 16],
] as const) {
  test(`labels with a pitch of ${pitchMm} mm are true to size on ${paperSize}`, async ({
    page,
  }) => {
    const labels = { text: 'portTitle', pitchMm, groupSize, groupGapMm } as const;
    const [sheet] = await printToPdf(
      page,
      renderLabels(buildTopology('A-1=A-2'), labels, paperSize),
    );
    for (let index = 1; index < stripPortCount; index++) {
      const expected = index * pitchMm + Math.floor(index / groupSize) * groupGapMm;
      const distance = measureDistance(sheet!, 'A-1', `A-${index + 1}`);
      expect(Math.abs(distance - expected)).toBeLessThan(TOLERANCE_MM);
    }
    expect(measureDistance(sheet!, 'A-1', `A-${stripPortCount + 1}`)).toBeCloseTo(0, 1);
    expect(Math.abs(measureDistance(sheet!, '0', '100') - 100)).toBeLessThan(TOLERANCE_MM);
  });
}

test('every page of labels has the ruler', async ({ page }) => {
  const site = new TestSite();
  for (const name of 'ABC') site.addPanel(name, { portCount: 144 });
  for (const heightMm of [5, 9, 40]) {
    const pages = await printToPdf(page, renderLabels(site, { heightMm }));
    expect(pages.length).toBeGreaterThan(1);
    for (const { text } of pages) expect(text).toContain('0102030405060708090100');
  }
});

test('a document has a white background in dark mode', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setContent(renderReport(buildTopology('A-1=A-2')));
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});

test('markup in any text prints as typed, and no document makes a request', async ({ page }) => {
  const name = '<b>&"';
  const text = `</style></title><img src=x>&amp;{{count}}$t(common.add)`;
  const site = new TestSite();
  site.addPanel(name, { building: text, room: name, rack: name });
  const details = { cableId: name, cableType: name, colour: name, service: name };
  site.labelPort(`${name}-1`, name).addTermination(`${name}-1`, 'destination', { device: name });
  for (const status of ['installed', 'planned'] as const) {
    site.addPatchCable(`${name}-1`, undefined, { ...details, externalLabel: text, status });
  }
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  for (const html of [
    renderReport(site),
    renderLabels(site),
    runTask(renderWorkList(site.inventory, OPTIONS)).html,
  ]) {
    for (const pdfPage of await printToPdf(page, html)) {
      expect(pdfPage.text).toContain(name);
      expect(pdfPage.text).toContain(removeWhitespace(text));
    }
    await expect(page.locator('b, img, script, link')).toHaveCount(0);
    expect(html).not.toMatch(/url\(|@import|https?:/);
  }
  expect(requestedUrls).toEqual([]);
});

test('a table has both ends of each present circuit, and says why one is incomplete', async ({
  page,
}) => {
  const site = buildTopology('SW-5=A-1, A-1 d:B-1, B-1=C-1, C-1 d:Desk, A-2 d:B-2, A-3 d:Gone-7');
  site.addPatchCable('A-4', undefined, { externalLabel: 'Future', status: 'planned' });
  const [, tablePage] = await printToPdf(page, renderReport(site));
  const rows = page.locator('h2:text-is("A") ~ table tbody tr');
  await expect(rows.nth(0).getByRole('cell')).toHaveText(['1', 'SW-5', 'Desk', '', 'SW-5', '']);
  await expect(rows.nth(1)).toHaveText('2–B-2Open end');
  await expect(rows.nth(2)).toHaveText('3–Gone-7No matching port');
  await expect(rows.nth(3)).toHaveText('4––');
  expect(tablePage!.text).toContain('1SW-5Desk');
});

// Only ASCII markers are read from the PDF, since the machine may have no Japanese font.
for (const [language, paperSize, words, header] of [
  ['de', 'a4', 'Netzwerkdose Besprechungsraum Geschäftsführung Süd ', 'PortQuelleZiel'],
  ['ja', 'letter', '東京本社第二データセンター地下一階主配線盤室', 'ポート接続元接続先'],
] as const) {
  test(`long ${language} text splits no row, and every page has headers`, async ({ page }) => {
    const name = `PP ${words.repeat(3)}`.slice(0, 60).trim();
    const site = new TestSite();
    const { rack } = site.addPanel(name, {
      building: name,
      room: name,
      rack: name,
      portCount: 144,
    });
    site.applyCommand((builder) => saveRecord(builder, 'racks', { ...rack, heightRU: 60 }));
    for (let number = 1; number <= 144; number++) {
      const device = `first${number} ${words.repeat(number % 4)} last${number}.`;
      site.addTermination(`${name}-${number}`, 'destination', { device });
    }

    // Like WebKit, this style neither repeats a table's headers nor keeps a row whole.
    const style = '<style>thead { display: table-row-group } tr { break-inside: auto }</style>';
    const html = renderReport(site, { language, paperSize }) + style;
    const [elevationPage, ...tablePages] = await printToPdf(page, html);
    expect(elevationPage!.runs.map(({ text }) => text)).toEqual(
      expect.arrayContaining(['1', '60']),
    );
    await expect(page.locator('h2 ~ table thead')).toContainText(tablePages.map(() => header));
    for (const { text, runs, widthMm } of tablePages) {
      // The page number is drawn first, and then comes the title of a table.
      expect(text).toMatch(/^[\d/]*PP/);
      expect(text.match(/(?<=first)\d+/g)).toEqual(text.match(/(?<=last)\d+/g));
      expect(Math.max(...runs.map(({ rightMm }) => rightMm))).toBeLessThan(widthMm - 12);
    }
    expect(tablePages.flatMap(({ text }) => text.match(/first\d+/g))).toHaveLength(144);
  });
}
