import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import type { SelectionProps } from './SegmentedControl';

const CHOICE_ICONS = {
  checkbox: { checked: SquareCheck, unchecked: Square },
  radio: { checked: CircleDot, unchecked: Circle },
};

interface ChoiceRowProps {
  readonly role: keyof typeof CHOICE_ICONS;
  readonly title: string;
  readonly subtitle?: string;
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

/** A checkbox or radio button as a row of a `RowGroup`. */
export function ChoiceRow({ isChecked, ...rowProps }: ChoiceRowProps): ReactElement {
  const icon = CHOICE_ICONS[rowProps.role][isChecked ? 'checked' : 'unchecked'];
  return (
    <ListRow
      {...rowProps}
      titleFont="regular"
      aria-checked={isChecked}
      leading={<Icon icon={icon} size={22} color={isChecked ? 'accent' : 'controlBorder'} />}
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
