import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PortDetailScreen } from '../../../../components/port/PortDetailScreen';

export default function PortDetailRoute(): ReactElement {
  const { portId } = useLocalSearchParams<{ portId: string }>();
  return <PortDetailScreen portId={portId} />;
}
