import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LocationScreen } from '../../components/sites/LocationScreen';

export default function RacksRoute(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  return <LocationScreen table="rooms" id={roomId} />;
}
