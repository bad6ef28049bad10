import { TaskCancelledError } from '../model/task';

type StorageErrorCode =
  'openFailed' | 'newerDatabase' | 'migrationFailed' | 'readFailed' | 'writeFailed';

export class StorageError extends Error {
  constructor(
    readonly code: StorageErrorCode,
    cause: unknown,
  ) {
    super(`${code}: ${cause instanceof Error ? cause.message : String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

/** Runs `operation`, and rethrows a driver failure as a `StorageError` with `code`. */
export async function wrapStorageErrors<Result>(
  code: StorageErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const isTyped = error instanceof StorageError || error instanceof TaskCancelledError;
    throw isTyped ? error : new StorageError(code, error);
  }
}
