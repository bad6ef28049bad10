import { MONTH_NUMBERS_BY_NAME } from './timestamps';

const FORMULA_OR_BOOLEAN = /^'*(?:[=+\-@]|(?:true|false)$)/i;
const DIGIT = /[0-9０-９]/;
const SHORT_INTEGER = /^'*(?:0|[1-9]\d{0,10})$/;

/** The words that can occur in a number, date or time. */
const NUMERIC_WORDS = ['e', 'am', 'pm', ...MONTH_NUMBERS_BY_NAME.keys()].join('|');
const OTHER_ASCII_WORD = new RegExp(`(?:^|[^a-z])(?!(?:${NUMERIC_WORDS})(?![a-z]))[a-z]`, 'i');
const NON_ASCII_LETTER = /(?![ -~])\p{L}/u;

/** Returns whether a spreadsheet would convert `text`, ignoring its leading apostrophes. */
function isConvertedBySpreadsheets(text: string): boolean {
  if (FORMULA_OR_BOOLEAN.test(text)) return true;
  return (
    DIGIT.test(text) &&
    !OTHER_ASCII_WORD.test(text) &&
    !SHORT_INTEGER.test(text) &&
    !NON_ASCII_LETTER.test(text)
  );
}

/** Adds an apostrophe to text that a spreadsheet would read as a formula, number or date. */
export function escapeText(text: string): string {
  return isConvertedBySpreadsheets(text) ? `'${text}` : text;
}

/** The inverse of `escapeText`. */
export function unescapeText(text: string): string {
  return text[0] === "'" && isConvertedBySpreadsheets(text) ? text.slice(1) : text;
}
