import { HEADER_SEARCH_ROW_COUNT, MIN_HEADER_SCORE, scoreHeaderRow } from '../mapping/headerRows';
import type { Sheet } from './readWorkbook';

/** A hidden sheet may be an outdated copy, so it ranks below every visible sheet with a header. */
function scoreSheet({ rows, isHidden }: Sheet): number {
  const score = Math.max(...rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(scoreHeaderRow));
  return isHidden ? Math.min(score, MIN_HEADER_SCORE - 0.5) : score;
}

/** Returns the first of the sheets whose header looks most like a schedule's. */
export function suggestSheetIndex(sheets: readonly Sheet[]): number {
  if (sheets.length < 2) return 0;
  const scores = sheets.map(scoreSheet);
  return scores.indexOf(Math.max(...scores));
}
