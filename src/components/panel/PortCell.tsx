import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { openScreen } from '../navigation/navigate';
import { getPortHref } from '../navigation/routes';
import { AppText, Caption } from '../ui/AppText';
import { getCableFill } from '../ui/ColourDot';
import { Row } from '../ui/Stacks';
import { CONTROL_RADIUS, createThemedStyles, useThemeColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { formatPortAccessibilityLabel, PendingWorkIcons, type PortItemProps } from './portItem';
import { RecordIcons } from './RecordIcons';

const NO_BREAK_SPACE = '\u00a0';

export const PortCell = memo(function PortCell(props: PortItemProps): ReactElement {
  const styles = useStyles();
  const cableFill = getCableFill(props.presentCable?.colour, useThemeColors());
  return (
    <Touchable
      aria-label={formatPortAccessibilityLabel(props.t, props)}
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
      <RecordIcons
        hasSource={props.hasSource}
        hasDestination={props.hasDestination}
        isPatched={!!props.presentCable}
      />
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
  cableStrip: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 5 },
}));
