import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { SelectionProps } from './SegmentedControl';
import { createThemedStyles } from './theme';

interface ChoiceRowProps {
  readonly role: 'checkbox' | 'radio';
  readonly title: string;
  readonly subtitle?: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

function ChoiceMark({ role, isChecked }: Pick<ChoiceRowProps, 'role' | 'isChecked'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[role], isChecked && styles.checked]}>
      {isChecked && role === 'radio' && <View style={styles.dot} />}
      {isChecked && role === 'checkbox' && <Icon icon={Check} size={16} color="onAccent" />}
    </View>
  );
}

/** A checkbox or radio button as a row of a `RowGroup`. */
export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      titleFont="regular"
      aria-checked={isChecked}
      leading={<ChoiceMark role={rowProps.role} isChecked={isChecked} />}
    />
  );
}

export function RadioList<Value extends string>(props: SelectionProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label}>
      <RowGroup>
        {props.options.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="radio"
            title={label}
            isChecked={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkbox: { borderRadius: 4 },
  radio: { borderRadius: 10 },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.onAccent },
}));
