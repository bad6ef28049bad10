import { MAX_PANEL_PORT_COUNT, isIntegerInRange } from '../model/limits';
import { parseDecimal } from '../model/numbers';
import { forEachWithProgress, scaleProgress } from '../model/progress';
import type { Task } from '../model/task';
import { CSV_COLUMNS, type CsvColumn } from './columns';
import { decodeFile } from './decodeFile';
import {
  createRejectedSource,
  type ImportCells,
  type ImportRow,
  type ImportSource,
} from './importSource';
import { createKeywordSet } from './keywords';
import type { LineError } from './lineErrors';
import { CSV_DELIMITERS, type CsvRow, type CsvTable, parseCsv } from './parseCsv';
import { removeUnclosedTitleQuotes } from './removeUnclosedTitleQuotes';
import { unescapeText } from './textEscape';

const { findKeyword: findColumn } = createKeywordSet(CSV_COLUMNS);

/** The header must be within this many characters and non-empty rows of the start. */
const HEADER_SEARCH_LENGTH = 64 * 1024;
const HEADER_SEARCH_ROW_COUNT = 100;
const CELL_CONTENT = /[^\s,;]/;
const PORT_NUMBER_RANGE = { min: 1, max: MAX_PANEL_PORT_COUNT };

type HeaderColumns = readonly (CsvColumn | undefined)[];

function listColumns(row: CsvRow): HeaderColumns {
  return row.cells.map((cell) => (cell === '' ? undefined : findColumn(cell.trim())));
}

function isHeaderRow(row: CsvRow): boolean {
  const columns = listColumns(row);
  return columns.includes('record') && columns.some((column) => column && column !== 'record');
}

/** Returns the first row that holds `record` and another known column. */
export function findHeaderRow(rows: readonly CsvRow[]): CsvRow | undefined {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).find(isHeaderRow);
}

/** Returns the delimiter that gives `text` its earliest header row. */
function* findDelimiter(text: string): Task<string | undefined> {
  let earliest: { delimiter: string; line: number } | undefined;
  for (const delimiter of CSV_DELIMITERS) {
    const { rows } = yield* parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    const line = findHeaderRow(rows)?.line ?? Infinity;
    if (line === 1) return delimiter;
    if (line < (earliest?.line ?? Infinity)) earliest = { delimiter, line };
  }
  return earliest?.delimiter;
}

/**
 * A termination's `toPort` is text, in which `7.0` would be a label and match no port. An export
 * escapes such text, so without an apostrophe it is a number that a spreadsheet has reformatted.
 */
function normalizeFarPort(text: string): string {
  const number = parseDecimal(text);
  return isIntegerInRange(number, PORT_NUMBER_RANGE) ? String(number) : text;
}

function listDuplicateColumnErrors(header: CsvRow, columns: HeaderColumns): LineError[] {
  return CSV_COLUMNS.filter(
    (column) => columns.indexOf(column) !== columns.lastIndexOf(column),
  ).map((column) => ({ line: header.line, column, error: { code: 'duplicateColumn' } }));
}

/** Converts a table in the app's own format, such as a parsed file or a workbook's sheet. */
export function* readImportTable(table: CsvTable): Task<ImportSource> {
  const header = findHeaderRow(table.rows);
  if (!header) {
    return table.errors.length > 0
      ? { rows: [], errors: table.errors }
      : createRejectedSource({ code: 'missingHeader' });
  }
  const columns = listColumns(header);
  const errors = listDuplicateColumnErrors(header, columns).concat(
    table.errors.filter(({ line = Infinity }) => line >= header.line),
  );
  const headings = header.cells.map((text) => text.trim());
  const recordHeading = headings[columns.indexOf('record')];
  const rows: ImportRow[] = [];
  const filledUnknownIndexes = new Set<number>();

  yield* forEachWithProgress(table.rows, ({ line, cells: texts, strikethroughs }) => {
    if (line <= header.line) return;
    const cells: ImportCells = {};
    for (let index = 0; index < texts.length; index++) {
      const text = texts[index] && texts[index]?.trim();
      if (!text) continue;
      const column = columns[index];
      if (column) {
        cells[column] = unescapeText(column === 'toPort' ? normalizeFarPort(text) : text);
        if (strikethroughs?.[index] === 'full' && errors.at(-1)?.line !== line) {
          errors.push({ line, column, value: text, error: { code: 'struckThrough' } });
        }
      } else if (index < columns.length) {
        filledUnknownIndexes.add(index);
      } else {
        // An unquoted delimiter has probably shifted the cells before this one.
        errors.push({ line, value: text, error: { code: 'extraCell' } });
        break;
      }
    }
    // Files that were joined end to end repeat the header.
    const isRepeatedHeader =
      cells.record === recordHeading &&
      texts.every((text, index) => text.trim() === headings[index]);
    if (!isRepeatedHeader) rows.push({ line, cells });
  });

  const unknownColumns = headings.flatMap((heading, index) => {
    if (columns[index]) return [];
    return heading || (filledUnknownIndexes.has(index) ? `#${index + 1}` : []);
  });
  const knownColumns = new Set(columns.filter((column) => column !== undefined));
  return { rows, columns: knownColumns, unknownColumns, errors };
}

/** Reads text in the app's own format. Returns undefined for other text, such as a schedule. */
export function* readImportText(rawText: string): Task<ImportSource | undefined> {
  if (!CELL_CONTENT.test(rawText)) return { rows: [] };
  const text = yield* removeUnclosedTitleQuotes(rawText, isHeaderRow);
  const delimiter = yield* scaleProgress(findDelimiter(text), 0, 0);
  if (delimiter === undefined) return undefined;
  const table = yield* scaleProgress(parseCsv(text, delimiter), 0, 0.5);
  return yield* scaleProgress(readImportTable(table), 0.5, 1);
}

/** Reads a file that must be in the app's own format. Every fault is in the result's `errors`. */
export function* readImportBytes(bytes: Uint8Array): Task<ImportSource> {
  const text = yield* decodeFile(bytes);
  if (typeof text !== 'string') return createRejectedSource(text);
  return (yield* readImportText(text)) ?? createRejectedSource({ code: 'missingHeader' });
}
