import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  readonly gap?: number;
  /** Takes the remaining space of its parent. */
  readonly isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...viewProps }: StackProps): ReactElement {
  return <View {...viewProps} style={[!!gap && { gap }, isFlexible && styles.flexible, style]} />;
}

export function Row({
  gap = 8,
  isFlexible,
  isWrapping,
  style,
  ...viewProps
}: StackProps & { readonly isWrapping?: boolean }): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        !!gap && { gap },
        isFlexible && styles.flexible,
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
