import { type Href, router } from 'expo-router';
import type { NavigationState } from 'expo-router/react-navigation';
import { setCanvasSelection } from '../../store/state/canvasSelection';
import { openScreen } from '../navigation/navigate';
import { getCanvasHref } from '../navigation/routes';

export type RoomRoutes = NavigationState['routes'];

export interface RoomNavigation {
  readonly getState: () => { readonly routes: RoomRoutes };
}

/** This route renders nothing: while it is on top, the layout shows the canvas alone. */
const CANVAS_ROUTE_NAME = 'index';

/**
 * Returns how many detail screens are above the last canvas route. After Search or a deep link
 * there is no canvas route, and after "Show on canvas" on a phone there may be several.
 */
export function countDetailRoutes(routes: RoomRoutes): number {
  return routes.length - 1 - routes.map(({ name }) => name).lastIndexOf(CANVAS_ROUTE_NAME);
}

/** Returns whether the detail screen `routeKey` has no other one directly below it. */
export function isFirstDetailRoute(routes: RoomRoutes, routeKey: string): boolean {
  const index = routes.findIndex(({ key }) => key === routeKey);
  return countDetailRoutes(routes.slice(0, index)) === 0;
}

/** Shows `href` as the only open detail screen, so that canvas taps do not grow the stack. */
export function replaceDetailRoutes(detailCount: number, href: Href): void {
  if (detailCount === 0) return openScreen(href);
  if (detailCount > 1) router.dismiss(detailCount - 1);
  router.replace(href);
}

/** Clears the selection and leaves the canvas of `roomId` on its own. */
export function closeDetailRoutes(detailCount: number, roomId: string): void {
  setCanvasSelection(undefined);
  // Without a canvas route, `dismissTo` replaces the top screen, so that must be the only one.
  if (detailCount > 1) router.dismiss(detailCount - 1);
  if (detailCount > 0) router.dismissTo(getCanvasHref(roomId));
}
