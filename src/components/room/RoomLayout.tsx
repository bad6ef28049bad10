import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackOptions } from '../navigation/useStackOptions';
import { createThemedStyles } from '../ui/theme';
import { SIDE_PANE_WIDTH, useHasSidePane } from './sidePane';

/**
 * Always mounts the canvas and one detail stack. Width changes styles only, so a rotation keeps
 * both: a detail screen is a side pane on a tablet and covers the canvas on a phone.
 */
export function RoomLayout({ canvas }: { readonly canvas: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasSidePane = useHasSidePane();
  return (
    <Stack
      screenOptions={useStackOptions()}
      layout={({ state, children }) => {
        const hasDetail = state.routes[state.index]?.name !== 'index';
        const detailStyle = hasSidePane ? styles.sidePane : StyleSheet.absoluteFill;
        return (
          <View style={styles.layout}>
            <View style={hasDetail && !hasSidePane ? styles.hidden : styles.canvas}>{canvas}</View>
            <View style={hasDetail ? detailStyle : styles.hidden}>{children}</View>
          </View>
        );
      }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: 'row' },
  canvas: { flex: 1 },
  sidePane: { width: SIDE_PANE_WIDTH, borderLeftWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
}));
