import type { Task } from '../model/task';
import type { FileError, LineError } from './lineErrors';

export const CSV_DELIMITERS = [',', ';', '\t'] as const;
export const BYTE_ORDER_MARK = '\ufeff';

/** The row count of a full spreadsheet. Empty rows count. */
const MAX_ROW_COUNT = 1_048_576;
/** In UTF-16 code units; over three times the longest valid row. */
const MAX_ROW_LENGTH = 250_000;

const YIELD_INTERVAL_LENGTH = 8192;
const LINE_BREAKS = /\r\n?|\n/g;

/** A `full` cell holds its struck-through text, and a `partial` one only its other text. */
export type Strikethrough = 'full' | 'partial';

export interface CsvRow {
  /** The physical line where the row starts, from 1. */
  readonly line: number;
  /** Not trimmed. */
  readonly cells: readonly string[];
  /** By cell index. Only a workbook row with formatted text has it. */
  readonly strikethroughs?: readonly (Strikethrough | undefined)[];
}

export interface CsvTable {
  /** Rows whose cells are all blank are left out. */
  readonly rows: readonly CsvRow[];
  readonly errors: readonly LineError[];
}

/** Returns a search for `character` that stays linear overall while `start` never decreases. */
function createForwardSearch(text: string, character: string): (start: number) => number {
  let index = -1;
  return (start) => {
    if (index < start) {
      index = text.indexOf(character, start);
      if (index === -1) index = text.length;
    }
    return index;
  };
}

/** Scans with `indexOf` and `split`, which are native code on an engine without a JIT. */
class CsvReader {
  readonly errors: LineError[] = [];
  position: number;
  line = 1;
  private rowStart = 0;
  private readonly findQuote;
  private readonly findDelimiter;
  private readonly findLineFeed;
  private readonly findCarriageReturn;

  constructor(
    private readonly text: string,
    private readonly delimiter: string,
  ) {
    this.position = text.startsWith(BYTE_ORDER_MARK) ? 1 : 0;
    this.findQuote = createForwardSearch(text, '"');
    this.findDelimiter = createForwardSearch(text, delimiter);
    this.findLineFeed = createForwardSearch(text, '\n');
    this.findCarriageReturn = createForwardSearch(text, '\r');
  }

  /** Returns undefined after an error that leaves the start of the next row unknown. */
  readRow(): string[] | undefined {
    this.rowStart = this.position;
    const lineEnd = this.findLineEnd();
    if (this.reportLongRow(lineEnd)) return undefined;
    let cells: string[] | undefined;
    if (this.findQuote(this.position) < lineEnd) {
      cells = this.readCellsWithQuotes();
    } else {
      cells = this.text.slice(this.position, lineEnd).split(this.delimiter);
      this.position = lineEnd;
    }
    if (this.position > lineEnd) {
      this.line += this.text.slice(lineEnd, this.position).match(LINE_BREAKS)?.length ?? 0;
    }
    this.position += this.text.startsWith('\r\n', this.position) ? 2 : 1;
    this.line++;
    return cells;
  }

  private readCellsWithQuotes(): string[] | undefined {
    const cells: string[] = [];
    for (;;) {
      const cell = this.readCell();
      if (cell === undefined || this.reportLongRow(this.position)) return undefined;
      cells.push(cell);
      if (this.text[this.position] !== this.delimiter) return cells;
      this.position++;
    }
  }

  /** A quote opens a cell only if nothing but spaces precedes it. */
  private readCell(): string | undefined {
    const { text, position: cellStart } = this;
    if (text[cellStart] === this.delimiter) return '';
    const openingIndex = this.findQuote(cellStart);
    const unquotedText = this.readUntilCellEnd();
    if (openingIndex >= this.position || text.slice(cellStart, openingIndex).trim() !== '') {
      return unquotedText;
    }
    const closingIndex = this.findClosingQuote(openingIndex);
    if (closingIndex === undefined)
      return this.reportError({ code: 'unclosedQuote' }, unquotedText);
    this.position = closingIndex + 1;
    if (this.readUntilCellEnd().trim() === '') {
      return text.slice(openingIndex + 1, closingIndex).replaceAll('""', '"');
    }
    const literalText = text.slice(cellStart, this.position);
    // A quote on a later line that does not end a cell probably opens one in another row.
    if (/[\r\n]/.test(literalText))
      return this.reportError({ code: 'unclosedQuote' }, unquotedText);
    this.reportError({ code: 'textAfterQuote' }, literalText);
    return literalText;
  }

  private readUntilCellEnd(): string {
    const start = this.position;
    this.position = Math.min(this.findDelimiter(start), this.findLineEnd());
    return this.text.slice(start, this.position);
  }

  private findClosingQuote(openingIndex: number): number | undefined {
    const searchEnd = Math.min(this.text.length, this.rowStart + MAX_ROW_LENGTH);
    let index = this.findQuote(openingIndex + 1);
    while (index < searchEnd && this.text[index + 1] === '"') index = this.findQuote(index + 2);
    return index < searchEnd ? index : undefined;
  }

  private findLineEnd(): number {
    return Math.min(this.findLineFeed(this.position), this.findCarriageReturn(this.position));
  }

  /** Reports the row and returns true if it is too long when it reaches `index`. */
  private reportLongRow(index: number): boolean {
    const isTooLong = index - this.rowStart > MAX_ROW_LENGTH;
    if (isTooLong) this.reportError({ code: 'rowTooLong', maxLength: MAX_ROW_LENGTH });
    return isTooLong;
  }

  /** Keeps the first error of each row. */
  private reportError(error: FileError, value?: string): undefined {
    if (this.errors.at(-1)?.line !== this.line) this.errors.push({ line: this.line, value, error });
  }
}

function hasText(cell: string): boolean {
  return cell !== '' && cell.trim() !== '';
}

/**
 * Parses RFC 4180 text with LF, CRLF or CR line ends. Line breaks inside quotes are kept exactly,
 * and a quote inside an unquoted cell is literal. It never throws.
 */
export function* parseCsv(text: string, delimiter: string): Task<CsvTable> {
  const reader = new CsvReader(text, delimiter);
  const rows: CsvRow[] = [];
  let yieldPosition = YIELD_INTERVAL_LENGTH;
  for (let rowCount = 1; reader.position < text.length; rowCount++) {
    if (rowCount > MAX_ROW_COUNT) {
      return { rows: [], errors: [{ error: { code: 'tooManyRows', maxRowCount: MAX_ROW_COUNT } }] };
    }
    const { line } = reader;
    const cells = reader.readRow();
    if (!cells) break;
    if (cells.some(hasText)) rows.push({ line, cells });
    if (reader.position >= yieldPosition) {
      yieldPosition = reader.position + YIELD_INTERVAL_LENGTH;
      yield Math.min(reader.position / text.length, 1);
    }
  }
  return { rows, errors: reader.errors };
}
