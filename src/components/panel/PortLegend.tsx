import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PORT_ICON_SIZE, PORT_ICONS } from '../port/portIcons';
import { Caption } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { ColorName } from '../ui/palette';
import { Row } from '../ui/Stacks';

interface LegendEntryProps {
  readonly name: keyof typeof PORT_ICONS;
  readonly label: string;
  readonly color?: ColorName;
}

function LegendEntry({ name, label, color }: LegendEntryProps): ReactElement {
  return (
    <Row gap={4}>
      <Icon icon={PORT_ICONS[name]} size={PORT_ICON_SIZE} color={color} />
      <Caption>{label}</Caption>
    </Row>
  );
}

interface PortLegendProps {
  readonly hasReservedPort: boolean;
  readonly hasPlannedRemoval: boolean;
}

export const PortLegend = memo(function PortLegend({
  hasReservedPort,
  hasPlannedRemoval,
}: PortLegendProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping aria-hidden style={styles.legend}>
      <LegendEntry name="source" label={t('common.sides.source')} />
      <LegendEntry name="destination" label={t('common.sides.destination')} />
      <LegendEntry name="patch" label={t('common.patchCable')} />
      {hasReservedPort && (
        <LegendEntry name="reserved" label={t('panel.reserved')} color="warning" />
      )}
      {hasPlannedRemoval && (
        <LegendEntry
          name="plannedRemoval"
          label={t('common.patchStatuses.plannedRemoval')}
          color="warning"
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({ legend: { columnGap: 12, rowGap: 4, marginTop: 8 } });
