import { MAX_PANEL_PORT_COUNT } from '../../model/limits';
import { foldAccents } from '../../model/names';
import { DEFAULT_NOTATION, expandRange } from '../cells/expandRange';
import {
  isInterfaceName,
  isPanelName,
  isPlainPortName,
  isSwitchName,
  splitPortReference,
} from '../cells/portNames';
import { findPortKind } from '../cells/portKinds';
import { CABLE_TYPE_PATTERN } from '../vocabulary/cellWords';
import type { HeaderSubject } from './classifyHeader';
import {
  type ColumnProfile,
  filterBySubject,
  hasDistinctValues,
  hasSubject,
  matchesMostValues,
} from './columnProfiles';

type Columns = readonly ColumnProfile[];

const PORT_SUBJECTS = ['port', 'interface', 'panelPort', 'devicePort', 'switchPort'] as const;

function getFirstName(value: string): string {
  return expandRange(value, DEFAULT_NOTATION)[0] ?? value;
}

function isPlainPort(value: string): boolean {
  return isPlainPortName(getFirstName(value));
}

/** Whether `value` names a panel and its port, as `A12` and `PP-B/7` do. */
function isPanelAndPort(value: string): boolean {
  const { ownerName, portName } = splitPortReference(getFirstName(value));
  if (!ownerName || Number(portName) > MAX_PANEL_PORT_COUNT) return false;
  return isPanelName(ownerName) || /(?:^|[-. ])[A-Z]$/.test(ownerName);
}

function isSwitchPort(value: string): boolean {
  const { ownerName, portName } = splitPortReference(getFirstName(value));
  return ownerName ? isSwitchName(ownerName) : isInterfaceName(portName);
}

/** Corrects or drops a subject that the column's values do not fit. */
function verifySubject(column: ColumnProfile): void {
  const isYesOrNo = (value: string): boolean =>
    /^(y|n|yes|ja|nein|oui|non|s[iìí]|ok|true|false|[是否有○✓✔])$/i.test(value);
  const lacksPorts = column.hasUnknownWord && hasSubject(column, ...PORT_SUBJECTS);
  if (
    matchesMostValues(column, (value) => !/\d/.test(value) && findPortKind(value) !== undefined)
  ) {
    if (column.concepts.has('type') || !column.subject) column.subject = 'portKind';
  } else if (
    matchesMostValues(column, (value) => (lacksPorts ? !/\d/.test(value) : isYesOrNo(value)))
  ) {
    if (hasSubject(column, 'patchCableId')) column.subject = 'status';
    else if (!hasSubject(column, 'comment')) column.subject = 'unmapped';
  } else if (matchesMostValues(column, (value) => CABLE_TYPE_PATTERN.test(foldAccents(value)))) {
    if (hasSubject(column, 'patchCableId')) column.subject = 'patchCableType';
    else if (hasSubject(column, 'cableId', 'strandPair', undefined)) column.subject = 'cableType';
  }
}

/** Resolves headers that name only an end, such as `From`, `Patched to` and `side_a_name`. */
function refineEndColumn(columns: Columns, column: ColumnProfile): HeaderSubject | undefined {
  const sideColumns = columns.filter(({ side }) => side === column.side);
  const hasPort = filterBySubject(sideColumns, ...PORT_SUBJECTS).length > 0;
  const hasOwner = filterBySubject(sideColumns, 'panel', 'device', 'switch').length > 0;
  if (hasPort || hasOwner) return hasOwner ? (hasPort ? 'unmapped' : 'port') : 'device';
  const nextColumn = columns[column.index + 1];
  const hasOtherPort = filterBySubject(columns, ...PORT_SUBJECTS).length > 1;
  if (hasOtherPort && hasSubject(nextColumn, 'port', 'interface') && !nextColumn?.side)
    return 'device';
  if (columns.some(({ side }) => side && side !== column.side)) return 'panelPort';
  if (matchesMostValues(column, isSwitchPort)) return 'switchPort';
  if (matchesMostValues(column, isSwitchName)) return 'switch';
  const namesPanel = (value: string): boolean => isPanelName(value) && isPanelAndPort(value);
  return matchesMostValues(column, namesPanel) ? 'panelPort' : 'device';
}

/** Returns the panel, switch, device or outlet column that a plain `Port` column follows. */
function findPortOwner(columns: Columns, column: ColumnProfile): ColumnProfile | undefined {
  const sideColumns = columns.filter(({ side }) => !side || !column.side || side === column.side);
  const owners = filterBySubject(sideColumns, 'panel', 'switch', 'device', 'outlet');
  const sideOwners = owners.filter(({ side }) => side && side === column.side);
  if (sideOwners.length === 1) return sideOwners[0];
  const previousColumn = sideColumns
    .filter((other) => other.index < column.index)
    .filter((other) => owners.includes(other) || hasSubject(other, ...PORT_SUBJECTS))
    .at(-1);
  return owners.find((owner) => owner === previousColumn);
}

/** In `Port | Panel` with `1 | PP-07`, each row is a switch port and Panel holds the panel's port. */
function hasPortsInPanelColumn(columns: Columns, portColumn: ColumnProfile): boolean {
  const [panel] = filterBySubject(columns, 'panel');
  if (!panel || panel.values.length < 2 || !hasDistinctValues(panel)) return false;
  const isFilledDown = panel.values.length * 2 < portColumn.values.length;
  const followsPort = panel.index > portColumn.index;
  if (followsPort && matchesMostValues(panel, isPanelAndPort)) {
    return !isFilledDown || hasDistinctValues(portColumn);
  }
  // A schedule does not name a new panel on every row, unless it has very few rows.
  return (
    panel.values.length >= (followsPort ? 3 : 8) &&
    !isFilledDown &&
    filterBySubject(columns, ...PORT_SUBJECTS).length === 1 &&
    hasDistinctValues(portColumn) &&
    matchesMostValues(panel, (value) => isPlainPort(value) || isPanelAndPort(value))
  );
}

function refinePortColumn(columns: Columns, column: ColumnProfile): HeaderSubject {
  const owner = findPortOwner(columns, column);
  column.side ??= owner?.side;
  const otherColumns = columns.filter((other) => other !== column);
  const hasInterfaces = column.subject === 'interface' || matchesMostValues(column, isSwitchPort);
  const panelHoldsPorts = hasPortsInPanelColumn(columns, column);
  const hasOtherPanelPort =
    panelHoldsPorts || filterBySubject(otherColumns, 'port', 'panelPort').length > 0;
  const hasPanel = filterBySubject(columns, 'panel').length > 0;
  const hasSwitchPort = filterBySubject(columns, 'switchPort').some(
    ({ side }) => side === column.side,
  );
  if (hasSubject(owner, 'switch') && (hasOtherPanelPort || !hasSwitchPort)) return 'switchPort';
  if (hasSubject(owner, 'device') && (hasOtherPanelPort || column.side)) return 'devicePort';
  if (hasSubject(owner, 'device') && filterBySubject(columns, 'device').length > 1 && !hasPanel) {
    return 'devicePort';
  }
  if (hasSubject(owner, 'panel') && (column.side || !(hasInterfaces || panelHoldsPorts))) {
    return 'panelPort';
  }
  if (hasInterfaces && (hasPanel || hasOtherPanelPort || !column.side)) return 'switchPort';
  if (column.side || !hasOtherPanelPort) return 'panelPort';
  if (hasSubject(owner, 'outlet')) return 'outletPort';
  return hasSwitchPort ? 'panelPort' : 'switchPort';
}

/** Finds the panel's port among columns whose headers do not say "port". */
function findMissingPanelPort(columns: Columns): ColumnProfile | undefined {
  const panels = filterBySubject(columns, 'panel');
  // Beside a strand or a number, a tray is the module that it is counted in.
  const numbers = filterBySubject(columns, 'number', 'portLabel', 'strandPair')
    .concat(filterBySubject(columns, 'module'))
    .filter((column) => matchesMostValues(column, isPlainPort));
  const holdsPorts = (column: ColumnProfile): boolean =>
    hasDistinctValues(column) && matchesMostValues(column, (value) => /\d[a-z]?$/i.test(value));
  const isSchedule = filterBySubject(columns, 'panel', 'outlet', 'switch', 'switchPort').length > 0;
  const unnamedColumns = filterBySubject(columns, undefined, 'name', 'label', 'portLabel');
  return (
    panels.find((panel) => holdsPorts(panel) && panel.values.length * 2 > panel.cells.length) ??
    // A number before the panel column counts rows, unless there is no other.
    numbers.find(({ index }) => index > (panels[0]?.index ?? -1)) ??
    filterBySubject(columns, 'patchCableId').find(holdsPorts) ??
    unnamedColumns.find(
      (column) => holdsPorts(column) && matchesMostValues(column, isPanelAndPort),
    ) ??
    numbers[0] ??
    unnamedColumns.find((column) => isSchedule && matchesMostValues(column, isPlainPort)) ??
    panels.find(holdsPorts) ??
    filterBySubject(columns, 'outlet', 'cableId').find((column) =>
      matchesMostValues(column, panels.length > 0 ? isPlainPort : isPanelAndPort),
    )
  );
}

/** Suggests a subject for a column whose header is missing or in another language. */
function findSubjectByValues(column: ColumnProfile): HeaderSubject | undefined {
  if (matchesMostValues(column, isSwitchPort)) return 'switchPort';
  if (matchesMostValues(column, isSwitchName)) return 'switch';
  const holdsPorts = hasDistinctValues(column) && matchesMostValues(column, isPanelAndPort);
  return !holdsPorts && matchesMostValues(column, isPanelName) ? 'panel' : undefined;
}

/** Replaces each subject that depends on the values or on other columns with a definite one. */
export function refineSubjects(columns: Columns): void {
  columns.forEach(verifySubject);
  for (const column of filterBySubject(columns, undefined)) {
    const subject = findSubjectByValues(column);
    if (filterBySubject(columns, subject).length === 0) column.subject = subject;
  }
  for (const column of filterBySubject(columns, 'end', 'name', 'patchCableId')) {
    if (column.side) column.subject = refineEndColumn(columns, column);
  }
  const portColumns = filterBySubject(columns, 'port', 'interface');
  // A port that follows its panel or switch is certain, and so is resolved before the others.
  const ownedColumns = portColumns.filter((column) =>
    hasSubject(findPortOwner(columns, column), 'panel', 'switch', 'device'),
  );
  for (const column of new Set([...ownedColumns, ...portColumns])) {
    column.subject = refinePortColumn(columns, column);
  }
  const nearColumns = columns.filter(({ side }) => side !== 'far');
  const isDeviceList =
    filterBySubject(columns, 'device').length > 1 &&
    filterBySubject(columns, 'devicePort').length > 0 &&
    filterBySubject(columns, 'panel').length === 0;
  if (filterBySubject(nearColumns, 'panelPort').length === 0 && !isDeviceList) {
    const column = findMissingPanelPort(nearColumns);
    if (column) column.subject = 'panelPort';
  }
  for (const column of filterBySubject(columns, 'switch')) {
    if (filterBySubject(columns, 'switchPort').length > 0) return;
    const nextColumn = columns[column.index + 1];
    if (nextColumn && !nextColumn.subject && matchesMostValues(nextColumn, isPlainPort)) {
      nextColumn.subject = 'switchPort';
    } else if (matchesMostValues(column, (value) => isSwitchPort(value) || isPlainPort(value))) {
      if (hasDistinctValues(column)) column.subject = 'switchPort';
    }
  }
}
