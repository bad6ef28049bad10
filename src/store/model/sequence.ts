const LAST_NUMBER = /\d+(?=\D*$)/;
const TRAILING_LETTER = /(?:^|[\s\d._/-])[A-Ya-y]$/;

/** Adds `step` to the last number in `text`, keeping its width: `C-0099` becomes `C-0100`. */
export function incrementLastNumber(text: string, step: number = 1): string | undefined {
  if (!LAST_NUMBER.test(text)) return undefined;
  return text.replace(LAST_NUMBER, (digits) =>
    String(BigInt(digits) + BigInt(step)).padStart(digits.length, '0'),
  );
}

/** Returns the name after `name` in its sequence: `PP-A` gives `PP-B`, and `R9` gives `R10`. */
export function getNextName(name: string): string | undefined {
  if (!TRAILING_LETTER.test(name)) return incrementLastNumber(name);
  // A letter directly after a number is usually a unit, as in the floor `2F`.
  if (/\d.$/.test(name) && !/[A-Ca-c]$/.test(name)) return incrementLastNumber(name);
  return name.slice(0, -1) + String.fromCharCode(name.charCodeAt(name.length - 1) + 1);
}
