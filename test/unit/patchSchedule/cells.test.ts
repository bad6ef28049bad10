import { i18n } from '../../../src/components/i18n/i18n';
import { LANGUAGES } from '../../../src/components/i18n/languages';
import { PRESET_COLOURS } from '../../../src/store/model/cableColours';
import { parseColour } from '../../../src/store/patchSchedule/cells/parseColour';
import { parseHeading } from '../../../src/store/patchSchedule/cells/parseHeading';
import { importScheduleText } from '../../support/scheduleImport';

test.each([
  '7',
  '07',
  '7.0',
  "'07",
  '７',
  'Port 07',
  'port7',
  'P7',
  '#7',
  'PP-07',
  'B07',
  'PP-B/07',
  '1A-B07',
  'Puerto 7',
  'ポート7',
  '7番',
])('reads %s as port 7 of the row’s panel', (port) => {
  const { traces, inventory } = importScheduleText(
    `Panel;Port;Outlet\nPP-B;1;First\nPP-B;${port};Desk`,
  );
  expect(traces).toEqual(['PP-B-1 > First', 'PP-B-7 > Desk']);
  expect(inventory.ports.listValues().filter(({ label }) => label)).toEqual([]);
});

test.each([
  ['7', 'Panel-7'],
  ['Port 07', 'Panel-7'],
  ['PP-07', 'PP-7'],
  ['A12', 'A-12'],
  ['a 12', 'a-12'],
  ['E12', 'E-12'],
  ['1A-B07', '1A-B-7'],
  ['PP1-12', 'PP1-12'],
  ['Panel 2 Port 3', 'Panel 2-3'],
  ['2.07', '2-7'],
])('reads %s without a panel column as %s', (port, title) =>
  expect(importScheduleText(`Patch port;Outlet\n${port};Desk`).traces).toEqual([`${title} > Desk`]),
);

test('reads P as a panel among other lettered panels', () => {
  expect(importScheduleText('Patch port;Outlet\nO1;a\nP1;b').traces).toEqual([
    'O-1 > a',
    'P-1 > b',
  ]);
});

test.each([
  '3–5, 8',
  '3-5,8',
  '03 - 05 & 08',
  '3 to 5 and 8',
  '3 bis 5 und 8',
  'PP-03 to PP-05, PP-08',
  'PP-03-PP-05, 8',
  'Ports 3-5, 8',
  '3~5、8',
  '3..5+8',
])('pairs the ports %s with a list of switch ports', (ports) => {
  const { traces } = importScheduleText(`Panel;Port;Switch;Switch port\nPP;${ports};SW;Gi0/1-3, 9`);
  expect(traces).toEqual([
    'SW Gi0/1 > PP-3',
    'SW Gi0/2 > PP-4',
    'SW Gi0/3 > PP-5',
    'SW Gi0/9 > PP-8',
  ]);
});

test.each([
  ['3-5;1-2', 'rangeMismatch'],
  ['3;1-2', 'rangeMismatch'],
  ['3-4;7', 'rangeMismatch'],
  ['6–3;5', 'unreadablePort'],
  ['6-3;5', 'unknownPort'],
  ['3-9999;5', 'unknownPort'],
  ['7?;5', 'unreadablePort'],
  ['7 or 8;5', 'unreadablePort'],
  ['7.5;5', 'unknownPort'],
  ['7/8;5', 'rangeMismatch'],
  ['-3;5', 'unreadablePort'],
  ['seven;5', 'unreadablePort'],
  ['7;5 or 6', 'unreadablePort'],
  ['7;broken', 'unreadablePort'],
  ['7;9-5', 'unknownPort'],
  ['0;5', 'unknownPort'],
  ['200;5', 'portOutOfRange'],
  [';5', 'missingPort'],
  ['B07;5', 'panelMismatch'],
  ['3-Jun;5', 'dateCell'],
  ['Jan-02;5', 'dateCell'],
  ['7;01.02.2027', 'dateCell'],
  ['7;#REF!', 'formulaError'],
  ['1;5', 'portAlreadyPatched'],
  ['7;21', 'portAlreadyPatched'],
])('lists the row with the ports %s as %s, and imports the others', (ports, code) => {
  const result = importScheduleText(
    `Panel;Port;Switch port;Switch\nA;1;21;SW\nA;2;22;SW\nA;9;23;SW\nA;${ports};SW`,
  );
  expect(result).toMatchObject({
    skipped: [`5:${code}`],
    traces: ['SW-21 > A-1', 'SW-22 > A-2', 'SW-23 > A-9'],
  });
  expect(result.panels.map(({ portCount }) => portCount)).toEqual([24, 24]);
});

test.each(['—', '-', 'n/a', 'N.A.', '(empty)', 'frei', 'Spare', 'libre', '空闲', '未使用'])(
  'reads %s as an empty cell',
  (marker) => {
    const result = importScheduleText(
      `Panel;Port;Outlet;Switch;Switch port\nA;1;D;SW;1\nX;2;${marker};${marker};${marker}`,
    );
    expect(result).toMatchObject({
      skipped: [],
      traces: ['SW-1 > A-1 > D'],
      panels: [{ name: 'A' }, { name: 'X' }, { name: 'SW' }],
    });
  },
);

test.each([
  ['Length', '2,5', 2.5],
  ['Length', '50cm', 0.5],
  ['Length', '1.5E+01', 15],
  ['Length (ft)', '10', 3.048],
  ['Length [ft]', '2 m', 2],
  ['Länge in cm', '150', 1.5],
  ['length_ft', '5', 1.524],
  ['Length', "3'", 0.9144],
  ['Length', '6 in', 0.1524],
  ['长度（米）', '３', 3],
])('reads %s %s as %d m', (header, length, lengthM) => {
  expect(
    importScheduleText(`Panel;Port;Switch port;${header}\nA;1;Gi0/1;${length}`).cables,
  ).toMatchObject([{ lengthM }]);
});

test('reads a length without a unit in the unit of the settings, and keeps other text', () => {
  const { cables } = importScheduleText(
    'Panel;Port;Switch port;Length\nA;1;Gi0/1;10\nA;2;Gi0/2;short',
    undefined,
    { lengthUnit: 'ft' },
  );
  expect(cables).toMatchObject([{ lengthM: 3.048 }, { comment: 'Length: short' }]);
});

test.each(LANGUAGES)('reads each colour as the app names it in %s', (lng) => {
  expect(
    PRESET_COLOURS.map((colour) => parseColour(i18n.t(`common.colours.${colour}`, { lng }))),
  ).toEqual(PRESET_COLOURS);
});

test.each(
  Object.entries({
    '2196f3': 'blue',
    '#F44336': 'red',
    aa1409: 'red',
    e91e63: 'pink',
    '9c27b0': 'violet',
    '00ffff': 'aqua',
    '4caf50': 'green',
    ffeb3b: 'yellow',
    ff9800: 'orange',
    '795548': 'brown',
    '607d8b': 'grey',
    '111111': 'black',
    '#fff': 'white',
    'blue/white': 'blue/white',
  }),
)('reads the colour %s as %s', (text, colour) => expect(parseColour(text)).toBe(colour));

test.each([
  [['Patch Panel Schedule'], {}],
  [['Revision C'], {}],
  [['Patch panel 2026'], {}],
  [['Rack 42U'], {}],
  [['Schrank V1 / Patchfeld 2'], { rack: 'V1', panel: 'Patchfeld 2' }],
  [['PP-B (24 ports)'], { panel: 'PP-B' }],
  [['配线架A'], { panel: '配线架A' }],
  [['Building', 'Old Mill', 'Room:', 'Basement'], { building: 'Old Mill', room: 'Basement' }],
])('reads the heading %j', (cells, names) => expect(parseHeading(cells)).toEqual(names));
