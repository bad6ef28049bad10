import { useTranslation } from 'react-i18next';
import type { FillMode } from '../../store/commands/fill/fillInput';
import { fillPorts } from '../../store/commands/fill/fillPorts';
import { countChangedPorts, previewFill } from '../../store/commands/fill/previewFill';
import type { Command } from '../../store/commands/planCommand';
import type { PanelPath } from '../../store/model/paths';
import { useInventorySnapshot, useInventoryStore } from '../../store/state/hooks';
import { type CommandForm, useCommandForm } from '../forms/useCommandForm';
import { useSuggestedValues } from '../forms/useSuggestedValues';
import { formatList } from '../i18n/formatters';
import { getPanelHref } from '../navigation/routes';
import { usePatchDetails } from '../portForms/usePatchDetails';
import { confirmDestructiveAction } from '../ui/prompts';
import { showToast } from '../ui/Toast';
import { CLEAR_TARGET_KEYS, createFillInput, fillSchema, type FillValues } from './fillValues';
import {
  createDefaultValues,
  MODE_SUGGESTIONS,
  type SuggestionContext,
  suggestRangeEnds,
  type SuggestValues,
} from './suggestFillValues';

export interface FillForm extends CommandForm<FillValues, FillValues> {
  readonly path: PanelPath;
  readonly selectMode: (mode: FillMode) => void;
  readonly selectFarPanel: (farPanelId: string | undefined) => void;
  /** Returns `values.lengthM` in metres. */
  readonly parseLength: (values: FillValues) => number | undefined;
  readonly saveFill: () => Promise<boolean>;
}

export function useFillForm(path: PanelPath): FillForm {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const patchDetails = usePatchDetails();
  const { panel } = path;
  const getContext = (): SuggestionContext => ({
    inventory: store.inventory,
    panel,
    lastPatchPanelId: store.state.getState().settings.lastPatchPanelId,
    lastPatchDetails: patchDetails.defaultValues,
  });
  const form = useCommandForm({
    schema: fillSchema,
    parentHref: getPanelHref(path),
    defaultValues: useInventorySnapshot(() => createDefaultValues(getContext())),
  });
  const suggestValue = useSuggestedValues(form);

  function applySuggestions(suggestValues: SuggestValues): void {
    for (const [name, value] of Object.entries(suggestValues(getContext(), form.getValues()))) {
      suggestValue(name as keyof FillValues, value);
    }
  }

  function selectMode(mode: FillMode): void {
    form.clearErrors();
    form.setValue('mode', mode);
    // Consent to overwrite one kind of record does not extend to another.
    form.setValue('shouldOverwrite', false);
    MODE_SUGGESTIONS.forEach(applySuggestions);
  }

  function selectFarPanel(farPanelId: string = ''): void {
    form.setValue('farPanelId', farPanelId, { shouldDirty: true, shouldValidate: true });
    applySuggestions(suggestRangeEnds);
  }

  function parseLength(values: FillValues): number | undefined {
    return patchDetails.parseDetails(values).lengthM;
  }

  function confirmClear({ clearTargets }: FillValues, count: number): Promise<boolean> {
    const targets = formatList(
      t,
      clearTargets.map((target) => t(CLEAR_TARGET_KEYS[target])),
    );
    const prompt = {
      title: t('fill.clearPrompt.title', { count }),
      message: t('fill.clearPrompt.message', { targets }),
    };
    return confirmDestructiveAction(prompt, t('fill.modes.clear'));
  }

  async function createCommand(values: FillValues): Promise<Command | undefined> {
    const input = createFillInput(panel.id, values, parseLength(values));
    const command: Command = (builder) => fillPorts(builder, input);
    const preview = previewFill(store.inventory, store.context, input);
    if (preview.status === 'invalid') return command;
    const count = countChangedPorts(preview);
    const isClear = values.mode === 'clear';
    if (count === 0) {
      showToast({
        message: t(isClear ? 'fill.nothingToClear' : 'fill.nothingToFill'),
        isError: true,
      });
      return undefined;
    }
    return !isClear || (await confirmClear(values, count)) ? command : undefined;
  }

  function finishFill(values: FillValues): void {
    if (values.mode === 'patchCables') patchDetails.rememberDetails(values, values.farPanelId);
    form.closeSavedForm();
  }

  const saveFill = (): Promise<boolean> => form.submitForm(createCommand, finishFill);
  return { ...form, path, selectMode, selectFarPanel, parseLength, saveFill };
}
