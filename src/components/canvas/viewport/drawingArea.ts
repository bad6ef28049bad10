import type { Point, Size } from '../geometry/rect';
import { clampNumber, getDetailLevel, getVisibleRect, type Viewport } from './viewport';

/** Android rasterises an `Svg` into one bitmap of four bytes a pixel, and fails near 100 MB. */
const MAX_BITMAP_PIXEL_COUNT = 10_000_000;

/**
 * Room units for each point of the stage, the view that gestures transform. Android discards a
 * transform that scales by less than 0.0032, which fitting a room of 170 racks would need.
 */
export const STAGE_UNIT = 32;

const MAX_MARGIN_RATIO = 0.25;

/** Returns how many whole points the drawing extends past each side of a view of `size`. */
export function getDrawingMargin({ width, height }: Size, pixelRatio: number): Point {
  const maxGrowth = Math.sqrt(MAX_BITMAP_PIXEL_COUNT / (width * height)) / pixelRatio;
  const ratio = clampNumber((maxGrowth - 1) / 2, 0, MAX_MARGIN_RATIO);
  return { x: Math.floor(width * ratio), y: Math.floor(height * ratio) };
}

/** Returns whether `live` needs another detail level than `drawn`, or more than its margin. */
export function isDrawingInsufficient(
  drawn: Viewport,
  live: Viewport,
  size: Size,
  margin: Point,
): boolean {
  'worklet';
  const visibleRect = getVisibleRect(live, size);
  const left = visibleRect.x * drawn.scale + drawn.x;
  const top = visibleRect.y * drawn.scale + drawn.y;
  const overflowX = Math.max(-left, left + visibleRect.width * drawn.scale - size.width);
  const overflowY = Math.max(-top, top + visibleRect.height * drawn.scale - size.height);
  return (
    getDetailLevel(live.scale) !== getDetailLevel(drawn.scale) ||
    Math.round(overflowX) > margin.x ||
    Math.round(overflowY) > margin.y
  );
}
