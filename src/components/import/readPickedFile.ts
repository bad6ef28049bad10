import { validateFileSize } from '../../store/csv/decodeFile';
import { createRejectedSource } from '../../store/csv/importSource';
import type { TaskOptions } from '../../store/model/task';
import {
  type ImportContents,
  readImportContents,
} from '../../store/patchSchedule/readImportContents';
import type { PickedFile } from '../../store/services/Services';

/** Reads `file`, unless it is too large. A file that cannot be used gives contents with an error. */
export async function readPickedFile(
  file: PickedFile,
  options?: TaskOptions,
): Promise<ImportContents> {
  const sizeError = validateFileSize(file.size);
  if (sizeError) return createRejectedSource(sizeError);
  const bytes = await file.readBytes().catch(console.warn);
  if (!bytes) return createRejectedSource({ code: 'unreadableFile' });
  return readImportContents(bytes, options);
}
