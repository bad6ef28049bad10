import { listUnsortedChildren } from '../../../store/model/lookups';
import { getPanelRect, RU_HEIGHT } from '../geometry/rackGeometry';
import { inflateRect, intersectsRect, type Rect } from '../geometry/rect';
import { listRacksAcross, type PlacedPanel, type PlacedRack } from '../geometry/roomGeometry';
import { getDetailLevel, getVisibleRect } from '../viewport/viewport';
import { drawPanel } from './drawPanel';
import { drawPorts } from './drawPorts';
import { drawRack } from './drawRack';
import { drawSelection } from './drawSelection';
import { SceneBuilder, type SceneElements } from './SceneBuilder';
import type { SceneContext, SceneInput } from './sceneContext';

export interface Scene extends SceneElements {
  /** The part of the room that the scene covers, and the scale that it was built for. */
  readonly drawnRect: Rect;
  readonly scale: number;
  /** `drawnRect` in the coordinates of the elements, which are points. */
  readonly viewBox: Rect;
}

/** An RU of fewer points than this is thinner than a pixel on any phone. */
const MIN_VISIBLE_RU_HEIGHT = 0.25;

function listDrawnPanels(context: SceneContext, { rack, rect }: PlacedRack): PlacedPanel[] {
  if (RU_HEIGHT * context.scale < MIN_VISIBLE_RU_HEIGHT) return [];
  return listUnsortedChildren(context.inventory, 'panels', rack.id)
    .map((panel) => ({ panel, rect: getPanelRect(rect, panel) }))
    .filter((placedPanel) => intersectsRect(placedPanel.rect, context.drawnRect));
}

/** Returns the SVG elements for the view and its margin. The cost depends on that area only. */
export function buildScene(input: SceneInput): Scene {
  const { geometry, viewport, size, margin, typeface } = input;
  const { scale } = viewport;
  const visibleRect = getVisibleRect(viewport, size);
  const drawnRect = inflateRect(visibleRect, margin.x / scale, margin.y / scale);
  const racks = listRacksAcross(geometry, drawnRect);
  // An origin near the view keeps coordinates within the precision of native 32-bit floats.
  const builder = new SceneBuilder({ x: racks[0]?.rect.x ?? 0, y: 0 }, scale, typeface);
  const detailLevel = getDetailLevel(scale);
  const context: SceneContext = { ...input, builder, scale, detailLevel, visibleRect, drawnRect };

  for (const placedRack of racks) {
    drawRack(context, placedRack);
    for (const placedPanel of listDrawnPanels(context, placedRack)) {
      drawPanel(context, placedPanel);
      if (detailLevel !== 'panels') drawPorts(context, placedPanel);
    }
  }
  drawSelection(context);

  const viewBox = {
    ...builder.toScenePoint(drawnRect),
    width: size.width + 2 * margin.x,
    height: size.height + 2 * margin.y,
  };
  return { ...builder.buildElements(), drawnRect, scale, viewBox };
}
