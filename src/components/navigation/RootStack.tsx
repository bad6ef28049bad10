import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { LoadGate } from './LoadGate';
import { useStackOptions } from './useStackOptions';

/** These routes need only buildings, rooms and racks, which load first. */
const HIERARCHY_ROUTE_NAMES = new Set(['index', 'buildings/[buildingId]', 'rooms/[roomId]']);

export function RootStack(): ReactElement {
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ route, children }) =>
        HIERARCHY_ROUTE_NAMES.has(route.name) ? children : <LoadGate>{children}</LoadGate>
      }
    >
      <Stack.Screen name="index" />
      {/* Swipe-back would compete with panning the canvas. */}
      <Stack.Screen name="canvas/[roomId]" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
