import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LocationScreen } from '../../components/sites/LocationScreen';

export default function RoomsRoute(): ReactElement {
  const { buildingId } = useLocalSearchParams<{ buildingId: string }>();
  return <LocationScreen table="buildings" id={buildingId} />;
}
