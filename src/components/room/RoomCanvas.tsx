import { type Href, router, useNavigation } from 'expo-router';
import { memo, type ReactElement, useCallback, useState } from 'react';
import type { Room } from '../../store/model/records';
import { CanvasScreen } from '../canvas/CanvasScreen';
import type { CanvasOptions, SavedView } from '../canvas/CanvasSurface';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getRacksHref } from '../navigation/routes';
import {
  closeDetailRoutes,
  countDetailRoutes,
  replaceDetailRoutes,
  type RoomNavigation,
} from './roomStack';

interface RoomCanvasProps extends Pick<CanvasOptions, 'rackId' | 'visibility'> {
  readonly room: Room | undefined;
  readonly roomNavigation: RoomNavigation;
}

/** Reads the room's routes only on a tap, so that opening a detail screen does not render it. */
export const RoomCanvas = memo(function RoomCanvas({
  room,
  roomNavigation,
  ...canvasOptions
}: RoomCanvasProps): ReactElement {
  const rootNavigation = useNavigation();
  const [savedViewsByRoomId] = useState(() => new Map<string, SavedView>());
  const roomId = room?.id ?? '';
  const openDetail = useCallback(
    (href?: Href) => {
      const detailCount = countDetailRoutes(roomNavigation.getState().routes);
      if (href) replaceDetailRoutes(detailCount, href);
      else closeDetailRoutes(detailCount, roomId);
    },
    [roomNavigation, roomId],
  );

  function leaveCanvas(): void {
    const { routes } = roomNavigation.getState();
    if (routes.length > 1 && countDetailRoutes(routes) === 0) router.back();
    else if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace(getRacksHref(roomId));
  }

  if (!room) return <NotFoundScreen />;
  return (
    <CanvasScreen
      key={roomId}
      {...canvasOptions}
      room={room}
      savedViewsByRoomId={savedViewsByRoomId}
      onOpenDetail={openDetail}
      onBack={leaveCanvas}
    />
  );
});
