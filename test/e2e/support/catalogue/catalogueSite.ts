/** The longest allowed name, with nowhere to break a line. */
export const LONG_NAME = 'Netzwerkverteiler'.repeat(4).slice(0, 60);
export const LONG_PANEL_NAME = 'Spleissverteilerfeld'.repeat(3);

type Row = Record<string, string | number>;

const RACK = { building: 'HQ', room: 'IDF 2', rack: 'R1' };
const LONG_RACK = { building: LONG_NAME, room: LONG_NAME, rack: LONG_NAME };
const LONG_FAR_END = {
  toBuilding: LONG_NAME,
  toRoom: LONG_NAME,
  toRack: LONG_NAME,
  toPanel: LONG_PANEL_NAME,
};
const CABLE = { cableType: 'Cat6A', lengthM: 0.5, colour: 'blue', service: 'VoIP' };

function createPanelRow(panel: string, ruPosition: number, fields: Row = {}): Row {
  const shape = { type: 'copper', portCount: 24, ruSize: 1 };
  return { record: 'panel', ...RACK, panel, ruPosition, ...shape, ...fields };
}

function createTerminationRow(panel: string, port: number, fields: Row): Row {
  return { record: 'termination', ...RACK, panel, port, side: 'destination', ...fields };
}

function createPatchRow(port: number, fields: Row = {}): Row {
  const farEnd = { toPanel: 'SW-1', toPort: port };
  return { record: 'patch', ...RACK, panel: 'PP-A', port, ...farEnd, ...CABLE, ...fields };
}

const HIERARCHY_ROWS: Row[] = [
  ...[RACK, LONG_RACK].flatMap(({ building, room, rack }): Row[] => [
    { record: 'building', building },
    { record: 'room', building, room },
    { record: 'rack', building, room, rack, heightRU: 12 },
  ]),
  { record: 'rack', ...RACK, rack: 'R2', heightRU: 12 },
  createPanelRow('FO-1', 12, { type: 'fibre', portCount: 12 }),
  createPanelRow('PP-A', 10),
  createPanelRow('SW-1', 9, { role: 'equipment', portLabels: 'Gi1/0/1|Gi1/0/2|Gi1/0/3|Gi1/0/4' }),
  createPanelRow('UPS', 1, { role: 'equipment', portCount: 0, ruSize: 2 }),
  createPanelRow(LONG_PANEL_NAME, 12, { ...LONG_RACK, type: 'fibre', notes: LONG_NAME }),
];

/** Ports 5 to 7 of PP-A are wrong on purpose, so that Check records has findings. */
const SITE_ROWS: Row[] = [
  ...HIERARCHY_ROWS,
  ...[1, 2, 3, 4].map((port) =>
    createTerminationRow('PP-A', port, { device: `2.1${port}-A`, cableId: `C-010${port}` }),
  ),
  createTerminationRow('PP-A', 5, { toPanel: 'PP-X', toPort: 1 }),
  createTerminationRow('PP-A', 6, { toPanel: 'FO-1', toPort: 6 }),
  createTerminationRow('PP-A', 7, { toPanel: 'FO-1', toPort: 6 }),
  createTerminationRow('FO-1', 1, { ...LONG_FAR_END, toPort: 1, cableId: LONG_NAME }),
  createTerminationRow(LONG_PANEL_NAME, 1, {
    ...LONG_RACK,
    side: 'source',
    toBuilding: 'HQ',
    toPanel: 'FO-1',
    toPort: 1,
    cableId: LONG_NAME,
    strandPair: '1/2',
  }),
  createPatchRow(1),
  createPatchRow(2),
  createPatchRow(3, { status: 'plannedRemoval' }),
  createPatchRow(4, { status: 'planned' }),
  createPatchRow(2, { panel: 'FO-1', ...LONG_FAR_END, status: 'planned' }),
];

function formatCsv(rows: Row[]) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))].join('\n');
}

export const SITE_CSV = formatCsv(SITE_ROWS);
export const INVALID_CSV = formatCsv([
  ...HIERARCHY_ROWS,
  createPanelRow('PP-X', 10, { VLAN: 20 }),
  createTerminationRow('PP-A', 30, { device: '2.30-A' }),
]);
export const OUTDATED_CSV = formatCsv([
  ...HIERARCHY_ROWS,
  createPatchRow(1, { colour: 'red', updatedAt: '2020-01-01' }),
]);
export const SCHEDULE_CSV = [
  'Panel,Port,Dose,Switch,Switchport,VLAN',
  'PP-X,1,3.01-A,SW-2,Gi1/0/1,20',
  'PP-X,2,3.01-B,SW-2,Gi1/0/2,20',
  'PP-X,?,3.02-A,SW-2,Gi1/0/3,20',
].join('\n');

/** The user's own text, which no language translates. The app translates the omitted columns. */
export const USER_TEXT = [
  ...SITE_ROWS.flatMap(({ record, type, role, side, status, colour, ...cells }) =>
    Object.values(cells),
  ),
  SCHEDULE_CSV,
].join(' ');
