/** Digits may be full-width, as Chinese and Japanese keyboards type them. */
const LAST_NUMBER = /[\d０-９]+(?=[^\d０-９]*$)/;
const FULL_WIDTH_DIGIT = /[０-９]/g;
const FULL_WIDTH_OFFSET = '０'.charCodeAt(0) - '0'.charCodeAt(0);
const TRAILING_LETTER = /(?:^|[\s\d._/-])[A-Ya-y]$/;

/** An outlet's number, a separator, and the letter or digit of one socket: `2.14`, `-`, `B`. */
const LETTERED_SOCKET = /^(.*[\d０-９])([\s._/．／－-]*)([A-Za-zＡ-Ｚａ-ｚ])$/;
const NUMBERED_SOCKET = /^(.*[\d０-９])([^\d０-９]+[0０]?)([1-9１-９])$/;
const SOCKET_ALPHABETS = ['ABCD', 'abcd', 'LR', 'lr', '1234', 'ＡＢＣＤ', 'ａｂｃｄ', '１２３４'];

const STRAND_PAIR = /^(\D*\d+)(\s*[-–/+,&]\s*\d+)$/;

interface Socket {
  readonly outlet: string;
  readonly separator: string;
  /** The socket names of one outlet, in order. */
  readonly alphabet: string;
  readonly index: number;
}

function shiftCharacter(character: string, offset: number): string {
  return String.fromCharCode(character.charCodeAt(0) + offset);
}

/** Adds `step` to the last number in `text`, keeping its width: `C-0099` becomes `C-0100`. */
function incrementLastNumber(text: string, step: number = 1): string | undefined {
  if (!LAST_NUMBER.test(text)) return undefined;
  return text.replace(LAST_NUMBER, (digits) => {
    const asciiDigits = digits.replace(FULL_WIDTH_DIGIT, (digit) =>
      shiftCharacter(digit, -FULL_WIDTH_OFFSET),
    );
    const sum = String(BigInt(asciiDigits) + BigInt(step)).padStart(digits.length, '0');
    return asciiDigits === digits
      ? sum
      : sum.replace(/\d/g, (digit) => shiftCharacter(digit, FULL_WIDTH_OFFSET));
  });
}

/** Adds `step` to a letter that stands alone at the end of `text`. Undefined past Z. */
function incrementLastLetter(text: string, step: number): string | undefined {
  if (!TRAILING_LETTER.test(text)) return undefined;
  const letter = text.slice(-1);
  const isPastZ = shiftCharacter(letter.toUpperCase(), step) > 'Z';
  return isPastZ ? undefined : text.slice(0, -1) + shiftCharacter(letter, step);
}

/** Returns the name after `name` in its sequence: `PP-A` gives `PP-B`, and `R9` gives `R10`. */
export function getNextName(name: string): string | undefined {
  // A letter directly after a number is usually a unit, as in the floor `2F`.
  if (/\d[^A-Ca-c]$/.test(name)) return incrementLastNumber(name);
  return incrementLastLetter(name, 1) ?? incrementLastNumber(name);
}

function parseSocket(identifier: string): Socket | undefined {
  const match = LETTERED_SOCKET.exec(identifier) ?? NUMBERED_SOCKET.exec(identifier);
  if (!match) return undefined;
  const [, outlet = '', separator = '', name = ''] = match;
  const alphabet = SOCKET_ALPHABETS.find((names) => names.includes(name));
  return alphabet ? { outlet, separator, alphabet, index: alphabet.indexOf(name) } : undefined;
}

/** Returns each `socketCount` that `offsetIdentifier` supports for `identifier`, ascending. */
export function listSocketCounts(identifier: string): number[] {
  const socket = parseSocket(identifier);
  if (!socket) return [1];
  return [1, 2, 3, 4].filter(
    (count) => count === 1 || (count > socket.index && count <= socket.alphabet.length),
  );
}

/**
 * Returns 2 for a double outlet such as `2.14-A`, 4 for `2.14-C`, and otherwise 1. A last number
 * is never assumed to be a socket, since `Gi1/0/2` continues with `Gi1/0/3`.
 */
export function inferSocketCount(identifier: string): number {
  const socket = LETTERED_SOCKET.test(identifier) ? parseSocket(identifier) : undefined;
  if (!socket) return 1;
  return socket.index < 2 ? 2 : 4;
}

/**
 * Returns the identifier `offset` positions after `first`, or undefined if nothing in it counts
 * that far. With a `socketCount` of 2, `2.14-A` continues with `2.14-B` and `2.15-A`.
 */
export function offsetIdentifier(
  first: string,
  offset: number,
  socketCount: number = inferSocketCount(first),
): string | undefined {
  if (offset === 0) return first;
  const socket = socketCount > 1 ? parseSocket(first) : undefined;
  if (!socket) return incrementLastNumber(first, offset) ?? incrementLastLetter(first, offset);
  const position = socket.index + offset;
  const outlet = incrementLastNumber(socket.outlet, Math.floor(position / socketCount));
  return `${outlet}${socket.separator}${socket.alphabet[position % socketCount]}`;
}

/** Returns the outlet, cable ID, label or device port after `identifier`, if it counts. */
export function getNextIdentifier(identifier: string): string | undefined {
  return offsetIdentifier(identifier.trim(), 1);
}

/** Like `getNextIdentifier`, but two strands advance together: `1-2` gives `3-4`. */
export function getNextStrandPair(strandPair: string): string | undefined {
  const strands = STRAND_PAIR.exec(strandPair.trim())?.slice(1);
  return strands
    ? strands.map((strand) => incrementLastNumber(strand, 2)).join('')
    : getNextIdentifier(strandPair);
}
