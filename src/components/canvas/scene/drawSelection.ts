import { findPresetColour } from '../../../store/model/cableColours';
import { getPresentCable } from '../../../store/model/lookups';
import { listCablePortIds, type PatchCable } from '../../../store/model/records';
import { traceCircuit } from '../../../store/queries/trace/traceCircuit';
import { CABLE_COLORS, RACK_COLORS } from '../../ui/palette';
import { getCentre, getDistance, inflateRect, type Point, type Rect } from '../geometry/rect';
import { findPanelRect, findPortRect } from '../geometry/roomGeometry';
import { clampNumber } from '../viewport/viewport';
import { PORT_RADIUS_RATIO } from './drawPorts';
import type { PathStyle } from './SceneBuilder';
import type { SceneContext } from './sceneContext';

/** In points. */
const OUTLINE_WIDTH = 2;
const MIN_CABLE_BEND = 16;
const MAX_CABLE_BEND = 120;

function createStrokeStyle(key: string, stroke: string, strokeWidth: number): PathStyle {
  return { key, layer: 'selection', stroke, strokeWidth };
}

const SELECTED_STYLE = createStrokeStyle('selected', RACK_COLORS.selection, OUTLINE_WIDTH);
const CIRCUIT_STYLE = createStrokeStyle('circuit', RACK_COLORS.circuit, OUTLINE_WIDTH);

function drawPortOutline({ builder, scale }: SceneContext, style: PathStyle, portRect: Rect): void {
  const rect = inflateRect(portRect, clampNumber(1.6 * scale, 1, 4) / scale);
  builder.addRect(style, rect, 1.4 * rect.width * PORT_RADIUS_RATIO);
}

/** Returns where a cable leaves `rect` towards `farRect`, and the control point of that end. */
function getCableEnd(rect: Rect, farRect: Rect): [Point, Point] {
  const { x, y } = getCentre(rect);
  const direction = farRect.y < rect.y - rect.height ? -1 : 1;
  const edgeY = y + (direction * rect.height) / 2;
  const bend = clampNumber(getDistance(rect, farRect) / 4, MIN_CABLE_BEND, MAX_CABLE_BEND);
  return [
    { x, y: edgeY },
    { x, y: edgeY + direction * bend },
  ];
}

function drawCable({ builder, inventory, geometry, scale }: SceneContext, cable: PatchCable): void {
  const [fromRect, toRect] = listCablePortIds(cable).map((portId) =>
    findPortRect(inventory, geometry, portId),
  );
  if (!fromRect || !toRect) return;
  const [start, startControl] = getCableEnd(fromRect, toRect);
  const [end, endControl] = getCableEnd(toRect, fromRect);
  const colour = findPresetColour(cable.colour) ?? 'grey';
  const width = clampNumber(2 * scale, 2, 5);
  // The light casing separates the cable from ports of its own colour.
  for (const style of [
    createStrokeStyle('cable-casing', RACK_COLORS.selection, width + 2),
    createStrokeStyle(`cable-${colour}`, CABLE_COLORS[colour], width),
  ]) {
    builder.addCurve(style, start, startControl, endControl, end);
  }
}

function drawCircuit(context: SceneContext, selectedPortId: string): void {
  const { inventory, geometry } = context;
  if (!findPortRect(inventory, geometry, selectedPortId)) return;
  const portIds = traceCircuit(inventory, selectedPortId).hops.flatMap(
    ({ portId }) => portId ?? [],
  );
  for (const cable of new Set(portIds.map((portId) => getPresentCable(inventory, portId)))) {
    if (cable) drawCable(context, cable);
  }
  for (const portId of portIds) {
    const rect = findPortRect(inventory, geometry, portId);
    if (rect)
      drawPortOutline(context, portId === selectedPortId ? SELECTED_STYLE : CIRCUIT_STYLE, rect);
  }
}

/** Outlines the selected panel, or the selected port with its circuit's ports and patch cables. */
export function drawSelection(context: SceneContext): void {
  const { builder, inventory, geometry, selection } = context;
  if (!selection) return;
  if (selection.portId) return drawCircuit(context, selection.portId);
  const panelRect = findPanelRect(inventory, geometry, selection.panelId);
  if (panelRect) builder.addRect(SELECTED_STYLE, panelRect);
}
