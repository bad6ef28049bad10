import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { EditorParameters } from '../../components/navigation/routes';
import { LocationEditorScreen } from '../../components/sites/LocationEditorScreen';

export default function RackEditorRoute(): ReactElement {
  return <LocationEditorScreen {...useLocalSearchParams<EditorParameters>()} table="racks" />;
}
