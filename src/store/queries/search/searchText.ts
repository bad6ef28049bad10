import { foldAccents } from '../../model/names';

/** Separates the texts of records. Stored text never contains it. */
export const RECORD_SEPARATOR = '\0';
const FIELD_SEPARATOR = '\x01';

/**
 * Removes case, accents and character width, and the typographic dashes and quotes that keyboards
 * and spreadsheets substitute.
 */
export function foldSearchText(text: string): string {
  return foldAccents(text).replace(/[\u2010-\u2015\u2212‘’“”]/g, (character) => {
    if ('‘’'.includes(character)) return "'";
    return '“”'.includes(character) ? '"' : '-';
  });
}

/**
 * Puts a space on both sides of every word and a separator on both sides of every field, so that a
 * substring test can find a word's start, a whole word or a whole field.
 */
export function joinFields(values: readonly string[]): string {
  return `${FIELD_SEPARATOR} ${values.join(` ${FIELD_SEPARATOR} `)} ${FIELD_SEPARATOR}`;
}

/** Returns the folded words of `queryText`, in order. */
export function splitQueryWords(queryText: string): string[] {
  return foldSearchText(queryText)
    .split(/[\0\x01 ]/)
    .filter(Boolean);
}
