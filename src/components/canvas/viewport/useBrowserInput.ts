import { type RefCallback, useCallback } from 'react';
import { Platform, type View } from 'react-native';
import type { ViewportController } from './useViewport';
import {
  clampNumber,
  clampViewport,
  panViewport,
  type Viewport,
  type ViewportLimits,
  zoomViewport,
} from './viewport';

const WHEEL_IDLE_TIMEOUT_MS = 120;
const POINTS_PER_LINE = 16;
const ZOOM_PER_POINT = 0.01;
/** One notch of a mouse wheel reports about 100 points, which would nearly triple the scale. */
const MAX_ZOOM_DELTA = 25;

/** Scrolling pans. With Ctrl or Cmd it zooms, which is also how a trackpad pinch is reported. */
function applyWheelEvent(
  viewport: Viewport,
  event: WheelEvent,
  element: HTMLElement,
  limits: ViewportLimits,
): Viewport {
  const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : POINTS_PER_LINE;
  const deltaX = event.deltaX * unit;
  const deltaY = event.deltaY * unit;
  if (event.ctrlKey || event.metaKey) {
    const { left, top } = element.getBoundingClientRect();
    const factor = Math.exp(-clampNumber(deltaY, -MAX_ZOOM_DELTA, MAX_ZOOM_DELTA) * ZOOM_PER_POINT);
    return zoomViewport(
      viewport,
      factor,
      { x: event.clientX - left, y: event.clientY - top },
      limits,
    );
  }
  return event.shiftKey
    ? panViewport(viewport, -deltaX - deltaY, 0)
    : panViewport(viewport, -deltaX, -deltaY);
}

/** A browser ends a touch with a click, which would land on whatever the touch has just opened. */
function suppressClick(event: TouchEvent): void {
  event.preventDefault();
}

/** Returns the ref of the view that handles the events that only a browser sends. */
export function useBrowserInput(controller: ViewportController): RefCallback<View> {
  return useCallback(
    (view) => {
      if (Platform.OS !== 'web' || !view) return undefined;
      const { liveViewport, limits, beginInteraction, animateTo, getRestingViewport } = controller;
      const element = view as unknown as HTMLElement;
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      function handleWheel(event: WheelEvent): void {
        event.preventDefault();
        beginInteraction();
        liveViewport.set(
          clampViewport(applyWheelEvent(liveViewport.get(), event, element, limits), limits),
        );
        clearTimeout(timeoutId);
        timeoutId = setTimeout(() => animateTo(getRestingViewport()), WHEEL_IDLE_TIMEOUT_MS);
      }
      // React's `onWheel` is passive, so it could not stop the browser from zooming the page.
      element.addEventListener('wheel', handleWheel, { passive: false });
      element.addEventListener('touchstart', suppressClick, { passive: false });
      return () => {
        clearTimeout(timeoutId);
        element.removeEventListener('wheel', handleWheel);
        element.removeEventListener('touchstart', suppressClick);
      };
    },
    [controller],
  );
}
