import { type ReactElement, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { findNextFreePortId } from '../../../store/queries/nextPortValues';
import { useInventoryQuery, useInventoryStore } from '../../../store/state/hooks';
import { FormScreen } from '../../forms/FormScreen';
import { formatPortHeading } from '../../i18n/formatters';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import type { PatchFormParameters } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { PatchFields } from './PatchFields';
import {
  findNextPatchTarget,
  findPatchTarget,
  getEditedCable,
  type PatchTarget,
  type PatchValues,
} from './patchFormValues';
import { usePatchForm } from './usePatchForm';

interface PatchFormProps {
  readonly target: PatchTarget;
  readonly onContinue: (nextTarget: PatchTarget) => void;
}

function PatchForm({ target, onContinue }: PatchFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const scrollRef = useRef<ScrollView>(null);
  const { path, cable, intent } = target;
  const { form, saveCable, deleteCable } = usePatchForm(target);
  const [status, toPortId] = useWatch({ control: form.control, name: ['status', 'toPortId'] });
  const nextPortId = useInventoryQuery(findNextFreePortId, path.port.id, status, toPortId);
  const editedCable = getEditedCable(target);
  const cableTitle = t(status === 'planned' ? 'portForms.patch.plannedTitle' : 'common.patchCable');

  async function submitCable(onSaved: (values: PatchValues) => void): Promise<void> {
    if (await saveCable(onSaved)) return;
    // The cable ends are not text inputs, so an error there moves no focus.
    if (form.getFieldState('toPortId').invalid || form.getFieldState('fromPortId').invalid) {
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({ y: 0 });
    }
  }

  function openNextPort(values: PatchValues): void {
    const nextTarget = findNextPatchTarget(store.inventory, values);
    if (nextTarget) onContinue(nextTarget);
    else form.closeSavedForm();
  }

  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      title={intent === 'planMove' ? t('work.planMove') : cableTitle}
      subtitle={t('portForms.patch.fromPort', { port: formatPortHeading(t, path) })}
      onSave={() => submitCable(form.closeSavedForm)}
      onDelete={editedCable && (() => deleteCable(editedCable.id))}
      secondaryAction={
        !cable && (
          <Button
            variant="secondary"
            label={t('portForms.saveAndNext')}
            disabled={!nextPortId}
            onPress={() => submitCable(openNextPort)}
          />
        )
      }
    >
      <PatchFields
        target={target}
        control={form.control}
        setValue={form.setValue}
        clearErrors={form.clearErrors}
      />
    </FormScreen>
  );
}

/** Adds or edits a patch cable, or plans its move. */
export function PatchFormScreen(parameters: PatchFormParameters): ReactElement {
  const store = useInventoryStore();
  const [target, setTarget] = useState(() => findPatchTarget(store.inventory, parameters));
  if (!target) return <NotFoundScreen />;
  return <PatchForm key={target.path.port.id} target={target} onContinue={setTarget} />;
}
