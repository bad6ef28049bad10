import { useTranslation } from 'react-i18next';
import {
  deletePatchCable,
  planCableMove,
  savePatchCableFromPort,
} from '../../../store/commands/patchCables';
import type { Command } from '../../../store/commands/planCommand';
import { useInventoryStore } from '../../../store/state/hooks';
import { type CommandForm, useCommandForm } from '../../forms/useCommandForm';
import { getPortHref } from '../../navigation/routes';
import { confirmDestructiveAction } from '../../ui/prompts';
import { usePatchDetails } from '../usePatchDetails';
import {
  getPatchDefaults,
  patchSchema,
  type PatchTarget,
  type PatchValues,
} from './patchFormValues';

interface PatchFormController {
  readonly form: CommandForm<PatchValues, PatchValues>;
  /** Resolves with whether the cable was saved. */
  readonly saveCable: (onSaved: (values: PatchValues) => void) => Promise<boolean>;
  readonly deleteCable: (patchCableId: string) => Promise<boolean>;
}

export function usePatchForm(target: PatchTarget): PatchFormController {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const { path, cable, intent } = target;
  const details = usePatchDetails(cable);
  const form = useCommandForm({
    schema: patchSchema,
    parentHref: getPortHref(path),
    recordKey: cable && { table: 'patchCables', id: cable.id },
    defaultValues: target.continuedValues ?? getPatchDefaults(target, details.defaultValues),
  });

  function createSaveCommand(values: PatchValues): Command | undefined {
    if (!values.fromPortId) {
      form.setError('fromPortId', { message: t('validation.required') });
      return undefined;
    }
    const toPortId = values.toPortId || undefined;
    const input = { ...values, lengthM: details.parseDetails(values).lengthM, toPortId };
    return cable && intent === 'planMove'
      ? (builder) => planCableMove(builder, { ...input, id: cable.id })
      : (builder) => savePatchCableFromPort(builder, path.port.id, { ...input, id: cable?.id });
  }

  const saveCable: PatchFormController['saveCable'] = (onSaved) =>
    form.submitForm(createSaveCommand, (values) => {
      const farPort = store.inventory.ports.get(values.toPortId);
      if (!cable) details.rememberDetails(values, farPort?.panelId);
      onSaved(values);
    });

  const deleteCable: PatchFormController['deleteCable'] = (patchCableId) =>
    form.submitForm(async () => {
      const prompt = {
        title: t('portForms.patch.deleteTitle'),
        message: t('portForms.patch.deleteMessage'),
      };
      const isConfirmed = await confirmDestructiveAction(prompt, t('common.delete'));
      return isConfirmed ? (builder) => deletePatchCable(builder, patchCableId) : undefined;
    });

  return { form, saveCable, deleteCable };
}
