import { LOCALES } from '../../src/components/i18n/i18n';
import type { Language } from '../../src/components/i18n/languages';

export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the texts of `language` by full key, such as `common.counts.ports_other`. */
export function getMessages(language: Language) {
  return new Map(flattenMessages(LOCALES[language]));
}
