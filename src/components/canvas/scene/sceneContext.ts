import type { TFunction } from 'i18next';
import type { Inventory } from '../../../store/model/inventory';
import type { CanvasSelection } from '../../../store/state/canvasSelection';
import type { ThemeColors } from '../../ui/palette';
import type { Point, Rect, Size } from '../geometry/rect';
import type { RoomGeometry } from '../geometry/roomGeometry';
import type { DetailLevel, Viewport } from '../viewport/viewport';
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
