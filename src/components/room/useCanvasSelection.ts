import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { type CanvasSelection, setCanvasSelection } from '../../store/state/canvasSelection';

/** Outlines a panel or port on the canvas each time the calling screen gets the focus. */
export function useCanvasSelection({ panelId, portId }: CanvasSelection): void {
  const navigation = useNavigation();
  // `useFocusEffect` sets state after mounting, which would render the whole screen twice.
  useEffect(() => {
    const applySelection = (): void => setCanvasSelection({ panelId, portId });
    if (navigation.isFocused()) applySelection();
    return navigation.addListener('focus', applySelection);
  }, [navigation, panelId, portId]);
}
