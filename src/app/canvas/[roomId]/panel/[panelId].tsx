import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PanelDetailScreen } from '../../../../components/panel/PanelDetailScreen';

export default function PanelDetailRoute(): ReactElement {
  const { panelId } = useLocalSearchParams<{ panelId: string }>();
  return <PanelDetailScreen panelId={panelId} />;
}
