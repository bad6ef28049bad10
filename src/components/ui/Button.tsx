import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { Icon, type IconComponent } from './Icon';
import type { ColorName } from './palette';
import { CARD_RADIUS, useThemeColors } from './theme';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', outline: 'border', content: 'text' },
  destructive: { fill: 'error', outline: 'error', content: 'onAccent' },
  destructiveSecondary: { fill: 'surface', outline: 'border', content: 'error' },
  disabled: { fill: 'border', outline: 'border', content: 'secondaryText' },
} as const;

export type ButtonVariant = Exclude<keyof typeof VARIANT_COLORS, 'disabled'>;

interface ControlProps {
  readonly label: string;
  readonly onPress: () => unknown;
  readonly disabled?: boolean;
}

interface ButtonProps extends ControlProps {
  readonly variant?: ButtonVariant;
  readonly icon?: IconComponent;
  /** Replaces `label` for a screen reader, where the visible text needs its context. */
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  accessibilityLabel,
  style,
  ...controlProps
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { fill, outline, content } = VARIANT_COLORS[controlProps.disabled ? 'disabled' : variant];
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[outline] };
  return (
    <Touchable
      {...controlProps}
      aria-label={accessibilityLabel}
      style={[styles.button, colorStyle, style]}
    >
      {icon && <Icon icon={icon} color={content} />}
      <AppText font="semibold" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

export function TextButton({
  label,
  accessibilityLabel,
  size,
  color = 'accent',
  ...controlProps
}: ControlProps & Pick<AppTextProps, 'size' | 'color' | 'accessibilityLabel'>): ReactElement {
  return (
    <Touchable {...controlProps} aria-label={accessibilityLabel} style={styles.textButton}>
      <AppText size={size} font="semibold" color={controlProps.disabled ? 'secondaryText' : color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon,
  color = 'text',
  ...controlProps
}: ControlProps & { readonly icon: IconComponent; readonly color?: ColorName }): ReactElement {
  return (
    <Touchable {...controlProps} aria-label={label} style={styles.iconButton}>
      <Icon icon={icon} size={22} color={controlProps.disabled ? 'controlBorder' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  rowItem: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  textButton: { alignItems: 'center', paddingHorizontal: 4, maxWidth: '100%' },
  iconButton: { alignItems: 'center' },
});
