import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { PatchFormParameters } from '../../components/navigation/routes';
import { PatchFormScreen } from '../../components/portForms/patch/PatchFormScreen';

export default function PatchFormRoute(): ReactElement {
  return <PatchFormScreen {...useLocalSearchParams<PatchFormParameters>()} />;
}
