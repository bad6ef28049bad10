import { CSV_COLUMNS } from './columns';
import { BYTE_ORDER_MARK } from './parseCsv';

const LINE_END = '\r\n';
const HEADER = BYTE_ORDER_MARK + CSV_COLUMNS.join(',') + LINE_END;
/** In UTF-16 code units. A chunk ends with the row that reaches this length. */
const CHUNK_LENGTH = 64 * 1024;

/** The contents of one CSV file. */
export interface ExportedFile {
  /** Consecutive pieces of text; the first is the header, and each ends at the end of a row. */
  readonly chunks: readonly string[];
  /** Without the header. */
  readonly rowCount: number;
  readonly byteCount: number;
}

interface Chunk {
  readonly text: string;
  readonly rowCount: number;
  readonly byteCount: number;
}

function createChunk(text: string, rowCount: number): Chunk {
  return { text, rowCount, byteCount: new TextEncoder().encode(text).length };
}

/** Collects serialized rows in chunks, so that no step handles the whole text at once. */
export class ExportWriter {
  private readonly chunks: Chunk[] = [];
  private pendingRows: string[] = [];
  private pendingLength = 0;

  writeRow(row: string): void {
    this.pendingRows.push(row);
    this.pendingLength += row.length;
    if (this.pendingLength >= CHUNK_LENGTH) this.flushRows();
  }

  /** Returns the rows as the fewest files of at most `maxByteCount`, each with the header. */
  buildFiles(maxByteCount: number): [ExportedFile, ...ExportedFile[]] {
    this.flushRows();
    const header = createChunk(HEADER, 0);
    let file = { chunks: [header.text], rowCount: 0, byteCount: header.byteCount };
    const files: [ExportedFile, ...ExportedFile[]] = [file];
    for (const { text, rowCount, byteCount } of this.chunks) {
      if (file.byteCount + byteCount > maxByteCount) {
        file = { chunks: [header.text], rowCount: 0, byteCount: header.byteCount };
        files.push(file);
      }
      file.chunks.push(text);
      file.rowCount += rowCount;
      file.byteCount += byteCount;
    }
    return files;
  }

  private flushRows(): void {
    if (this.pendingRows.length === 0) return;
    const text = this.pendingRows.join(LINE_END) + LINE_END;
    this.chunks.push(createChunk(text, this.pendingRows.length));
    this.pendingRows = [];
    this.pendingLength = 0;
  }
}
