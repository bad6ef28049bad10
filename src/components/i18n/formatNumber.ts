const numberFormatsByKey = new Map<string, Intl.NumberFormat>();

/**
 * The `number` format of the locale files. i18next's own caches by every option of `t`, the value
 * included, so it creates and retains one Intl.NumberFormat, a native object on Hermes, for each
 * distinct number.
 */
export function formatNumber(
  value: number,
  language: string | undefined,
  { style, minimumFractionDigits, maximumFractionDigits }: Intl.NumberFormatOptions,
): string {
  const options = { style, minimumFractionDigits, maximumFractionDigits };
  const key = JSON.stringify([language, options]);
  const numberFormat = numberFormatsByKey.get(key) ?? new Intl.NumberFormat(language, options);
  numberFormatsByKey.set(key, numberFormat);
  return numberFormat.format(value);
}
