import { i18n } from '../../../src/components/i18n/i18n';
import { formatRejection } from '../../../src/components/schedule/formatRejection';
import { readWorkbook } from '../../../src/store/patchSchedule/workbook/readWorkbook';
import { createWorkbook, type WorkbookCell } from '../../support/createWorkbook';
import { importScheduleBytes } from '../../support/scheduleImport';

const HEADER = ['Panel', 'Port', 'Outlet', 'Switch', 'Switch port', 'Colour', 'Notes'];

const strikeOut = <Value>(value: Value) => ({ struck: value });
const importRows = (rows: WorkbookCell[][], mergedRanges?: string[]) =>
  importScheduleBytes(createWorkbook({ name: 'Ports', rows, mergedRanges }));

test('skips a struck row, whose names are still filled down and whose ports are free', async () => {
  const { traces, schedulePlan } = await importRows([
    HEADER,
    ['A', 1, 'Old desk', 'SW1', 1].map(strikeOut),
    ['', 1, 'Desk', '', 1],
  ]);
  expect(traces).toEqual(['SW1-1 > A-1 > Desk']);
  expect(schedulePlan.skippedRows.map((row) => formatRejection(i18n.t, row))).toEqual([
    'Line 2: Port "1": Struck through in the workbook',
  ]);
});

test('skips a row with one struck end, and omits struck details', async () => {
  const result = await importRows([
    HEADER,
    ['A', 1, 'Desk', 'SW1', strikeOut(1)],
    ['A', 2, strikeOut('Hall')],
    ['A', 3, 'Lab', 'SW1', 3, strikeOut('blue'), strikeOut('loose')],
    ['A', 4, strikeOut('spare'), 'SW1', 4],
  ]);
  expect(result.skipped).toEqual(['2:struckThrough', '3:struckThrough']);
  expect(result.traces).toEqual(['SW1-3 > A-3 > Lab', 'SW1-4 > A-4']);
  expect([result.cables[0]?.colour, result.terminations[0]?.comment]).toEqual([
    undefined,
    undefined,
  ]);
});

test.each([
  [{ runs: [strikeOut('Gi0/7'), ' Gi0/9'] }, 'Gi0/9'],
  [{ runs: [strikeOut('Gi0/7'), '\nGi0/9'], isInline: true }, 'Gi0/9'],
  [{ struck: 'Gi0/7', runs: [' → Gi0/9'] }, 'Gi0/9'],
  [{ runs: ['Gi0/', strikeOut('7'), ' → 9'] }, 'Gi0/9'],
  [{ runs: ['Gi0/9 (', strikeOut('Gi0/7'), ')'] }, 'Gi0/9'],
  [{ runs: ['Desk ', strikeOut('1'), strikeOut('2'), ' 14'] }, 'Desk 14'],
  [{ runs: ['1', strikeOut(',2'), ',3'] }, '1,3'],
  [{ runs: ['1', strikeOut(' 2'), ' 3'] }, '1 3'],
  [{ runs: ['Desk', strikeOut(' '), '14'] }, 'Desk 14'],
])('reads the rich text %j as %s', async (cell, expectedText) => {
  const result = await readWorkbook(createWorkbook({ name: 'A', rows: [[cell]] }));
  expect(result).toHaveProperty('sheets.0.rows.0.cells', [expectedText]);
});

test('imports the replacement of a struck value, but not a remark on it', async () => {
  const result = await importRows([
    HEADER,
    ['A', 1, { runs: [strikeOut('Desk 1'), ' Lobby'] }],
    ['A', 2, { runs: [strikeOut('Desk 2'), ' removed 2026'] }],
    ['A', 3, { runs: [strikeOut('Desk 3'), ' (wall demolished)'] }],
  ]);
  expect(result).toMatchObject({
    traces: ['A-1 > Lobby'],
    skipped: ['3:struckThrough', '4:struckThrough'],
  });
});

test.each([
  ['filled down', []],
  ['merged', ['A2:A3']],
])('skips the rows of a struck panel name that is %s', async (_name, mergedRanges) => {
  const rows = [HEADER, [strikeOut('A'), 1, 'a'], ['', 2, 'b'], ['B', 1, 'c'], ['', 2, 'd']];
  expect(await importRows(rows, mergedRanges)).toMatchObject({
    traces: ['B-1 > c', 'B-2 > d'],
    skipped: ['2:struckThrough', '3:struckThrough'],
    panels: [{ name: 'B' }],
  });
});

test('skips the section below a struck heading', async () => {
  const rows = [
    ['Port', 'Outlet'],
    ['Panel A'],
    [1, 'a'],
    [strikeOut('Panel B')],
    [1, 'b'],
    ['Panel C'],
    [1, 'c'],
  ];
  expect(await importRows(rows)).toMatchObject({
    traces: ['Panel A-1 > a', 'Panel C-1 > c'],
    skipped: ['5:struckThrough'],
  });
});

test('imports the block beside a struck block', async () => {
  const result = await importRows([
    ['', 'Port', 'Outlet', 'Port', 'Outlet'],
    ['', 1, 'a', strikeOut(13), strikeOut('c')],
    ['', strikeOut(2), strikeOut('b'), 14, 'd'],
  ]);
  expect(result).toMatchObject({
    traces: ['Panel-1 > a', 'Panel-14 > d'],
    skipped: ['2:struckThrough', '3:struckThrough'],
  });
});

test('refuses a schedule whose rows are all struck', async () => {
  const result = await importRows([HEADER, ['A', 1, 'a'].map(strikeOut)]);
  expect(result).toMatchObject({ errors: [':noUsableRow'], skipped: ['2:struckThrough'] });
});

test("reports a struck row in the app's own format as an error", async () => {
  const result = await importRows([['record', 'building'], ['building', 'HQ'].map(strikeOut)]);
  expect(result.errors).toEqual(['2:struckThrough']);
});
