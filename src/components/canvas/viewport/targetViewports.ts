import type { RuPlacement } from '../../../store/model/records';
import { getSlotRect, RACK_WIDTH } from '../geometry/rackGeometry';
import { getBottom, getCentre, getRight, type Rect, type Size } from '../geometry/rect';
import {
  alignViewport,
  clampNumber,
  getViewCentre,
  MAX_PORTS_SCALE,
  MIN_PORTS_SCALE,
  toRoomPoint,
  type Viewport,
  type ViewportLimits,
} from './viewport';

/** In points. The top leaves space for rack captions, and the bottom for the floating buttons. */
const INSETS = { side: 12, top: 46, bottom: 72 };
/** The points above `INSETS.bottom` that the toast of a save covers. */
const TOAST_HEIGHT = 64;
const DEFAULT_MIN_SCALE = 0.25;
/** The size in points of a revealed port, at which its number and label are legible. */
const REVEALED_PORT_SIZE = 32;

function getInsetRect({ width, height }: Size): Rect {
  'worklet';
  return {
    x: INSETS.side,
    y: INSETS.top,
    width: Math.max(width - 2 * INSETS.side, 1),
    height: Math.max(height - INSETS.top - INSETS.bottom, 1),
  };
}

/** Returns the viewport that shows all of `bounds`. */
export function getFitViewport(bounds: Rect, size: Size): Viewport {
  const area = getInsetRect(size);
  const scale = Math.min(area.width / bounds.width, area.height / bounds.height, MAX_PORTS_SCALE);
  return alignViewport(getCentre(bounds), getCentre(area), scale);
}

export function getViewportLimits(bounds: Rect, size: Size): ViewportLimits {
  return {
    size,
    bounds,
    minScale: Math.min(getFitViewport(bounds, size).scale, DEFAULT_MIN_SCALE),
  };
}

function getRackFitScale(size: Size): number {
  'worklet';
  return clampNumber(getInsetRect(size).width / RACK_WIDTH, MIN_PORTS_SCALE, MAX_PORTS_SCALE);
}

/**
 * Returns the viewport that fits the width of a rack at port level. A rack taller than the view
 * starts at its top, and scrolls towards its lowest panel as far as its highest stays in view.
 */
export function getRackViewport(
  rackRect: Rect,
  panels: readonly RuPlacement[],
  size: Size,
): Viewport {
  const area = getInsetRect(size);
  const scale = getRackFitScale(size);
  // On a screen narrower than the rack, the side with the RU numbers stays in view.
  const centreX = Math.max(size.width, rackRect.width * scale) / 2;
  const centred = alignViewport(getCentre(rackRect), { ...getCentre(area), x: centreX }, scale);
  if (rackRect.height * scale <= area.height) return centred;
  const rackTopY = area.y - rackRect.y * scale;
  if (panels.length === 0) return { ...centred, y: rackTopY };
  const slots = panels.map((panel) => getSlotRect(rackRect, panel));
  const highestPanelY = area.y - Math.min(...slots.map(({ y }) => y)) * scale;
  const lowestPanelY = getBottom(area) - Math.max(...slots.map(getBottom)) * scale;
  if (lowestPanelY >= rackTopY) return { ...centred, y: rackTopY };
  const floorY = getBottom(area) - getBottom(rackRect) * scale;
  return { ...centred, y: Math.max(highestPanelY, (highestPanelY + lowestPanelY) / 2, floorY) };
}

/** Returns the viewport that centres `portRect` at a legible size, and never zooms out. */
export function getPortViewport(portRect: Rect, current: Viewport, size: Size): Viewport {
  'worklet';
  const scale = Math.max(current.scale, REVEALED_PORT_SIZE / portRect.width);
  return alignViewport(getCentre(portRect), getViewCentre(size), scale);
}

function clampBetween(value: number, firstLimit: number, secondLimit: number): number {
  'worklet';
  return clampNumber(value, Math.min(firstLimit, secondLimit), Math.max(firstLimit, secondLimit));
}

/** Pans by the least distance that brings as much of `rect` into view as fits. */
export function panIntoView(rect: Rect, { x, y, scale }: Viewport, size: Size): Viewport {
  'worklet';
  const area = getInsetRect(size);
  return {
    x: clampBetween(x, area.x - rect.x * scale, getRight(area) - getRight(rect) * scale),
    y: clampBetween(y, area.y - rect.y * scale, getBottom(area) - getBottom(rect) * scale),
    scale,
  };
}

/** Like `panIntoView`, but a vertical move centres `panelRect`, clear of the toast. */
export function getPanelViewport(panelRect: Rect, current: Viewport, size: Size): Viewport {
  'worklet';
  const uncoveredSize = { width: size.width, height: size.height - TOAST_HEIGHT };
  const { x, y, scale } = panIntoView(panelRect, current, uncoveredSize);
  if (y === current.y) return { x, y, scale };
  const area = getInsetRect(size);
  const centred = alignViewport(getCentre(panelRect), getCentre(area), scale);
  return { x, y: Math.max(centred.y, area.y - panelRect.y * scale), scale };
}

/** Keeps the top centre of a resized view in place. A rack that fitted its width still does. */
export function getResizedViewport(
  current: Viewport,
  previousSize: Size,
  { size, bounds, minScale }: ViewportLimits,
): Viewport {
  'worklet';
  if (size.width === previousSize.width && current.scale >= minScale) return current;
  const previousFitScale = getRackFitScale(previousSize);
  const fitScale = getRackFitScale(size);
  const needsFit =
    current.scale === previousFitScale ||
    (current.scale < previousFitScale && current.scale > fitScale);
  const { x, y, scale } = alignViewport(
    toRoomPoint(current, { x: previousSize.width / 2, y: INSETS.top }),
    { x: size.width / 2, y: INSETS.top },
    needsFit ? fitScale : Math.max(current.scale, minScale),
  );
  if (size.height === previousSize.height) return { x, y, scale };
  // After a rotation, the space that was above a centred rack must not push it out of view.
  const spareHeight = Math.max(0, getInsetRect(size).height - bounds.height * scale);
  return { x, y: Math.min(y, INSETS.top + spareHeight / 2 - bounds.y * scale), scale };
}
