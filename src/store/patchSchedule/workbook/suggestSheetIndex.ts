import { HEADER_SEARCH_ROW_COUNT, scoreHeaderRow } from '../mapping/scheduleTable';
import type { Sheet } from './readWorkbook';

/** Returns the first of the sheets whose header looks most like a schedule's. */
export function suggestSheetIndex(sheets: readonly Sheet[]): number {
  if (sheets.length < 2) return 0;
  const scores = sheets.map(({ rows }) =>
    Math.max(...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow)),
  );
  return scores.indexOf(Math.max(...scores));
}
