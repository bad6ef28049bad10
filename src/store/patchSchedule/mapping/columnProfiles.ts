import { findEmptyMarker } from '../cells/emptyMarkers';
import { normalizePortCell } from '../cells/portNames';
import { classifyHeader, type HeaderClass, type HeaderSubject } from './classifyHeader';
import { createRepeatedHeaderPredicate, listFilledCells } from './headerRows';
import type { EndSide, ScheduleField } from './scheduleFields';
import type { ScheduleTable } from './scheduleTable';

const SAMPLE_ROW_COUNT = 300;
const MAX_SAMPLE_LENGTH = 80;
/** A share of values is judged on this many of them. */
const MAX_TESTED_VALUE_COUNT = 40;

/** A column while its field is being worked out. */
export interface ColumnProfile extends HeaderClass {
  readonly index: number;
  /** The cells of the first data rows, with empty markers cleared. */
  readonly cells: readonly string[];
  /** The non-empty `cells`. */
  readonly values: readonly string[];
  subject?: HeaderSubject;
  side?: EndSide;
  field?: ScheduleField;
}

/** Returns, for each column, its cells in the first rows that are no heading or repeated header. */
export function listSampleCells(table: ScheduleTable): string[][] {
  const isRepeatedHeader = createRepeatedHeaderPredicate(table.headerRows);
  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT).filter((row) => !isRepeatedHeader(row));
  const dataRows = rows.filter((row) => listFilledCells(row).length > 1);
  return table.columns.map(({ cellIndex }) =>
    (dataRows.length > 0 ? dataRows : rows).map(({ cells }) => {
      const text = cells[cellIndex]?.trim().slice(0, MAX_SAMPLE_LENGTH) ?? '';
      return findEmptyMarker(text) ? '' : text;
    }),
  );
}

function findSide({ concepts, subject }: HeaderClass, letterASide: EndSide): EndSide | undefined {
  if (concepts.has('nearEnd')) return 'near';
  if (concepts.has('farEnd')) return 'far';
  if (concepts.has('letterA')) return letterASide;
  return concepts.has('local') && subject !== 'room' ? 'near' : undefined;
}

export function createColumnProfiles(table: ScheduleTable): ColumnProfile[] {
  const headerClasses = table.columns.map(({ header }) => classifyHeader(header));
  const hasNearWord = headerClasses.some(({ concepts }) => concepts.has('nearEnd'));
  const hasFarWord = headerClasses.some(({ concepts }) => concepts.has('farEnd'));
  const letterASide = hasNearWord && !hasFarWord ? 'far' : 'near';
  const sampleCells = listSampleCells(table);
  return headerClasses.map((headerClass, index) => {
    const cells = sampleCells[index]?.map(normalizePortCell) ?? [];
    const side = findSide(headerClass, letterASide);
    return { ...headerClass, index, cells, values: cells.filter(Boolean), side };
  });
}

/** Whether more than half of a column's values pass `testValue`. */
export function matchesMostValues(
  { values }: Pick<ColumnProfile, 'values'>,
  testValue: (value: string) => boolean,
): boolean {
  const testedValues = values.slice(0, MAX_TESTED_VALUE_COUNT);
  return testedValues.filter((value) => testValue(value)).length * 2 > testedValues.length;
}

export function hasDistinctValues({ values }: ColumnProfile): boolean {
  return new Set(values).size >= values.length * 0.75;
}

export function hasSubject(
  column: ColumnProfile | undefined,
  ...subjects: (HeaderSubject | undefined)[]
): boolean {
  return column !== undefined && subjects.includes(column.subject);
}

export function filterBySubject(
  columns: readonly ColumnProfile[],
  ...subjects: (HeaderSubject | undefined)[]
): ColumnProfile[] {
  return columns.filter((column) => hasSubject(column, ...subjects));
}

export function findByField(
  columns: readonly ColumnProfile[],
  ...fields: ScheduleField[]
): ColumnProfile | undefined {
  return columns.find(({ field }) => field !== undefined && fields.includes(field));
}

/** Gives `field`, unless it is taken, to the first free candidate; exact headers come first. */
export function claimField(
  columns: readonly ColumnProfile[],
  field: ScheduleField,
  candidates: readonly ColumnProfile[],
): void {
  const freeColumns = candidates.filter((column) => !column.field);
  const column = freeColumns.find(({ hasUnknownWord }) => !hasUnknownWord) ?? freeColumns[0];
  if (column && !findByField(columns, field)) column.field = field;
}
