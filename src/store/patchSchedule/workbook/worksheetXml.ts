// read-excel-file reports neither a sheet's size before it allocates it, nor merged cells, error
// values or cell styles. These functions read them from the XML.

import { forEachInBatches, type Task } from '../../model/task';
import type { CellStyle } from './cellStyles';
import { applyNumberFormat } from './numberFormats';

const MIN_CHUNK_LENGTH = 64 * 1024;

/** One-based. */
export interface CellAddress {
  readonly column: number;
  readonly row: number;
}

/** One-based, with inclusive bounds. */
export interface CellRange {
  readonly column: number;
  readonly firstRow: number;
  readonly lastRow: number;
}

function parseColumnLetters(letters: string): number {
  return Array.from(letters).reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);
}

function getCellStyle(cellTag: string, styles: readonly CellStyle[]): CellStyle | undefined {
  return styles[Number(/\ss=["'](\d+)/.exec(cellTag)?.[1])];
}

/** Yields consecutive parts of `xml`, none of which splits a row or a shared string. */
export function* splitXml(xml: string): Generator<string> {
  const closingTags = /(?:row|si)>/g;
  for (let start = 0; start < xml.length;) {
    closingTags.lastIndex = start + MIN_CHUNK_LENGTH;
    const end = closingTags.test(xml) ? closingTags.lastIndex : xml.length;
    yield xml.slice(start, end);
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

/** Makes a number that is displayed as `1.10` or `007` a text cell. */
export function convertFormattedNumbersToText(
  sheetXml: string,
  styles: readonly CellStyle[],
): string {
  return sheetXml.replace(
    /(<(?:\w+:)?c\s[^<>]*[^<>/])(>\s*(?:<(?:\w+:)?f\b[^<>]*>(?:[^<]*<\/(?:\w+:)?f>)?\s*)?<(?:\w+:)?v>)(\d[^<]*)/g,
    (cellXml, openingTag: string, innerXml: string, value: string) => {
      const format = getCellStyle(openingTag, styles)?.numberFormat;
      if (!format || /\st=["'][^n]/.test(openingTag)) return cellXml;
      const untypedTag = openingTag.replace(/\st=["']n["']/, '');
      return `${untypedTag} t="str"${innerXml}${applyNumberFormat(Number(value), format)}`;
    },
  );
}

/** Makes `#REF!` a text cell. As an empty cell it would be filled from the row above. */
export function convertErrorsToText(sheetXml: string): string {
  return sheetXml.replace(/(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g, '$1"str"');
}

/** Returns the cells with content whose font is struck through. */
export function listStruckCells(sheetXml: string, styles: readonly CellStyle[]): CellAddress[] {
  if (!styles.some(({ isStruck }) => isStruck)) return [];
  const openingTags = sheetXml.match(/<(?:\w+:)?c\s[^<>]*[^<>/]>/g) ?? [];
  return openingTags
    .filter((tag) => getCellStyle(tag, styles)?.isStruck)
    .map((tag) => {
      const [, letters = '', row] = /\sr\s*=\s*["']([A-Z]+)(\d+)/.exec(tag) ?? [];
      return { column: parseColumnLetters(letters), row: Number(row) };
    });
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

/** Returns the archive path and visibility of each sheet, in the workbook's order. */
export function listSheetEntries(
  workbookXml: string,
  relationshipsXml: string,
): { path: string; isHidden: boolean }[] {
  const relationships = relationshipsXml.match(/<(?:\w+:)?Relationship\s[^<>]*>/g) ?? [];
  const sheetTags = workbookXml.match(/<(?:\w+:)?sheet\s[^<]*/g) ?? [];
  return sheetTags.map((sheetTag) => {
    const quotedId = /:id=(["'][^"']*["'])/.exec(sheetTag)?.[1];
    const relationship = relationships.find((tag) => tag.includes(`Id=${quotedId}`)) ?? '';
    return {
      path: `xl/${/Target=["'](?:\/xl\/)?([^"']*)/.exec(relationship)?.[1]}`,
      isHidden: /\sstate=["'](?:hidden|veryHidden)/.test(sheetTag),
    };
  });
}
