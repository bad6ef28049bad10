import type { CsvColumn } from './columns';
import type { FileError, LineError } from './lineErrors';

/** Trimmed, unescaped text by column. An absent cell and an empty one mean the same. */
export type ImportCells = Partial<Record<CsvColumn, string>>;

/** One record to import. Several rows can come from one `line`. */
export interface ImportRow {
  readonly line: number;
  readonly cells: Readonly<ImportCells>;
}

/** What `planImport` reads. Rows that were not read from the app's own format need only `rows`. */
export interface ImportSource {
  readonly rows: readonly ImportRow[];
  /** The header's columns. In these, the empty cells of a row with `updatedAt` clear values. */
  readonly columns?: ReadonlySet<CsvColumn>;
  readonly unknownColumns?: readonly string[];
  /** Errors from reading the file. They block the import. */
  readonly errors?: readonly LineError[];
}

export function createRejectedSource(error: FileError): ImportSource {
  return { rows: [], errors: [{ error }] };
}

/** Returns whether any `to…` cell is filled, in which case they replace the whole far end. */
export function hasFarEndCells({ cells }: ImportRow): boolean {
  return !!(cells.toPanel || cells.toPort || cells.toRack || cells.toRoom || cells.toBuilding);
}
