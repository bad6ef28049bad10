import { getRecord } from '../../model/inventory';
import {
  isIntegerInRange,
  DEFAULT_RACK_HEIGHT_RU,
  MAX_INVENTORY_PORT_COUNT,
  PORT_COUNT_RANGES,
} from '../../model/limits';
import { listPorts } from '../../model/lookups';
import { forEachWithProgress } from '../../model/progress';
import {
  getPortId,
  HIERARCHY_TABLES,
  type HierarchyTable,
  PANEL_ROLES,
  PANEL_TYPES,
  type Port,
  type RecordTypes,
} from '../../model/records';
import { forEachInBatches, runTask, type Task } from '../../model/task';
import { PATH_COLUMNS, PORT_LABEL_DELIMITER } from '../columns';
import type { ImportRow } from '../importSource';
import { createKeywordSet } from '../keywords';
import type { ImportError } from '../lineErrors';
import { parseCsv } from '../parseCsv';
import type { RowGroups } from './groupRows';
import type { ImportContext } from './ImportContext';
import type { PathLevel } from './PathResolver';

const TYPE_KEYWORDS = createKeywordSet(PANEL_TYPES);
const ROLE_KEYWORDS = createKeywordSet(PANEL_ROLES);
const NOTES_COLUMNS = ['notes'] as const;
const PANEL_BATCH_SIZE = 4;

interface RecordMatch<Table extends HierarchyTable> {
  readonly id: string;
  readonly name: string;
  readonly parentId: string;
  readonly stored?: RecordTypes[Table];
}

/** Returns the stored record that the path of `row` names, or the identity of a new one. */
function matchRecord<Table extends HierarchyTable>(
  { builder, paths, writer }: ImportContext,
  table: Table,
  row: ImportRow,
): RecordMatch<Table> {
  const level = HIERARCHY_TABLES.indexOf(table) as PathLevel;
  const name = row.cells[PATH_COLUMNS[level]] ?? '';
  const parentId = paths.resolveParentId(row, PATH_COLUMNS, level);
  const matchedId = parentId === undefined ? undefined : paths.findChildId(parentId, name);
  if (name === '') paths.registerInvalidRow(row, level, level);
  if (name === '' || parentId === undefined || writer.reportIfDuplicate(row, matchedId)) {
    return { id: paths.createPlaceholderId(), name, parentId: paths.createPlaceholderId() };
  }
  const stored = getRecord(builder.inventory, table, matchedId);
  if (stored) return { id: stored.id, name: stored.name, parentId, stored };
  const id = builder.generateId();
  paths.registerRecord(parentId, name, id);
  return { id, name, parentId };
}

function importBuilding(context: ImportContext, row: ImportRow): void {
  const { id, name, stored } = matchRecord(context, 'buildings', row);
  const fields = context.reader.readTextFields(row, NOTES_COLUMNS, stored, { id, name });
  context.writer.writeRecord('buildings', row, stored, fields);
}

function importRoom(context: ImportContext, row: ImportRow): void {
  const { id, name, parentId: buildingId, stored } = matchRecord(context, 'rooms', row);
  const fields = context.reader.readTextFields(row, NOTES_COLUMNS, stored, {
    id,
    buildingId,
    name,
  });
  context.writer.writeRecord('rooms', row, stored, fields);
}

function importRack(context: ImportContext, row: ImportRow): void {
  const { reader, writer } = context;
  const { id, name, parentId: roomId, stored } = matchRecord(context, 'racks', row);
  const keptHeightRU = reader.getKeptValue(row, 'heightRU', stored?.heightRU);
  const heightRU = reader.readNumber(row, 'heightRU', keptHeightRU ?? DEFAULT_RACK_HEIGHT_RU);
  writer.writeRecord('racks', row, stored, { id, roomId, name, heightRU });
}

function parsePortLabels(text: string, portCount: number): string[] | ImportError {
  const { rows, errors } = runTask(parseCsv(text, PORT_LABEL_DELIMITER));
  if (errors[0]) return errors[0].error;
  if (rows.length > 1) return { code: 'ruleViolation', violation: { code: 'multipleLines' } };
  const labels = rows[0]?.cells.map((label) => label.trim()) ?? [];
  while (labels.at(-1) === '') labels.pop();
  if (labels.length <= portCount) return labels;
  const violation = { code: 'portOutOfRange', portNumber: labels.length, portCount } as const;
  return { code: 'ruleViolation', violation };
}

/** Returns the ports of `panelId` whose label `row` changes. `portLabels` replaces the whole list. */
function listRelabelledPorts(
  { builder, reader }: ImportContext,
  row: ImportRow,
  panelId: string,
  portCount: number,
): Port[] {
  const text = row.cells.portLabels ?? '';
  if (text === '' && !reader.isCleared(row, 'portLabels')) return [];
  const labels = text === '' ? [] : parsePortLabels(text, portCount);
  if (!Array.isArray(labels)) {
    reader.reportError(row, 'portLabels', labels);
    return [];
  }
  const storedPorts = listPorts(builder.inventory, panelId);
  const lastNumber = Math.min(portCount, Math.max(labels.length, storedPorts.length));
  const ports: Port[] = [];
  for (let number = 1; number <= lastNumber; number++) {
    const label = labels[number - 1] || undefined;
    if (label === storedPorts[number - 1]?.label) continue;
    ports.push({ id: getPortId(panelId, number), panelId, number, label });
  }
  return ports;
}

/** Returns the port count of the panel if it was written, and otherwise 0. */
function importPanel(context: ImportContext, row: ImportRow): number {
  const { builder, reader, writer } = context;
  const { id, name, parentId: rackId, stored } = matchRecord(context, 'panels', row);
  const keptRole = reader.getKeptValue(row, 'role', stored?.role) ?? 'patchPanel';
  const fields = reader.readTextFields(row, NOTES_COLUMNS, stored, {
    id,
    rackId,
    name,
    type: reader.readKeyword(row, 'type', TYPE_KEYWORDS, stored?.type) ?? 'copper',
    // Equipment has the widest limits, so an unknown role causes no further error.
    role: reader.readKeyword(row, 'role', ROLE_KEYWORDS, keptRole) ?? 'equipment',
    portCount: reader.readNumber(row, 'portCount', stored?.portCount),
    ruPosition: reader.readNumber(row, 'ruPosition', stored?.ruPosition),
    ruSize: reader.readNumber(row, 'ruSize', stored?.ruSize),
  });
  const hasPorts = isIntegerInRange(fields.portCount, PORT_COUNT_RANGES[fields.role]);
  const ports = hasPorts ? listRelabelledPorts(context, row, id, fields.portCount) : [];
  const labelsUpdatedAt = ports.length > 0 ? stored?.updatedAt : undefined;
  if (!writer.writeRecord('panels', row, stored, fields, labelsUpdatedAt)) {
    for (const port of ports) context.ignoredLabelsByPortId.set(port.id, port.label);
    return 0;
  }
  for (const port of ports) builder.put('ports', port);
  return hasPorts ? fields.portCount : 0;
}

/** Imports buildings, rooms, racks and panels. It stops writing panels past the port limit. */
export function* importHierarchy(
  context: ImportContext,
  rowsByType: RowGroups['rowsByType'],
): Task {
  yield* forEachInBatches(rowsByType.building, (row) => importBuilding(context, row));
  yield* forEachInBatches(rowsByType.room, (row) => importRoom(context, row));
  yield* forEachInBatches(rowsByType.rack, (row) => importRack(context, row));
  let portCount = 0;
  yield* forEachWithProgress(
    rowsByType.panel,
    (row) => {
      if (portCount <= MAX_INVENTORY_PORT_COUNT) portCount += importPanel(context, row);
    },
    PANEL_BATCH_SIZE,
  );
}
