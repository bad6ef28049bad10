import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';
import { loadAsync } from 'expo-font';
import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { Language } from '../i18n/languages';

const FONT_ASSETS = {
  IBMPlexMono_500Medium,
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  NotoSansJP_400Regular,
  NotoSansJP_600SemiBold,
  NotoSansSC_400Regular,
  NotoSansSC_600SemiBold,
};

export type FontStyle = 'regular' | 'medium' | 'semibold' | 'mono';
export type FontFamilies = Record<FontStyle, keyof typeof FONT_ASSETS>;

const LATIN_FAMILIES: FontFamilies = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  mono: 'IBMPlexMono_500Medium',
};

/** One CJK weight is 6 to 11 MB, so `medium` shares the regular file. */
function createCjkFamilies(script: 'JP' | 'SC'): FontFamilies {
  const regular = `NotoSans${script}_400Regular` as const;
  return { ...LATIN_FAMILIES, regular, medium: regular, semibold: `NotoSans${script}_600SemiBold` };
}

const CJK_FAMILIES: Partial<Record<Language, FontFamilies>> = {
  ja: createCjkFamilies('JP'),
  zh: createCjkFamilies('SC'),
};

/** Loads the bundled fonts that `language` needs, and returns their family names. */
export async function loadFonts(language: Language): Promise<FontFamilies> {
  const families = CJK_FAMILIES[language] ?? LATIN_FAMILIES;
  // A font that fails to load is drawn in the system font, which must not stop the app.
  await Promise.allSettled(
    Object.values(families).map((name) => loadAsync(name, FONT_ASSETS[name])),
  );
  return families;
}

export const FontFamiliesContext = createContext(LATIN_FAMILIES);

export function useFontFamilies(): FontFamilies {
  return useContext(FontFamiliesContext);
}

export function useHasCjkFonts(): boolean {
  return useFontFamilies() !== LATIN_FAMILIES;
}

const familyStyles = StyleSheet.create(
  Object.fromEntries(Object.keys(FONT_ASSETS).map((fontFamily) => [fontFamily, { fontFamily }])),
);

export function useFontStyle(font: FontStyle): TextStyle | undefined {
  return familyStyles[useFontFamilies()[font]];
}
