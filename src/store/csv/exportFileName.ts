/** Whitespace, control characters and ASCII punctuation. */
const SEPARATORS = /[\s\0-/:-@[-`{-\x9f]+/;

function formatLocalDate(timestamp: number): string {
  const date = new Date(timestamp);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((value) => String(value).padStart(2, '0'))
    .join('-');
}

/** Returns a name such as `patchline-Head-Office-2027-01-07.csv`; the default scope is `all`. */
export function getExportFileName(timestamp: number, buildingName: string = 'all'): string {
  const words = buildingName.split(SEPARATORS).filter(Boolean);
  return `${['patchline', ...words, formatLocalDate(timestamp)].join('-')}.csv`;
}

/** `partNumber` counts from 1. */
export function getPartFileName(fileName: string, partNumber: number, partCount: number): string {
  return fileName.replace(/\.csv$/, `-part-${partNumber}-of-${partCount}.csv`);
}
