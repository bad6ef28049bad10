import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';
import readXlsxFile, { type SheetData } from 'read-excel-file/universal';
import type { CsvRow, CsvTable } from '../../csv/parseCsv';
import type { ScheduleError } from '../scheduleErrors';
import { hasEqualChecksums } from './hasEqualChecksums';
import {
  type CellRange,
  countSpannedCells,
  exposeErrorValues,
  listMergedRanges,
  listSheetPaths,
} from './worksheetXml';

export const MAX_UNPACKED_MEGABYTES = 30;
export const MAX_WORKBOOK_CELL_COUNT = 5_000_000;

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

/** Pictures, drawings and pivot caches are not unpacked. */
function isRequiredEntry(path: string): boolean {
  return /^xl\/(?:[^/]+\.xml|_rels\/[^/]+\.rels|worksheets\/[^/]+\.xml)$/.test(path);
}

/** Reads the archive's directory only. fflate never unpacks an entry past its stated size. */
function sumUnpackedSizes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (isRequiredEntry(name)) byteCount += Math.max(size, originalSize);
      return false;
    },
  });
  return byteCount;
}

/** For a large compressed entry read-excel-file starts a Worker, which a phone does not have. */
function packEntries(entries: Unzipped): Uint8Array {
  return zipSync(entries, { level: 0 });
}

function formatCell(value: unknown): string {
  // A spreadsheet shows 15 significant digits, which hides the rounding errors of formulas.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  if (!(value instanceof Date)) return String(value ?? '');
  return Number.isNaN(value.getTime())
    ? '#NUM!'
    : value.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

function convertSheetData(data: SheetData, mergedRanges: readonly CellRange[]): CsvRow[] {
  const rows = data.map((cells, index) => ({ line: index + 1, cells: cells.map(formatCell) }));
  const filledRows = rows.filter(({ cells }) => cells.some(Boolean));
  for (const { column, firstRow, lastRow } of mergedRanges) {
    const text = rows[firstRow - 1]?.cells[column - 1];
    if (text) rows.slice(firstRow, lastRow).forEach(({ cells }) => (cells[column - 1] = text));
  }
  return filledRows;
}

async function readSheets(entries: Unzipped): Promise<WorkbookResult> {
  const readEntry = (path: string): string => strFromU8(entries[path] ?? new Uint8Array());
  const rangesByPath = new Map<string, CellRange[]>();
  let cellCount = 0;
  for (const path of Object.keys(entries)) {
    const xml = readEntry(path);
    if (!xml.includes('sheetData')) continue;
    cellCount += countSpannedCells(xml);
    rangesByPath.set(path, listMergedRanges(xml));
    const exposedXml = exposeErrorValues(xml);
    if (exposedXml !== xml) entries[path] = strToU8(exposedXml);
  }
  if (!(cellCount <= MAX_WORKBOOK_CELL_COUNT)) {
    return { error: { code: 'tooManyCells', limit: MAX_WORKBOOK_CELL_COUNT } };
  }
  const paths = listSheetPaths(
    readEntry('xl/workbook.xml'),
    readEntry('xl/_rels/workbook.xml.rels'),
  );
  const workbook = await readXlsxFile(packEntries(entries));
  const sheets = workbook.map(({ sheet, data }, index) => ({
    name: sheet,
    rows: convertSheetData(data ?? [], rangesByPath.get(paths[index] ?? '') ?? []),
    errors: [],
  }));
  return { sheets: sheets.filter(({ rows }) => rows.length > 0) };
}

/** Reads the non-empty sheets of an .xlsx file. A row's `line` is its row number. It never rejects. */
export async function readWorkbook(bytes: Uint8Array): Promise<WorkbookResult> {
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return { error: { code: 'protectedWorkbook' } };
  try {
    if (sumUnpackedSizes(bytes) > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
      return { error: { code: 'workbookTooLarge', limit: MAX_UNPACKED_MEGABYTES } };
    }
    const entries = unzipSync(bytes, { filter: ({ name }) => isRequiredEntry(name) });
    const isIntact = hasEqualChecksums(bytes, packEntries(entries), Object.keys(entries).length);
    return isIntact ? await readSheets(entries) : { error: { code: 'damagedWorkbook' } };
  } catch {
    return { error: { code: 'damagedWorkbook' } };
  }
}
