const PRINTABLE_ASCII = /^[\x20-\x7e]*$/;

const MAX_CACHED_NAME_COUNT = 4096;
const MAX_CACHED_NAME_LENGTH = 120;

const nameKeyCache = new Map<string, string>();

function computeNameKey(text: string): string {
  // On Android, Hermes calls into Java for `normalize`, so ASCII text skips it.
  // The round trip through upper case applies the multi-character foldings, such as ß to ss.
  const foldedText = PRINTABLE_ASCII.test(text)
    ? text.toLowerCase()
    : text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ');
  return foldedText.trim().replace(/\s+/g, ' ');
}

/** Returns the comparison key for uniqueness, matching and search. It is independent of locale. */
export function normalizeName(text: string): string {
  if (text.length > MAX_CACHED_NAME_LENGTH) return computeNameKey(text);
  // Loading and importing meet the same few path names in thousands of consecutive records.
  let nameKey = nameKeyCache.get(text);
  if (nameKey === undefined) {
    if (nameKeyCache.size >= MAX_CACHED_NAME_COUNT) nameKeyCache.clear();
    nameKey = computeNameKey(text);
    nameKeyCache.set(text, nameKey);
  }
  return nameKey;
}

/** Returns `normalizeName(text)` without Latin accents. Kana voicing marks are kept. */
export function foldAccents(text: string): string {
  const name = normalizeName(text);
  if (PRINTABLE_ASCII.test(name)) return name;
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/** Returns a key whose code unit order is the natural order of `text`: R2 before R10. */
export function getNaturalSortKey(text: string): string {
  return foldAccents(text).replace(
    /0*(\d+)/g,
    (_match, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`,
  );
}

export function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

interface Named {
  readonly name: string;
}

const sortKeyCache = new WeakMap<Named, string>();

function getCachedSortKey(record: Named): string {
  let sortKey = sortKeyCache.get(record);
  if (sortKey === undefined) {
    sortKey = getNaturalSortKey(record.name);
    sortKeyCache.set(record, sortKey);
  }
  return sortKey;
}

/** Orders immutable records naturally by name, and ties by code unit. */
export function compareByName(left: Named, right: Named): number {
  return (
    compareCodeUnits(getCachedSortKey(left), getCachedSortKey(right)) ||
    compareCodeUnits(left.name, right.name)
  );
}
