import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from './AppText';
import { CONTROL_RADIUS, createThemedStyles } from './theme';
import { Touchable } from './Touchable';

/** Above this, equal segments would break words, so each takes the width of its label. */
const MAX_EQUAL_WIDTH_FONT_SCALE = 1.2;

export interface Option<Value> {
  readonly value: Value;
  readonly label: string;
}

export interface SelectionProps<Value> {
  /** The accessible name of the group. */
  readonly label: string;
  readonly options: readonly Option<Value>[];
  readonly value: Value | undefined;
  readonly onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > MAX_EQUAL_WIDTH_FONT_SCALE;
  const widthStyle = hasLargeText ? styles.labelWidth : styles.equalWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, widthStyle, option.value === value && styles.selected]}
        >
          <AppText size="small" font="medium" style={styles.label}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.border,
  },
  segment: {
    padding: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 3,
    borderColor: colors.border,
  },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, maxWidth: '100%' },
  selected: { backgroundColor: colors.selectedSegment },
  label: { textAlign: 'center' },
}));
