import type { Panel } from '../../../store/model/records';
import { getPortGrid, getPortRect, NAME_STRIP_HEIGHT } from '../geometry/portGeometry';
import { getRuPositionAt } from '../geometry/rackGeometry';
import { containsPoint, getCentre, getDistance, inflateRect, type Point } from '../geometry/rect';
import {
  findPanelAt,
  listRacksAcross,
  type PlacedPanel,
  type PlacedRack,
} from '../geometry/roomGeometry';
import { getDetailLevel, toRoomPoint } from '../viewport/viewport';
import { CAPTION_OFFSET } from './drawRack';
import type { RoomView } from './sceneContext';

export type SceneHit = { readonly placedRack: PlacedRack } & (
  | { readonly kind: 'port'; readonly panel: Panel; readonly portNumber: number }
  | { readonly kind: 'panel'; readonly panel: Panel }
  | { readonly kind: 'emptyRU'; readonly ruPosition: number }
  | { readonly kind: 'rack' }
);

/** A tap within this many points of a port's cell is a tap on the port. */
const PORT_HIT_SLOP = 12;

function findNearestPortNumber(
  { panel, rect }: PlacedPanel,
  point: Point,
  scale: number,
): number | undefined {
  if (point.x < rect.x || point.y < rect.y + NAME_STRIP_HEIGHT) return undefined;
  const grid = getPortGrid(panel);
  const maxGap = grid.labelHeight + PORT_HIT_SLOP / scale;
  let nearest: { portNumber?: number; distance: number } = { distance: Infinity };
  for (let portNumber = 1; portNumber <= panel.portCount; portNumber++) {
    const portRect = getPortRect(rect, grid, portNumber);
    if (!containsPoint(inflateRect(portRect, maxGap), point)) continue;
    // A visible label belongs to the port above it.
    const labelHeight = getDetailLevel(scale) === 'labels' ? grid.labelHeight : 0;
    const centre = getCentre({ ...portRect, height: portRect.height + labelHeight });
    const distance = getDistance(point, centre);
    if (distance < nearest.distance) nearest = { portNumber, distance };
  }
  return nearest.portNumber;
}

/** Returns what is drawn at `screenPoint`, by arithmetic on the geometry that drew it. */
export function hitTestScene(
  { inventory, geometry, viewport }: Omit<RoomView, 'size'>,
  screenPoint: Point,
): SceneHit | undefined {
  const { scale } = viewport;
  const point = toRoomPoint(viewport, screenPoint);
  const [placedRack] = listRacksAcross(geometry, { ...point, width: 0, height: 0 });
  if (!placedRack) return undefined;

  const placedPanel = findPanelAt(inventory, placedRack, point.y);
  if (placedPanel) {
    const { panel } = placedPanel;
    const portNumber =
      getDetailLevel(scale) !== 'panels' && findNearestPortNumber(placedPanel, point, scale);
    return portNumber
      ? { kind: 'port', placedRack, panel, portNumber }
      : { kind: 'panel', placedRack, panel };
  }
  const ruPosition = getRuPositionAt(placedRack.rect, point.y);
  if (ruPosition >= 1 && ruPosition <= placedRack.rack.heightRU) {
    return { kind: 'emptyRU', placedRack, ruPosition };
  }
  const rectWithCaption = inflateRect(placedRack.rect, 0, (2 * CAPTION_OFFSET) / scale);
  return containsPoint(rectWithCaption, point) ? { kind: 'rack', placedRack } : undefined;
}
