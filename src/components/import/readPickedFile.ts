import { decodeUtf8, validateFileSize } from '../../store/csv/decodeFile';
import { createRejectedSource, type ImportSource } from '../../store/csv/importSource';
import { scaleProgress } from '../../store/csv/progress';
import { readImportText } from '../../store/csv/readImportSource';
import { runTaskInSlices, type Task, type TaskOptions } from '../../store/model/task';
import type { PickedFile } from '../../store/services/Services';

function* readContents(bytes: Uint8Array): Task<ImportSource> {
  const text = yield* scaleProgress(decodeUtf8(bytes), 0, 0.3);
  if (text === undefined) return createRejectedSource({ code: 'notUtf8' });
  const source = yield* scaleProgress(readImportText(text), 0.3, 1);
  return source ?? createRejectedSource({ code: 'missingHeader' });
}

/** Reads `file`, unless it is too large. A file that cannot be used gives a source with an error. */
export async function readPickedFile(
  file: PickedFile,
  options?: TaskOptions,
): Promise<ImportSource> {
  const sizeError = validateFileSize(file.size);
  if (sizeError) return createRejectedSource(sizeError);
  const bytes = await file.readBytes().catch(console.warn);
  if (!bytes) return createRejectedSource({ code: 'unreadableFile' });
  return runTaskInSlices(readContents(bytes), options);
}
