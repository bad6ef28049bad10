import type { CsvRow } from '../../csv/parseCsv';
import { normalizeName } from '../../model/names';
import { classifyHeader } from './classifyHeader';

/** The header must be within this many non-empty rows of the start. */
export const HEADER_SEARCH_ROW_COUNT = 40;
export const NO_HEADER_INDEX = -1;
export const MAX_COLUMN_COUNT = 200;
/** The `scoreHeaderRow` of a row with two header words. */
export const MIN_HEADER_SCORE = 2;

export function listFilledCells({ cells }: CsvRow): string[] {
  return cells.map((cell) => cell.trim()).filter(Boolean);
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
  return scoreHeaderRow(row) >= MIN_HEADER_SCORE && listFilledCells(row).some(namesPort);
}

/** Whether `row` can be one of the two rows of a header, such as `A end | Z end`. */
export function isHeaderPart(row: CsvRow | undefined): row is CsvRow {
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
    (score, other) =>
      score === bestScore || (score >= MIN_HEADER_SCORE && isPortHeaderRow(rows[other])),
  );
  const nextRow = rows[index + 1];
  return isHeaderPart(nextRow) && isPortHeaderRow(nextRow) ? index + 1 : index;
}

/** A group title spans the columns to its right, up to the next title or gap. */
export function joinHeaderRows(headerRows: readonly CsvRow[]): string[] {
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

/** Returns a predicate for rows that repeat a header row, as at the top of each printed page. */
export function createRepeatedHeaderPredicate(
  headerRows: readonly CsvRow[],
): (row: CsvRow) => boolean {
  const headerKeys = headerRows.map(({ cells }) => cells.map(normalizeName));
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
