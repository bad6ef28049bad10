import * as z from 'zod/mini';
import {
  CABLE_ID_TARGETS,
  CLEAR_TARGETS,
  type ClearTarget,
  FILL_MODES,
  type FillInput,
} from '../../store/commands/fill/fillInput';
import { parseDecimal } from '../../store/model/numbers';
import { TERMINATION_SIDES } from '../../store/model/records';
import { inferSocketCount, listSocketCounts } from '../../store/model/sequence';

export const PAIRINGS = ['straight', 'crossed'] as const;
export const FILL_STATUSES = ['installed', 'planned'] as const;
export const STRAND_COUNTS = ['1', '2'] as const;

export const CLEAR_TARGET_KEYS = {
  destination: 'common.terminations.destination',
  source: 'common.terminations.source',
  patchCable: 'common.patchCable',
  plannedCable: 'portForms.patch.plannedTitle',
  label: 'common.fields.label',
} as const satisfies Record<ClearTarget, string>;

/** The fields of every mode, so that a change of mode loses no input. */
export const fillSchema = z.object({
  mode: z.enum(FILL_MODES),
  firstPort: z.string(),
  lastPort: z.string(),
  shouldOverwrite: z.boolean(),
  firstValue: z.string(),
  /** Empty to infer it from `firstValue`. */
  socketCount: z.string(),
  target: z.enum(CABLE_ID_TARGETS),
  farPanelId: z.string(),
  farFirstPort: z.string(),
  pairing: z.enum(PAIRINGS),
  side: z.enum(TERMINATION_SIDES),
  firstStrand: z.string(),
  strandsPerPort: z.enum(STRAND_COUNTS),
  status: z.enum(FILL_STATUSES),
  cableId: z.string(),
  firstCableId: z.string(),
  cableType: z.string(),
  lengthM: z.string(),
  colour: z.string(),
  service: z.string(),
  clearTargets: z.array(z.enum(CLEAR_TARGETS)),
});

export type FillValues = z.infer<typeof fillSchema>;

export function getSocketCount(values: FillValues): number {
  const firstValue = values.firstValue.trim();
  const chosenCount = Number(values.socketCount);
  return listSocketCounts(firstValue).includes(chosenCount)
    ? chosenCount
    : inferSocketCount(firstValue);
}

/** `lengthM` is the parsed `values.lengthM`. A mode ignores the fields of the other modes. */
export function createFillInput(
  panelId: string,
  values: FillValues,
  lengthM: number | undefined,
): FillInput {
  return {
    ...values,
    panelId,
    lengthM,
    firstPort: parseDecimal(values.firstPort),
    lastPort: parseDecimal(values.lastPort),
    farFirstPort: parseDecimal(values.farFirstPort),
    firstStrand: parseDecimal(values.firstStrand),
    socketCount: getSocketCount(values),
    strandsPerPort: values.strandsPerPort === '2' ? 2 : 1,
    isCrossed: values.pairing === 'crossed',
  };
}
