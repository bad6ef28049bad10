import { useEffect, useEffectEvent, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import { completeReveal, useCanvasSelectionState } from '../../../store/state/canvasSelection';
import type { Rect } from '../geometry/rect';
import { getPortViewport, panIntoView } from './targetViewports';
import type { ViewportController } from './useViewport';
import { getViewCentre, panViewport, zoomViewport } from './viewport';

/** `beside` means that the side pane is open; `covered` that another screen hides the canvas. */
export type CanvasVisibility = 'alone' | 'beside' | 'covered';

/**
 * Moves the viewport when something other than a gesture requires it: a resize keeps the centre,
 * "Show on canvas" centres the selection, and the record in the side pane stays in view.
 */
export function useViewportTracking(
  controller: ViewportController,
  selectedRect: Rect | undefined,
  visibility: CanvasVisibility,
): void {
  const { limits, animateTo, getRestingViewport } = controller;
  const isRevealPending = useCanvasSelectionState((state) => state.isRevealPending);
  const previousWidthRef = useRef(limits.size.width);

  const updateViewport = useEffectEvent(() => {
    const { size, minScale } = limits;
    const centreShift = (size.width - previousWidthRef.current) / 2;
    previousWidthRef.current = size.width;
    scheduleOnUI(() => {
      'worklet';
      let target = panViewport(getRestingViewport(), centreShift, 0);
      if (target.scale < minScale) target = zoomViewport(target, 1, getViewCentre(size), limits);
      if (selectedRect && isRevealPending) {
        target = getPortViewport(selectedRect, target, size);
      } else if (selectedRect && visibility === 'beside') {
        target = panIntoView(selectedRect, target, size);
      }
      animateTo(target);
    });
    if (selectedRect && isRevealPending) completeReveal();
  });

  useEffect(() => {
    if (visibility !== 'covered') updateViewport();
  }, [visibility, limits, isRevealPending, selectedRect?.x, selectedRect?.y]);
}
