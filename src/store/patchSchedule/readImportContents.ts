import { decodeFile, validateFileSize } from '../csv/decodeFile';
import { createRejectedSource, type ImportSource } from '../csv/importSource';
import { scaleProgress } from '../csv/progress';
import { findHeaderRow, readImportTable, readImportText } from '../csv/readImportSource';
import { runTaskInSlices, type Task, type TaskOptions } from '../model/task';
import { parseScheduleText } from './mapping/parseScheduleText';
import { isWorkbook, readWorkbook, type WorkbookResult } from './workbook/readWorkbook';

/** Rows in the app's own format, or else the sheets of a patch schedule. */
export type ImportContents = ImportSource | WorkbookResult;

/** Reads the text of a file, or pasted cells. */
export function* readTextContents(text: string): Task<ImportContents> {
  const sizeError = validateFileSize(text.length);
  if (sizeError) return createRejectedSource(sizeError);
  return (yield* readImportText(text)) ?? { sheets: [yield* parseScheduleText(text)] };
}

function* readTextBytes(bytes: Uint8Array): Task<ImportContents> {
  const text = yield* scaleProgress(decodeFile(bytes), 0, 0.3);
  if (typeof text !== 'string') return createRejectedSource(text);
  return yield* scaleProgress(readTextContents(text), 0.3, 1);
}

function* readWorkbookContents(workbook: WorkbookResult): Task<ImportContents> {
  if ('error' in workbook) return workbook;
  if (workbook.sheets.length === 0) return { rows: [] };
  const exportSheet = workbook.sheets.find(({ rows }) => findHeaderRow(rows));
  return exportSheet ? yield* readImportTable(exportSheet) : workbook;
}

/**
 * Unpacks a CSV, TSV or .xlsx file if it is a workbook, and returns the task that reads its
 * contents. A file that cannot be used gives contents with an error.
 */
export async function createReadTask(
  bytes: Uint8Array,
  options?: TaskOptions,
): Promise<Task<ImportContents>> {
  // Some Android document providers report a size of 0. `readTextBytes` reports the size error.
  return isWorkbook(bytes) && !validateFileSize(bytes.length)
    ? readWorkbookContents(await readWorkbook(bytes, options))
    : readTextBytes(bytes);
}
