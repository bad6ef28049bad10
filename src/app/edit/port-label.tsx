import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PortLabelFormScreen } from '../../components/portForms/PortLabelFormScreen';

export default function PortLabelFormRoute(): ReactElement {
  return <PortLabelFormScreen {...useLocalSearchParams<{ portId: string }>()} />;
}
