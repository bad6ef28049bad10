import { strFromU8, strToU8 } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import { decodeUtf8 } from '../../csv/decodeFile';
import type { CsvRow, CsvTable } from '../../csv/parseCsv';
import { scaleProgress } from '../../csv/progress';
import {
  forEachInBatches,
  runTaskInSlices,
  type Task,
  TaskCancelledError,
  type TaskOptions,
} from '../../model/task';
import type { ScheduleError } from '../scheduleErrors';
import { formatGeneralNumber, listNumberFormats } from './numberFormats';
import {
  type CellRange,
  countSpannedCells,
  exposeErrorValues,
  exposeFormattedNumbers,
  listMergedRanges,
  listSheetPaths,
  splitAtRows,
} from './worksheetXml';
import { concatChunks, packEntries, readEntrySizes, unpackEntries } from './zipArchive';

export const MAX_UNPACKED_MEGABYTES = 30;
const MAX_CELL_COUNT = 5_000_000;

/** Pictures, drawings and pivot caches are not unpacked. */
const REQUIRED_PATH_PATTERN = /^xl\/(?:[^/]+\.xml|_rels\/[^/]+\.rels|worksheets\/[^/]+\.xml)$/;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** A compound file: a workbook that is encrypted with a password, or one in the .xls format. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

export interface Sheet extends CsvTable {
  /** Absent for a text file or pasted cells. */
  readonly name?: string;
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

function* convertSheetData(data: SheetData, mergedRanges: readonly CellRange[]): Task<CsvRow[]> {
  const rows: string[][] = [];
  const filledRows: CsvRow[] = [];
  yield* forEachInBatches(data, (values) => {
    const cells = values.map(formatCell);
    rows.push(cells);
    if (cells.some(Boolean)) filledRows.push({ line: rows.length, cells });
  });
  yield* forEachInBatches(mergedRanges, ({ column, firstRow, lastRow }) => {
    const text = rows[firstRow - 1]?.[column - 1];
    if (text) rows.slice(firstRow, lastRow).forEach((cells) => (cells[column - 1] = text));
  });
  return filledRows;
}

interface RepackedWorkbook {
  readonly archive: Uint8Array;
  /** By sheet index. */
  readonly mergedRanges: readonly CellRange[][];
}

/**
 * Checks the limits, and returns the workbook with its displayed values and without compression.
 * For a large compressed entry read-excel-file starts a Worker, which a phone does not have.
 */
function* repackWorkbook(bytes: Uint8Array): Task<RepackedWorkbook | ScheduleError> {
  const sizesByPath = readEntrySizes(bytes, REQUIRED_PATH_PATTERN);
  const byteCount = Array.from(sizesByPath.values()).reduce((sum, size) => sum + size, 0);
  if (byteCount > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    return { code: 'workbookTooLarge', limit: MAX_UNPACKED_MEGABYTES };
  }
  const entries = yield* scaleProgress(unpackEntries(bytes, sizesByPath), 0, 0.3);
  const readBytes = (path: string): Uint8Array => concatChunks(entries.get(path) ?? []);
  const readText = (path: string): string => strFromU8(readBytes(path));
  const formats = listNumberFormats(readText('xl/styles.xml'));
  const paths = listSheetPaths(readText('xl/workbook.xml'), readText('xl/_rels/workbook.xml.rels'));
  const mergedRanges: CellRange[][] = [];
  let cellCount = 0;
  for (const path of entries.keys()) {
    const xml = yield* scaleProgress(decodeUtf8(readBytes(path)), 0.3, 0.3);
    if (xml === undefined) return { code: 'damagedWorkbook' };
    if (!xml.includes('sheetData')) continue;
    cellCount += yield* countSpannedCells(xml);
    if (!(cellCount <= MAX_CELL_COUNT)) return { code: 'tooManyCells', limit: MAX_CELL_COUNT };
    if (paths.includes(path)) mergedRanges[paths.indexOf(path)] = listMergedRanges(xml);
    const chunks: Uint8Array[] = [];
    for (const rowsXml of splitAtRows(xml)) {
      chunks.push(strToU8(exposeErrorValues(exposeFormattedNumbers(rowsXml, formats))));
      yield;
    }
    entries.set(path, chunks);
  }
  return { archive: yield* packEntries(entries), mergedRanges };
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
      const task = convertSheetData(data ?? [], workbook.mergedRanges[index] ?? []);
      const rows = await runTaskInSlices(task, options);
      if (rows.length > 0) sheets.push({ name: sheet, rows, errors: [] });
    }
    return { sheets };
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return { error: { code: 'damagedWorkbook' } };
  }
}
