import { getLastRU, type Rack, type RuPlacement } from '../../../store/model/records';
import { getBottom, inflateRect, type Rect } from './rect';

// All lengths are in room units, which are points at scale 1. The floor is at y = 0 and y grows
// downwards, so a change of one rack's height moves no other rack.

export const RACK_WIDTH = 656;
export const RACK_GAP = 64;
export const RACK_PITCH = RACK_WIDTH + RACK_GAP;
export const RU_HEIGHT = 56;
/** The left side of the frame, which has the RU numbers. */
export const RAIL_WIDTH = 36;
const PANEL_WIDTH = 608;

const FRAME_THICKNESS = 6;
const PANEL_CLEARANCE = 1;

/** Returns the outline of the rack that stands at `rackIndex` from the left. */
export function getRackRect({ heightRU }: Pick<Rack, 'heightRU'>, rackIndex: number = 0): Rect {
  const height = heightRU * RU_HEIGHT + 2 * FRAME_THICKNESS;
  return { x: rackIndex * RACK_PITCH, y: -height, width: RACK_WIDTH, height };
}

/** Returns the opening of the RUs in `placement`. */
export function getSlotRect(rackRect: Rect, placement: RuPlacement): Rect {
  return {
    x: rackRect.x + RAIL_WIDTH,
    y: getBottom(rackRect) - FRAME_THICKNESS - getLastRU(placement) * RU_HEIGHT,
    width: PANEL_WIDTH,
    height: placement.ruSize * RU_HEIGHT,
  };
}

/** Returns the faceplate of a panel, which leaves a seam to its neighbours. */
export function getPanelRect(rackRect: Rect, placement: RuPlacement): Rect {
  return inflateRect(getSlotRect(rackRect, placement), 0, -PANEL_CLEARANCE);
}

/** Returns the RU at `y`. Above or below the rack, the result is outside 1 to `heightRU`. */
export function getRuPositionAt(rackRect: Rect, y: number): number {
  return Math.floor((getBottom(rackRect) - FRAME_THICKNESS - y) / RU_HEIGHT) + 1;
}
