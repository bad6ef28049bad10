import type { TFunction } from 'i18next';
import type { Inventory } from '../../../store/model/inventory';
import type { CanvasSelection } from '../../../store/state/canvasSelection';
import type { ThemeColors } from '../../ui/palette';
import { getRight, type Point, type Rect, type Size } from '../geometry/rect';
import type { RoomGeometry } from '../geometry/roomGeometry';
import type { DetailLevel, Viewport } from '../viewport/viewport';
import type { Typeface } from './glyphWidths';
import type { SceneBuilder } from './SceneBuilder';

/** A room as seen through a viewport. */
export interface RoomView {
  readonly inventory: Inventory;
  readonly geometry: RoomGeometry;
  readonly viewport: Viewport;
  readonly size: Size;
}

export interface SceneInput extends RoomView {
  readonly margin: Point;
  readonly selection?: CanvasSelection;
  readonly colors: ThemeColors;
  readonly typeface: Typeface;
  readonly t: TFunction;
}

export interface SceneContext extends SceneInput {
  readonly builder: SceneBuilder;
  readonly scale: number;
  readonly detailLevel: DetailLevel;
  /** The part of the room that is on screen. */
  readonly visibleRect: Rect;
  /** `visibleRect` with the margin. */
  readonly drawnRect: Rect;
}

/** In points. */
const PINNED_TEXT_INSET = 8;
const MIN_PINNED_TEXT_WIDTH = 120;

/** Returns where text in `rect` starts: at the edge of the view, if enough of `rect` is past it. */
export function getPinnedTextX({ visibleRect, scale }: SceneContext, rect: Rect): number {
  const x = Math.max(rect.x, visibleRect.x + PINNED_TEXT_INSET / scale);
  return (getRight(rect) - x) * scale >= MIN_PINNED_TEXT_WIDTH ? x : rect.x;
}
