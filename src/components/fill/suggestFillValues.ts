import { CABLE_ID_TARGETS } from '../../store/commands/fill/fillInput';
import { suggestFirstValue } from '../../store/commands/fill/suggestFirstValue';
import {
  findFreeRun,
  suggestFillMode,
  suggestPatchPanel,
} from '../../store/commands/fill/suggestRanges';
import type { Inventory } from '../../store/model/inventory';
import { parseDecimal } from '../../store/model/numbers';
import type { Panel } from '../../store/model/records';
import { inferSocketCount } from '../../store/model/sequence';
import type { PatchDetailValues } from '../portForms/usePatchDetails';
import type { FillValues } from './fillValues';

const BLANK_DETAILS: PatchDetailValues = { cableType: '', lengthM: '', colour: '' };

const BLANK_VALUES: Omit<FillValues, 'mode'> = {
  ...BLANK_DETAILS,
  firstPort: '',
  lastPort: '',
  shouldOverwrite: false,
  firstValue: '',
  socketCount: '',
  target: 'destination',
  farPanelId: '',
  farFirstPort: '',
  pairing: 'straight',
  side: 'destination',
  firstStrand: '1',
  strandsPerPort: '1',
  status: 'installed',
  cableId: '',
  firstCableId: '',
  service: '',
  clearTargets: [...CABLE_ID_TARGETS, 'plannedCable'],
};

export interface SuggestionContext {
  readonly inventory: Inventory;
  readonly panel: Panel;
  readonly lastPatchPanelId: string | undefined;
  readonly lastPatchDetails: PatchDetailValues;
}

export type SuggestValues = (context: SuggestionContext, values: FillValues) => Partial<FillValues>;

const suggestModeValues: SuggestValues = (context, { mode }) => {
  const { inventory, panel, lastPatchPanelId, lastPatchDetails } = context;
  const firstPort = String(findFreeRun(inventory, panel.id, mode)?.firstPort ?? 1);
  if (mode !== 'patchCables') return { firstPort, farPanelId: '', ...BLANK_DETAILS };
  const farPanelId = suggestPatchPanel(inventory, panel, lastPatchPanelId)?.id ?? '';
  return { firstPort, farPanelId, ...lastPatchDetails };
};

/** The range ends with the free ports of either panel, whichever run out first. */
export const suggestRangeEnds: SuggestValues = ({ inventory, panel }, values) => {
  const { mode, farPanelId } = values;
  const firstPort = parseDecimal(values.firstPort) || 1;
  const runEnd = findFreeRun(inventory, panel.id, mode)?.lastPort ?? 0;
  const isPaired = mode === 'patchCables' || mode === 'trunk';
  const farRun = isPaired ? findFreeRun(inventory, farPanelId, mode) : undefined;
  const lastPort = Math.min(
    runEnd >= firstPort ? runEnd : panel.portCount,
    farRun ? firstPort + farRun.lastPort - farRun.firstPort : Infinity,
  );
  return { lastPort: String(lastPort), farFirstPort: String(farRun?.firstPort ?? 1) };
};

const suggestNumbering: SuggestValues = ({ inventory, panel }, { mode, firstPort }) => {
  if (mode !== 'outlets' && mode !== 'cableIds' && mode !== 'portLabels') return {};
  const { firstValue = '', socketCount = 1 } =
    suggestFirstValue(inventory, panel, mode, parseDecimal(firstPort) || 1) ?? {};
  const isInferred = socketCount === inferSocketCount(firstValue);
  return { firstValue, socketCount: isInferred ? '' : String(socketCount) };
};

/** The suggestions for a new mode. Each reads the values that the earlier ones leave. */
export const MODE_SUGGESTIONS = [suggestModeValues, suggestRangeEnds, suggestNumbering];

export function createDefaultValues(context: SuggestionContext): FillValues {
  return MODE_SUGGESTIONS.reduce<FillValues>(
    (values, suggestValues) => ({ ...values, ...suggestValues(context, values) }),
    { ...BLANK_VALUES, mode: suggestFillMode(context.inventory, context.panel) },
  );
}
