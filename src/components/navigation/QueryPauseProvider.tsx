import { useNavigationState } from 'expo-router/react-navigation';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';
import { createStore } from 'zustand';
import { QueryPauseContext } from '../../store/state/hooks';
import { ROOM_ROUTE_NAME } from './routes';

const IsStackHiddenContext = createContext(false);

interface QueryPauseProviderProps {
  readonly routeKey: string;
  readonly children: ReactNode;
}

/** Pauses the queries of a route while not even a swipe-back can show it. */
export function QueryPauseProvider({ routeKey, children }: QueryPauseProviderProps): ReactElement {
  const isHiddenInStack = useNavigationState(({ routes }) => {
    const canSwipeBack = routes[routes.length - 1]?.name !== ROOM_ROUTE_NAME;
    return routes.slice(0, canSwipeBack ? -2 : -1).some(({ key }) => key === routeKey);
  });
  const isHidden = useContext(IsStackHiddenContext) || isHiddenInStack;
  const [pauseState] = useState(() => createStore(() => isHidden));
  // After a layout effect, the current results render before the uncovered screen is drawn.
  useLayoutEffect(() => pauseState.setState(isHidden), [pauseState, isHidden]);
  return (
    <IsStackHiddenContext value={isHidden}>
      <QueryPauseContext value={pauseState}>{children}</QueryPauseContext>
    </IsStackHiddenContext>
  );
}
