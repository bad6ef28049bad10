import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { LabelPrintScreen } from '../../components/print/LabelPrintScreen';

export default function LabelPrintRoute(): ReactElement {
  return <LabelPrintScreen {...useLocalSearchParams<{ recordId: string }>()} />;
}
