import { useLocales } from 'expo-localization';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { type FontFamilies, FontFamiliesContext, loadFonts } from '../ui/fonts';
import { i18n } from './i18n';
import { isLanguage } from './languages';
import { loadLanguageSetting, useLanguageState } from './languageState';

/** Applies the chosen or system language with its fonts. Renders nothing until the first load. */
export function LanguageProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement | null {
  const setting = useLanguageState((state) => state.setting);
  const systemLocales = useLocales();
  const systemCodes = systemLocales.map(({ languageCode }) => languageCode);
  const language = setting === 'system' ? (systemCodes.find(isLanguage) ?? 'en') : setting;
  // The region decides the format of dates and numbers, as between en-GB and en-US.
  const regionalTag = systemLocales.find(
    ({ languageCode }) => languageCode === language,
  )?.languageTag;
  const [fontFamilies, setFontFamilies] = useState<FontFamilies>();

  useEffect(() => void loadLanguageSetting(), []);
  useEffect(() => {
    if (!language) return undefined;
    let isCurrent = true;
    void loadFonts(language).then((families) => {
      if (!isCurrent) return;
      void i18n.changeLanguage(regionalTag ?? language);
      setFontFamilies(families);
    });
    return () => {
      isCurrent = false;
    };
  }, [language, regionalTag]);

  if (!fontFamilies) return null;
  return (
    <I18nextProvider i18n={i18n}>
      <FontFamiliesContext value={fontFamilies}>{children}</FontFamiliesContext>
    </I18nextProvider>
  );
}
