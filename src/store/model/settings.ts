import type { RememberedMapping } from '../patchSchedule/mapping/scheduleFields';
import type { LabelOptions, PaperSize } from './printOptions';
import type { PatchCable } from './records';

export const LENGTH_UNITS = ['m', 'ft'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const METRES_PER_UNIT: Record<LengthUnit, number> = { m: 1, ft: 0.3048 };

/** Preferences and remembered choices, stored as one JSON value for each key. Not undoable. */
export interface Settings {
  /** The unit for entry and display. `PatchCable.lengthM` is always in metres. */
  readonly lengthUnit: LengthUnit;

  /** Absent until the user chooses; the default depends on the device's region. */
  readonly paperSize?: PaperSize;
  readonly labelOptions?: LabelOptions;

  /** The panel at the far end of the patch cable that was saved last. */
  readonly lastPatchPanelId?: string;
  readonly lastPatchDetails?: Pick<PatchCable, 'cableType' | 'lengthM' | 'colour'>;

  /** The column mappings of the patch schedules that were imported last, newest first. */
  readonly scheduleMappings?: readonly RememberedMapping[];
}

export const DEFAULT_SETTINGS: Settings = { lengthUnit: 'm' };
