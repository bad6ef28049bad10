const QUOTE_OR_LINE_BREAK = /["\r\n]/;

/** Applies RFC 4180 quoting to `text` if it needs any. */
export function serializeCsvCell(text: string, delimiter: string): string {
  return text.includes(delimiter) || QUOTE_OR_LINE_BREAK.test(text)
    ? `"${text.replaceAll('"', '""')}"`
    : text;
}

/** Returns one row without its line end. */
export function serializeCsvRow(cells: readonly string[], delimiter: string): string {
  return cells.map((text) => serializeCsvCell(text, delimiter)).join(delimiter);
}
