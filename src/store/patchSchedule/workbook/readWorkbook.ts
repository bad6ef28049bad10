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
import { listCellStyles } from './cellStyles';
import { formatGeneralNumber } from './numberFormats';
import { markStruckCell, markTextRuns, parseMarkedRow } from './strikethrough';
import {
  type CellAddress,
  type CellRange,
  countSpannedCells,
  exposeErrorValues,
  exposeFormattedNumbers,
  listMergedRanges,
  listSheetPaths,
  listStruckCells,
  splitXml,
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

interface SheetFormatting {
  readonly struckCells: readonly CellAddress[];
  readonly mergedRanges: readonly CellRange[];
}

function* convertSheetData(data: SheetData, formatting?: SheetFormatting): Task<CsvRow[]> {
  const rows: string[][] = [];
  yield* forEachInBatches(data, (values) => rows.push(values.map(formatCell)));
  yield* forEachInBatches(formatting?.struckCells ?? [], ({ column, row }) => {
    const cells = rows[row - 1] ?? [];
    const text = cells[column - 1];
    if (text) cells[column - 1] = markStruckCell(text);
  });
  // A row that has only the lower part of a merged range stays empty.
  const filledRows: CsvRow[] = [];
  yield* forEachInBatches(rows.entries(), ([index, cells]) => {
    if (cells.some(Boolean)) filledRows.push({ line: index + 1, cells });
  });
  yield* forEachInBatches(formatting?.mergedRanges ?? [], ({ column, firstRow, lastRow }) => {
    const text = rows[firstRow - 1]?.[column - 1];
    if (text) rows.slice(firstRow, lastRow).forEach((cells) => (cells[column - 1] = text));
  });
  const parsedRows: CsvRow[] = [];
  yield* forEachInBatches(filledRows, (row) => parsedRows.push(parseMarkedRow(row)));
  return parsedRows;
}

interface RepackedWorkbook {
  readonly archive: Uint8Array;
  /** By sheet index. */
  readonly formattings: readonly (SheetFormatting | undefined)[];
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
  const styles = listCellStyles(readText('xl/styles.xml'));
  const paths = listSheetPaths(readText('xl/workbook.xml'), readText('xl/_rels/workbook.xml.rels'));
  const formattingsByPath = new Map<string, SheetFormatting>();
  let cellCount = 0;
  for (const path of entries.keys()) {
    const xml = yield* scaleProgress(decodeUtf8(readBytes(path)), 0.3, 0.3);
    if (xml === undefined) return { code: 'damagedWorkbook' };
    if (!xml.includes('sheetData') && !xml.includes('rPr')) continue;
    cellCount += yield* countSpannedCells(xml);
    if (!(cellCount <= MAX_CELL_COUNT)) return { code: 'tooManyCells', limit: MAX_CELL_COUNT };
    const struckCells: CellAddress[] = [];
    const chunks: Uint8Array[] = [];
    for (const xmlPart of splitXml(xml)) {
      for (const address of listStruckCells(xmlPart, styles)) struckCells.push(address);
      chunks.push(
        strToU8(markTextRuns(exposeErrorValues(exposeFormattedNumbers(xmlPart, styles)))),
      );
      yield;
    }
    entries.set(path, chunks);
    formattingsByPath.set(path, { struckCells, mergedRanges: listMergedRanges(xml) });
  }
  const formattings = paths.map((path) => formattingsByPath.get(path));
  return { archive: yield* packEntries(entries), formattings };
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
      const task = convertSheetData(data ?? [], workbook.formattings[index]);
      const rows = await runTaskInSlices(task, options);
      if (rows.length > 0) sheets.push({ name: sheet, rows, errors: [] });
    }
    return { sheets };
  } catch (error) {
    if (error instanceof TaskCancelledError) throw error;
    return { error: { code: 'damagedWorkbook' } };
  }
}
