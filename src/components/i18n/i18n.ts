// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { formatNumber } from './formatNumber';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import zh from './locales/zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const LOCALES = { en, fr, de, it, es, zh, ja };

/** These languages have the plural category `many` for exact millions. */
const LANGUAGES_WITH_MANY_FORM = ['fr', 'it', 'es'];

/** For a missing form i18next falls back to English, so this copies each `other` form to `many`. */
function addManyForms(messages: object): object {
  const result: Record<string, unknown> = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/other$/, 'many')] ??= value;
  }
  return result;
}

/** Imports neither React nor Expo, so the CLI and print templates can use it. */
export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    Object.entries(LOCALES).map(([language, messages]) => [
      language,
      {
        translation: LANGUAGES_WITH_MANY_FORM.includes(language)
          ? addManyForms(messages)
          : messages,
      },
    ]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text literally, and print templates escape whole strings.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', formatNumber);
