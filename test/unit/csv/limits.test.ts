import { readPickedFile } from '../../../src/components/import/readPickedFile';
import { MAX_FILE_BYTE_COUNT } from '../../../src/store/csv/decodeFile';
import { createCsv, createPanelRow, CsvSite, RACK_ROWS } from '../../support/CsvSite';

const HEADER = 'record,building\n';

test.each([
  ['"', 'unclosedQuote'],
  ['x', 'rowTooLong'],
  [',', 'rowTooLong'],
  ['"\n",', 'unclosedQuote'],
  ['\n', 'tooManyRows'],
  ['x\n', 'tooManyRows'],
])('refuses 20 MB of %j with one error', (pattern, code) => {
  const text = `${HEADER}"\n",`.padEnd(MAX_FILE_BYTE_COUNT, pattern);
  expect(new CsvSite().planImport(text).errors).toMatchObject([{ error: { code } }]);
});

test('lists 100,000 errors in line order', () => {
  const { errors } = new CsvSite().planImport(HEADER + 'shelf,HQ\nbuilding,\n'.repeat(50_000));
  expect(errors).toHaveLength(100_000);
  expect(errors.every(({ line }, index) => line === index + 2)).toBe(true);
});

test('refuses millions of ports at the panel that passes the limit', () => {
  const panelRows = Array.from({ length: 20_000 }, (_, index) =>
    createPanelRow(`P${index}`, 1, { portCount: '144' }),
  );
  expect(new CsvSite().listImportErrors(createCsv(...RACK_ROWS, ...panelRows))).toEqual([
    `Line ${4 + Math.ceil(500_000 / 144)}: Patchline holds at most 500,000 ports`,
  ]);
});

test('refuses a file over 20 MB without reading it', async () => {
  const readBytes = jest.fn(async () => new Uint8Array());
  const source = await readPickedFile({
    name: 'large.csv',
    size: MAX_FILE_BYTE_COUNT + 1,
    readBytes,
  });
  expect(source).toMatchObject({ errors: [{ error: { code: 'fileTooLarge' } }] });
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses a file over 20 MB whose provider reported no size', async () => {
  const readBytes = async () => new Uint8Array(MAX_FILE_BYTE_COUNT + 1);
  const source = await readPickedFile({ name: 'large.csv', size: 0, readBytes });
  expect(source).toMatchObject({ errors: [{ error: { code: 'fileTooLarge' } }] });
});

test('reports a file that cannot be read', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const readBytes = () => Promise.reject(new Error('The provider is offline'));
  const source = await readPickedFile({ name: 'cloud.csv', size: 10, readBytes });
  expect(source).toMatchObject({ errors: [{ error: { code: 'unreadableFile' } }] });
});
