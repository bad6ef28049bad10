// SVG text has no ellipsis and cannot be measured before it is drawn, so widths come from tables.

import { type SceneFont, TABLE_CHARACTERS, TABLE_WIDTHS, type Typeface } from './glyphWidths';

/** From the centre of a line of text to its baseline: half the height of a capital letter. */
export const BASELINE_OFFSET_EM = 0.35;

const ELLIPSIS = '…';
const UNKNOWN_LETTER_WIDTH_EM = 0.7;
const FIRST_WIDE_CODE_POINT = 0x2000;

/** CJK punctuation, kana, ideographs, Hangul and full-width forms, without combining marks. */
const CJK_CHARACTER =
  /[\u3001-\u3029\u3041-\u3096\u30a0-\u30ff\u3400-\u9fff\uac00-\ud7a3\uff01-\uff60]/;

/** Other characters are added at first use: an accented letter has the index of its base letter. */
const tableIndexByCharacter = new Map(
  TABLE_CHARACTERS.map((character, index) => [character, index]),
);

function findKnownWidth(
  character: string,
  font: SceneFont,
  typeface: Typeface,
): number | undefined {
  let index = tableIndexByCharacter.get(character);
  if (index === undefined) {
    index = TABLE_CHARACTERS.indexOf(character.normalize('NFD').charAt(0));
    tableIndexByCharacter.set(character, index);
  }
  const width = TABLE_WIDTHS[typeface][font][index];
  if (width !== undefined) return width / 100;
  return CJK_CHARACTER.test(character) ? 1 : undefined;
}

/** Returns the advance width of one code point in ems. */
export function measureCharacter(character: string, font: SceneFont, typeface: Typeface): number {
  const isWide = character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT;
  return findKnownWidth(character, font, typeface) ?? (isWide ? 1 : UNKNOWN_LETTER_WIDTH_EM);
}

/** Returns the width of `text` in ems. */
export function measureText(text: string, font: SceneFont, typeface: Typeface = 'plex'): number {
  let width = 0;
  for (const character of text) width += measureCharacter(character, font, typeface);
  return width;
}

/** Returns whether each code unit of `text` is one glyph of known width, unlike Arabic or emoji. */
export function canPositionGlyphs(text: string, font: SceneFont, typeface: Typeface): boolean {
  return Array.from(text).every(
    (character) => findKnownWidth(character, font, typeface) !== undefined,
  );
}

/** Returns `text` on one line, cut with an ellipsis if it is wider than `maxWidthEm`. */
export function truncateText(
  text: string,
  font: SceneFont,
  maxWidthEm: number,
  typeface: Typeface = 'plex',
): string {
  const line = text.replace(/\s+/g, ' ');
  // The ellipsis of a CJK font is one em wide.
  const maxPrefixWidth = maxWidthEm - 1;
  let prefix = '';
  let width = 0;
  for (const character of line) {
    width += measureCharacter(character, font, typeface);
    if (width > maxWidthEm) return maxPrefixWidth < 0 ? '' : prefix.trimEnd() + ELLIPSIS;
    if (width <= maxPrefixWidth) prefix += character;
  }
  return line;
}
