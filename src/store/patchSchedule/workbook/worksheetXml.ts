// read-excel-file reports neither a sheet's size before it allocates it, nor merged cells, error
// values or number formats. These functions read them from the XML.

import { forEachInBatches, type Task } from '../../model/task';
import { applyNumberFormat, type NumberFormat } from './numberFormats';

const MIN_CHUNK_LENGTH = 64 * 1024;

/** One-based, with inclusive bounds. */
export interface CellRange {
  readonly column: number;
  readonly firstRow: number;
  readonly lastRow: number;
}

function parseColumnLetters(letters: string): number {
  return Array.from(letters).reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Yields consecutive parts of `sheetXml`, none of which splits a cell. */
export function* splitAtRows(sheetXml: string): Generator<string> {
  for (let start = 0; start < sheetXml.length;) {
    const index = sheetXml.indexOf('row>', start + MIN_CHUNK_LENGTH);
    const end = index < 0 ? sheetXml.length : index + 'row>'.length;
    yield sheetXml.slice(start, end);
    start = end;
  }
}

/** Returns the size of the rectangle that holds every cell with content, and at least every row. */
export function* countSpannedCells(sheetXml: string): Task<number> {
  let [rowCount, columnCount, lastRowNumber] = [0, 0, 0];
  const tags = sheetXml.matchAll(
    /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"']*)[^<>]*>/g,
  );
  yield* forEachInBatches(tags, ([tag, letters, rowText]) => {
    lastRowNumber = Math.max(lastRowNumber, Number(rowText));
    if (!letters || tag.endsWith('/>')) return;
    rowCount = Math.max(rowCount, Number(rowText));
    columnCount = Math.max(columnCount, parseColumnLetters(letters));
  });
  return Math.max(rowCount * columnCount, lastRowNumber);
}

/** Makes a number that is displayed as `1.10` or `007` a text cell. `formats` is by style index. */
export function exposeFormattedNumbers(
  sheetXml: string,
  formats: readonly (NumberFormat | undefined)[],
): string {
  return sheetXml.replace(
    /(<(?:\w+:)?c\s[^<>]*[^<>/])(>\s*(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?\s*)?<(?:\w+:)?v>)(\d[^<]*)/g,
    (cellXml, openingTag: string, innerXml: string, value: string) => {
      const format = formats[Number(/\ss=["'](\d+)/.exec(openingTag)?.[1])];
      if (!format || /\st=["'][^n]/.test(openingTag)) return cellXml;
      const untypedTag = openingTag.replace(/\st=["']n["']/, '');
      return `${untypedTag} t="str"${innerXml}${applyNumberFormat(Number(value), format)}`;
    },
  );
}

/** Makes `#REF!` a text cell. As an empty cell it would be filled from the row above. */
export function exposeErrorValues(sheetXml: string): string {
  return sheetXml.replace(/(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g, '$1"str"');
}

/** Returns the first column of each merged range. */
export function listMergedRanges(sheetXml: string): CellRange[] {
  const tags = sheetXml.matchAll(/mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g);
  return Array.from(tags, ([, letters = '', firstRow, lastRow]) => ({
    column: parseColumnLetters(letters),
    firstRow: Number(firstRow),
    lastRow: Number(lastRow),
  }));
}

/** Returns the archive paths of the sheets, in the workbook's order. */
export function listSheetPaths(workbookXml: string, relationshipsXml: string): string[] {
  const relationships = relationshipsXml.match(/<(?:\w+:)?Relationship\s[^<>]*>/g) ?? [];
  const sheets = workbookXml.matchAll(/<(?:\w+:)?sheet\s[^<]*?:id=(["'][^"']*["'])/g);
  return Array.from(sheets, ([, quotedId]) => {
    const relationship = relationships.find((tag) => tag.includes(`Id=${quotedId}`)) ?? '';
    return `xl/${/Target=["'](?:\/xl\/)?([^"']*)/.exec(relationship)?.[1]}`;
  });
}
