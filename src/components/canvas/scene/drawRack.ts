import { RACK_COLORS } from '../../ui/palette';
import {
  getRuPositionAt,
  getSlotRect,
  RACK_PITCH,
  RAIL_WIDTH,
  RU_HEIGHT,
} from '../geometry/rackGeometry';
import { getBottom, getCentre, getRight, intersectsRect } from '../geometry/rect';
import type { PlacedRack } from '../geometry/roomGeometry';
import type { PathStyle, TextStyle } from './SceneBuilder';
import { getPinnedTextX, type SceneContext } from './sceneContext';
import { measureText, truncateText } from './textMetrics';

const FRAME_STYLE: PathStyle = { key: 'frame', layer: 'frame', fill: RACK_COLORS.frame };
const OPENING_STYLE: PathStyle = { key: 'opening', layer: 'opening', fill: RACK_COLORS.emptyRU };
const DIVIDER_STYLE: PathStyle = { key: 'divider', layer: 'divider', fill: RACK_COLORS.divider };
const FRAME_RADIUS = 8;
const OVERVIEW_RU_NUMBER_STEP = 5;

// These lengths are in points.
/** From the top of a rack to the middle of its caption. */
export const CAPTION_OFFSET = 14;
const CAPTION_GAP = 4;
const MIN_CAPTION_WIDTH = 28;
const MIN_FULL_CAPTION_WIDTH = 72;
const MIN_DIVIDED_RU_HEIGHT = 4;
const MIN_RU_NUMBER_FONT_SIZE = 4;

/** Draws the name and, if it fits, the height. Very narrow racks share the space of one caption. */
function drawCaption(context: SceneContext, { rack, rect }: PlacedRack): void {
  const { builder, scale, colors, drawnRect, typeface, t } = context;
  const rackStep = Math.ceil(MIN_CAPTION_WIDTH / (RACK_PITCH * scale));
  const y = rect.y - CAPTION_OFFSET / scale;
  if ((rect.x / RACK_PITCH) % rackStep !== 0 || rect.y < drawnRect.y || y > getBottom(drawnRect))
    return;

  const x = getPinnedTextX(context, rect);
  const maxWidth = ((rackStep - 1) * RACK_PITCH + getRight(rect) - x) * scale;
  const fontSize = maxWidth < MIN_FULL_CAPTION_WIDTH ? 11 : 15;
  const name = truncateText(rack.name, 'semibold', maxWidth / fontSize, typeface);
  const nameStyle: TextStyle = { font: 'semibold', fontSize, fill: colors.text };
  builder.addText(`${rack.id}:name`, nameStyle, name, { x, y });

  const height = `· ${t('common.ruCount', { value: rack.heightRU })}`;
  const heightStyle: TextStyle = { font: 'regular', fontSize: 13, fill: colors.secondaryText };
  const offset = measureText(name, 'semibold', typeface) * fontSize + CAPTION_GAP;
  if (offset + measureText(height, 'regular', typeface) * heightStyle.fontSize > maxWidth) return;
  builder.addText(`${rack.id}:height`, heightStyle, height, { x: x + offset / scale, y });
}

function drawRackUnits(context: SceneContext, { rack, rect }: PlacedRack): void {
  const { builder, scale, drawnRect } = context;
  const isOverview = context.detailLevel === 'panels';
  const fontSize = isOverview ? Math.min(24 * scale, 9) : Math.min(18 * scale, 8 + 4.5 * scale, 20);
  const numberStyle: TextStyle = { font: 'mono', fontSize, fill: RACK_COLORS.secondaryText };
  const firstRU = Math.max(getRuPositionAt(rect, getBottom(drawnRect)), 1);
  const lastRU = Math.min(getRuPositionAt(rect, drawnRect.y), rack.heightRU);

  for (let ruPosition = lastRU; ruPosition >= firstRU; ruPosition--) {
    const slot = getSlotRect(rect, { ruPosition, ruSize: 1 });
    if (ruPosition < rack.heightRU) {
      builder.addRect(DIVIDER_STYLE, { ...slot, y: slot.y - 0.5 / scale, height: 1 / scale });
    }
    const isNumbered =
      !isOverview || ruPosition === 1 || ruPosition % OVERVIEW_RU_NUMBER_STEP === 0;
    if (isNumbered && fontSize >= MIN_RU_NUMBER_FONT_SIZE) {
      const centre = { x: rect.x + RAIL_WIDTH / 2, y: getCentre(slot).y };
      builder.addWord(`${rack.id}:ruNumbers`, numberStyle, String(ruPosition), centre);
    }
  }
}

export function drawRack(context: SceneContext, placedRack: PlacedRack): void {
  const { builder, scale, drawnRect } = context;
  const { rack, rect } = placedRack;
  drawCaption(context, placedRack);
  if (!intersectsRect(rect, drawnRect)) return;
  builder.addRect(FRAME_STYLE, rect, FRAME_RADIUS);
  builder.addRect(OPENING_STYLE, getSlotRect(rect, { ruPosition: 1, ruSize: rack.heightRU }));
  if (RU_HEIGHT * scale >= MIN_DIVIDED_RU_HEIGHT) drawRackUnits(context, placedRack);
}
