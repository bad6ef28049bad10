import type { PanelRole } from './records';

export interface NumberRange {
  readonly min: number;
  readonly max: number;
}

export const DEFAULT_RACK_HEIGHT_RU = 42;
export const MAX_INVENTORY_PORT_COUNT = 500_000;
export const MAX_PANEL_PORT_COUNT = 144;

export const HEIGHT_RU_RANGE: NumberRange = { min: 1, max: 60 };
export const LENGTH_M_RANGE: NumberRange = { min: 0.1, max: 300 };

export const PORT_COUNT_RANGES: Record<PanelRole, NumberRange> = {
  patchPanel: { min: 1, max: MAX_PANEL_PORT_COUNT },
  equipment: { min: 0, max: MAX_PANEL_PORT_COUNT },
};

export const RU_SIZE_RANGES: Record<PanelRole, NumberRange> = {
  patchPanel: { min: 1, max: 10 },
  equipment: HEIGHT_RU_RANGE,
};

/** Maximum lengths in code points. A `name` is also single-line. */
export const MAX_TEXT_LENGTHS = { name: 60, text: 500, note: 10_000 } as const;

export function isIntegerInRange(value: number, { min, max }: NumberRange): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}
