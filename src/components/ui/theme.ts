import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEME_COLORS, type ThemeColors } from './palette';

export const GUTTER = 16;
export const CARD_RADIUS = 12;
export const CONTROL_RADIUS = 10;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;

type ThemeName = keyof typeof THEME_COLORS;

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return useContext(ThemeNameContext);
}

export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

/** Returns a hook that gives the styles for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
  };
  return function useStyles(): Styles {
    return stylesByTheme[useThemeName()];
  };
}
