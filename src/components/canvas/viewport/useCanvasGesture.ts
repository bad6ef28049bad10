import { useMemo } from 'react';
import { Platform } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  type GestureStateManager,
  type GestureTouchEvent,
  type PanGesture,
  type PinchGesture,
} from 'react-native-gesture-handler';
import { ReduceMotion, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDistance, type Point } from '../geometry/rect';
import type { ViewportController } from './useViewport';
import { clampNumber, clampViewport, panViewport, type Viewport, zoomViewport } from './viewport';

export interface PressHandlers {
  /** `point` is relative to the canvas, which showed `viewport` at that moment. */
  readonly onTap: (point: Point, viewport: Viewport) => void;
  readonly onLongPress: (point: Point, viewport: Viewport) => void;
}

interface TouchPair extends Point {
  readonly span: number;
}

interface GestureState {
  /** The midpoint and distance of the two fingers on the screen; undefined with one finger. */
  readonly touchPair: SharedValue<TouchPair | undefined>;
  /** A touch that has stopped a fling is not a tap. */
  readonly hasStoppedFling: SharedValue<boolean>;
  /** A touch that has pinched ends without inertia. */
  readonly hasPinched: SharedValue<boolean>;
}

const MAX_TAP_DISTANCE = 10;
/** The fraction of a drag that moves the canvas past its bounds. */
const OVERSCROLL_RATIO = 0.25;
/** In points a second. */
const MIN_FLING_SPEED = 150;
/** A fling travels as far as its initial velocity would take it in this time. */
const FLING_PROJECTION_SECONDS = 0.3;

function getTouchPair({ allTouches }: GestureTouchEvent): TouchPair | undefined {
  'worklet';
  const first = allTouches[0];
  const second = allTouches[1];
  if (!first || !second) return undefined;
  const span = Math.max(getDistance(first, second), 1);
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span };
}

function failOnSecondTouch(event: GestureTouchEvent, stateManager: GestureStateManager): void {
  'worklet';
  if (event.numberOfTouches > 1) stateManager.fail();
}

function startFling(
  { liveViewport, limits, animateTo }: ViewportController,
  velocity: Point,
): void {
  'worklet';
  const start = liveViewport.get();
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_FLING_SPEED) return animateTo(start);
  const projected = panViewport(
    start,
    velocity.x * FLING_PROJECTION_SECONDS,
    velocity.y * FLING_PROJECTION_SECONDS,
  );
  const end = clampViewport(projected, limits);
  // A cubic ease-out starts at three times its mean speed, which then equals the finger's.
  const duration = clampNumber((3000 * getDistance(start, end)) / speed, 150, 900);
  // Reduced motion would replace the deceleration with a jump.
  animateTo(end, { duration, reduceMotion: ReduceMotion.Never });
}

/**
 * Pans with one finger, and pans and zooms with two. The zoom comes from the touches themselves:
 * the pinch recogniser starts late, and its focal point has a different origin in a browser.
 */
function createPanGesture(controller: ViewportController, state: GestureState): PanGesture {
  const { liveViewport, getRestingViewport, limits, beginInteraction } = controller;
  const { touchPair, hasStoppedFling, hasPinched } = state;
  return (
    Gesture.Pan()
      .averageTouches(true)
      // In a browser, `useBrowserInput` handles the trackpad.
      .enableTrackpadTwoFingerGesture(Platform.OS !== 'web')
      .onBegin(() => {
        hasStoppedFling.set(
          getDistance(getRestingViewport(), liveViewport.get()) > MAX_TAP_DISTANCE,
        );
        hasPinched.set(false);
        beginInteraction();
      })
      .onTouchesDown((event) => touchPair.set(getTouchPair(event)))
      .onTouchesUp(() => touchPair.set(undefined))
      .onTouchesMove((event) => {
        const previous = touchPair.get();
        const current = getTouchPair(event);
        touchPair.set(current);
        if (!previous || !current) return;
        hasPinched.set(true);
        const zoomed = zoomViewport(
          liveViewport.get(),
          current.span / previous.span,
          previous,
          limits,
        );
        liveViewport.set(panViewport(zoomed, current.x - previous.x, current.y - previous.y));
      })
      .onChange(({ changeX, changeY }) => {
        if (touchPair.get()) return;
        // A trackpad pans without `onBegin`.
        beginInteraction();
        const viewport = liveViewport.get();
        const { x, y } = clampViewport(viewport, limits);
        const ratioX = (viewport.x - x) * changeX > 0 ? OVERSCROLL_RATIO : 1;
        const ratioY = (viewport.y - y) * changeY > 0 ? OVERSCROLL_RATIO : 1;
        liveViewport.set(panViewport(viewport, changeX * ratioX, changeY * ratioY));
      })
      .onFinalize(({ velocityX, velocityY }, wasActive) => {
        touchPair.set(undefined);
        const hasInertia = wasActive && !hasPinched.get();
        startFling(controller, hasInertia ? { x: velocityX, y: velocityY } : { x: 0, y: 0 });
      })
  );
}

/** A pinch on a tablet's trackpad has no touches. */
function createTrackpadPinchGesture(
  controller: ViewportController,
  state: GestureState,
): PinchGesture {
  const { liveViewport, limits, beginInteraction, animateTo } = controller;
  const { touchPair } = state;
  return Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      if (touchPair.get() || numberOfPointers === 1) return;
      beginInteraction();
      liveViewport.set(
        zoomViewport(liveViewport.get(), scaleChange, { x: focalX, y: focalY }, limits),
      );
    })
    .onEnd(({ numberOfPointers }) => {
      if (numberOfPointers !== 1) animateTo(liveViewport.get());
    });
}

export function useCanvasGesture(
  controller: ViewportController,
  { onTap, onLongPress }: PressHandlers,
): ComposedGesture {
  const touchPair = useSharedValue<TouchPair | undefined>(undefined);
  const hasStoppedFling = useSharedValue(false);
  const hasPinched = useSharedValue(false);
  return useMemo(() => {
    const { liveViewport } = controller;
    const state = { touchPair, hasStoppedFling, hasPinched };
    return Gesture.Race(
      Gesture.Simultaneous(
        createPanGesture(controller, state),
        createTrackpadPinchGesture(controller, state),
      ),
      Gesture.LongPress()
        .onTouchesDown(failOnSecondTouch)
        .onStart(({ x, y }) => scheduleOnRN(onLongPress, { x, y }, liveViewport.get())),
      Gesture.Tap()
        .maxDistance(MAX_TAP_DISTANCE)
        .onTouchesDown(failOnSecondTouch)
        .onStart(({ x, y }) => {
          if (!hasStoppedFling.get()) scheduleOnRN(onTap, { x, y }, liveViewport.get());
        }),
    );
  }, [controller, touchPair, hasStoppedFling, hasPinched, onTap, onLongPress]);
}
