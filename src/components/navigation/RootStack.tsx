import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { LoadGate } from './LoadGate';
import { QueryPauseProvider } from './QueryPauseProvider';
import { ROOM_ROUTE_NAME } from './routes';
import { useStackOptions } from './useStackOptions';

/** These routes need only buildings, rooms and racks, which load first. */
const HIERARCHY_ROUTE_NAMES = new Set(['index', 'buildings/[buildingId]', 'rooms/[roomId]']);

export function RootStack(): ReactElement {
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ route, children }) => (
        <QueryPauseProvider routeKey={route.key}>
          {HIERARCHY_ROUTE_NAMES.has(route.name) ? children : <LoadGate>{children}</LoadGate>}
        </QueryPauseProvider>
      )}
    >
      <Stack.Screen name="index" />
      <Stack.Screen name={ROOM_ROUTE_NAME} options={{ gestureEnabled: false }} />
    </Stack>
  );
}
