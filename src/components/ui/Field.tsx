import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Caption } from './AppText';
import { Column } from './Stacks';
import { useAnnouncement } from './useAnnouncement';

const MIN_FIELD_WIDTH = 130;

export interface FieldProps {
  readonly label: string;
  readonly error?: string;
  /** Shown while there is no error. */
  readonly hint?: string;
}

/** A label above any control or card, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactElement {
  const alertProps = useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column gap={6}>
      <Caption font="semibold">{label}</Caption>
      {children}
      {!!error && (
        <Caption {...alertProps} font="medium" color="error">
          {error}
        </Caption>
      )}
      {!error && !!hint && <Caption>{hint}</Caption>}
    </Column>
  );
}

/** Lays fields out side by side, and stacks them when the text is too large for that. */
export function FieldRow({ children }: { readonly children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.item, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  item: { flexGrow: 1, flexShrink: 1 },
});
