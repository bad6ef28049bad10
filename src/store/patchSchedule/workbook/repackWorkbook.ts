import { strFromU8, strToU8 } from 'fflate';
import { decodeUtf8 } from '../../csv/decodeFile';
import { scaleProgress } from '../../model/progress';
import type { Task } from '../../model/task';
import type { ScheduleError } from '../scheduleErrors';
import { listCellStyles } from './cellStyles';
import { markTextRuns } from './strikethrough';
import {
  type CellAddress,
  type CellRange,
  convertErrorsToText,
  convertFormattedNumbersToText,
  countSpannedCells,
  listMergedRanges,
  listSheetEntries,
  listStruckCells,
  splitXml,
} from './worksheetXml';
import { concatChunks, packEntries, readEntrySizes, unpackEntries } from './zipArchive';

export const MAX_UNPACKED_MEGABYTES = 30;
const MAX_CELL_COUNT = 5_000_000;

/** Pictures, drawings and pivot caches are not unpacked. */
const REQUIRED_PATH_PATTERN = /^xl\/(?:[^/]+\.xml|_rels\/[^/]+\.rels|worksheets\/[^/]+\.xml)$/;

export interface SheetFormat {
  readonly isHidden?: boolean;
  readonly struckCells?: readonly CellAddress[];
  readonly mergedRanges?: readonly CellRange[];
}

interface RepackedWorkbook {
  readonly archive: Uint8Array;
  /** By sheet index. */
  readonly sheetFormats: readonly SheetFormat[];
}

/**
 * Checks the limits, and returns the workbook with its displayed values and without compression.
 * For a large compressed entry read-excel-file starts a Worker, which a phone does not have.
 */
export function* repackWorkbook(bytes: Uint8Array): Task<RepackedWorkbook | ScheduleError> {
  const sizesByPath = readEntrySizes(bytes, REQUIRED_PATH_PATTERN);
  const byteCount = Array.from(sizesByPath.values()).reduce((sum, size) => sum + size, 0);
  if (byteCount > MAX_UNPACKED_MEGABYTES * 1024 * 1024) {
    return { code: 'workbookTooLarge', limit: MAX_UNPACKED_MEGABYTES };
  }
  const entries = yield* scaleProgress(unpackEntries(bytes, sizesByPath), 0, 0.3);
  const readBytes = (path: string): Uint8Array => concatChunks(entries.get(path) ?? []);
  const readText = (path: string): string => strFromU8(readBytes(path));
  const styles = listCellStyles(readText('xl/styles.xml'));
  const sheetEntries = listSheetEntries(
    readText('xl/workbook.xml'),
    readText('xl/_rels/workbook.xml.rels'),
  );
  const formatsByPath = new Map<string, SheetFormat>();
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
        strToU8(markTextRuns(convertErrorsToText(convertFormattedNumbersToText(xmlPart, styles)))),
      );
      yield;
    }
    entries.set(path, chunks);
    formatsByPath.set(path, { struckCells, mergedRanges: listMergedRanges(xml) });
  }
  const sheetFormats = sheetEntries.map(({ path, isHidden }) => ({
    isHidden,
    ...formatsByPath.get(path),
  }));
  return { archive: yield* packEntries(entries), sheetFormats };
}
