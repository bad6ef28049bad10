import { decodeUtf8, validateFileSize } from '../../store/csv/decodeFile';
import { createRejectedSource, type ImportSource } from '../../store/csv/importSource';
import { scaleProgress } from '../../store/csv/progress';
import { findHeaderRow, readImportTable, readImportText } from '../../store/csv/readImportSource';
import { runTaskInSlices, type Task, type TaskOptions } from '../../store/model/task';
import { parseScheduleText } from '../../store/patchSchedule/mapping/parseScheduleText';
import {
  isWorkbook,
  readWorkbook,
  type WorkbookResult,
} from '../../store/patchSchedule/workbook/readWorkbook';
import type { PickedFile } from '../../store/services/Services';

/** Rows in the app's own format, or else the sheets of a patch schedule. */
export type ImportContents = ImportSource | WorkbookResult;

/** Reads the text of a file, or pasted cells. */
export function* readTextContents(text: string): Task<ImportContents> {
  const sizeError = validateFileSize(text.length);
  if (sizeError) return createRejectedSource(sizeError);
  return (yield* readImportText(text)) ?? { sheets: [yield* parseScheduleText(text)] };
}

function* readTextBytes(bytes: Uint8Array): Task<ImportContents> {
  // Some Android document providers report a size of 0.
  const sizeError = validateFileSize(bytes.length);
  if (sizeError) return createRejectedSource(sizeError);
  const text = yield* scaleProgress(decodeUtf8(bytes), 0, 0.3);
  if (text === undefined) return createRejectedSource({ code: 'notUtf8' });
  return yield* scaleProgress(readTextContents(text), 0.3, 1);
}

function* readWorkbookContents(workbook: WorkbookResult): Task<ImportContents> {
  if ('error' in workbook) return workbook;
  if (workbook.sheets.length === 0) return { rows: [] };
  const exportSheet = workbook.sheets.find(({ rows }) => findHeaderRow(rows));
  return exportSheet ? yield* readImportTable(exportSheet) : workbook;
}

/** Reads `file`, unless it is too large. A file that cannot be used gives contents with an error. */
export async function readPickedFile(
  file: PickedFile,
  options?: TaskOptions,
): Promise<ImportContents> {
  const sizeError = validateFileSize(file.size);
  if (sizeError) return createRejectedSource(sizeError);
  const bytes = await file.readBytes().catch(console.warn);
  if (!bytes) return createRejectedSource({ code: 'unreadableFile' });
  const task = isWorkbook(bytes)
    ? readWorkbookContents(await readWorkbook(bytes, options))
    : readTextBytes(bytes);
  return runTaskInSlices(task, options);
}
