import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { type FontStyle, useFontStyle } from './fonts';
import type { ColorName } from './palette';
import { createThemedStyles } from './theme';

const sizeStyles = StyleSheet.create({
  title: { fontSize: 24, lineHeight: 32 },
  heading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

// Lets a long word break inside a row on the web, as it does on a phone.
const styles = StyleSheet.create({ text: { minWidth: 0 } });

/** Makes a screen reader pronounce a text as English in every interface language. */
export const ENGLISH_TEXT_PROPS = { accessibilityLanguage: 'en', lang: 'en' };

export interface AppTextProps extends TextProps {
  readonly size?: keyof typeof sizeStyles;
  /** `mono` is for identifiers. */
  readonly font?: FontStyle;
  readonly color?: ColorName;
}

export function AppText({
  size = 'body',
  font = 'regular',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const fontStyle = useFontStyle(font);
  const colorStyle = useColorStyles()[color];
  return (
    <Text {...textProps} style={[styles.text, sizeStyles[size], fontStyle, colorStyle, style]} />
  );
}

export function Caption(props: AppTextProps): ReactElement {
  return <AppText size="caption" color="secondaryText" {...props} />;
}

export function SectionHeading(props: AppTextProps): ReactElement {
  return <Caption role="heading" aria-level={2} font="semibold" {...props} />;
}
