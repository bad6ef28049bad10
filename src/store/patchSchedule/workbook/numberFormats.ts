/** A number format that pads with zeros and may add text, such as `0.00`, `000` or `"D-"00`. */
export interface NumberFormat {
  /** XML-escaped, as is `suffix`. */
  readonly prefix: string;
  readonly integerDigitCount: number;
  readonly fractionDigitCount: number;
  readonly suffix: string;
}

const FORMAT_CODE_PATTERN = /^((?:"[^"]*"|\\.|[ -])*)#*(0+)(?:\.(0+))?((?:"[^"]*"|\\.|[ -])*)$/;

function unquoteLiteral(literal: string): string {
  return literal.replace(/"([^"]*)"|\\(.)/g, '$1$2');
}

/** Returns undefined for other kinds of format. */
export function parseFormatCode(code: string): NumberFormat | undefined {
  const [, prefix = '', integerZeros, fractionZeros = '', suffix = ''] =
    FORMAT_CODE_PATTERN.exec(code.replace(/&quot;/g, '"')) ?? [];
  if (!integerZeros) return undefined;
  return {
    prefix: unquoteLiteral(prefix),
    integerDigitCount: integerZeros.length,
    fractionDigitCount: fractionZeros.length,
    suffix: unquoteLiteral(suffix),
  };
}

/** A spreadsheet shows 15 significant digits, which hides the rounding errors of formulas. */
export function formatGeneralNumber(value: number): string {
  return String(Number(value.toPrecision(15)));
}

/** Returns `value` as the spreadsheet displays it, but never rounded to fewer digits. */
export function applyNumberFormat(value: number, format: NumberFormat): string {
  const text = formatGeneralNumber(value);
  const [, integerDigits, fractionDigits = ''] = /^(\d+)(?:\.(\d+))?$/.exec(text) ?? [];
  if (!integerDigits) return text;
  const parts = [
    integerDigits.padStart(format.integerDigitCount, '0'),
    fractionDigits.padEnd(format.fractionDigitCount, '0'),
  ];
  return format.prefix + parts.filter(Boolean).join('.') + format.suffix;
}
