import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Caption } from '../ui/AppText';
import { getCableFill } from '../ui/ColourDot';
import { Column } from '../ui/Stacks';
import { createThemedStyles, useThemeColors } from '../ui/theme';
import type { LinkDescription } from './describeLink';

/** Centres a line under the icon tile of a hop card. */
const LINE_MARGIN = 33;

/** Drawn with views, because iOS cannot dash one side of a border. */
export function DashedLine(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.dashes]}>
      <View style={styles.dash} />
      <View style={styles.dash} />
      <View style={styles.dash} />
    </View>
  );
}

/** The cable between two hop cards: a line in its colour, beside its details. */
export function LinkSegment({ link }: { readonly link: LinkDescription }): ReactElement {
  const styles = useStyles();
  const cableFill = getCableFill(link.colour, useThemeColors());
  return (
    <View style={styles.segment}>
      {link.isRecorded ? <View style={[styles.line, cableFill ?? styles.plain]} /> : <DashedLine />}
      <Column isFlexible style={styles.details}>
        <Caption color="text">
          {link.name}
          {!!link.cableId && ' '}
          {!!link.cableId && (
            <AppText size="caption" font="mono">
              {link.cableId}
            </AppText>
          )}
          {!!link.attributes && ` · ${link.attributes}`}
        </Caption>
        {!!link.details && <Caption>{link.details}</Caption>}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: { flexDirection: 'row' },
  line: { width: 4, minHeight: 24, marginLeft: LINE_MARGIN },
  plain: { backgroundColor: colors.controlBorder },
  dashes: { alignItems: 'center', gap: 3, paddingVertical: 2 },
  dash: { flexGrow: 1, width: 2, backgroundColor: colors.controlBorder },
  details: { paddingLeft: 30, paddingVertical: 12 },
}));
