import { appendToList } from '../model/appendToList';
import { forEachInBatches, type Task } from '../model/task';
import type { ValidationError } from '../model/validationErrors';

/** A fault that only a file can have. Components translate it as `csvImport.errors.<code>`. */
export type FileError =
  | { readonly code: 'noDataRows' | 'missingHeader' | 'notUtf8' | 'unreadableFile' }
  | { readonly code: 'fileTooLarge'; readonly maxMegabytes: number }
  | { readonly code: 'tooManyRows'; readonly maxRowCount: number }
  | { readonly code: 'rowTooLong'; readonly maxLength: number }
  | { readonly code: 'unclosedQuote' | 'textAfterQuote' | 'duplicateColumn' | 'extraCell' }
  | { readonly code: 'missingValue' | 'unknownParent' | 'duplicateRow' | 'struckThrough' }
  | { readonly code: 'unknownValue'; readonly allowedValues: readonly string[] }
  | { readonly code: 'unknownPort' | 'ambiguousPort' | 'invalidTimestamp' | 'ambiguousDate' };

export type ImportError =
  FileError | { readonly code: 'ruleViolation'; readonly violation: ValidationError };

export interface LineError {
  /** The physical line where the row starts; absent for an error of the whole file. */
  readonly line?: number;
  readonly column?: string;
  readonly value?: string;
  readonly error: ImportError;
  /** The line of the row that this row conflicts with. */
  readonly conflictingLine?: number;
}

/** Groups by line and sorts the line numbers natively, which avoids one long comparison sort. */
export function* sortByLine<Item extends Pick<LineError, 'line'>>(
  errors: Iterable<Item>,
): Task<Item[]> {
  const errorsByLine = new Map<number, Item[]>();
  yield* forEachInBatches(errors, (error) => appendToList(errorsByLine, error.line ?? 0, error));
  const sortedErrors: Item[] = [];
  yield* forEachInBatches(Uint32Array.from(errorsByLine.keys()).sort(), (line) => {
    errorsByLine.get(line)?.forEach((error) => sortedErrors.push(error));
  });
  return sortedErrors;
}
