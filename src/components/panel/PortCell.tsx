import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Room } from '../../store/model/records';
import type { PortSummary } from '../../store/queries/portSummaries';
import { formatColour } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { getPortHref } from '../navigation/routes';
import { PORT_ICONS } from '../port/portIcons';
import { AppText, Caption } from '../ui/AppText';
import { getCableFill } from '../ui/ColourDot';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stacks';
import { CONTROL_RADIUS, createThemedStyles, useThemeColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export const PORT_ICON_SIZE = 16;
const NO_BREAK_SPACE = '\u00a0';

export interface PortItemProps extends PortSummary {
  readonly room: Room;
}

/** States in words what the icons and the colour of a port show. */
export function formatPortAccessibilityLabel(t: TFunction, summary: PortSummary): string {
  const { port, caption, presentCable } = summary;
  return [
    t('common.portNumber', { number: port.number }),
    caption,
    summary.hasSource && t('common.terminations.source'),
    summary.hasDestination && t('common.terminations.destination'),
    t(presentCable ? 'common.patchCable' : 'panel.free'),
    presentCable?.colour && formatColour(t, presentCable.colour),
    presentCable?.status === 'plannedRemoval' && t('common.patchStatuses.plannedRemoval'),
    summary.isReserved && t('panel.reserved'),
  ]
    .filter(Boolean)
    .join(', ');
}

export function PendingWorkIcons({ presentCable, isReserved }: PortSummary): ReactElement {
  return (
    <>
      {presentCable?.status === 'plannedRemoval' && (
        <Icon icon={PORT_ICONS.plannedRemoval} size={PORT_ICON_SIZE} color="warning" />
      )}
      {isReserved && <Icon icon={PORT_ICONS.reserved} size={PORT_ICON_SIZE} color="warning" />}
    </>
  );
}

interface RecordIconProps {
  readonly name: keyof typeof PORT_ICONS;
  readonly isRecorded: boolean;
}

function RecordIcon({ name, isRecorded }: RecordIconProps): ReactElement {
  const color = isRecorded ? 'text' : 'border';
  return <Icon icon={PORT_ICONS[name]} size={PORT_ICON_SIZE} color={color} />;
}

export const PortCell = memo(function PortCell(props: PortItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cableFill = getCableFill(props.presentCable?.colour, useThemeColors());
  return (
    <Touchable
      aria-label={formatPortAccessibilityLabel(t, props)}
      onPress={() => openScreen(getPortHref(props))}
      style={[styles.cell, props.isReserved && styles.reserved]}
    >
      <Row gap={0}>
        <AppText font="medium" style={styles.number}>
          {props.port.number}
        </AppText>
        <PendingWorkIcons {...props} />
      </Row>
      {/* A no-break space keeps the line's height in a cell without a caption. */}
      <Caption numberOfLines={1} ellipsizeMode="middle">
        {props.caption ?? NO_BREAK_SPACE}
      </Caption>
      <Row gap={5} style={styles.icons}>
        <RecordIcon name="source" isRecorded={props.hasSource} />
        <RecordIcon name="destination" isRecorded={props.hasDestination} />
        <RecordIcon name="patch" isRecorded={!!props.presentCable} />
      </Row>
      {cableFill && <View style={[styles.cableStrip, cableFill]} />}
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    flexGrow: 1,
    paddingTop: 6,
    paddingLeft: 8,
    paddingRight: 5,
    paddingBottom: 9,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  reserved: { borderStyle: 'dashed', borderColor: colors.warning },
  number: { flexGrow: 1 },
  icons: { marginTop: 2 },
  cableStrip: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 5 },
}));
