// read-excel-file reports neither a sheet's size before it allocates it, nor merged cells, nor
// error values. These functions read those three from the XML.

/** One-based, with inclusive bounds. */
export interface CellRange {
  readonly column: number;
  readonly firstRow: number;
  readonly lastRow: number;
}

function parseColumnLetters(letters: string): number {
  return Array.from(letters).reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Returns the size of the rectangle that holds every cell with content, and at least every row. */
export function countSpannedCells(sheetXml: string): number {
  let [rowCount, columnCount, lastRowNumber] = [0, 0, 0];
  const tags = sheetXml.matchAll(
    /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([A-Z]*)([^"']*)[^<>]*>/g,
  );
  for (const [tag, letters, rowText] of tags) {
    lastRowNumber = Math.max(lastRowNumber, Number(rowText));
    if (!letters || tag.endsWith('/>')) continue;
    rowCount = Math.max(rowCount, Number(rowText));
    columnCount = Math.max(columnCount, parseColumnLetters(letters));
  }
  return Math.max(rowCount * columnCount, lastRowNumber);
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
