import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { PORT_ICON_SIZE } from '../port/portIcons';
import { useThemeColors } from '../ui/theme';

/** `PORT_ICONS.source`, `destination` and `patch`, each 24 units wide, at x = 0, 31.5 and 63. */
const SOURCE_PATH = 'M10 17l5-5-5-5M15 12H3M15 3h4a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-4';
const DESTINATION_PATH = 'M47.5 17l5-5-5-5M52.5 12h-12M40.5 21h-4a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2h4';
const PATCH_PATH =
  'M80 19a1 1 0 0 1-1-1v-2a2 2 0 0 1 2-2h2a2 2 0 0 1 2 2v2a1 1 0 0 1-1 1zM80 21v-2M84 21v-2' +
  'M82 14V6.5a1 1 0 0 0-7 0v11a1 1 0 0 1-7 0V10' +
  'M67 10a2 2 0 0 1-2-2V6a1 1 0 0 1 1-1h4a1 1 0 0 1 1 1v2a2 2 0 0 1-2 2zM66 5V3M70 5V3';
const VIEW_BOX_WIDTH = 87;
const VIEW_BOX_HEIGHT = 24;

interface RecordIconsProps {
  readonly hasSource: boolean;
  readonly hasDestination: boolean;
  readonly isPatched: boolean;
}

/** Shows which records a port has, in one SVG: three `Icon`s would take 19 native views per cell. */
export function RecordIcons({
  hasSource,
  hasDestination,
  isPatched,
}: RecordIconsProps): ReactElement {
  const { text, border } = useThemeColors();
  return (
    <Svg
      aria-hidden
      width={(PORT_ICON_SIZE * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
      height={PORT_ICON_SIZE}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      fill="none"
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.icons}
    >
      <Path d={SOURCE_PATH} stroke={hasSource ? text : border} />
      <Path d={DESTINATION_PATH} stroke={hasDestination ? text : border} />
      <Path d={PATCH_PATH} stroke={isPatched ? text : border} />
    </Svg>
  );
}

const styles = StyleSheet.create({ icons: { marginTop: 2 } });
