import { MAX_PANEL_PORT_COUNT } from '../../model/limits';

/** What the two-number cells of one column mean. */
export interface RangeNotation {
  /** `3-6` is four ports, and not port 6 of panel or module 3. */
  readonly isHyphenRange: boolean;
  /** `3/4` is the two ports of a duplex pair, and not port 4 of module 3. */
  readonly isSlashPair: boolean;
}

export const DEFAULT_NOTATION: RangeNotation = { isHyphenRange: true, isSlashPair: false };

const LIST_SEPARATOR = /\s*[,;、，；&\n]\s*|(?<=\d)\s*\+\s*|\s(?:and|et|und|e|y)\s(?=\S*\d)/i;
const RANGE_SEPARATOR =
  /(?<=\d)(?:\s*(?:[-‐-―−~～〜至到]|\.{2,3}|から)\s*|\s+(?:to|thru|through|à|au|bis|a|al|hasta)\s+)/gi;
const NUMBER_PAIR = /^(\d+)([-/])(\d+)$/;

/** Splits `Gi1/0/07` into `Gi1/0/` and `07`. The digits are empty if `text` ends in none. */
export function splitTrailingDigits(text: string): [prefix: string, digits: string] {
  let index = text.length;
  while (index > 0 && text.charAt(index - 1) >= '0' && text.charAt(index - 1) <= '9') index--;
  return [text.slice(0, index), text.slice(index)];
}

function listNumberPairs(values: readonly string[], separator: string): [number, number][] {
  return values.flatMap((value): [number, number][] => {
    const [, first, foundSeparator, last] = NUMBER_PAIR.exec(value) ?? [];
    return foundSeparator === separator ? [[Number(first), Number(last)]] : [];
  });
}

/** The ranges of one panel ascend and never overlap, whereas `1-5` and `1-6` of a module do. */
function listNonRanges(values: readonly string[]): [number, number][] {
  return listNumberPairs(values, '-').filter(([first, last], index, pairs) => {
    const [previousFirst, previousLast] = pairs[index - 1] ?? [first, last];
    const isRepeated = first === previousFirst && last === previousLast;
    return first >= last || (!isRepeated && first >= previousFirst && first < previousLast);
  });
}

/** `valueGroups` holds the cells of one column, grouped by their panel or switch. */
export function detectNotation(
  valueGroups: readonly (readonly string[])[],
  hasFibrePanel = false,
): RangeNotation {
  const values = valueGroups.flat();
  const slashPairs = listNumberPairs(values, '/');
  return {
    isHyphenRange: valueGroups.flatMap(listNonRanges).length * 3 < Math.max(values.length, 1),
    isSlashPair:
      (hasFibrePanel || slashPairs.some(([first]) => first > 1)) &&
      slashPairs.every(([first, last]) => first % 2 === 1 && last === first + 1),
  };
}

function expandBounds(firstText: string, lastText: string): string[] | undefined {
  const [prefix, firstDigits] = splitTrailingDigits(firstText);
  const [lastPrefix, lastDigits] = splitTrailingDigits(lastText);
  const count = Number(lastDigits) - Number(firstDigits) + 1;
  const hasSamePrefix = prefix.toLowerCase().endsWith(lastPrefix.toLowerCase());
  const hasSamePadding = !lastDigits.startsWith('0') || lastDigits.length === firstDigits.length;
  if (!hasSamePrefix || !hasSamePadding || !(count >= 2 && count <= MAX_PANEL_PORT_COUNT)) {
    return undefined;
  }
  return Array.from(
    { length: count },
    (_value, index) =>
      prefix + String(Number(firstDigits) + index).padStart(firstDigits.length, '0'),
  );
}

/** A bare hyphen also joins a panel to its port: `PP1-12` is not a range, but `Gi0/1-12` is. */
function isRangeHyphen(firstText: string, lastText: string, notation: RangeNotation): boolean {
  const [prefix] = splitTrailingDigits(firstText);
  const [lastPrefix] = splitTrailingDigits(lastText);
  if (lastPrefix !== '') return prefix.toLowerCase() === lastPrefix.toLowerCase();
  return prefix === '' ? notation.isHyphenRange : /[/:]$|^p(?:o|ue)rt\w* ?$/i.test(prefix);
}

function expandItem(item: string, notation: RangeNotation): string[] {
  const pair = NUMBER_PAIR.exec(item);
  if (notation.isSlashPair && pair?.[2] === '/') return item.split('/');
  for (const { 0: separator, index } of item.matchAll(RANGE_SEPARATOR)) {
    const firstText = item.slice(0, index);
    const lastText = item.slice(index + separator.length);
    if (separator === '-' && !isRangeHyphen(firstText, lastText, notation)) continue;
    const names = expandBounds(firstText, lastText);
    if (names) return names;
  }
  return [item];
}

/** Splits a double outlet such as `105A-105B` or `D11/D12`. Returns undefined for other text. */
export function splitNamePair(text: string): string[] | undefined {
  const [, stem, first = '', second = ''] = /^(.{2,60})(\w) ?[-–/] ?\1(\w)$/.exec(text) ?? [];
  return stem && second.charCodeAt(0) === first.charCodeAt(0) + 1
    ? [stem + first, stem + second]
    : undefined;
}

/**
 * Lists the names in `3–6, 8` or `PP-05 to PP-08`. A bare number in a list takes the prefix of the
 * name before it. Text that is no valid range is returned as one name.
 */
export function expandRange(text: string, notation: RangeNotation): string[] {
  if (/^(?:\w+|[a-z]+[ -]?[\d/]+)$/i.test(text)) return [text];
  const names: string[] = [];
  for (const item of text.split(LIST_SEPARATOR).filter(Boolean)) {
    const [previousPrefix] = splitTrailingDigits(names.at(-1) ?? '');
    for (const name of expandItem(item, notation)) {
      names.push(/^\d+$/.test(name) ? previousPrefix + name : name);
    }
  }
  return names.length > 0 ? names : [text];
}
