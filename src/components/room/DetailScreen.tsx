import { useNavigation, useRoute } from 'expo-router';
import { type NavigationProp, useNavigationState } from 'expo-router/react-navigation';
import { type ReactElement, useEffect } from 'react';
import { getCanvasHref } from '../navigation/routes';
import { Screen, type ScreenProps, SearchButton } from '../navigation/Screen';
import { closeDetailRoutes, isFirstDetailRoute } from './roomStack';
import { useHasSidePane } from './sidePane';

interface DetailScreenProps extends Omit<ScreenProps, 'onClose'> {
  readonly roomId: string;
  readonly isSearchHidden?: boolean;
}

/** Corrects the route after its record has moved to `roomId`, so that the canvas follows it. */
function useRoomParameter(roomId: string): void {
  const navigation = useNavigation<NavigationProp<Record<string, { roomId: string }>>>();
  const isCurrent = (useRoute().params as { roomId: string }).roomId === roomId;
  useEffect(() => {
    if (!isCurrent) navigation.setParams({ roomId });
  }, [navigation, isCurrent, roomId]);
}

/** The frame of Panel Detail, Port Detail and Trace, on a phone and in the side pane. */
export function DetailScreen({
  roomId,
  isSearchHidden,
  headerActions,
  ...screenProps
}: DetailScreenProps): ReactElement {
  const hasSidePane = useHasSidePane();
  const routeKey = useRoute().key;
  const hasCloseButton = useNavigationState(
    ({ routes }) => hasSidePane && isFirstDetailRoute(routes, routeKey),
  );
  useRoomParameter(roomId);
  return (
    <Screen
      isKeyboardIgnored
      parentHref={getCanvasHref(roomId)}
      {...screenProps}
      onClose={hasCloseButton ? () => closeDetailRoutes(1, roomId) : undefined}
      headerActions={
        <>
          {!hasSidePane && !isSearchHidden && <SearchButton />}
          {headerActions}
        </>
      }
    />
  );
}
