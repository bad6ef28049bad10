import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TraceScreen } from '../../../../components/trace/TraceScreen';

export default function TraceRoute(): ReactElement {
  const { portId } = useLocalSearchParams<{ portId: string }>();
  return <TraceScreen portId={portId} />;
}
