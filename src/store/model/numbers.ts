import { normalizeName } from './names';

const PLAIN_DECIMAL = /^\d+(\.\d+)?$/;

/**
 * Parses a decimal as users and spreadsheets write it: with a point or a comma, a signed exponent,
 * or full-width digits. Returns NaN for other text, which every range rule rejects.
 */
export function parseDecimal(text: string): number {
  if (PLAIN_DECIMAL.test(text)) return Number(text);
  const numberText = normalizeName(text);
  return /^[+-]?(\d+[.,]?|\d*[.,]\d+)(e[+-]\d+)?$/.test(numberText)
    ? Number(numberText.replace(',', '.'))
    : NaN;
}
