import { normalizeName } from './names';

/**
 * Parses a decimal as users type it: with a point or a comma, and in
 * full-width digits. Returns NaN for other text, which every range rule rejects.
 */
export function parseDecimal(text: string): number {
  const numberText = normalizeName(text);
  return /^[+-]?(\d+[.,]?|\d*[.,]\d+)$/.test(numberText)
    ? Number(numberText.replace(',', '.'))
    : NaN;
}
