import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FillScreen } from '../components/fill/FillScreen';

export default function FillRoute(): ReactElement {
  return <FillScreen {...useLocalSearchParams<{ panelId: string }>()} />;
}
