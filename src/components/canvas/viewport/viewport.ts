import type { Point, Rect, Size } from '../geometry/rect';

// These functions also run on the UI thread. A worklet captures the functions that it calls when
// it is defined, so each one comes after its callees.

/** Maps the room to the screen: a room point `p` is shown at `p * scale + (x, y)`. */
export type Viewport = { readonly x: number; readonly y: number; readonly scale: number };

export interface ViewportLimits {
  readonly size: Size;
  /** The part of the room that the centre of the view may reach. */
  readonly bounds: Rect;
  readonly minScale: number;
}

export type DetailLevel = 'panels' | 'ports' | 'labels';

export const MIN_PORTS_SCALE = 0.5;
export const MAX_PORTS_SCALE = 1.5;
export const MAX_SCALE = 8;

export function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDetailLevel(scale: number): DetailLevel {
  'worklet';
  if (scale < MIN_PORTS_SCALE) return 'panels';
  return scale <= MAX_PORTS_SCALE ? 'ports' : 'labels';
}

export function isSameViewport(first: Viewport, second: Viewport): boolean {
  'worklet';
  return first.x === second.x && first.y === second.y && first.scale === second.scale;
}

export function getViewCentre(size: Size): Point {
  'worklet';
  return { x: size.width / 2, y: size.height / 2 };
}

export function toRoomPoint({ x, y, scale }: Viewport, screenPoint: Point): Point {
  'worklet';
  return { x: (screenPoint.x - x) / scale, y: (screenPoint.y - y) / scale };
}

/** Returns the part of the room that a view of `size` shows. */
export function getVisibleRect({ x, y, scale }: Viewport, size: Size): Rect {
  'worklet';
  return { x: -x / scale, y: -y / scale, width: size.width / scale, height: size.height / scale };
}

/** Returns the viewport that shows `roomPoint` at `screenPoint`. */
export function alignViewport(roomPoint: Point, screenPoint: Point, scale: number): Viewport {
  'worklet';
  return { x: screenPoint.x - roomPoint.x * scale, y: screenPoint.y - roomPoint.y * scale, scale };
}

export function panViewport({ x, y, scale }: Viewport, deltaX: number, deltaY: number): Viewport {
  'worklet';
  return { x: x + deltaX, y: y + deltaY, scale };
}

/** Multiplies the scale by `factor`, within the limits, and keeps `focalPoint` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: Point,
  limits: ViewportLimits,
): Viewport {
  'worklet';
  const scale = clampNumber(viewport.scale * factor, limits.minScale, MAX_SCALE);
  return alignViewport(toRoomPoint(viewport, focalPoint), focalPoint, scale);
}

/** Returns the nearest viewport of the same scale whose centre is within `bounds`. */
export function clampViewport(
  { x, y, scale }: Viewport,
  { size, bounds }: ViewportLimits,
): Viewport {
  'worklet';
  const max = alignViewport(bounds, getViewCentre(size), scale);
  return {
    x: clampNumber(x, max.x - bounds.width * scale, max.x),
    y: clampNumber(y, max.y - bounds.height * scale, max.y),
    scale,
  };
}
