import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useCanvasGesture } from '../../../src/components/canvas/viewport/useCanvasGesture';
import { useViewport } from '../../../src/components/canvas/viewport/useViewport';
import { useViewportTracking } from '../../../src/components/canvas/viewport/useViewportTracking';

// A browser runs worklets as ordinary functions. On a phone a worklet sees only the values that
// the Babel plugin captured when it was defined, and calling a function that is not one crashes.

interface Worklet {
  readonly __workletHash?: number;
  readonly __closure?: object;
}

const mockGestureCallbacks: unknown[] = [];

jest.mock('react', () => ({
  useEffect: (runEffect: () => void) => runEffect(),
  useCallback: (callback: unknown) => callback,
  useEffectEvent: (callback: unknown) => callback,
  useRef: (current: unknown) => ({ current }),
  useMemo: (createValue: () => unknown) => createValue(),
  useState: (value: unknown) => [value, () => undefined],
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: 'library worklet',
  scheduleOnUI: jest.fn(),
}));
jest.mock('../../../src/store/state/canvasSelection', () => ({
  useCanvasSelectionState: () => false,
  clearPendingPanel: jest.fn(),
}));
jest.mock('react-native-reanimated', () => ({
  cancelAnimation: 'library worklet',
  withTiming: 'library worklet',
  Easing: {},
  ReduceMotion: {},
  useSharedValue: () => Object.create({ set: () => undefined }),
  useAnimatedReaction: jest.fn(),
}));
jest.mock('react-native-gesture-handler', () => {
  const Gesture: object = new Proxy(
    {},
    {
      get: (_target, methodName: string) => (callback: unknown) => {
        if (methodName.startsWith('on')) mockGestureCallbacks.push(callback);
        return Gesture;
      },
    },
  );
  return { Gesture };
});

/** Returns the names of the captured values that are undefined or are plain functions. */
function listUncallableNames(name: string, value: unknown): string[] {
  const { __workletHash, __closure } = (value ?? {}) as Worklet;
  if (value === undefined || (typeof value === 'function' && !__workletHash)) return [name];
  const capturedValues = __closure ?? (typeof value === 'object' ? value : undefined);
  return Object.entries(capturedValues ?? {}).flatMap((entry) => listUncallableNames(...entry));
}

test('the UI thread reaches only worklets, and the callbacks that it passes to scheduleOnRN', () => {
  const size = { width: 390, height: 783 };
  const limits = { size, bounds: { x: 0, y: 0, ...size }, minScale: 0.25 };
  const [, controller] = useViewport({ x: 0, y: 0, scale: 1 }, limits, { x: 0, y: 0 }, jest.fn());
  useCanvasGesture(controller, { onTap: jest.fn(), onLongPress: jest.fn() });
  useViewportTracking(
    controller,
    { selectedRect: limits.bounds, pendingPanelRect: limits.bounds },
    'beside',
  );

  const callbacks = [
    ...mockGestureCallbacks,
    ...jest.mocked(useAnimatedReaction).mock.calls,
    ...jest.mocked(scheduleOnUI).mock.calls,
  ];
  expect(new Set(listUncallableNames('callbacks', callbacks))).toEqual(
    new Set(['onTap', 'onLongPress', 'redrawAt']),
  );
});
