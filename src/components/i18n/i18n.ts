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

/** Imports neither React nor Expo, so the CLI and print templates can use it. */
export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    Object.entries(LOCALES).map(([language, translation]) => [language, { translation }]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders text literally, and print templates escape whole strings.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.add('number', formatNumber);
