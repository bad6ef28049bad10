import { runTask, type Task } from '../model/task';
import { CSV_DELIMITERS, type CsvRow, parseCsv } from './parseCsv';

const SEARCH_LENGTH = 16 * 1024;
const SEARCH_LINE_COUNT = 100;
const LINES_WITH_ENDINGS = /[^\r\n]*(?:\r\n?|\n|$)/g;

type RowPredicate = (row: CsvRow) => boolean;

function findRowWithAnyDelimiter(text: string, matchesRow: RowPredicate): CsvRow | undefined {
  return CSV_DELIMITERS.flatMap((delimiter) => runTask(parseCsv(text, delimiter)).rows).find(
    matchesRow,
  );
}

function hasUnpairedQuote(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

/**
 * A title such as `"Site A` opens a quoted cell that includes the header. Returns `text` without
 * the quotes of such titles, or unchanged if its header is readable as it is.
 */
export function* removeUnclosedTitleQuotes(text: string, isHeaderRow: RowPredicate): Task<string> {
  const lines = text.slice(0, SEARCH_LENGTH).match(LINES_WITH_ENDINGS)?.slice(0, SEARCH_LINE_COUNT);
  if (!lines?.some(hasUnpairedQuote)) return text;
  const parsedHeader = findRowWithAnyDelimiter(lines.join(''), isHeaderRow);
  for (const [index, line] of lines.entries()) {
    if (index + 1 === parsedHeader?.line) break;
    yield;
    const headerText = findRowWithAnyDelimiter(line, isHeaderRow)?.cells.join();
    // A literal quote is the end of a header cell that has a line break.
    if (!headerText || headerText.includes('"')) continue;
    // Above a readable header, the line is part of a quoted title unless that header repeats it.
    if (parsedHeader && parsedHeader.cells.join() !== headerText) continue;
    const titleLines = lines.slice(0, index);
    const unquotedLines = titleLines.map((title) =>
      hasUnpairedQuote(title) ? title.replaceAll('"', '') : title,
    );
    return unquotedLines.join('') + text.slice(titleLines.join('').length);
  }
  return text;
}
