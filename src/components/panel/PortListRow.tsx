import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCircuitEnds, getCircuitEnds } from '../../store/queries/trace/getCircuitEnds';
import { useInventoryQuery } from '../../store/state/hooks';
import { formatColour, joinDetails } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { getPortHref } from '../navigation/routes';
import { AppText, Caption } from '../ui/AppText';
import { CARD_PADDING } from '../ui/Card';
import { ColourDot } from '../ui/ColourDot';
import { Column, Row } from '../ui/Stacks';
import { Touchable } from '../ui/Touchable';
import { formatPortAccessibilityLabel, PendingWorkIcons, type PortItemProps } from './portItem';

export const PortListRow = memo(function PortListRow(props: PortItemProps): ReactElement {
  const { t, port, presentCable, isReserved } = props;
  const circuit = formatCircuitEnds(useInventoryQuery(getCircuitEnds, port.id));
  const status = joinDetails(
    t(presentCable ? 'panel.patched' : 'panel.free'),
    presentCable?.colour && formatColour(t, presentCable.colour),
    presentCable?.service,
    presentCable?.status === 'plannedRemoval' && t('common.patchStatuses.plannedRemoval'),
    isReserved && t('panel.reserved'),
  );
  const caption = joinDetails(port.label, circuit);
  return (
    <Touchable
      aria-label={formatPortAccessibilityLabel(t, { ...props, caption })}
      onPress={() => openScreen(getPortHref(props))}
    >
      <Row style={styles.row}>
        <AppText font="semibold" style={styles.number}>
          {port.number}
        </AppText>
        <Column isFlexible>
          <AppText
            size="small"
            font={circuit ? 'mono' : 'regular'}
            color={circuit ? 'text' : 'secondaryText'}
          >
            {circuit || t('port.noPath')}
          </AppText>
          <Caption>{joinDetails(port.label, status)}</Caption>
        </Column>
        <PendingWorkIcons {...props} />
        <ColourDot colour={presentCable?.colour} />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 8 },
  number: { minWidth: 30 },
});
