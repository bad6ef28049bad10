import { parseLength, findHeaderLengthUnit } from '../cells/parseLength';
import { isPanelName, isSwitchInterfaceName, isSwitchName } from '../cells/portNames';
import { classifyHeader, type HeaderSubject } from './classifyHeader';
import {
  claimField,
  type ColumnProfile,
  createColumnProfiles,
  filterBySubject,
  findByField,
  hasDistinctValues,
  hasSubject,
  matchesMostValues,
} from './columnProfiles';
import { refineSubjects } from './refineSubjects';
import {
  END_SIDES,
  type EndSide,
  FIELDS_BY_SIDE,
  MODULE_FIELDS,
  type ScheduleMapping,
} from './scheduleFields';
import type { ScheduleTable } from './scheduleTable';

type Columns = readonly ColumnProfile[];

const LOCATION_SUBJECTS = ['building', 'equipmentRoom', 'room', 'rack', 'ruPosition'] as const;
const SWITCH_SUBJECTS = ['switch', 'switchPort', 'switchRack', 'switchRuPosition'] as const;
const DIRECT_SUBJECTS = [
  'outlet',
  'device',
  'cableId',
  'cableType',
  'strandPair',
  'patchCableId',
  'patchCableType',
  'colour',
  'service',
  'status',
  'comment',
] as const;

/** In a schedule of outlets, a longer cable is the run to the outlet and not the patch cable. */
const MAX_USUAL_PATCH_LENGTH_M = 10;

/** In `Rack, Panel, Port, Rack, Panel, Port`, the second of each pair is the far end's. */
function assignSides(columns: Columns): void {
  const hasTwoPanels = filterBySubject(columns, 'panelPort').length > 1;
  const hasTwoEnds = filterBySubject(columns, 'panelPort', 'devicePort').length > 1;
  const subjects = [...LOCATION_SUBJECTS, 'panel', 'panelPort', 'device', 'devicePort'] as const;
  for (const subject of [...subjects, 'portKind', ...SWITCH_SUBJECTS] as const) {
    const [first, second] = filterBySubject(columns, subject).filter(
      (column) => !column.side && (!column.hasUnknownWord || hasTwoPanels),
    );
    if (!first || !second) continue;
    if (hasTwoEnds) [first.side, second.side] = END_SIDES;
    else if (subject === 'rack' || subject === 'ruPosition') {
      const [firstPort] = filterBySubject(columns, 'switchPort', 'panelPort');
      const switchColumn = hasSubject(firstPort, 'switchPort') ? first : second;
      switchColumn.subject = subject === 'rack' ? 'switchRack' : 'switchRuPosition';
    }
  }
  if (hasTwoEnds) return;
  // One end is the panel, whichever the file calls A. The other is its switch or its outlet.
  const panelSide = filterBySubject(columns, 'panelPort')[0]?.side ?? 'near';
  const switchSide = filterBySubject(columns, 'switchPort')[0]?.side;
  for (const column of columns.filter(({ side }) => side)) {
    const isSwitchLocation = column.side === switchSide && switchSide !== panelSide;
    if (isSwitchLocation && column.subject === 'rack') column.subject = 'switchRack';
    if (isSwitchLocation && column.subject === 'ruPosition') column.subject = 'switchRuPosition';
    column.side = column.side === panelSide ? 'near' : 'far';
  }
}

function listSideColumns(columns: Columns, side: EndSide, ...subjects: HeaderSubject[]): Columns {
  return filterBySubject(columns, ...subjects).filter((column) => (column.side ?? 'near') === side);
}

function claimEnd(columns: Columns, side: EndSide): void {
  const fields = FIELDS_BY_SIDE[side];
  const listColumns = (subject: HeaderSubject): Columns => listSideColumns(columns, side, subject);
  claimField(columns, fields.port, listColumns('panelPort'));
  const hasPanelPort = findByField(columns, fields.port) !== undefined;
  const devices = listColumns('device').filter((column) =>
    hasPanelPort ? matchesMostValues(column, isPanelName) : column.side,
  );
  if (devices.length > 0) claimField(columns, fields.port, listColumns('devicePort'));
  claimField(columns, fields.port, side === 'far' ? listColumns('panel') : []);
  if (side === 'far' && !findByField(columns, fields.port)) return;
  claimField(columns, fields.panel, listColumns('panel'));
  if (!findByField(columns, fields.panel)) claimField(columns, fields.panelOrDevice, devices);
  for (const subject of ['rack', 'ruPosition', 'portKind'] as const) {
    claimField(columns, fields[subject], listColumns(subject));
  }
}

/** In `Outlet, Panel, Port, To panel, To port, Switch`, the switch is patched to the far panel. */
function claimSwitches(columns: Columns): void {
  const farPort = findByField(columns, 'far.port');
  const [outlet] = filterBySubject(columns, 'outlet', 'device').filter(({ field }) => !field);
  const isOutletFirst = farPort && outlet && outlet.index < farPort.index;
  for (const subject of SWITCH_SUBJECTS) {
    for (const column of filterBySubject(columns, subject)) {
      column.side ??= isOutletFirst && column.index > farPort.index ? 'far' : 'near';
      if (!farPort) column.side = 'near';
    }
    for (const side of END_SIDES) {
      claimField(columns, FIELDS_BY_SIDE[side][subject], listSideColumns(columns, side, subject));
    }
  }
}

/** A device column holds switches if its values say so. Beside two panels, both are equipment. */
function claimEquipment(columns: Columns): void {
  const devices = filterBySubject(columns, 'device').filter(({ field }) => !field);
  const hasFarEnd = findByField(columns, 'far.port') !== undefined;
  const isAtBothEnds =
    hasFarEnd && END_SIDES.every((side) => devices.some((column) => column.side === side));
  for (const device of devices) {
    const ports = filterBySubject(columns, 'devicePort').filter(
      ({ field, side, index }) =>
        !field && (side && device.side ? side === device.side : index > device.index),
    );
    const [port] = ports;
    const hasSwitchInterfaces =
      port?.index === device.index + 1 && matchesMostValues(port, isSwitchInterfaceName);
    if (!isAtBothEnds && !hasSwitchInterfaces && !matchesMostValues(device, isSwitchName)) continue;
    const fields = FIELDS_BY_SIDE[(hasFarEnd && device.side) || 'near'];
    claimField(columns, fields.switch, [device]);
    if (device.field) claimField(columns, fields.switchPort, ports);
  }
}

/** A slot, cassette or stack member belongs to the next port column, or else to the last one. */
function claimModules(columns: Columns): void {
  const ports = columns.filter(({ field }) => field && MODULE_FIELDS.has(field));
  const isMemberNumber = (column: ColumnProfile): boolean =>
    matchesMostValues(column, (value) => /^\d$/.test(value));
  const modules = [
    ...filterBySubject(columns, 'module'),
    ...filterBySubject(columns, 'switch', 'lengthUnit').filter(isMemberNumber),
  ];
  for (const column of modules) {
    const portField = (ports.find(({ index }) => index > column.index) ?? ports.at(-1))?.field;
    const field = portField && MODULE_FIELDS.get(portField);
    if (field) claimField(columns, field, [column]);
  }
}

function fillDown(cells: readonly string[]): string[] {
  let previousCell = '';
  return cells.map((cell) => (previousCell = cell || previousCell));
}

/** Counts the further panels and ports that there are if `column` is a level of their paths. */
function countSplits(
  columns: Columns,
  column: ColumnProfile,
  side: EndSide,
): { panelCount: number; portCount: number } {
  const { building, rack, panel, panelOrDevice, port } = FIELDS_BY_SIDE[side];
  const pathCells = [building, rack, panel, panelOrDevice].map((field) =>
    fillDown(findByField(columns, field)?.cells ?? []),
  );
  const locations = fillDown(column.cells);
  const keySets = [new Set(), new Set(), new Set(), new Set()] as const;
  const [panelKeys, locatedPanelKeys, portKeys, locatedPortKeys] = keySets;
  findByField(columns, port)?.cells.forEach((portText, index) => {
    if (!portText || !locations[index]) return;
    const panelKey = [...pathCells.map((cells) => cells[index]), portText.replace(/\d+$/, '')];
    panelKeys.add(panelKey.join());
    locatedPanelKeys.add([panelKey, locations[index]].join());
    portKeys.add([panelKey, portText].join());
    locatedPortKeys.add([panelKey, portText, locations[index]].join());
  });
  return {
    panelCount: locatedPanelKeys.size - panelKeys.size,
    portCount: locatedPortKeys.size - portKeys.size,
  };
}

function isEquipmentRoomName(value: string): boolean {
  return classifyHeader(value).concepts.has('equipmentRoom');
}

function claimLocations(columns: Columns, side: EndSide): void {
  const fields = FIELDS_BY_SIDE[side];
  const port = findByField(columns, fields.port);
  if (!port) return;
  const outlet = findByField(columns, 'outlet', 'device');
  const locatesRack = (column: ColumnProfile): boolean => {
    const isBeside = (other?: ColumnProfile): boolean =>
      other !== undefined && Math.abs(other.index - column.index) === 1;
    const isAmbiguous = column.subject === 'room' && !column.side;
    const followsPort = isAmbiguous && column.index > port.index;
    if (followsPort && (isBeside(outlet) || hasDistinctValues(column))) return false;
    // Equally named panels in different rooms show in that the same port occurs again. Otherwise,
    // a value that varies within a panel is the outlet's.
    const { panelCount, portCount } = countSplits(columns, column, side);
    if (panelCount > 0) return portCount >= panelCount;
    const isBesideOutletOnly = isBeside(outlet) && !isBeside(findByField(columns, fields.rack));
    return !isAmbiguous || !isBesideOutletOnly || matchesMostValues(column, isEquipmentRoomName);
  };
  const listColumns = (subject: HeaderSubject): Columns => listSideColumns(columns, side, subject);
  claimField(columns, fields.building, listColumns('building').filter(locatesRack));
  claimField(columns, fields.room, listColumns('equipmentRoom'));
  claimField(columns, fields.room, listColumns('room').filter(locatesRack));
}

function claimLength(columns: Columns, table: ScheduleTable): void {
  const lengths = filterBySubject(columns, 'length');
  const isOutletRun = (column: ColumnProfile): boolean => {
    const unit = findHeaderLengthUnit(table.columns[column.index]?.header ?? '') ?? 'm';
    const isLong = (value: string): boolean =>
      (parseLength(value, unit) ?? 0) > MAX_USUAL_PATCH_LENGTH_M;
    return findByField(columns, 'outlet') !== undefined && matchesMostValues(column, isLong);
  };
  claimField(columns, 'length', [
    ...lengths.filter(({ concepts }) => concepts.has('patchCable')),
    ...lengths.filter((column) => !isOutletRun(column)),
  ]);
  if (findByField(columns, 'length')) {
    claimField(columns, 'lengthUnit', filterBySubject(columns, 'lengthUnit'));
  }
}

/** Without an outlet or device column, a label or room is the best name for the cable's far end. */
function claimOutletDetails(columns: Columns): void {
  if (!findByField(columns, 'device', 'far.port')) {
    claimField(columns, 'outlet', filterBySubject(columns, 'label', 'portLabel', 'outletPort'));
    claimField(columns, 'outlet', filterBySubject(columns, 'outletRoom', 'room'));
  }
  claimField(columns, 'outlet', filterBySubject(columns, 'outletPort'));
  claimField(columns, 'cableId', filterBySubject(columns, 'label'));
  const portSubject = findByField(columns, 'outlet') ? 'outletPort' : 'devicePort';
  claimField(columns, 'devicePort', filterBySubject(columns, portSubject));
}

/** Suggests a field for each column, from its header, its first values and its neighbours. */
export function suggestMapping(table: ScheduleTable): ScheduleMapping {
  const columns = createColumnProfiles(table);
  refineSubjects(columns);
  assignSides(columns);
  for (const side of END_SIDES) claimEnd(columns, side);
  claimSwitches(columns);
  claimEquipment(columns);
  claimModules(columns);
  for (const subject of DIRECT_SUBJECTS) {
    claimField(columns, subject, filterBySubject(columns, subject));
  }
  for (const side of END_SIDES) claimLocations(columns, side);
  claimOutletDetails(columns);
  claimLength(columns, table);
  return {
    fields: columns.map(({ field }) => field ?? 'unmapped'),
    linkKind: columns.some(({ concepts }) => concepts.has('trunk')) ? 'trunk' : 'automatic',
  };
}
