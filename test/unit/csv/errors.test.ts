import { i18n } from '../../../src/components/i18n/i18n';
import { formatLineError } from '../../../src/components/import/formatLineError';
import type { ImportCells } from '../../../src/store/csv/importSource';
import {
  createCsv,
  createPanelRow,
  createPatchRow,
  createTerminationRow,
  CsvSite,
  PANEL_ROWS,
  RACK_ROWS,
} from '../../support/CsvSite';

const listTextErrors = (text: string) => new CsvSite().listImportErrors(text);
const listRowErrors = (...rows: ImportCells[]) => listTextErrors(createCsv(...rows));

describe('errors of the file', () => {
  test.each(['', '\ufeff', ' \n\n,,\n', 'record,building\n', 'record,building\n,\n'])(
    '%j has no data rows',
    (text) => {
      expect(listTextErrors(text)).toEqual(['No data rows']);
      expect(new CsvSite().planImport(text, { mode: 'replace' }).plan).toBeUndefined();
    },
  );

  test.each([
    ['panel,port\nA,1', /^No header row/],
    ['record,building\nbuilding,HQ\nbuilding,hq', /^Line 3: An earlier row .* \(see line 2\)$/],
    ['record,building,colour,Color\nbuilding,HQ', /^Line 1: colour: This column appears more/],
    ['record,building\nbuilding,Smith, Jones', /^Line 2: "Jones": This cell is past the last/],
    ['record,building\nbuilding,"HQ\nbuilding,Lab', /^Line 2: ""HQ": The opening quotation/],
  ])('rejects %j', (text, expected) => {
    expect(listTextErrors(text)).toEqual([expect.stringMatching(expected)]);
  });

  test('counts title rows and line breaks in cells as lines', () => {
    expect(listTextErrors('sep=,\nrecord,building,notes\nbuilding,HQ,"a\nb"\n\nbuilding,')).toEqual(
      ['Line 6: building: A value is required'],
    );
  });
});

describe('errors of one row', () => {
  test.each([
    createTerminationRow('A-30'),
    createPatchRow('A-30', 'A-1'),
    createPatchRow('A-1', 'A-30'),
  ])('reports a port past the port count of a $record row', (row) => {
    const [building, room, rack] = RACK_ROWS;
    expect(listRowErrors(building!, room!, rack!, row, createPanelRow('A', 1))).toEqual([
      'Line 5: port 30 exceeds panel port count (24)',
    ]);
  });

  test.each<[ImportCells, string]>([
    [
      { record: 'shelf' },
      'record "shelf": Unknown value. Use one of: building, room, rack, panel, termination, patch',
    ],
    [{ record: '' }, 'record: A value is required'],
    [{ panel: '' }, 'panel: A value is required'],
    [{ room: '' }, 'room: A value is required'],
    [{ type: '' }, 'type: A value is required'],
    [{ portCount: '' }, 'portCount: A value is required'],
    [{ ruPosition: '' }, 'ruPosition: A value is required'],
    [{ ruSize: '' }, 'ruSize: A value is required'],
    [{ rack: 'R9' }, 'rack "R9": Not found. Check the name, or add a row for it.'],
    [{ type: 'coax' }, 'type "coax": Unknown value. Use one of: copper, fibre'],
    [
      { role: 'ups', portCount: '0' },
      'role "ups": Unknown value. Use one of: patchPanel, equipment',
    ],
    [{ portCount: '145' }, 'portCount "145": Use a whole number from 1 to 144'],
    [{ portCount: '1e1' }, 'portCount "1e1": Use a whole number from 1 to 144'],
    [{ ruSize: '1.5' }, 'ruSize "1.5": Use a whole number from 1 to 10'],
    [{ ruPosition: '43' }, 'ruPosition "43": Extends past the top of the rack (42 RU)'],
    [{ ruPosition: '40', ruSize: '2' }, 'Overlaps B at RU 41–41 (see line 6)'],
    [{ panel: 'a' }, 'An earlier row describes the same record (see line 5)'],
    [{ panel: 'C\nD' }, 'panel "C D": Use a single line'],
    [{ panel: 'x'.repeat(70) }, `panel "${'x'.repeat(64)}…": Use at most 60 characters`],
    [{ notes: 'a\0b' }, 'notes "a b": Contains a character that cannot be stored'],
    [
      { portCount: '2', portLabels: 'a|b|c' },
      'portLabels "a|b|c": port 3 exceeds panel port count (2)',
    ],
    [{ portLabels: 'a\nb' }, 'portLabels "a b": Use a single line'],
    [
      { portLabels: `a|${'x'.repeat(61)}` },
      `portLabels "${'x'.repeat(61)}": Use at most 60 characters`,
    ],
    [{ createdAt: 'today' }, 'createdAt "today": Use a date such as 2027-01-31 10:00'],
  ])('reports a panel row with %j', (cells, expected) => {
    expect(listRowErrors(...PANEL_ROWS, createPanelRow('C', 1, cells))).toEqual([
      `Line 7: ${expected}`,
    ]);
  });

  test.each<[ImportCells, string]>([
    [createPatchRow('A-2'), 'A patch cable needs a far-end port or an external label'],
    [
      createPatchRow('A-2', 'B-2', { externalLabel: 'ISP' }),
      'A patch cable ends at a port or at an external label, not both',
    ],
    [createPatchRow('A-2', 'A-2'), 'A port cannot be patched to itself'],
    [createPatchRow('A-2', 'B-1'), 'B-1 already has a patch cable (see line 7)'],
    [createPatchRow('A-1', 'B-2'), 'A-1 already has a patch cable (see line 7)'],
    [createPatchRow('A-1', 'B-1'), 'An earlier row describes the same record (see line 7)'],
    [
      createPatchRow('B-1', 'A-1', { colour: 'red' }),
      'An earlier row describes the same record (see line 7)',
    ],
    [createPatchRow('A-2', 'Z-1'), 'toPanel "Z": Not found. Check the name, or add a row for it.'],
    [createPatchRow('A-2', 'B-'), 'toPort: A value is required'],
    [createPatchRow('A-2', '-2'), 'toPanel: A value is required'],
    [
      createPatchRow('A-2', 'B-2', { room: 'Lab' }),
      'room "Lab": Not found. Check the name, or add a row for it.',
    ],
    [
      createPatchRow('A-0', 'B-2'),
      'port "0": Use a port number from 1, or the label of one of the panel’s ports',
    ],
    [
      createPatchRow('A-2', 'B-2', { lengthM: '301' }),
      'lengthM "301": Use a length from 0.1 to 300 m',
    ],
    [
      createPatchRow('A-2', 'B-2', { lengthM: '50 cm' }),
      'lengthM "50 cm": Use a length from 0.1 to 300 m',
    ],
    [
      createPatchRow('A-1', 'B-2', { status: 'plan' }),
      'status "plan": Unknown value. Use one of: installed, plannedRemoval, planned',
    ],
    [createTerminationRow('A-1', { side: '' }), 'side: A value is required'],
    [
      createTerminationRow('A-1', { toRack: 'a\0' }),
      'toRack "a ": Contains a character that cannot be stored',
    ],
  ])('reports link row %#', (row, expected) => {
    expect(listRowErrors(...PANEL_ROWS, createPatchRow('A-1', 'B-1'), row)).toEqual([
      `Line 8: ${expected}`,
    ]);
  });

  test('reports a second termination on one side, and a second plan on one port', () => {
    const status = 'planned';
    const terminations = [createTerminationRow('A-1'), createTerminationRow('a-01')];
    const plans = [
      createPatchRow('A-1', 'B-1', { status }),
      createPatchRow('A-2', 'B-1', { status }),
    ];
    expect(listRowErrors(...PANEL_ROWS, ...terminations, ...plans)).toEqual([
      'Line 8: An earlier row describes the same record (see line 7)',
      'Line 10: B-1 is already reserved by a planned cable (see line 9)',
    ]);
  });

  test('does not guess among ports that share a label', () => {
    const panelRow = createPanelRow('A', 1, { portLabels: 'spare|spare' });
    expect(listRowErrors(...RACK_ROWS, panelRow, createTerminationRow('A-spare'))).toEqual([
      'Line 6: port "spare": Several ports have this label. Use the port number.',
    ]);
  });

  test('translates an error and keeps the column and value', () => {
    const { errors } = new CsvSite().planImport(
      createCsv(...RACK_ROWS, createPanelRow('A', 1, { type: 'Kupfer' })),
    );
    expect(formatLineError(i18n.getFixedT('de'), errors[0]!)).toBe(
      'Zeile 5: type „Kupfer“: Unbekannter Wert. Möglich sind: copper, fibre',
    );
  });
});

describe('several errors', () => {
  const VALID_ROWS = [
    ...PANEL_ROWS,
    createTerminationRow('A-1'),
    createPatchRow('A-1', 'B-1'),
    createPatchRow('B-2', 'A-2'),
  ];

  test('lists independent errors in line order, with the counts of the file', () => {
    const { errors, fileCounts, plan } = new CsvSite().planImport(
      createCsv(
        createPatchRow('Z-1', 'A-3', { lengthM: '0' }),
        createPanelRow('C', 42, { type: 'coax' }),
        ...VALID_ROWS,
        { record: 'rack', building: 'HQ', room: 'Lab', rack: 'R2', heightRU: '61' },
      ),
    );
    expect(errors.map(({ line, column }) => [line, column])).toEqual([
      [2, 'panel'],
      [2, 'lengthM'],
      [3, 'type'],
      [7, undefined],
      [12, 'room'],
      [12, 'heightRU'],
    ]);
    expect(fileCounts).toEqual({
      buildings: 1,
      rooms: 1,
      racks: 2,
      panels: 3,
      ports: 72,
      terminations: 1,
      patchCables: 3,
    });
    expect(plan).toBeUndefined();
  });

  test.each<[number, ImportCells]>([
    [2, { record: 'site' }],
    [2, { building: '' }],
    [3, { building: 'QH' }],
    [4, { room: 'Rom' }],
    [4, { room: '' }],
    [4, { heightRU: 'tall' }],
    [5, { record: 'panle' }],
    [5, { panel: '' }],
    [5, { portCount: 'many' }],
    [5, { ruPosition: '0' }],
  ])('reports only the parent on line %d with %j', (line, cells) => {
    const rows = VALID_ROWS.map((row, index) => (index === line - 2 ? { ...row, ...cells } : row));
    expect(new CsvSite().planImport(createCsv(...rows)).errors).toMatchObject([{ line }]);
  });

  test('reports a missing room on its rack alone', () => {
    const rows = VALID_ROWS.filter(({ record }) => record !== 'room');
    expect(listRowErrors(...rows)).toEqual([
      expect.stringMatching(/^Line 3: room "Room": Not found/),
    ]);
  });

  test('still reports the own errors of a row below an invalid parent', () => {
    const rows = [
      createPanelRow('A', 1, { rack: 'R9' }),
      createTerminationRow('A-1', { side: 'rear' }),
    ];
    expect(new CsvSite().planImport(createCsv(...RACK_ROWS, ...rows)).errors).toMatchObject([
      { line: 5, column: 'rack' },
      { line: 6, column: 'side' },
    ]);
  });
});
