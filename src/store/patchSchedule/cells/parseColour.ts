import type { PresetColour } from '../../model/cableColours';
import { COLOUR_WORDS } from '../vocabulary/cellWords';
import { createWordLookup, getWordKey } from '../vocabulary/wordIndex';

const findColourByWord = createWordLookup(COLOUR_WORDS);

/** Each preset with the exclusive upper bound of its hue, in degrees. Red wraps around. */
const HUE_BOUNDS = [
  ['red', 12],
  ['orange', 42],
  ['yellow', 70],
  ['green', 165],
  ['aqua', 195],
  ['blue', 255],
  ['violet', 310],
  ['pink', 352],
] as const;

function computeHue(red: number, green: number, blue: number): number {
  const radians = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  return ((radians * 180) / Math.PI + 360) % 360;
}

function findNearestPreset(hexDigits: string): PresetColour {
  const [red = 0, green = 0, blue = 0] = [0, 2, 4].map(
    (offset) => parseInt(hexDigits.slice(offset, offset + 2), 16) / 255,
  );
  const brightness = Math.max(red, green, blue);
  const chroma = brightness - Math.min(red, green, blue);
  if (brightness < 0.2) return 'black';
  if (chroma < 0.1) return brightness > 0.9 ? 'white' : 'grey';
  const hue = computeHue(red, green, blue);
  const preset = HUE_BOUNDS.find(([, bound]) => hue < bound)?.[0] ?? 'red';
  if (preset === 'orange' && brightness < 0.7) return 'brown';
  if (preset === 'red' && chroma < 0.35 && brightness > 0.8) return 'pink';
  return chroma < 0.2 && brightness < 0.7 ? 'grey' : preset;
}

/** Returns the preset that `text` names in any language or as hex; other text is unchanged. */
export function parseColour(text: string): string {
  const [, longHex, shortHex] = /^(?:#?([\da-f]{6})|#([\da-f]{3}))$/i.exec(text) ?? [];
  const hexDigits = longHex ?? shortHex?.replace(/./g, '$&$&');
  return hexDigits ? findNearestPreset(hexDigits) : (findColourByWord(getWordKey(text)) ?? text);
}
