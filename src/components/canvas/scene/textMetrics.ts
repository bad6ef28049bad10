// SVG text has no ellipsis and cannot be measured before it is drawn, so widths come from tables.

export type SceneFont = 'regular' | 'semibold' | 'mono';

/** From the centre of a line of text to its baseline: half the height of a capital letter. */
export const BASELINE_OFFSET_EM = 0.35;

const ELLIPSIS = '…';
const UNKNOWN_LETTER_WIDTH_EM = 0.7;
const FIRST_WIDE_CODE_POINT = 0x2000;

const PRINTABLE_ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const TABLE_CHARACTERS = [...PRINTABLE_ASCII, ELLIPSIS, '·', 'ß', '–'];

/** The advance widths of `TABLE_CHARACTERS` in IBM Plex, in hundredths of an em. */
const TABLE_WIDTHS = {
  regular: [
    24, 28, 42, 71, 60, 93, 69, 24, 34, 34, 45, 60, 27, 40, 27, 38, 60, 60, 60, 60, 60, 60, 60, 60,
    60, 60, 29, 29, 60, 60, 60, 48, 89, 64, 65, 62, 67, 58, 56, 70, 71, 40, 51, 63, 50, 81, 71, 71,
    61, 71, 64, 58, 57, 68, 61, 89, 61, 59, 58, 32, 38, 32, 60, 57, 60, 53, 58, 50, 58, 55, 32, 53,
    57, 25, 25, 53, 27, 87, 57, 56, 58, 58, 37, 49, 35, 57, 49, 77, 51, 50, 46, 34, 31, 34, 60, 80,
    33, 64, 59,
  ],
  semibold: [
    24, 31, 47, 66, 60, 96, 71, 26, 34, 34, 56, 60, 30, 40, 30, 44, 60, 60, 60, 60, 60, 60, 60, 60,
    60, 60, 32, 32, 60, 60, 60, 49, 90, 67, 66, 64, 69, 60, 58, 71, 72, 42, 55, 68, 52, 82, 72, 71,
    64, 71, 66, 61, 58, 69, 64, 95, 66, 63, 60, 33, 44, 33, 60, 56, 60, 56, 60, 51, 60, 56, 35, 55,
    59, 28, 28, 56, 29, 89, 59, 56, 60, 60, 39, 50, 37, 59, 52, 82, 54, 52, 50, 36, 38, 36, 60, 87,
    35, 68, 59,
  ],
  mono: TABLE_CHARACTERS.map(() => 60),
};

/** CJK punctuation, kana, ideographs, Hangul and full-width forms, without combining marks. */
const CJK_CHARACTER =
  /[\u3001-\u3029\u3041-\u3096\u30a0-\u30ff\u3400-\u9fff\uac00-\ud7a3\uff01-\uff60]/;

/** Other characters are added at first use: an accented letter has the index of its base letter. */
const tableIndexByCharacter = new Map(
  TABLE_CHARACTERS.map((character, index) => [character, index]),
);

function findKnownWidth(character: string, font: SceneFont): number | undefined {
  let index = tableIndexByCharacter.get(character);
  if (index === undefined) {
    index = TABLE_CHARACTERS.indexOf(character.normalize('NFD').charAt(0));
    tableIndexByCharacter.set(character, index);
  }
  const width = TABLE_WIDTHS[font][index];
  if (width !== undefined) return width / 100;
  return CJK_CHARACTER.test(character) ? 1 : undefined;
}

/** Returns the advance width of one code point in ems. */
export function measureCharacter(character: string, font: SceneFont): number {
  const isWide = character.charCodeAt(0) >= FIRST_WIDE_CODE_POINT;
  return findKnownWidth(character, font) ?? (isWide ? 1 : UNKNOWN_LETTER_WIDTH_EM);
}

/** Returns the width of `text` in ems. */
export function measureText(text: string, font: SceneFont): number {
  let width = 0;
  for (const character of text) width += measureCharacter(character, font);
  return width;
}

/** Returns whether each code unit of `text` is one glyph of known width, unlike Arabic or emoji. */
export function canPositionGlyphs(text: string, font: SceneFont): boolean {
  return Array.from(text).every((character) => findKnownWidth(character, font) !== undefined);
}

/** Returns `text` on one line, cut with an ellipsis if it is wider than `maxWidthEm`. */
export function truncateText(text: string, font: SceneFont, maxWidthEm: number): string {
  const line = text.replace(/\s+/g, ' ');
  // The ellipsis of a CJK font is one em wide.
  const maxPrefixWidth = maxWidthEm - 1;
  let prefix = '';
  let width = 0;
  for (const character of line) {
    width += measureCharacter(character, font);
    if (width > maxWidthEm) return maxPrefixWidth < 0 ? '' : prefix.trimEnd() + ELLIPSIS;
    if (width <= maxPrefixWidth) prefix += character;
  }
  return line;
}
