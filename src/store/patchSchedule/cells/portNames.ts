import { foldAccents } from '../../model/names';
import {
  INTERFACE_NAME_PATTERN,
  INTERFACE_TYPE_WORDS,
  MODULE_WORDS,
  PANEL_NAME_PATTERN,
  PORT_WORDS,
  SWITCH_NAME_PATTERN,
  UNNUMBERED_PORT_PATTERN,
} from '../vocabulary/cellWords';
import { HEADER_WORDS } from '../vocabulary/headerWords';
import { createWordLookup, getWordKey, listWordKeys } from '../vocabulary/wordIndex';
import { splitTrailingDigits } from './expandRange';

const findInterfaceType = createWordLookup(INTERFACE_TYPE_WORDS);
const findPrefixKind = createWordLookup({
  port: PORT_WORDS,
  module: MODULE_WORDS,
  panel: HEADER_WORDS.panel,
});

const TRAILING_SEPARATORS = /[\s\-_/:.#°]+$/;
const TRAILING_PORT_WORD = new RegExp(
  `(?:^|(?<![a-z]))(?:(?:front|rear) ?)?(?:${listWordKeys(PORT_WORDS).join('|')})$`,
  'i',
);
/** A question mark, a range that did not expand, or two numbers as in `7 or 8`. */
const UNCERTAIN_PORT = /\d\s+(?:(?:[a-z]{1,2}|oder)\s+)?\d|[?‐-―~]/;
/** Up to this many letters in a port name are a code, as in `A12` or `MPO1`, and not a word. */
const MAX_CODE_LENGTH = 3;

export function isInterfaceName(text: string): boolean {
  return INTERFACE_NAME_PATTERN.test(foldAccents(text));
}

/** Whether `text` has a slot, as `Gi1/0/7` has and a server's `eth0` has not. */
export function isSwitchInterfaceName(text: string): boolean {
  return text.includes('/') && isInterfaceName(text);
}

export function isPanelName(text: string): boolean {
  return PANEL_NAME_PATTERN.test(foldAccents(text));
}

export function isSwitchName(text: string): boolean {
  return SWITCH_NAME_PATTERN.test(foldAccents(text)) && !isPanelName(text);
}

/** Removes the separators and the word for "port" from the end of the text before a number. */
function trimPrefix(prefix: string): string {
  return prefix
    .replace(TRAILING_SEPARATORS, '')
    .replace(TRAILING_PORT_WORD, '')
    .replace(TRAILING_SEPARATORS, '');
}

interface PortReference {
  /** The panel or equipment, if the cell names one. */
  readonly ownerName?: string;
  readonly portName: string;
  /** Whether a word for "port" separates the two, which leaves no doubt about the split. */
  readonly hasPortWord?: boolean;
}

/** Splits a cell that may name its own panel or switch: `A12`, `1A-B07`, `SW-1 Gi1/0/7`. */
export function splitPortReference(text: string): PortReference {
  if (isInterfaceName(text)) return { portName: text };
  for (const { 0: separator, index } of text.matchAll(/[\s\-_/:]+/g)) {
    const portName = text.slice(index + separator.length);
    if (index > 0 && isInterfaceName(portName))
      return { ownerName: text.slice(0, index), portName };
  }
  const [prefix, digits] = splitTrailingDigits(text);
  // Alone, P is one of the lettered panels, and not short for "port".
  const ownerName = /^P\W?$/.test(prefix) ? 'P' : trimPrefix(prefix);
  if (ownerName && digits && /[^\W\d]{2}/.test(prefix.slice(ownerName.length))) {
    return { ownerName, portName: digits, hasPortWord: true };
  }
  // `SW-1` alone is a switch, and not port 1 of SW.
  const isWholeName = !/[\d/:]/.test(prefix) && /^[a-z]+$/i.test(ownerName) && isSwitchName(text);
  return ownerName && digits && !isWholeName ? { ownerName, portName: digits } : { portName: text };
}

/** Returns a panel's name without its word for "panel", so that `PP-A` and `Panel A` are `a`. */
export function getShortPanelKey(name: string): string {
  const key = getWordKey(foldAccents(name).replace(/(?<!\d)0+(?=\d)/g, ''));
  for (let length = key.length - 1; length > 1; length--) {
    if (findPrefixKind(key.slice(0, length)) === 'panel') return key.slice(length);
  }
  return key;
}

export interface PortName {
  /** Equal for the ports that are numbered in one sequence; empty for a plain port number. */
  readonly seriesKey: string;
  /** Absent in a name such as `mgmt`. */
  readonly number?: number;
  /** Equal for all spellings of one port. */
  readonly key: string;
}

function repeatsOwnerName(prefix: string, ownerName: string): boolean {
  if (findPrefixKind(getWordKey(prefix)) === 'panel') return true;
  const ownerKey = getShortPanelKey(ownerName);
  // A location may precede the panel, as in the TIA-606 identifier `1A-B07`.
  const lastPart = /[-. ]([a-z]+)$/.exec(prefix)?.[1];
  return getShortPanelKey(prefix) === ownerKey || lastPart === ownerKey;
}

function getSeriesKey(fullPrefix: string, ownerName: string): string {
  const prefix = fullPrefix && trimPrefix(fullPrefix);
  const isModuleNumber = /^\d+:$/.test(fullPrefix);
  if (prefix === '' || (!isModuleNumber && repeatsOwnerName(prefix, ownerName))) return '';
  return (
    prefix
      .replace(/^[a-z][a-z -]*/, (word) => findInterfaceType(getWordKey(word)) ?? getWordKey(word))
      .replace(/\s/g, '')
      // `1/0/7` is short for `Gi1/0/7`.
      .replace(/^gi(?=\d)/, '')
  );
}

/** Returns a parser for the port names of one panel or switch. It caches each distinct prefix. */
export function createPortNameParser(ownerName: string): (text: string) => PortName {
  const seriesKeysByPrefix = new Map<string, string>();
  return (text) => {
    const [prefix, digits] = splitTrailingDigits(foldAccents(text));
    if (digits === '') return { seriesKey: '\0', key: prefix };
    const seriesKey = seriesKeysByPrefix.get(prefix) ?? getSeriesKey(prefix, ownerName);
    seriesKeysByPrefix.set(prefix, seriesKey);
    return { seriesKey, number: Number(digits), key: `${seriesKey}\0${Number(digits)}` };
  };
}

/** Whether `text` can name a port of the patch panel `panelName`, unlike `7?` or `Page 2`. */
export function isPanelPortName(text: string, panelName: string): boolean {
  if (/^\d+$/.test(text)) return true;
  const name = foldAccents(text);
  if (!/^(?![-+]).*\d[a-z]?$/.test(name) || UNCERTAIN_PORT.test(name)) {
    return false;
  }
  const panelKey = getWordKey(panelName);
  return (name.match(/[a-z]+/g) ?? []).every(
    (word) => word.length <= MAX_CODE_LENGTH || findPrefixKind(word) || panelKey.includes(word),
  );
}

/** Whether `text` names a panel's port without naming the panel. */
export function isPlainPortName(text: string): boolean {
  return !isInterfaceName(text) && isPanelPortName(text, '') && !splitPortReference(text).ownerName;
}

export function isSwitchPortName(text: string): boolean {
  return /\d/.test(text)
    ? !UNCERTAIN_PORT.test(text)
    : UNNUMBERED_PORT_PATTERN.test(foldAccents(text));
}

/** Returns a port cell with half-width characters, and `7.0`, `'07` and `7番` as plain numbers. */
export function normalizePortCell(text: string): string {
  const halfWidthText = /[\uff00-\uffef\u3000\u00a0]/.test(text) ? text.normalize('NFKC') : text;
  return halfWidthText.replace(/^'?(\d+)(?:[.,]0+|\.|番|号口?|口)?$/, '$1');
}
