/** Returns `fields` without those that are undefined or blank. */
export function omitBlankFields<Fields extends object>(fields: Fields): Partial<Fields> {
  const entries = Object.entries(fields).filter(([, value]) => String(value ?? '').trim() !== '');
  return Object.fromEntries(entries) as Partial<Fields>;
}
