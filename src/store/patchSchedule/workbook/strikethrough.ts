// read-excel-file returns plain text, so markers in that text carry the formatting through it.
// They are Unicode noncharacters, and each applies up to the next one.

import type { CsvRow, Strikethrough } from '../../csv/parseCsv';

const STRUCK_MARKER = '\ufdd0';
const PLAIN_MARKER = '\ufdd1';
const MARKERS = /[\ufdd0\ufdd1]/g;
const STRUCK_RUNS = /(?:\ufdd0[^\ufdd1]*\ufdd1*)+/;
const LEADING_ARROW = /^\s*(?:[→⇒]|[-=]*>)/;
const OUTER_SEPARATORS = /^[\s,;/–-]+|(?<![\s,;/–-])[\s,;/–-]+$/g;
const FORMATTED_RUNS = /(<(?:\w+:)?rPr\b(?:[^<]*<){1,32}?(?:\w+:)?t\b[^<>]*>)([^<]*)/g;

export function hasStrikeProperty(fontXml: string): boolean {
  return /<(?:\w+:)?strike\b(?!\s+val=["'](?:0|false))/.test(fontXml);
}

/** Marks each rich text run that has its own font. Text before the first has the cell's font. */
export function markTextRuns(xml: string): string {
  return xml.replace(FORMATTED_RUNS, (_runXml, fontXml: string, text: string) => {
    const marker = hasStrikeProperty(fontXml) ? STRUCK_MARKER : PLAIN_MARKER;
    return fontXml + marker + text + PLAIN_MARKER;
  });
}

export function markStruckCell(text: string): string {
  return STRUCK_MARKER + text;
}

/** Also removes the punctuation between struck text and its replacement, but joins no two words. */
function removeStruckRuns(markedText: string): string {
  let text = '';
  for (const part of markedText.split(STRUCK_RUNS)) {
    const plainPart = part.replace(MARKERS, '').replace(LEADING_ARROW, ' ');
    text += /\w/.test(text.slice(-1)) ? plainPart : plainPart.trimStart();
  }
  return text.replace('()', '').replace(OUTER_SEPARATORS, '');
}

function parseMarkedCell(markedText: string): [text: string, strikethrough?: Strikethrough] {
  const fullText = markedText.replace(MARKERS, '').trim();
  const hasStruckText = /\ufdd0\s*[^\s\ufdd0\ufdd1]/.test(markedText);
  if (!hasStruckText) return [fullText];
  const plainText = removeStruckRuns(markedText);
  return plainText ? [plainText, 'partial'] : [fullText, 'full'];
}

/** Replaces the markers in the cells of `row` with `strikethroughs`. */
export function parseMarkedRow(row: CsvRow): CsvRow {
  if (row.cells.join('').search(MARKERS) < 0) return row;
  const parsedCells = row.cells.map(parseMarkedCell);
  return {
    line: row.line,
    cells: parsedCells.map(([text]) => text),
    strikethroughs: parsedCells.map(([, strikethrough]) => strikethrough),
  };
}
