import {
  createCsv,
  createPanelRow,
  createPatchRow,
  createTerminationRow,
  CsvSite,
  PANEL_ROWS,
  RACK_ROWS,
  readSource,
} from '../../support/CsvSite';

const CLEAN_TEXT = createCsv(
  ...RACK_ROWS,
  createPanelRow('A', 10, { type: 'fibre', role: 'patchPanel' }),
  createPanelRow('Büro', 11, { portLabels: 'A01|A02||A04', updatedAt: '2027-01-07T09:00:00.000Z' }),
  createTerminationRow('A-7', { toPanel: 'Far', toPort: '7', device: 'Desk 12' }),
  createPatchRow('A-7', 'Büro-4', { lengthM: '2.5', colour: 'grey', status: 'plannedRemoval' }),
);
const [HEADER = '', ...DATA_LINES] = CLEAN_TEXT.trimEnd().split('\n');

const mapLines = (mapLine: (line: string) => string) =>
  [HEADER, ...DATA_LINES].map(mapLine).join('\n');
const replaceText = (search: string, replacement: string) =>
  CLEAN_TEXT.replaceAll(search, replacement);

test.each(
  Object.entries({
    'a BOM': `\ufeff${CLEAN_TEXT}`,
    CRLF: replaceText('\n', '\r\n'),
    CR: replaceText('\n', '\r'),
    'no final line end': CLEAN_TEXT.trimEnd(),
    'semicolons and a decimal comma': replaceText(',', ';').replace('2.5', '2,5'),
    tabs: replaceText(',', '\t'),
    'a sep= line': `sep=;\n${replaceText(',', ';')}`,
    'title rows': `Patch record, January\n"HQ" survey\nrecord\n\n${replaceText(',', ';')}`,
    'an unclosed quote in a title': `"Site A patching\n${CLEAN_TEXT}`,
    'an unclosed quote in a title above a quoted cell': `\ufeff"Site A\r\n${replaceText('Desk 12', '"Desk 12"')}`,
    'unclosed quotes in two titles': `"Site A\nSurvey,"January\n${replaceText('record', '"record"')}`,
    'a repeated header': CLEAN_TEXT.replace('\npatch,', `\n\ufeff${HEADER}\npatch,`),
    'empty rows': replaceText('\n', '\n\n,,,\n \n'),
    'empty leading and trailing columns': mapLines((line) => `,,${line},,`),
    'short rows': mapLines((line) => line.replace(/,+$/, '')),
    'reversed rows': [HEADER, ...[...DATA_LINES].reverse()].join('\n'),
    'reversed columns': mapLines((line) => line.split(',').reverse().join(',')),
    'quotes around every cell': mapLines((line) => `"${line.replaceAll(',', '","')}"`),
    'spaces around cells': mapLines((line) => ` ${line.replaceAll(',', '\u00a0, ')} `),
    'spaces around port labels': replaceText('|', ' | '),
    'trailing empty port labels': replaceText('A04', `A04${'|'.repeat(30)}`),
    'upper-case headers': replaceText(HEADER, HEADER.toUpperCase()),
    'spaces in headers': replaceText(HEADER, HEADER.replace(/[A-Z]+/g, ' $&')),
    'underscores in headers': replaceText(HEADER, HEADER.replace(/[A-Z]+/g, '_$&')),
    'upper-case values': CLEAN_TEXT.replace(
      /^\w+|fibre|patchPanel|destination|plannedRemoval|grey/gm,
      (text) => text.toUpperCase(),
    ),
    'spaces in values': replaceText('patchPanel', 'Patch panel'),
    'another case in path references': replaceText(
      'patch,HQ,Room,R1,A',
      'patch,hq,ROOM,ｒ１,a',
    ).replace('Büro,4', 'BÜRO,4'),
    'American spelling': replaceText('fibre', 'fiber')
      .replace('colour', 'color')
      .replace('grey', 'gray'),
    'leading zeros': replaceText(',7,', ',07,'),
    'whole numbers as decimals': CLEAN_TEXT.replace(/,(\d+)(?=,)/g, ',$1.0'),
    'full-width digits': replaceText(',7,', ',７,').replace('2.5', '２．５'),
    'a quoted decimal comma': replaceText('2.5', '"2,5"'),
    'an exponent': replaceText('2.5', '2.50E+00'),
    'a length with its unit': replaceText('2.5', '2.5 m'),
    'a port label for a port number': replaceText('Büro,4', 'Büro,a04'),
    'a timestamp without an offset': replaceText('T09:00:00.000Z', ' 09:00'),
  }),
)('a file with %s gives the result of a clean file', (_name, text) => {
  expect(text).not.toBe(CLEAN_TEXT);
  expect(new CsvSite().importText(text).exportText()).toBe(
    new CsvSite().importText(CLEAN_TEXT).exportText(),
  );
});

test('applies the defaults of optional columns', () => {
  const site = new CsvSite().importRows(...PANEL_ROWS, createPatchRow('A-1', 'B-1'));
  const timestamp = '2027-01-07T10:00:00.000Z';
  expect(site.exportRows('rack')).toMatchObject([
    { heightRU: '42', createdAt: timestamp, updatedAt: timestamp },
  ]);
  expect(site.exportRows('panel')[0]).toMatchObject({ role: 'patchPanel' });
  expect(site.exportRows('patch')).toMatchObject([
    { status: 'installed', toBuilding: 'HQ', toRoom: 'Room', toRack: 'R1' },
  ]);
});

test('keeps the far-end text of a termination that matches no record', () => {
  const row = createTerminationRow('A-1', { toRack: 'Carrier', toPanel: 'ODF', toPort: "'07" });
  const { terminations } = new CsvSite().importRows(...PANEL_ROWS, row).inventory;
  expect(terminations.listValues()).toMatchObject([{ rack: 'Carrier', panel: 'ODF', port: '07' }]);
});

test('names unknown columns and unused cells without rejecting the file', () => {
  const text =
    'record,VLAN,building,room,,colour,\nbuilding,10,HQ,,x,red,\nbuilding,,Lab,Dock,,red,';
  const { plan, unusedCells } = new CsvSite().planImport(text);
  expect(plan).toBeDefined();
  expect(readSource(text).unknownColumns).toEqual(['VLAN', '#5']);
  expect(unusedCells).toEqual([
    { recordType: 'building', column: 'colour', firstLine: 2, cellCount: 2 },
    { recordType: 'building', column: 'room', firstLine: 3, cellCount: 1 },
  ]);
});

test('takes the delimiter from the header, not from a header-like line in a note', () => {
  const site = new CsvSite().importText(
    'Title\nrecord;building;notes\nbuilding;HQ;"a\nrecord,room\nb"',
  );
  expect(site.exportRows('building')).toMatchObject([{ notes: 'a\nrecord,room\nb' }]);
});
