import { findPresetColour } from '../../../store/model/cableColours';
import type { Inventory } from '../../../store/model/inventory';
import { getPlannedCable, getPresentCable, listTerminations } from '../../../store/model/lookups';
import {
  getPanelCategory,
  getPortId,
  type Panel,
  type PatchCable,
} from '../../../store/model/records';
import { listInboundTerminations } from '../../../store/queries/trace/inboundTerminations';
import { CABLE_COLORS, RACK_COLORS } from '../../ui/palette';
import { getPortGrid, getPortRect, getPortRowIndex, type PortGrid } from '../geometry/portGeometry';
import {
  getBottom,
  getCentre,
  getRight,
  inflateRect,
  intersectsRect,
  type Rect,
} from '../geometry/rect';
import type { PlacedPanel } from '../geometry/roomGeometry';
import { clampNumber } from '../viewport/viewport';
import type { PathStyle } from './SceneBuilder';
import type { SceneContext } from './sceneContext';
import { truncateText } from './textMetrics';

/** The corner radius of a port, as a fraction of its size. */
export const PORT_RADIUS_RATIO = 0.17;

const MARKER_SIZE_RATIO = 0.36;
const MAX_NUMBER_HEIGHT = 7.3;
const MAX_LABEL_FONT_SIZE = 13;
/** Ports with smaller labels have no text in the margin, which would double the text to lay out. */
const MIN_MARGIN_LABEL_FONT_SIZE = 6;
/** These fills need an outline against the faceplate, and a light port number. */
const DARK_FILLS = new Set([CABLE_COLORS.black, CABLE_COLORS.brown]);

interface DrawnPort {
  readonly id: string;
  readonly number: number;
  readonly rect: Rect;
  readonly style: PathStyle;
}

/** Returns the service on `portId`, or else its cable ID, or else the port's own label. */
function getShortLabel(inventory: Inventory, portId: string): string | undefined {
  const records = [
    getPresentCable(inventory, portId),
    ...listTerminations(inventory, portId),
    ...listInboundTerminations(inventory, portId),
  ];
  return (
    records.find((record) => record?.service)?.service ??
    records.find((record) => record?.cableId)?.cableId ??
    inventory.ports.get(portId)?.label
  );
}

function getPortStyle(
  panel: Panel,
  cable: PatchCable | undefined,
  isReserved: boolean,
  strokeWidth: number,
): PathStyle {
  const tint = getPanelCategory(panel);
  const layer = 'port';
  if (!cable) {
    return isReserved
      ? {
          key: 'port-reserved',
          layer,
          stroke: RACK_COLORS.reserved,
          strokeWidth,
          dashLength: 2 * strokeWidth,
        }
      : { key: `port-empty-${tint}`, layer, stroke: RACK_COLORS[tint].outline, strokeWidth };
  }
  const preset = findPresetColour(cable.colour);
  const fill = preset ? CABLE_COLORS[preset] : RACK_COLORS[tint].outline;
  const stroke = DARK_FILLS.has(fill) ? RACK_COLORS.text : undefined;
  return { key: `port-patched-${preset ?? tint}`, layer, fill, stroke, strokeWidth };
}

/** A dot on the corner marks a reserved port, also while another cable is still plugged in. */
function drawReservedMarker({ builder }: SceneContext, rect: Rect): void {
  const size = rect.width * MARKER_SIZE_RATIO;
  builder.addRect(
    {
      key: 'reserved-marker',
      layer: 'marker',
      fill: RACK_COLORS.reserved,
      stroke: RACK_COLORS.emptyRU,
      strokeWidth: 1,
    },
    { x: getRight(rect) - 0.7 * size, y: rect.y - 0.3 * size, width: size, height: size },
    size / 2,
  );
}

function getLabelFontSize({ labelHeight }: PortGrid, scale: number): number {
  return Math.min(0.76 * labelHeight * scale, MAX_LABEL_FONT_SIZE);
}

function drawPortText(context: SceneContext, panel: Panel, grid: PortGrid, port: DrawnPort): void {
  const { builder, inventory, scale, typeface } = context;
  const rowKey = `${panel.id}:${getPortRowIndex(grid, port.number)}`;
  const centre = getCentre(port.rect);
  const fill = port.style.stroke ? RACK_COLORS.text : RACK_COLORS.textOnCable;
  const numberHeight = Math.min(
    MAX_NUMBER_HEIGHT,
    grid.portSize * (grid.portCount < 100 ? 0.6 : 0.48),
  );
  const numberStyle = { font: 'mono', fontSize: numberHeight * scale, fill } as const;
  builder.addWord(`${rowKey}:numbers:${fill}`, numberStyle, String(port.number), centre);

  const label = getShortLabel(inventory, port.id);
  if (!label) return;
  const fontSize = getLabelFontSize(grid, scale);
  builder.addWord(
    `${rowKey}:labels`,
    { font: 'regular', fontSize, fill: RACK_COLORS.text },
    truncateText(label, 'regular', (0.94 * grid.columnPitch * scale) / fontSize, typeface),
    { x: centre.x, y: getBottom(port.rect) + grid.labelHeight / 2 },
  );
}

export function drawPorts(context: SceneContext, { panel, rect: panelRect }: PlacedPanel): void {
  const { builder, inventory, scale, detailLevel } = context;
  const grid = getPortGrid(panel);
  const area = inflateRect(context.drawnRect, grid.labelHeight);
  const textArea =
    getLabelFontSize(grid, scale) < MIN_MARGIN_LABEL_FONT_SIZE
      ? inflateRect(context.visibleRect, grid.labelHeight)
      : area;
  const strokeWidth = clampNumber(0.6 * scale, 1, 2);
  for (let number = 1; number <= panel.portCount; number++) {
    const rect = getPortRect(panelRect, grid, number);
    if (!intersectsRect(rect, area)) continue;
    const id = getPortId(panel.id, number);
    const isReserved = getPlannedCable(inventory, id) !== undefined;
    const style = getPortStyle(panel, getPresentCable(inventory, id), isReserved, strokeWidth);
    const outline = style.stroke ? inflateRect(rect, -strokeWidth / 2 / scale) : rect;
    builder.addRect(style, outline, grid.portSize * PORT_RADIUS_RATIO);
    if (isReserved) drawReservedMarker(context, rect);
    if (detailLevel === 'labels' && intersectsRect(rect, textArea)) {
      drawPortText(context, panel, grid, { id, number, rect, style });
    }
  }
}
