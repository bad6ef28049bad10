import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { EditorParameters } from '../../components/navigation/routes';
import { PanelEditorScreen } from '../../components/panelEditor/PanelEditorScreen';

export default function PanelEditorRoute(): ReactElement {
  return <PanelEditorScreen {...useLocalSearchParams<EditorParameters>()} />;
}
