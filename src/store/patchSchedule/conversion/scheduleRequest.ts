import type { LengthUnit } from '../../model/settings';
import type {
  ScheduleField,
  ScheduleMapping,
  ScheduleTarget,
  TargetLevel,
} from '../mapping/scheduleFields';
import type { ScheduleTable } from '../mapping/scheduleTable';

export type DefaultNames = Readonly<Record<TargetLevel, string>>;

/** A table and the user's choices for importing it. */
export interface ScheduleRequest {
  readonly table: ScheduleTable;
  readonly mapping: ScheduleMapping;
  readonly target: ScheduleTarget;
  /** For a level that neither the row nor `target` names, and that no stored record supplies. */
  readonly defaultNames: DefaultNames;
  /** For a length that has no unit in its cell, its row or its header. */
  readonly lengthUnit: LengthUnit;
}

export type RowValues = Partial<Record<ScheduleField, string>>;

/** Removes and returns a value. The values that no record takes go to the comment. */
export function takeValue(values: RowValues, field: ScheduleField): string | undefined {
  const value = values[field];
  if (!value) return undefined;
  values[field] = '';
  return value;
}

export function getFieldHeader({ table, mapping }: ScheduleRequest, field: ScheduleField): string {
  return table.columns[mapping.fields.indexOf(field)]?.header ?? '';
}

export function formatNote(header: string, value: string): string {
  return header ? `${header}: ${value}` : value;
}
