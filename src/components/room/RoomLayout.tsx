import { Stack, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { getRecord } from '../../store/model/inventory';
import { setCanvasSelection, subscribeToPanelPlacements } from '../../store/state/canvasSelection';
import { useInventoryQuery, useInventoryStore } from '../../store/state/hooks';
import { QueryPauseProvider } from '../navigation/QueryPauseProvider';
import { useStackOptions } from '../navigation/useStackOptions';
import { createThemedStyles } from '../ui/theme';
import { RoomCanvas } from './RoomCanvas';
import { countDetailRoutes, type RoomNavigation, type RoomRoutes } from './roomStack';
import { SIDE_PANE_WIDTH, useHasSidePane } from './sidePane';

interface PaneProps extends ViewProps {
  /** The edge beside the other pane, which needs no inset for a notch. */
  readonly innerEdge?: 'left' | 'right';
}

function Pane({ innerEdge, ...viewProps }: PaneProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paneInsets = useMemo(
    () => (innerEdge ? { ...insets, [innerEdge]: 0 } : insets),
    [insets, innerEdge],
  );
  return (
    <SafeAreaInsetsContext value={paneInsets}>
      <View collapsable={false} {...viewProps} />
    </SafeAreaInsetsContext>
  );
}

interface RoomPanesProps {
  readonly routes: RoomRoutes;
  readonly detailStack: ReactNode;
  readonly roomNavigation: RoomNavigation;
}

function RoomPanes({ routes, detailStack, roomNavigation }: RoomPanesProps): ReactElement {
  const styles = useStyles();
  // A hop into another room stays in this stack, so the canvas follows the top route.
  const { roomId, rackId } = routes[routes.length - 1]?.params as {
    roomId: string;
    rackId?: string;
  };
  const room = useInventoryQuery(getRecord<'rooms'>, 'rooms', roomId);
  const hasSidePane = useHasSidePane() && room !== undefined;
  const detailCount = countDetailRoutes(routes);
  const hasDetail = detailCount > 0;
  const isSplit = hasDetail && hasSidePane;
  const isCanvasHidden = hasDetail && !hasSidePane;
  const isCanvasCovered = !useIsFocused() || isCanvasHidden;

  return (
    <View style={styles.layout}>
      <Pane
        innerEdge={isSplit ? 'right' : undefined}
        style={isCanvasHidden ? styles.hidden : styles.canvas}
      >
        <RoomCanvas
          room={room}
          rackId={rackId}
          visibility={isCanvasCovered ? 'covered' : isSplit ? 'beside' : 'alone'}
          roomNavigation={roomNavigation}
        />
      </Pane>
      {/* An idle stack stays behind the canvas: `display: none` would destroy its iOS views. */}
      <Pane
        innerEdge={isSplit ? 'left' : undefined}
        aria-hidden={!hasDetail}
        style={isSplit ? styles.sidePane : StyleSheet.absoluteFill}
      >
        {detailStack}
      </Pane>
    </View>
  );
}

/**
 * Always mounts the canvas and one detail stack. Width changes styles only, so a rotation keeps
 * both: a detail screen is a side pane on a tablet and covers the canvas on a phone.
 */
export function RoomLayout(): ReactElement {
  const store = useInventoryStore();
  useEffect(() => subscribeToPanelPlacements(store), [store]);
  // A layout effect runs before the focus effect in which a detail screen sets the selection.
  useLayoutEffect(() => setCanvasSelection(undefined), []);

  return (
    <Stack
      // The canvas is outside the stack, so a transition would slide over an empty route.
      screenOptions={{ ...useStackOptions(), animation: 'none' }}
      screenLayout={({ route, children }) => (
        <QueryPauseProvider routeKey={route.key}>{children}</QueryPauseProvider>
      )}
      layout={({ state, navigation, children }) => (
        <RoomPanes routes={state.routes} detailStack={children} roomNavigation={navigation} />
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1, zIndex: 1 },
  sidePane: { width: SIDE_PANE_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
}));
