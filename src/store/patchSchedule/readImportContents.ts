import { decodeFile, validateFileSize } from '../csv/decodeFile';
import { createRejectedSource, type ImportSource } from '../csv/importSource';
import { findHeaderRow, readImportTable, readImportText } from '../csv/readImportSource';
import { scaleProgress } from '../model/progress';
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

/** Reads a CSV, TSV or .xlsx file. A file that cannot be used gives contents with an error. */
export async function readImportContents(
  bytes: Uint8Array,
  options?: TaskOptions,
): Promise<ImportContents> {
  // Some Android document providers report a size of 0, which passes the check before reading.
  const sizeError = validateFileSize(bytes.length);
  if (sizeError) return createRejectedSource(sizeError);
  const task = isWorkbook(bytes)
    ? readWorkbookContents(await readWorkbook(bytes, options))
    : readTextBytes(bytes);
  return runTaskInSlices(task, options);
}
