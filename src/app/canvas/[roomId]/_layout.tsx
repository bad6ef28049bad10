import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RoomLayout } from '../../../components/room/RoomLayout';
import { PanelListScreen } from '../../../components/canvas/PanelListScreen';

export default function RoomLayoutRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return <RoomLayout canvas={<PanelListScreen roomId={roomId} />} />;
}
