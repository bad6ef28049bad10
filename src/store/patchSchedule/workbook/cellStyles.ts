import { type NumberFormat, parseFormatCode } from './numberFormats';
import { hasStrikeProperty } from './strikethrough';

export interface CellStyle {
  readonly numberFormat?: NumberFormat;
  readonly isStruck: boolean;
}

const BUILT_IN_FORMAT_CODES = [['2', '0.00']] as const;

function readAttribute(tag: string, name: string): string {
  return new RegExp(`\\s${name}=(["'])(.*?)\\1`).exec(tag)?.[2] ?? '';
}

/** Returns the cell styles of a workbook, by style index. */
export function listCellStyles(stylesXml: string): CellStyle[] {
  const codesById = new Map<string, string>(BUILT_IN_FORMAT_CODES);
  // The length limit bounds the text that a format can add to each cell.
  for (const [tag] of stylesXml.matchAll(/<(?:\w+:)?numFmt\s[^<>]{0,120}>/g)) {
    codesById.set(readAttribute(tag, 'numFmtId'), readAttribute(tag, 'formatCode'));
  }
  const [, fontsXml = ''] = stylesXml.split(/<\/?(?:\w+:)?fonts\b/);
  const isStruckByFontId = fontsXml
    .split(/<(?:\w+:)?font\b/)
    .slice(1)
    .map(hasStrikeProperty);
  const [, cellStylesXml = ''] = stylesXml.split(/<\/?(?:\w+:)?cellXfs\b/);
  return Array.from(cellStylesXml.matchAll(/<(?:\w+:)?xf\b[^<>]*>/g), ([tag]) => ({
    numberFormat: parseFormatCode(codesById.get(readAttribute(tag, 'numFmtId')) ?? ''),
    isStruck: isStruckByFontId[Number(readAttribute(tag, 'fontId'))] ?? false,
  }));
}
