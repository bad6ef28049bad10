import type { LineError } from '../../csv/lineErrors';
import type { CsvRow, CsvTable } from '../../csv/parseCsv';
import { normalizeName } from '../../model/names';
import { forEachInBatches, type Task } from '../../model/task';
import type { Rejection } from '../scheduleErrors';
import { classifyHeader, type HeaderSubject } from './classifyHeader';

/** The header must be within this many non-empty rows of the start. */
export const HEADER_SEARCH_ROW_COUNT = 40;
export const NO_HEADER_INDEX = -1;
const MAX_COLUMN_COUNT = 200;
/** Port numbers that run across the columns, in one row or in an odd and an even row. */
const PORT_NUMBER_ROW_PATTERN =
  /(?:^|\t)0?1\t(?:0?2\t0?3\t0?4\t0?5\t0?6|0?3\t0?5\t0?7\t0?9\t11)(?:\t|$)/;

export interface ScheduleColumn {
  /** The index into a row's `cells`. */
  readonly cellIndex: number;
  /** Both rows of a two-row header, joined. Empty if the column has none. */
  readonly header: string;
}

export interface ScheduleTable {
  /** The columns that have a header or a value. */
  readonly columns: readonly ScheduleColumn[];
  readonly titleRows: readonly CsvRow[];
  readonly headerRows: readonly CsvRow[];
  readonly rows: readonly CsvRow[];
  readonly errors: readonly Rejection[];
}

export function listFilledCells({ cells }: CsvRow): string[] {
  return cells.map((cell) => cell.trim()).filter(Boolean);
}

/** Returns a column's spreadsheet name: A to Z, then AA. */
export function getColumnLetters(cellIndex: number): string {
  const leadingLetters = cellIndex < 26 ? '' : getColumnLetters(Math.floor(cellIndex / 26) - 1);
  return leadingLetters + String.fromCharCode(65 + (cellIndex % 26));
}

/** Counts the header words in `row`. Values such as `Port 7` and captions such as `Rack:` count less. */
export function scoreHeaderRow(row: CsvRow): number {
  let score = 0;
  for (const cell of listFilledCells(row).slice(0, MAX_COLUMN_COUNT)) {
    const { subject, hasUnknownWord } = classifyHeader(cell);
    if (/^\d+$/.test(cell)) score -= 1;
    else if (!subject) continue;
    else if (/[\d:：]/.test(cell)) score += 0.3;
    else score += hasUnknownWord ? 0.4 : 1;
  }
  // `Device 1` and `Device 2` can be headers, but any other number marks a row of data.
  return row.cells.some((cell) => /\d/.test(cell) && !/^\D{3,}[12]$|rj45/i.test(cell.trim()))
    ? score / 3
    : score;
}

/** Whether `row` is a complete header: it has no number, and names a port among other columns. */
export function isPortHeaderRow(row: CsvRow | undefined): boolean {
  if (!row || row.cells.some((cell) => /[\d:：]/.test(cell))) return false;
  const namesPort = (cell: string): boolean => /port$/i.test(classifyHeader(cell).subject ?? '');
  return scoreHeaderRow(row) >= 2 && listFilledCells(row).some(namesPort);
}

/** Whether `row` can be one of the two rows of a header, such as `A end | Z end`. */
function isHeaderPart(row: CsvRow | undefined): row is CsvRow {
  if (!row) return false;
  const cells = listFilledCells(row);
  if (cells.some((cell) => /[:：]|\d\d|-\w$/.test(cell))) return false;
  const isTitle = cells.length === 1 && row.cells[0]?.trim() !== '';
  return !isTitle && scoreHeaderRow(row) > cells.length * 0.6;
}

/** Returns the index of the row that names the columns; of a two-row header, the lower one. */
export function suggestHeaderIndex(rows: readonly CsvRow[]): number {
  const scores = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow);
  const bestScore = Math.max(...scores);
  if (bestScore < 1) {
    const index = rows.findIndex((row) => listFilledCells(row).length > 1);
    const isText = rows[index]?.cells.every((cell) => !/\d/.test(cell));
    return isText && index < HEADER_SEARCH_ROW_COUNT ? index : NO_HEADER_INDEX;
  }
  // A later section may have more columns, but the rows above it must not become titles.
  const index = scores.findIndex(
    (score, other) => score === bestScore || (score >= 2 && isPortHeaderRow(rows[other])),
  );
  const nextRow = rows[index + 1];
  return isHeaderPart(nextRow) && isPortHeaderRow(nextRow) ? index + 1 : index;
}

/** A group title spans the columns to its right, up to the next title or gap. */
function joinHeaderRows(headerRows: readonly CsvRow[]): string[] {
  const [lowerCells = [], upperCells = []] = headerRows
    .map(({ cells }) => cells.map((cell) => cell.trim().replace(/\s+/g, ' ')))
    .reverse();
  let groupTitle = '';
  return Array.from({ length: Math.max(lowerCells.length, upperCells.length) }, (_cell, index) => {
    const [upperText = '', lowerText = ''] = [upperCells[index], lowerCells[index]];
    const isSingleHeader = lowerText === '' || lowerText === upperText;
    groupTitle = isSingleHeader ? '' : upperText || groupTitle;
    return isSingleHeader ? upperText : `${groupTitle} ${lowerText}`.trim();
  });
}

const PER_PORT_SUBJECTS: readonly (HeaderSubject | undefined)[] = ['outlet', 'comment', 'service'];

/** Returns the offset between blocks of equal columns that stand side by side, if there are any. */
function findBlockWidth(headers: readonly string[]): number | undefined {
  const start = headers.findIndex(Boolean);
  const width = headers.indexOf(headers[start] ?? '', start + 1) - start;
  if (start < 0 || width < 2) return undefined;
  const block = headers.slice(start, start + width);
  const filledCount = headers.filter(Boolean).length;
  const isPeriodic =
    filledCount % block.filter(Boolean).length === 0 &&
    headers.every((header, index) => !header || header === block[(index - start) % width]);
  // `Panel, Port, Panel, Port` names the two ends of a cable instead.
  const subjects = block.map((header) => classifyHeader(header).subject);
  const isList =
    subjects.some((subject) => PER_PORT_SUBJECTS.includes(subject)) ||
    (subjects[0] === 'port' && !subjects.includes('panel'));
  return isPeriodic && isList ? width : undefined;
}

/** Moves blocks that stand side by side below each other. */
function* stackBlocks(
  headers: readonly string[],
  rows: readonly CsvRow[],
): Task<[headers: readonly string[], rows: readonly CsvRow[]]> {
  const width = headers.length > MAX_COLUMN_COUNT ? undefined : findBlockWidth(headers);
  if (!width) return [headers, rows];
  const firstEnd = headers.findIndex(Boolean) + width;
  const stackedRows: CsvRow[] = [];
  for (let end = firstEnd; end - width < headers.length; end += width) {
    const start = end === firstEnd ? 0 : end - width;
    const moveBlock = <Item>(items: readonly Item[], emptyItem: Item): Item[] =>
      Array<Item>(firstEnd - (end - start))
        .fill(emptyItem)
        .concat(items.slice(start, end));
    yield* forEachInBatches(rows, ({ line, cells, strikethroughs }) => {
      const row = {
        line,
        cells: moveBlock(cells, ''),
        strikethroughs: strikethroughs && moveBlock(strikethroughs, undefined),
      };
      if (listFilledCells(row).length > 0) stackedRows.push(row);
    });
  }
  return [headers.slice(0, firstEnd), stackedRows];
}

function isPanelDrawing(rows: readonly CsvRow[], headerIndex: number): boolean {
  return (
    !isPortHeaderRow(rows[headerIndex]) &&
    rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .some((row) => PORT_NUMBER_ROW_PATTERN.test(listFilledCells(row).join('\t')))
  );
}

function createRefusedTable(error: Rejection): ScheduleTable {
  return { columns: [], titleRows: [], headerRows: [], rows: [], errors: [error] };
}

/** Splits `source` at the header row `headerIndex`, which may be `NO_HEADER_INDEX`. */
export function* buildScheduleTable(source: CsvTable, headerIndex: number): Task<ScheduleTable> {
  if (isPanelDrawing(source.rows, headerIndex)) {
    return createRefusedTable({ code: 'portsAcrossColumns' });
  }
  const firstHeaderIndex = headerIndex - (isHeaderPart(source.rows[headerIndex - 1]) ? 1 : 0);
  const titleRows = source.rows.slice(0, Math.max(firstHeaderIndex, 0));
  const headerRows = source.rows.slice(titleRows.length, headerIndex + 1);
  const dataRows = source.rows.slice(headerIndex + 1);
  const [headers, rows] = yield* stackBlocks(joinHeaderRows(headerRows), dataRows);

  const usedIndexes = new Set(headers.flatMap((header, index) => (header ? index : [])));
  const extraCellErrors: LineError[] = [];
  yield* forEachInBatches(rows, ({ line, cells }) => {
    cells.forEach((cell, index) => cell && cell.trim() && usedIndexes.add(index));
    const value = cells.slice(headers.length).find((cell) => cell.trim());
    if (value) extraCellErrors.push({ line, value, error: { code: 'extraCell' } });
  });
  if (usedIndexes.size > MAX_COLUMN_COUNT) {
    return createRefusedTable({ code: 'tooManyColumns', limit: MAX_COLUMN_COUNT });
  }
  const columns = Array.from(usedIndexes)
    .sort((left, right) => left - right)
    .map((cellIndex) => ({ cellIndex, header: headers[cellIndex] ?? '' }));
  const firstLine = (headerRows.at(-1)?.line ?? 0) + 1;
  const errors = source.errors.filter(({ line = firstLine }) => line >= firstLine);
  // In a few rows, a cell past the header means that an unquoted delimiter has shifted the others.
  const hasShiftedRows = extraCellErrors.length * 2 <= rows.length;
  const allErrors = hasShiftedRows ? errors.concat(extraCellErrors) : errors;
  return { columns, titleRows, headerRows, rows, errors: allErrors };
}

/** Returns a test for rows that repeat a header row, as at the top of each printed page. */
export function createRepeatedHeaderTest(table: ScheduleTable): (row: CsvRow) => boolean {
  const headerKeys = table.headerRows.map(({ cells }) => cells.map(normalizeName));
  const lastKeys = headerKeys.at(-1) ?? [];
  // A repeated header may be worded differently, as long as no column has moved or changed.
  const fitsColumn = (cell: string, index: number): boolean => {
    const [key, headerKey = ''] = [normalizeName(cell), lastKeys[index]];
    if (key === '' || key === headerKey) return true;
    const [subject, headerSubject] = [key, headerKey].map((text) => classifyHeader(text).subject);
    return !lastKeys.includes(key) && (!subject || !headerKey || subject === headerSubject);
  };
  return (row) =>
    headerKeys.some((keys) =>
      keys.every((key, index) => !key || key === normalizeName(row.cells[index] ?? '')),
    ) ||
    (isPortHeaderRow(row) && row.cells.every(fitsColumn));
}
