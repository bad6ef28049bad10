import { MARKER_WORDS } from '../vocabulary/cellWords';
import { createWordLookup, getWordKey } from '../vocabulary/wordIndex';

const findMarkerByWord = createWordLookup(MARKER_WORDS);

/** Returns the kind of empty cell that `text` stands for, or undefined if it is a value. */
export function findEmptyMarker(text: string): keyof typeof MARKER_WORDS | undefined {
  if (/\d/.test(text)) return undefined;
  if (/^[\s\-‐-―−ー－_./／\\]*$/.test(text)) return 'noValue';
  return /^[?？×]+$/.test(text) ? 'noConnection' : findMarkerByWord(getWordKey(text));
}
