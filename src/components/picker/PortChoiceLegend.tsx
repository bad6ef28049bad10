import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PortChoice } from '../../store/queries/pickerChoices';
import { Caption } from '../ui/AppText';
import { CARD_PADDING } from '../ui/Card';
import { Row } from '../ui/Stacks';
import { getPortState, usePortStateStyles } from './portState';

export function PortChoiceLegend({
  choices,
}: {
  readonly choices: readonly PortChoice[];
}): ReactElement {
  const { t } = useTranslation();
  const stateStyles = usePortStateStyles();
  const states = new Set(choices.map(getPortState));
  const freeCount = choices.filter(({ presentCable }) => !presentCable).length;
  const markedStates = (['patched', 'reserved'] as const).filter((state) => states.has(state));
  return (
    <Row isWrapping style={styles.legend}>
      {choices.length === 0 && <Caption>{t('portForms.picker.noPort')}</Caption>}
      {freeCount > 0 && <Caption>{t('portForms.picker.freePorts', { count: freeCount })}</Caption>}
      {markedStates.map((state) => (
        <Row key={state} gap={4}>
          <View style={[styles.swatch, stateStyles[state]]} />
          <Caption>{t(`portForms.picker.${state}`)}</Caption>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: 12, rowGap: 2, padding: CARD_PADDING, paddingTop: 6 },
  swatch: { width: 14, height: 14, borderRadius: 4, borderWidth: 1 },
});
