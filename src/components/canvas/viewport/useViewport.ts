import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../geometry/rect';
import { isDrawingInsufficient } from './drawingArea';
import { clampViewport, isSameViewport, type Viewport, type ViewportLimits } from './viewport';

/** Its functions are worklets. React code calls them through `scheduleOnUI`. */
export interface ViewportController {
  readonly limits: ViewportLimits;
  readonly liveViewport: SharedValue<Viewport>;
  /** Returns where the canvas will stop. That is the end of any running animation. */
  readonly getRestingViewport: () => Viewport;
  /** Stops any animation, and defers optional redraws until `animateTo` completes. */
  readonly beginInteraction: () => void;
  /** Moves to the viewport nearest to `target` within the limits, and redraws there. */
  readonly animateTo: (target: Viewport, timing?: WithTimingConfig) => void;
}

const DEFAULT_DURATION_MS = 220;

/**
 * Holds the live viewport in a shared value, and returns the viewport to draw. That one changes,
 * and so renders, only when movement ends, crosses a detail threshold or exhausts `margin`.
 * `onViewportChange` is called before that render, so that state which it sets adds no second one.
 */
export function useViewport(
  initialViewport: Viewport,
  limits: ViewportLimits,
  margin: Point,
  onViewportChange: (viewport: Viewport) => void,
): [Viewport, ViewportController] {
  const [drawnViewport, setDrawnViewport] = useState(initialViewport);
  const liveViewport = useSharedValue(initialViewport);
  const animationTarget = useSharedValue<Viewport | undefined>(undefined);
  const isMoving = useSharedValue(false);
  // Undefined while React has a redraw to commit, so that a slow device never queues a second one.
  const committedViewport = useSharedValue<Viewport | undefined>(initialViewport);
  useEffect(() => committedViewport.set(drawnViewport), [committedViewport, drawnViewport]);

  const reportViewport = useEffectEvent(() => onViewportChange(drawnViewport));
  useEffect(() => reportViewport(), [onViewportChange]);

  const redrawAt = useCallback(
    (viewport: Viewport) => {
      setDrawnViewport(viewport);
      onViewportChange(viewport);
    },
    [onViewportChange],
  );

  useAnimatedReaction(
    () => ({ live: liveViewport.get(), drawn: committedViewport.get(), isAtRest: !isMoving.get() }),
    ({ live, drawn, isAtRest }) => {
      if (!drawn || isSameViewport(drawn, live)) return;
      if (!isAtRest && !isDrawingInsufficient(drawn, live, limits.size, margin)) return;
      committedViewport.set(undefined);
      scheduleOnRN(redrawAt, { x: live.x, y: live.y, scale: live.scale });
    },
  );

  const controller = useMemo((): ViewportController => {
    const getRestingViewport = (): Viewport => {
      'worklet';
      return animationTarget.get() ?? liveViewport.get();
    };
    const beginInteraction = (): void => {
      'worklet';
      cancelAnimation(liveViewport);
      animationTarget.set(undefined);
      isMoving.set(true);
    };
    const endMovement = (isFinished?: boolean): void => {
      'worklet';
      if (!isFinished) return;
      animationTarget.set(undefined);
      isMoving.set(false);
    };
    const animateTo = (target: Viewport, timing?: WithTimingConfig): void => {
      'worklet';
      const end = clampViewport(target, limits);
      if (!animationTarget.get() && isSameViewport(end, liveViewport.get()))
        return endMovement(true);
      animationTarget.set(end);
      isMoving.set(true);
      const config = { duration: DEFAULT_DURATION_MS, easing: Easing.out(Easing.cubic), ...timing };
      liveViewport.set(withTiming(end, config, endMovement));
    };
    return { limits, liveViewport, getRestingViewport, beginInteraction, animateTo };
  }, [limits, liveViewport, animationTarget, isMoving]);

  return [drawnViewport, controller];
}
