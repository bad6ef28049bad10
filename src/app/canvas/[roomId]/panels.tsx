import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PanelListScreen } from '../../../components/canvas/PanelListScreen';

export default function PanelListRoute(): ReactElement {
  const { roomId, rackId } = useLocalSearchParams<{ roomId: string; rackId?: string }>();
  return <PanelListScreen roomId={roomId} rackId={rackId} />;
}
