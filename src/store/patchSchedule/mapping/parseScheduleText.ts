import { CSV_DELIMITERS, type CsvRow, type CsvTable, parseCsv } from '../../csv/parseCsv';
import { removeUnclosedTitleQuotes } from '../../csv/removeUnclosedTitleQuotes';
import { scaleProgress } from '../../model/progress';
import type { Task } from '../../model/task';
import {
  HEADER_SEARCH_ROW_COUNT,
  listFilledCells,
  MIN_HEADER_SCORE,
  scoreHeaderRow,
} from './headerRows';

const SAMPLE_LENGTH = 16 * 1024;

/** Header words count most. Without any, the delimiter that splits the most rows wins. */
function scoreRows(rows: readonly CsvRow[]): number {
  const splitRows = rows.filter((row) => listFilledCells(row).length > 1);
  return Math.max(0, ...splitRows.map(scoreHeaderRow)) + splitRows.length / (rows.length + 1);
}

/** Parses a file's text or pasted cells with the delimiter that gives the best header row. */
export function* parseScheduleText(rawText: string): Task<CsvTable> {
  const text = yield* removeUnclosedTitleQuotes(
    rawText,
    (row) => scoreHeaderRow(row) >= MIN_HEADER_SCORE,
  );
  let best = { delimiter: '', score: -1 };
  for (const delimiter of CSV_DELIMITERS) {
    const { rows } = yield* scaleProgress(parseCsv(text.slice(0, SAMPLE_LENGTH), delimiter), 0, 0);
    const score = scoreRows(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
    // On a tie the later delimiter wins, because a comma is the likeliest to be part of a value.
    if (score >= best.score) best = { delimiter, score };
  }
  const { rows, errors } = yield* parseCsv(text, best.delimiter);
  return { rows: /^\ufeff?"?sep=/i.test(text) ? rows.slice(1) : rows, errors };
}
