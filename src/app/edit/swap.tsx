import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SwapFormScreen } from '../../components/work/SwapFormScreen';

export default function SwapFormRoute(): ReactElement {
  return <SwapFormScreen {...useLocalSearchParams<{ portId: string }>()} />;
}
