import { zipSync } from 'fflate';
import { MAX_FILE_BYTE_COUNT } from '../../../src/store/csv/decodeFile';
import { TaskCancelledError } from '../../../src/store/model/task';
import { MAX_UNPACKED_MEGABYTES } from '../../../src/store/patchSchedule/workbook/repackWorkbook';
import { readWorkbook } from '../../../src/store/patchSchedule/workbook/readWorkbook';
import { createWorkbook, createWorkbookEntries, zipEntries } from '../../support/createWorkbook';
import { importScheduleBytes } from '../../support/scheduleImport';

const SHEET = {
  name: 'Ports',
  rows: [
    ['Panel', 'Port', 'Outlet'],
    ['A', 1, 'Desk'],
  ],
};
const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function createEditedWorkbook(editXml: (xml: string) => string) {
  const entries = createWorkbookEntries([SHEET]);
  return zipEntries({ ...entries, [SHEET_PATH]: editXml(entries[SHEET_PATH]!) });
}

test('reads numbers, formulas, dates, error values and merged cells', async () => {
  const date = new Date(Date.UTC(2027, 2, 6));
  const rows = [
    ['Panel', 'Port', 'Outlet', 'Cable ID', 'Tested'],
    ['A', 1, { formula: '1.1+0.11', value: 1.2100000000000002 }, 'C-1', date],
    ['', { formula: 'B2+1', value: 2 }, { formula: 'Other!A1', value: 'Hall' }],
    [],
    ['', date, 'Lab'],
    [{ error: '#REF!' }, 4, 'Attic'],
    ['', 5, 'Roof'],
  ];
  const result = await importScheduleBytes(
    createWorkbook(
      { name: 'Empty', rows: [] },
      { name: 'Cover', rows: [['Site survey']] },
      { name: 'Ports', rows, mergedRanges: ['A2:A5', 'D2:D3'] },
    ),
  );
  expect(result.traces).toEqual(['A-1 > 1.21', 'A-2 > Hall']);
  expect(result.terminations).toMatchObject([
    { cableId: 'C-1', comment: 'Tested: 2027-03-06' },
    { cableId: 'C-1' },
  ]);
  expect(result.skipped).toEqual(['5:dateCell', '6:formulaError', '7:formulaError']);
});

test('keeps the zeros and the text of a number format, and does not round', async () => {
  const row = [
    { format: '0.00', value: 1.1 },
    1.1,
    { format: '000', value: 7 },
    { format: '"D-"00', value: 3 },
    { format: '0.0\\ "ft"', value: 1.25 },
  ] as const;
  expect(await readWorkbook(createWorkbook({ name: 'A', rows: [row] }))).toHaveProperty(
    'sheets.0.rows.0.cells',
    ['1.10', '1.1', '007', 'D-03', '1.25 ft'],
  );
});

test("imports a sheet with a record column in the app's own format", async () => {
  const rows = [
    ['record', 'building'],
    ['building', 'HQ'],
  ];
  const { inventory } = await importScheduleBytes(createWorkbook(SHEET, { name: 'Export', rows }));
  expect(inventory.buildings.listValues()).toMatchObject([{ name: 'HQ' }]);
});

test('imports hidden rows', async () => {
  const workbook = createEditedWorkbook((xml) =>
    xml
      .replace('<row r="2"', '$& hidden="1"')
      .replace('</sheetData>', '$&<autoFilter ref="A1:C2"/>'),
  );
  expect(await importScheduleBytes(workbook)).toMatchObject({
    traces: ['A-1 > Desk'],
    skipped: [],
  });
});

test.each([
  [SHEET, 'A-1 > Desk'],
  [{ name: 'Cover', rows: [['Site survey']] }, 'A-1 > Hall'],
])(
  'suggests a hidden sheet only if no visible one has a header (%#)',
  async (sheet, expectedTrace) => {
    const rows = [
      ['Panel', 'Port', 'Outlet', 'Notes'],
      ['A', 1, 'Hall'],
    ];
    const workbook = createWorkbook({ name: 'Old', state: 'hidden', rows }, sheet);
    expect((await importScheduleBytes(workbook)).traces).toEqual([expectedTrace]);
  },
);

test('can be cancelled while it unpacks', async () => {
  const controller = new AbortController();
  const options = {
    signal: controller.signal,
    timeSliceMs: 0,
    onProgress: () => controller.abort(),
  };
  await expect(readWorkbook(createWorkbook(SHEET), options)).rejects.toThrow(TaskCancelledError);
});

test('reads a two-row header with merged cells', async () => {
  const rows = [
    ['Cable ID', 'A end', '', 'B end', ''],
    ['', 'Panel', 'Port', 'Panel', 'Port'],
    ['C1', 'P1', 1, 'P2', 2],
  ];
  const result = await importScheduleBytes(
    createWorkbook({ name: 'Links', rows, mergedRanges: ['A1:A2', 'B1:C1', 'D1:E1'] }),
  );
  expect(result).toMatchObject({
    traces: ['P1-1 > P2-2'],
    cables: [{ cableId: 'C1' }],
    skipped: [],
  });
});

test('reads a large sheet without starting a Worker', async () => {
  const workerSpy = jest.spyOn(jest.requireActual('worker_threads'), 'Worker');
  const rows = Array.from({ length: 20_000 }, (_row, index) => [
    index,
    Math.sin(index),
    Math.cos(index),
  ]);
  const workbook = createWorkbook({ name: 'Large', rows });
  expect(workbook.length).toBeGreaterThan(512 * 1024);
  expect(await readWorkbook(workbook)).toHaveProperty('sheets.0.rows.length', 20_000);
  expect(workerSpy).not.toHaveBeenCalled();
  workerSpy.mockRestore();
});

test.each([
  ['a truncated archive', () => createWorkbook(SHEET).slice(0, -40), 'damagedWorkbook'],
  [
    'an archive of other files',
    () => zipEntries({ 'word/document.xml': '<a/>' }),
    'damagedWorkbook',
  ],
  ['a truncated sheet', () => createEditedWorkbook((xml) => xml.slice(0, -60)), 'damagedWorkbook'],
  ['an encrypted workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'protectedWorkbook'],
  [
    'a workbook past the file size limit',
    () => zipSync({ 'xl/media/image1.png': new Uint8Array(MAX_FILE_BYTE_COUNT) }, { level: 0 }),
    'fileTooLarge',
  ],
  [
    'a workbook past the unpacked limit',
    () => zipSync({ [SHEET_PATH]: new Uint8Array(MAX_UNPACKED_MEGABYTES * 1024 * 1024 + 1) }),
    'workbookTooLarge',
  ],
  [
    'a value in the last cell of a sheet',
    () =>
      createEditedWorkbook((xml) =>
        xml.replace('</sheetData>', '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&'),
      ),
    'tooManyCells',
  ],
  [
    'an impossible row number',
    () => createEditedWorkbook((xml) => xml.replace('<row r="2">', '<row r="9e9">')),
    'tooManyCells',
  ],
  ['an empty workbook', () => createWorkbook({ name: 'Empty', rows: [] }), 'noDataRows'],
])('refuses %s', async (_name, createBytes, code) => {
  expect((await importScheduleBytes(createBytes())).errors).toEqual([`:${code}`]);
});

test('never reads other cells from a workbook with one damaged byte', async () => {
  const workbook = createWorkbook(SHEET);
  const expected = await readWorkbook(workbook);
  for (let index = 0; index < workbook.length; index++) {
    const result = await readWorkbook(
      workbook.map((byte, other) => (other === index ? byte ^ 4 : byte)),
    );
    if (!('error' in result)) expect({ index, ...result }).toEqual({ index, ...expected });
  }
});
