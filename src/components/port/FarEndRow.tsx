import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatHopName, type TraceHop } from '../../store/queries/trace/hops';
import { formatPlacement, formatRackPath, joinDetails } from '../i18n/formatters';
import { openScreen } from '../navigation/navigate';
import { getPortHref } from '../navigation/routes';
import { ListRow } from '../ui/ListRow';
import { CONTROL_RADIUS, createThemedStyles } from '../ui/theme';

interface FarEndRowProps {
  readonly hop: TraceHop;
  /** The room of the near end. A port in it is located by its rack alone. */
  readonly nearRoomId: string | undefined;
}

/** The other end of a cable, inside a card. A port opens on a tap. */
export function FarEndRow({ hop, nearRoomId }: FarEndRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { path } = hop;
  const location = path && (path.room.id === nearRoomId ? path.rack.name : formatRackPath(path));
  return (
    <View style={styles.row}>
      <ListRow
        title={formatHopName(hop)}
        titleFont="mono"
        subtitle={path && joinDetails(location, formatPlacement(t, path.panel))}
        hasChevron={!!path}
        onPress={path && (() => openScreen(getPortHref(path)))}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: CONTROL_RADIUS, backgroundColor: colors.background },
}));
