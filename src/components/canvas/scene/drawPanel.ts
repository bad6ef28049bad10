import { getPanelCategory } from '../../../store/model/records';
import { formatPlacement } from '../../i18n/formatters';
import { RACK_COLORS } from '../../ui/palette';
import { NAME_STRIP_HEIGHT, PANEL_PADDING } from '../geometry/portGeometry';
import { RAIL_WIDTH } from '../geometry/rackGeometry';
import { getCentre, getRight, inflateRect } from '../geometry/rect';
import type { PlacedPanel } from '../geometry/roomGeometry';
import { clampNumber, type DetailLevel } from '../viewport/viewport';
import type { TextStyle } from './SceneBuilder';
import { getPinnedTextX, type SceneContext } from './sceneContext';
import { measureText, truncateText } from './textMetrics';

const TINT_BAR_WIDTH = 4;

// These lengths are in points.
const PLACEMENT_GAP = 8;
const MIN_VISIBLE_FONT_SIZE = 1;

/** Returns the middle of the name: above the ports where they are drawn, else of the faceplate. */
export function getPanelNameY({ panel, rect }: PlacedPanel, detailLevel: DetailLevel): number {
  const hasNameStrip = panel.portCount > 0 && detailLevel !== 'panels';
  return hasNameStrip ? rect.y + NAME_STRIP_HEIGHT / 2 : getCentre(rect).y;
}

function getNameFontSize({ scale, detailLevel }: SceneContext, { rect }: PlacedPanel): number {
  return detailLevel === 'panels'
    ? Math.min(0.8 * rect.height * scale, clampNumber(30 * scale, 8, 11))
    : Math.min(15 * scale, 9 + 3 * scale, 18);
}

/** Once the rack's RU numbers leave the view, the name stays at its edge and states the RU. */
function drawName(context: SceneContext, placedPanel: PlacedPanel, fontSize: number): void {
  const { builder, scale, visibleRect, detailLevel, typeface, t } = context;
  const { panel, rect } = placedPanel;
  const textRect = inflateRect(rect, -PANEL_PADDING, 0);
  const right = getRight(textRect);
  const x = getPinnedTextX(context, textRect);
  const isPinned = visibleRect.x > rect.x - RAIL_WIDTH / 2 && x > visibleRect.x;
  const y = getPanelNameY(placedPanel, detailLevel);
  const placement = isPinned ? formatPlacement(t, panel) : '';
  const placementWidth = measureText(placement, 'regular', typeface) * fontSize + 2 * PLACEMENT_GAP;
  const maxWidth = isPinned
    ? (Math.min(right, getRight(visibleRect)) - x) * scale - placementWidth
    : (right - x) * scale;

  const name = truncateText(panel.name, 'semibold', maxWidth / fontSize, typeface);
  const nameStyle: TextStyle = { font: 'semibold', fontSize, fill: RACK_COLORS.text };
  builder.addText(`${panel.id}:name`, nameStyle, name, { x, y });
  const placementX =
    x + (measureText(name, 'semibold', typeface) * fontSize + PLACEMENT_GAP) / scale;
  const placementStyle: TextStyle = { font: 'regular', fontSize, fill: RACK_COLORS.secondaryText };
  builder.addText(`${panel.id}:placement`, placementStyle, placement, { x: placementX, y });
}

export function drawPanel(context: SceneContext, placedPanel: PlacedPanel): void {
  const { panel, rect } = placedPanel;
  const tint = getPanelCategory(panel);
  const { faceplate, outline } = RACK_COLORS[tint];
  const fontSize = getNameFontSize(context, placedPanel);
  // A panel too small for a name is all tint, since a faceplate would look like an empty RU.
  const hasName = fontSize >= MIN_VISIBLE_FONT_SIZE;
  context.builder.addRect({ key: `faceplate-${tint}`, layer: 'faceplate', fill: faceplate }, rect);
  context.builder.addRect(
    { key: `tint-${tint}`, layer: 'port', fill: outline },
    { ...rect, width: hasName ? TINT_BAR_WIDTH : rect.width },
  );
  if (hasName) drawName(context, placedPanel, fontSize);
}
