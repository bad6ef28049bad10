import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getTerminationId, type Termination } from '../../../store/model/records';
import { useInventoryStore } from '../../../store/state/hooks';
import { FormScreen } from '../../forms/FormScreen';
import { useCommandForm } from '../../forms/useCommandForm';
import { formatPortHeading } from '../../i18n/formatters';
import { NotFoundScreen } from '../../navigation/NotFoundScreen';
import { getPortHref } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TerminationFields } from './TerminationFields';
import {
  findNextTerminationTarget,
  findTerminationTarget,
  getTerminationDefaults,
  terminationSchema,
  type TerminationTarget,
  type TerminationValues,
} from './terminationFormValues';
import { chooseDeleteCommand, chooseSaveCommand } from './terminationPrompts';

interface TerminationFormProps {
  readonly target: TerminationTarget;
  readonly onContinue: (nextTarget: TerminationTarget) => void;
}

function TerminationForm({ target, onContinue }: TerminationFormProps): ReactElement {
  const { t } = useTranslation();
  const store = useInventoryStore();
  const { path, side, termination, continuedValues } = target;
  const portId = path.port.id;
  const form = useCommandForm({
    schema: terminationSchema,
    parentHref: getPortHref(path),
    recordKey: { table: 'terminations', id: getTerminationId(portId, side) },
    defaultValues: getTerminationDefaults(target),
  });

  function submitTermination(onSaved?: (values: TerminationValues) => void): void {
    void form.submitForm(
      (values) => chooseSaveCommand(t, store.inventory, { ...values, portId, side }),
      onSaved,
    );
  }

  function submitDeletion(): void {
    void form.submitForm(() => chooseDeleteCommand(t, store.inventory, portId, side));
  }

  function openNextPort(values: TerminationValues): void {
    const nextTarget = findNextTerminationTarget(store.inventory, target, values);
    if (nextTarget) onContinue(nextTarget);
    else form.closeSavedForm();
  }

  return (
    <FormScreen
      form={form}
      title={t(`common.terminations.${side}`)}
      subtitle={formatPortHeading(t, path)}
      onSave={() => submitTermination()}
      onDelete={termination && submitDeletion}
      secondaryAction={
        <Button
          variant="secondary"
          label={t('portForms.saveAndNext')}
          disabled={path.port.number === path.panel.portCount}
          onPress={() => submitTermination(openNextPort)}
        />
      }
    >
      {termination && continuedValues && (
        <Banner
          tone="warning"
          title={t('portForms.termination.existingTitle', { number: path.port.number })}
          message={t('portForms.termination.existingMessage')}
        />
      )}
      <TerminationFields
        target={target}
        control={form.control}
        setValue={form.setValue}
        clearErrors={form.clearErrors}
      />
    </FormScreen>
  );
}

export type TerminationFormParameters = Pick<Termination, 'portId' | 'side'>;

export function TerminationFormScreen({ portId, side }: TerminationFormParameters): ReactElement {
  const store = useInventoryStore();
  const [target, setTarget] = useState(() => findTerminationTarget(store.inventory, portId, side));
  if (!target) return <NotFoundScreen />;
  return <TerminationForm key={target.path.port.id} target={target} onContinue={setTarget} />;
}
