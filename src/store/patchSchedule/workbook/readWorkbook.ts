import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import type { CsvRow, CsvTable } from '../../csv/parseCsv';
import {
  forEachInBatches,
  runTaskInSlices,
  type Task,
  TaskCancelledError,
  type TaskOptions,
} from '../../model/task';
import type { ScheduleError } from '../scheduleErrors';
import { formatGeneralNumber } from './numberFormats';
import { repackWorkbook, type SheetFormat } from './repackWorkbook';
import { markStruckCell, parseMarkedRow } from './strikethrough';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** A compound file: a workbook that is encrypted with a password, or one in the .xls format. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export interface Sheet extends CsvTable {
  /** Absent for a text file or pasted cells. */
  readonly name?: string;
  readonly isHidden?: boolean;
}

export type WorkbookResult = { readonly sheets: Sheet[] } | { readonly error: ScheduleError };

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

export function isWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
}

function formatCell(value: unknown): string {
  if (typeof value === 'number') return formatGeneralNumber(value);
  if (!(value instanceof Date)) return String(value ?? '');
  return Number.isNaN(value.getTime())
    ? '#NUM!'
    : value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

function* convertSheetData(
  data: SheetData,
  { struckCells = [], mergedRanges = [] }: SheetFormat,
): Task<CsvRow[]> {
  const rows: string[][] = [];
  yield* forEachInBatches(data, (values) => rows.push(values.map(formatCell)));
  yield* forEachInBatches(struckCells, ({ column, row }) => {
    const cells = rows[row - 1] ?? [];
    const text = cells[column - 1];
    if (text) cells[column - 1] = markStruckCell(text);
  });
  // A row that has only the lower part of a merged range stays empty.
  const filledRows: CsvRow[] = [];
  yield* forEachInBatches(rows.entries(), ([index, cells]) => {
    if (cells.some(Boolean)) filledRows.push({ line: index + 1, cells });
  });
  yield* forEachInBatches(mergedRanges, ({ column, firstRow, lastRow }) => {
    const text = rows[firstRow - 1]?.[column - 1];
    if (text) rows.slice(firstRow, lastRow).forEach((cells) => (cells[column - 1] = text));
  });
  const parsedRows: CsvRow[] = [];
  yield* forEachInBatches(filledRows, (row) => parsedRows.push(parseMarkedRow(row)));
  return parsedRows;
}

/**
 * Reads the non-empty sheets of an .xlsx file. A row's `line` is its row number. It rejects only
 * with `TaskCancelledError`.
 */
export async function readWorkbook(
  bytes: Uint8Array,
  options?: TaskOptions,
): Promise<WorkbookResult> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return { error: { code: 'protectedWorkbook' } };
  try {
    const workbook = await runTaskInSlices(repackWorkbook(bytes), options);
    if ('code' in workbook) return { error: workbook };
    const sheets: Sheet[] = [];
    for (const [index, { sheet, data }] of (await readXlsxFile(workbook.archive)).entries()) {
      const format = workbook.sheetFormats[index] ?? {};
      const rows = await runTaskInSlices(convertSheetData(data ?? [], format), options);
      if (rows.length > 0)
        sheets.push({ name: sheet, isHidden: format.isHidden, rows, errors: [] });
    }
    return { sheets };
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return { error: { code: 'damagedWorkbook' } };
  }
}
