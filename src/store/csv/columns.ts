import type { TableName } from '../model/records';

/** The path of a row's own record. */
export const PATH_COLUMNS = ['building', 'room', 'rack', 'panel', 'port'] as const;
/** The path of a row's far end, in the order of `FAR_END_FIELDS`. */
export const FAR_END_COLUMNS = ['toBuilding', 'toRoom', 'toRack', 'toPanel', 'toPort'] as const;

const PANEL_COLUMNS = ['type', 'portCount', 'ruPosition', 'ruSize', 'role', 'portLabels'] as const;
const TIMESTAMP_COLUMNS = ['createdAt', 'updatedAt'] as const;

/** All columns, in the order of an export. */
export const CSV_COLUMNS = [
  'record',
  ...PATH_COLUMNS,
  'heightRU',
  ...PANEL_COLUMNS,
  'notes',
  'side',
  'cableId',
  'cableType',
  'strandPair',
  ...FAR_END_COLUMNS,
  'device',
  'devicePort',
  'externalLabel',
  'lengthM',
  'colour',
  'service',
  'comment',
  'status',
  ...TIMESTAMP_COLUMNS,
] as const;

export type CsvColumn = (typeof CSV_COLUMNS)[number];

/** The index of a type is the index of its name in `PATH_COLUMNS`. */
export const HIERARCHY_RECORD_TYPES = ['building', 'room', 'rack', 'panel'] as const;
export const RECORD_TYPES = [...HIERARCHY_RECORD_TYPES, 'termination', 'patch'] as const;

export type HierarchyRecordType = (typeof HIERARCHY_RECORD_TYPES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];

export const TABLES_BY_RECORD_TYPE = {
  building: 'buildings',
  room: 'rooms',
  rack: 'racks',
  panel: 'panels',
  termination: 'terminations',
  patch: 'patchCables',
} as const satisfies Record<RecordType, TableName>;

const CABLE_TEXT_COLUMNS = ['cableId', 'cableType', 'service', 'comment'] as const;

/** Optional text columns that have the name of their record's field. */
export const TERMINATION_TEXT_COLUMNS = [
  ...CABLE_TEXT_COLUMNS,
  'strandPair',
  'device',
  'devicePort',
] as const;
export const PATCH_TEXT_COLUMNS = [...CABLE_TEXT_COLUMNS, 'colour'] as const;

const LINK_COLUMNS = ['record', ...PATH_COLUMNS, ...FAR_END_COLUMNS, 'updatedAt'] as const;

function listHierarchyColumns(pathLength: number): CsvColumn[] {
  return ['record', ...PATH_COLUMNS.slice(0, pathLength), ...TIMESTAMP_COLUMNS];
}

export const COLUMNS_BY_RECORD_TYPE: Record<RecordType, ReadonlySet<CsvColumn>> = {
  building: new Set([...listHierarchyColumns(1), 'notes']),
  room: new Set([...listHierarchyColumns(2), 'notes']),
  rack: new Set([...listHierarchyColumns(3), 'heightRU']),
  panel: new Set([...listHierarchyColumns(4), ...PANEL_COLUMNS, 'notes']),
  termination: new Set([...LINK_COLUMNS, ...TERMINATION_TEXT_COLUMNS, 'side']),
  patch: new Set([...LINK_COLUMNS, ...PATCH_TEXT_COLUMNS, 'externalLabel', 'lengthM', 'status']),
};

/** A `portLabels` cell is one CSV row with this delimiter. */
export const PORT_LABEL_DELIMITER = '|';
