import { parseDecimal } from '../../model/numbers';
import type { CsvColumn } from '../columns';
import type { ImportRow } from '../importSource';
import type { KeywordSet } from '../keywords';
import type { ImportError, LineError } from '../lineErrors';
import { parseTimestamp } from '../timestamps';

/** Converts cells to field values, and collects the errors of the import. */
export class RowReader {
  readonly errors: LineError[] = [];
  /** Neighbouring rows were often saved together. */
  private lastTimestamp = { text: '', result: parseTimestamp('') };

  constructor(private readonly fileColumns: ReadonlySet<CsvColumn> = new Set()) {}

  reportError(
    row: ImportRow,
    column: CsvColumn,
    error: ImportError,
    value = row.cells[column],
  ): void {
    this.errors.push({ line: row.line, column, value, error });
  }

  reportDuplicate(row: ImportRow, earlierRow: ImportRow): void {
    const error = { code: 'duplicateRow' } as const;
    this.errors.push({ line: row.line, error, conflictingLine: earlierRow.line });
  }

  /**
   * Returns whether an empty cell in `column` clears the stored value. A row with `updatedAt` is a
   * complete exported record, so its empty cells do; a missing column never does.
   */
  isCleared(row: ImportRow, column: CsvColumn): boolean {
    return !!row.cells.updatedAt && this.fileColumns.has(column);
  }

  /** Returns the value that an empty optional cell leaves in its field. */
  getKeptValue<Value>(row: ImportRow, column: CsvColumn, storedValue: Value): Value | undefined {
    return storedValue === undefined || this.isCleared(row, column) ? undefined : storedValue;
  }

  /** Reads the optional text `columns` into the fields of `target` that have their names. */
  readTextFields<Column extends CsvColumn, Target extends object>(
    row: ImportRow,
    columns: readonly Column[],
    stored: Partial<Record<Column, string>> | undefined,
    target: Target,
  ): Target & Partial<Record<Column, string>> {
    const fields: Partial<Record<Column, string>> = target;
    for (const column of columns) {
      const text = row.cells[column] || (stored && this.getKeptValue(row, column, stored[column]));
      if (text) fields[column] = text;
    }
    return target;
  }

  /** Returns undefined after an error. Without `fallback`, the cell is required. */
  readKeyword<Keyword extends string>(
    row: ImportRow,
    column: CsvColumn,
    { keywords, findKeyword }: KeywordSet<Keyword>,
    fallback?: Keyword,
  ): Keyword | undefined {
    const text = row.cells[column];
    const keyword = text ? findKeyword(text) : fallback;
    if (!keyword) {
      this.reportError(
        row,
        column,
        text ? { code: 'unknownValue', allowedValues: keywords } : { code: 'missingValue' },
      );
    }
    return keyword;
  }

  /** Returns NaN for a missing or malformed number, which the range rules then report. */
  readNumber(row: ImportRow, column: CsvColumn, fallback: number = NaN): number {
    const text = row.cells[column];
    return text ? parseDecimal(text) : fallback;
  }

  readTimestamp(row: ImportRow, column: 'createdAt' | 'updatedAt'): number | undefined {
    const text = row.cells[column];
    if (!text) return undefined;
    if (text !== this.lastTimestamp.text)
      this.lastTimestamp = { text, result: parseTimestamp(text) };
    const { result } = this.lastTimestamp;
    if (typeof result === 'number') return result;
    this.reportError(row, column, { code: result });
    return undefined;
  }
}
