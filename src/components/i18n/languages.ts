/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  es: 'Español',
  zh: '中文',
  ja: '日本語',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguageSetting = Language | 'system';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}
