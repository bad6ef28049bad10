import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReportPrintScreen } from '../../components/print/ReportPrintScreen';

export default function ReportPrintRoute(): ReactElement {
  return <ReportPrintScreen {...useLocalSearchParams<{ recordId: string }>()} />;
}
