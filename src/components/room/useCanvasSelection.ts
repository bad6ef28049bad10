import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { type CanvasSelection, setCanvasSelection } from '../../store/state/canvasSelection';

/** Outlines a panel or port on the canvas each time the calling screen gets the focus. */
export function useCanvasSelection({ panelId, portId }: CanvasSelection): void {
  useFocusEffect(useCallback(() => setCanvasSelection({ panelId, portId }), [panelId, portId]));
}
