import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RelocationScreen } from '../../components/relocation/RelocationScreen';

export default function MoveRoute(): ReactElement {
  return <RelocationScreen {...useLocalSearchParams<{ id: string }>()} operation="move" />;
}
