import { router, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { getCanvasHref } from '../navigation/routes';
import { Screen, type ScreenProps, SearchButton } from '../navigation/Screen';
import { useHasSidePane } from './sidePane';

interface DetailScreenProps extends Omit<ScreenProps, 'onClose'> {
  readonly roomId: string;
}

/** The frame of Panel Detail, Port Detail and Trace, on a phone and in the side pane. */
export function DetailScreen({
  roomId,
  headerActions,
  ...screenProps
}: DetailScreenProps): ReactElement {
  const hasSidePane = useHasSidePane();
  const routeKey = useRoute().key;
  const isAboveCanvas = useNavigationState(
    ({ routes }) => routes[routes.findIndex(({ key }) => key === routeKey) - 1]?.name === 'index',
  );
  return (
    <Screen
      parentHref={getCanvasHref(roomId)}
      {...screenProps}
      onClose={hasSidePane && isAboveCanvas ? () => router.back() : undefined}
      headerActions={
        <>
          {!hasSidePane && <SearchButton />}
          {headerActions}
        </>
      }
    />
  );
}
