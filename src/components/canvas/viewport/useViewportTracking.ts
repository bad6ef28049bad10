import { useEffect, useEffectEvent, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';
import {
  clearPendingPanel,
  completeReveal,
  useCanvasSelectionState,
} from '../../../store/state/canvasSelection';
import type { Rect } from '../geometry/rect';
import {
  getPanelViewport,
  getPortViewport,
  getResizedViewport,
  panIntoView,
} from './targetViewports';
import type { ViewportController } from './useViewport';

/** `beside` means that the side pane is open; `covered` that another screen hides the canvas. */
export type CanvasVisibility = 'alone' | 'beside' | 'covered';

interface TrackedRects {
  readonly selectedRect?: Rect;
  readonly pendingPanelRect?: Rect;
}

/**
 * Moves the viewport when something other than a gesture requires it: a resize, "Show on canvas",
 * another record in the side pane, or a panel that was added or moved.
 */
export function useViewportTracking(
  controller: ViewportController,
  { selectedRect, pendingPanelRect }: TrackedRects,
  visibility: CanvasVisibility,
): void {
  const { limits, animateTo, getRestingViewport } = controller;
  const { size } = limits;
  const isRevealPending = useCanvasSelectionState((state) => state.isRevealPending);
  const previousSizeRef = useRef(size);

  const updateViewport = useEffectEvent(() => {
    const previousSize = previousSizeRef.current;
    previousSizeRef.current = size;
    scheduleOnUI(() => {
      'worklet';
      let target = getResizedViewport(getRestingViewport(), previousSize, limits);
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

  // This effect runs second, so that the panel takes precedence over the selection.
  useEffect(() => {
    if (!pendingPanelRect || visibility === 'covered') return;
    scheduleOnUI(() => {
      'worklet';
      animateTo(getPanelViewport(pendingPanelRect, getRestingViewport(), size));
    });
    clearPendingPanel();
  }, [pendingPanelRect, visibility, size, animateTo, getRestingViewport]);
}
