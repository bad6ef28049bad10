import { normalizeName } from '../../model/names';
import { parseDecimal } from '../../model/numbers';
import { METRES_PER_UNIT } from '../../model/settings';
import { LENGTH_UNIT_WORDS } from '../vocabulary/cellWords';
import { createWordLookup, getWordKey } from '../vocabulary/wordIndex';

const METRES_PER_CELL_UNIT = { ...METRES_PER_UNIT, cm: 0.01, mm: 0.001, km: 1000, in: 0.0254 };

export type CellLengthUnit = keyof typeof METRES_PER_CELL_UNIT;

const findUnitByWord = createWordLookup<CellLengthUnit>(LENGTH_UNIT_WORDS);

export function findLengthUnit(text: string): CellLengthUnit | undefined {
  if (/^['’′]$/.test(text)) return 'ft';
  return /^(["”]|′′)$/.test(text) ? 'in' : findUnitByWord(getWordKey(text));
}

/** Returns the unit that ends `header`, as in `Length (ft)` or `Länge in m`. */
export function findHeaderLengthUnit(header: string): CellLengthUnit | undefined {
  const words = normalizeName(header.replace(/([a-z])([A-Z])/g, '$1 $2')).split(/[\s_/,.()[\]]+/);
  return findLengthUnit(words.filter(Boolean).at(-1) ?? '');
}

/** Returns `text` in metres, or undefined if it is not a number with an optional unit. */
export function parseLength(text: string, defaultUnit: CellLengthUnit): number | undefined {
  const [, numberText = '', unitText] =
    /^([\d.,]+(?:e[+-]\d+)?) ?(.*)$/.exec(normalizeName(text)) ?? [];
  const unit = unitText ? findLengthUnit(unitText) : defaultUnit;
  // No length is stated to a thousandth of a millimetre, so `1,000 mm` has a thousands separator.
  const isGrouped = unit === 'mm' && /^[1-9]\d{0,2}[.,]\d{3}$/.test(numberText);
  const value = parseDecimal(isGrouped ? numberText.replace(/\D/, '') : numberText);
  return unit && value > 0 ? value * METRES_PER_CELL_UNIT[unit] : undefined;
}
