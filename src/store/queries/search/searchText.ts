import { foldAccents } from '../../model/names';

/** Separates the texts of records. Stored text never contains it. */
export const RECORD_SEPARATOR = '\0';
const FIELD_SEPARATOR = '\x01';

/** Letters without a Unicode decomposition, and the quotes that keyboards substitute. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes case, accents, character width, and typographic quotes and dashes. */
export function foldSearchText(text: string): string {
  return foldAccents(text).replace(
    /[æœøłđ‘’“”\u2010-\u2015\u2212]/g,
    (character) => REPLACEMENTS[character] ?? '-',
  );
}

/**
 * Puts a space on both sides of every word and a separator on both sides of every field, so that a
 * substring test can find a word's start, a whole word or a whole field.
 */
export function joinFields(values: readonly string[]): string {
  return `${FIELD_SEPARATOR} ${values.join(` ${FIELD_SEPARATOR} `)} ${FIELD_SEPARATOR}`;
}

/** Returns the distinct words of joined fields, each between spaces. */
export function removeRepeatedWords(text: string): string {
  return `${Array.from(new Set(text.split(' '))).join(' ')} `;
}

/** Returns the folded words of `queryText`, in order. */
export function splitQueryWords(queryText: string): string[] {
  return foldSearchText(queryText)
    .split(/[\0\x01 ]/)
    .filter(Boolean);
}
