import type { CsvRow } from '../../csv/parseCsv';
import { normalizeName } from '../../model/names';
import { HEADER_SEARCH_ROW_COUNT, listFilledCells } from './headerRows';
import type { RememberedMapping, ScheduleMapping } from './scheduleFields';
import type { ScheduleTable } from './scheduleTable';

const MAX_REMEMBERED_MAPPING_COUNT = 20;

function joinKey(texts: readonly string[]): string {
  return JSON.stringify(texts.map(normalizeName));
}

function getColumnsKey({ columns }: ScheduleTable): string {
  return joinKey(columns.map(({ header }) => header));
}

/** Returns `remembered` with `mapping` first. A table without a header is not remembered. */
export function rememberMapping(
  remembered: readonly RememberedMapping[],
  table: ScheduleTable,
  mapping: ScheduleMapping,
): readonly RememberedMapping[] {
  const headerRow = table.headerRows.at(-1);
  if (!headerRow) return remembered;
  const columnsKey = getColumnsKey(table);
  return [
    { headerRowKey: joinKey(listFilledCells(headerRow)), columnsKey, mapping },
    ...remembered.filter((entry) => entry.columnsKey !== columnsKey),
  ].slice(0, MAX_REMEMBERED_MAPPING_COUNT);
}

export function findRememberedHeaderIndex(
  remembered: readonly RememberedMapping[],
  rows: readonly CsvRow[],
): number | undefined {
  const keys = new Set(remembered.map(({ headerRowKey }) => headerRowKey));
  const index = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .findIndex((row) => keys.has(joinKey(listFilledCells(row))));
  return index < 0 ? undefined : index;
}

export function findRememberedMapping(
  remembered: readonly RememberedMapping[],
  table: ScheduleTable,
): ScheduleMapping | undefined {
  const columnsKey = getColumnsKey(table);
  return remembered.find((entry) => entry.columnsKey === columnsKey)?.mapping;
}
