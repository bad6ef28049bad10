import { HIERARCHY_RECORD_TYPES } from '../../csv/columns';

/** The fields that describe one end of a row. The far end has the same fields, prefixed `far.`. */
export const END_FIELDS = [
  'building',
  'room',
  'rack',
  'ruPosition',
  'panel',
  'panelOrDevice',
  'module',
  'port',
  'portKind',
  'switch',
  'switchModule',
  'switchPort',
  'switchRack',
  'switchRuPosition',
] as const;

export const OUTLET_FIELDS = ['outlet', 'device', 'devicePort'] as const;

export const CABLE_FIELDS = [
  'cableId',
  'cableType',
  'strandPair',
  'patchCableId',
  'patchCableType',
  'length',
  'lengthUnit',
  'colour',
  'service',
  'status',
] as const;

/** `comment` is copied as it is, `unmapped` follows it as `Header: value`, `ignored` is left out. */
export const TEXT_FIELDS = ['comment', 'unmapped', 'ignored'] as const;

export type EndField = (typeof END_FIELDS)[number];
export type EndSide = 'near' | 'far';

export type ScheduleField =
  | EndField
  | `far.${EndField}`
  | (typeof OUTLET_FIELDS | typeof CABLE_FIELDS | typeof TEXT_FIELDS)[number];

function mapEndFields(prefix: '' | 'far.'): Record<EndField, ScheduleField> {
  const entries = END_FIELDS.map((field) => [field, `${prefix}${field}`]);
  return Object.fromEntries(entries) as Record<EndField, ScheduleField>;
}

export const FIELDS_BY_SIDE = { near: mapEndFields(''), far: mapEndFields('far.') } as const;
export const END_SIDES = ['near', 'far'] as const;

/** Each port field with the field of the slot, cassette or stack member that it is numbered in. */
export const MODULE_FIELDS: ReadonlyMap<ScheduleField, ScheduleField> = new Map([
  ['port', 'module'],
  ['far.port', 'far.module'],
  ['switchPort', 'switchModule'],
  ['far.switchPort', 'far.switchModule'],
] as const);

export const PORT_FIELDS: readonly ScheduleField[] = Array.from(MODULE_FIELDS.keys());

/** How a row that names two panel ports joins them. */
export const LINK_KINDS = ['automatic', 'patchCable', 'trunk'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export interface ScheduleMapping {
  /** One field for each column. Only `unmapped` and `ignored` may repeat. */
  readonly fields: readonly ScheduleField[];
  readonly linkKind: LinkKind;
}

export interface RememberedMapping {
  /** Identifies the header row among the first rows of a file. */
  readonly headerRowKey: string;
  /** Identifies the columns, including those without a header. */
  readonly columnsKey: string;
  readonly mapping: ScheduleMapping;
}

export const TARGET_LEVELS = [...HIERARCHY_RECORD_TYPES, 'switch'] as const;
export type TargetLevel = (typeof TARGET_LEVELS)[number];

/** The names to use where a row has none. */
export type ScheduleTarget = Readonly<Partial<Record<TargetLevel, string>>>;

/** Maps `columnIndex` to `field`. A column that held the field becomes `unmapped`. */
export function assignField(
  mapping: ScheduleMapping,
  columnIndex: number,
  field: ScheduleField,
): ScheduleMapping {
  const fields = mapping.fields.map((otherField, index) => {
    if (index === columnIndex) return field;
    return otherField === field && field !== 'ignored' ? 'unmapped' : otherField;
  });
  return { ...mapping, fields };
}
