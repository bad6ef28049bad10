import type { Panel, Rack } from '../../../store/model/records';
import { getBottom, getRight } from '../geometry/rect';
import { findPanelAt, listRacksAcross, type PlacedRack } from '../geometry/roomGeometry';
import { getDetailLevel, getVisibleRect } from '../viewport/viewport';
import { getPanelNameY } from './drawPanel';
import { CAPTION_OFFSET } from './drawRack';
import type { RoomView } from './sceneContext';

interface RackInView extends PlacedRack {
  /** The horizontal extent of the rack's visible part, in room units. */
  readonly left: number;
  readonly right: number;
}

export interface LocationTag extends RackInView {
  /** The panel at the top edge, if its own name is out of view. */
  readonly panel?: Panel;
}

/** Fewer points than this of a rack or a panel do not count as being in view. */
const MIN_VISIBLE_LENGTH = 72;

export function listRacksInView({
  geometry,
  viewport,
  size,
}: Omit<RoomView, 'inventory'>): RackInView[] {
  const visibleRect = getVisibleRect(viewport, size);
  return listRacksAcross(geometry, visibleRect)
    .map(({ rack, rect }) => ({
      rack,
      rect,
      left: Math.max(rect.x, visibleRect.x),
      right: Math.min(getRight(rect), getRight(visibleRect)),
    }))
    .filter(
      ({ rect, left, right }) =>
        right - left >= Math.min(rect.width, MIN_VISIBLE_LENGTH / viewport.scale),
    );
}

/** Returns the rack that the user has zoomed in on: the only one in view, with its ports drawn. */
export function findFocusedRack(view: Omit<RoomView, 'inventory'>): Rack | undefined {
  if (getDetailLevel(view.viewport.scale) === 'panels') return undefined;
  const racks = listRacksInView(view);
  return racks.length === 1 ? racks[0]?.rack : undefined;
}

/** Returns a tag for each rack whose name, or whose top panel's name, is above the view. */
export function listLocationTags(view: RoomView): LocationTag[] {
  const { scale } = view.viewport;
  const top = getVisibleRect(view.viewport, view.size).y;
  const minBottom = top + MIN_VISIBLE_LENGTH / scale;
  const isRackInHeader = findFocusedRack(view) !== undefined;
  return listRacksInView(view).flatMap((rackInView) => {
    const { rect } = rackInView;
    if (rect.y - CAPTION_OFFSET / scale > top || getBottom(rect) < minBottom) return [];
    const topPanel = findPanelAt(view.inventory, rackInView, top);
    if (
      topPanel &&
      getPanelNameY(topPanel, getDetailLevel(scale)) < top &&
      getBottom(topPanel.rect) >= minBottom
    ) {
      return { ...rackInView, panel: topPanel.panel };
    }
    return isRackInHeader ? [] : rackInView;
  });
}
