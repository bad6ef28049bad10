import type { LineError } from '../../csv/lineErrors';
import type { CsvRow, CsvTable } from '../../csv/parseCsv';
import { forEachInBatches, type Task } from '../../model/task';
import type { Rejection } from '../scheduleErrors';
import {
  HEADER_SEARCH_ROW_COUNT,
  isHeaderPart,
  isPortHeaderRow,
  joinHeaderRows,
  listFilledCells,
  MAX_COLUMN_COUNT,
} from './headerRows';
import { stackBlocks } from './stackBlocks';

/** Port numbers that run across the columns, in one row or in an odd and an even row. */
const PORT_NUMBER_ROW_PATTERN =
  /(?:^|\t)0?1\t(?:0?2\t0?3\t0?4\t0?5\t0?6|0?3\t0?5\t0?7\t0?9\t11)(?:\t|$)/;

export interface ScheduleColumn {
  /** The index into a row's `cells`. */
  readonly cellIndex: number;
  /** Both rows of a two-row header, joined. Empty if the column has none. */
  readonly header: string;
}

export interface ScheduleTable {
  /** The columns that have a header or a value. */
  readonly columns: readonly ScheduleColumn[];
  readonly titleRows: readonly CsvRow[];
  readonly headerRows: readonly CsvRow[];
  readonly rows: readonly CsvRow[];
  readonly errors: readonly Rejection[];
}

/** Returns a column's spreadsheet name: A to Z, then AA. */
export function getColumnLetters(cellIndex: number): string {
  const leadingLetters = cellIndex < 26 ? '' : getColumnLetters(Math.floor(cellIndex / 26) - 1);
  return leadingLetters + String.fromCharCode(65 + (cellIndex % 26));
}

function hasPortsAcrossColumns(rows: readonly CsvRow[], headerIndex: number): boolean {
  return (
    !isPortHeaderRow(rows[headerIndex]) &&
    rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .some((row) => PORT_NUMBER_ROW_PATTERN.test(listFilledCells(row).join('\t')))
  );
}

function createRejectedTable(error: Rejection): ScheduleTable {
  return { columns: [], titleRows: [], headerRows: [], rows: [], errors: [error] };
}

/** Splits `source` at the header row `headerIndex`, which may be `NO_HEADER_INDEX`. */
export function* buildScheduleTable(source: CsvTable, headerIndex: number): Task<ScheduleTable> {
  if (hasPortsAcrossColumns(source.rows, headerIndex)) {
    return createRejectedTable({ code: 'portsAcrossColumns' });
  }
  const firstHeaderIndex = headerIndex - (isHeaderPart(source.rows[headerIndex - 1]) ? 1 : 0);
  const titleRows = source.rows.slice(0, Math.max(firstHeaderIndex, 0));
  const headerRows = source.rows.slice(titleRows.length, headerIndex + 1);
  const dataRows = source.rows.slice(headerIndex + 1);
  const [headers, rows] = yield* stackBlocks(joinHeaderRows(headerRows), dataRows);

  const usedIndexes = new Set(headers.flatMap((header, index) => (header ? index : [])));
  const extraCellErrors: LineError[] = [];
  yield* forEachInBatches(rows, ({ line, cells }) => {
    cells.forEach((cell, index) => cell && cell.trim() && usedIndexes.add(index));
    const value = cells.slice(headers.length).find((cell) => cell.trim());
    if (value) extraCellErrors.push({ line, value, error: { code: 'extraCell' } });
  });
  if (usedIndexes.size > MAX_COLUMN_COUNT) {
    return createRejectedTable({ code: 'tooManyColumns', limit: MAX_COLUMN_COUNT });
  }
  const columns = Array.from(usedIndexes)
    .sort((left, right) => left - right)
    .map((cellIndex) => ({ cellIndex, header: headers[cellIndex] ?? '' }));
  const firstLine = (headerRows.at(-1)?.line ?? 0) + 1;
  const errors = source.errors.filter(({ line = firstLine }) => line >= firstLine);
  // In a few rows, a cell past the header means that an unquoted delimiter has shifted the others.
  const hasShiftedRows = extraCellErrors.length * 2 <= rows.length;
  const allErrors = hasShiftedRows ? errors.concat(extraCellErrors) : errors;
  return { columns, titleRows, headerRows, rows, errors: allErrors };
}
