import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortChoice } from '../../store/queries/pickerChoices';
import { formatList } from '../i18n/formatters';
import { AppText, Caption } from '../ui/AppText';
import { CONTROL_RADIUS, createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { getPortState, usePortStateStyles } from './portState';

interface PortChoiceCellProps {
  readonly choice: PortChoice;
  readonly isSelected: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
}

export function PortChoiceCell({
  choice,
  isSelected,
  ...touchableProps
}: PortChoiceCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateStyle = usePortStateStyles()[getPortState(choice)];
  const { number, label } = choice.port;
  const nameParts = [
    t('common.portNumber', { number }),
    label,
    choice.presentCable && t('portForms.picker.patched'),
    choice.plannedCable && t('portForms.picker.reserved'),
  ].filter((part) => part !== undefined);
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      aria-label={formatList(t, nameParts)}
      style={[styles.cell, stateStyle, isSelected && styles.selected]}
    >
      <AppText font="mono" color={isSelected ? 'onAccent' : 'text'}>
        {number}
      </AppText>
      {!!label && (
        <Caption
          numberOfLines={1}
          ellipsizeMode="head"
          color={isSelected ? 'onAccent' : 'secondaryText'}
        >
          {label}
        </Caption>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    padding: 2,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
  },
  selected: { borderStyle: 'solid', borderColor: colors.accent, backgroundColor: colors.accent },
}));
