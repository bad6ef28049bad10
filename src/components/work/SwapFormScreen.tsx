import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { planSwap } from '../../store/commands/workItems';
import { getPresentCable } from '../../store/model/lookups';
import { getPortPath, type PortPath } from '../../store/model/paths';
import type { PatchCable } from '../../store/model/records';
import { canSwapWith, previewSwap } from '../../store/queries/work/previewSwap';
import {
  useInventoryQuery,
  useInventorySnapshot,
  useInventoryStore,
} from '../../store/state/hooks';
import { FormScreen } from '../forms/FormScreen';
import { useCommandForm } from '../forms/useCommandForm';
import { formatPortHeading, formatValidationError } from '../i18n/formatters';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getPortHref } from '../navigation/routes';
import { PortPicker } from '../picker/PortPicker';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { WorkSteps } from './WorkSteps';

interface SwapFormProps {
  readonly path: PortPath;
  readonly cable: PatchCable;
}

function SwapForm({ path, cable }: SwapFormProps): ReactElement {
  const { t } = useTranslation();
  const { context } = useInventoryStore();
  const portId = path.port.id;
  const form = useCommandForm({
    schema: z.object({ otherPortId: z.string().check(z.minLength(1, t('work.swap.portMissing'))) }),
    defaultValues: { otherPortId: '' },
    parentHref: getPortHref(path),
  });
  const { field, fieldState } = useController({ control: form.control, name: 'otherPortId' });
  const { row, error } = useInventoryQuery(previewSwap, context, portId, field.value);

  function saveSwap(): void {
    void form.submitForm(
      ({ otherPortId }) =>
        (builder) =>
          planSwap(builder, portId, otherPortId),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('work.planSwap')}
      subtitle={formatPortHeading(t, path)}
      onSave={saveSwap}
    >
      <Field
        label={t('work.swap.otherPort')}
        hint={t('work.swap.hint')}
        error={fieldState.error?.message ?? (error && formatValidationError(t, error))}
      >
        <PortPicker
          value={field.value}
          onChange={(otherPortId) => field.onChange(otherPortId ?? '')}
          initialLocationId={path.panel.id}
          isSelectable={(choice) => canSwapWith(cable, choice)}
        />
      </Field>
      {row && (
        <Field label={t('work.swap.preview')}>
          <Card>
            <WorkSteps row={row} />
          </Card>
        </Field>
      )}
    </FormScreen>
  );
}

export function SwapFormScreen({ portId }: { readonly portId: string }): ReactElement {
  const path = useInventorySnapshot((inventory) => getPortPath(inventory, portId));
  const cable = useInventorySnapshot((inventory) => path && getPresentCable(inventory, portId));
  return path && cable ? <SwapForm path={path} cable={cable} /> : <NotFoundScreen />;
}
