import type { ReactElement } from 'react';
import { AppText } from './AppText';
import type { SelectionProps } from './SegmentedControl';
import { Row } from './Stacks';
import { CONTROL_RADIUS, createThemedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'aria-label'> {
  readonly label: string;
  /** When given, the chip is a radio button. */
  readonly isSelected?: boolean;
}

export function Chip({ label, isSelected, ...touchableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText
        size="small"
        font={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'accent' : 'text'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** A single choice among more options than a `SegmentedControl` fits. */
export function ChipGroup<Value extends string | number>(
  props: SelectionProps<Value>,
): ReactElement {
  return (
    <Row role="radiogroup" aria-label={props.label} isWrapping>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
