import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { savePortLabel } from '../../store/commands/ports';
import { getPortPath, type PortPath } from '../../store/model/paths';
import { useInventorySnapshot } from '../../store/state/hooks';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { useCommandForm } from '../forms/useCommandForm';
import { formatPortHeading } from '../i18n/formatters';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { getPortHref } from '../navigation/routes';

const labelSchema = z.object({ label: z.string() });

function PortLabelForm({ path }: { readonly path: PortPath }): ReactElement {
  const { t } = useTranslation();
  const form = useCommandForm({
    schema: labelSchema,
    parentHref: getPortHref(path),
    recordKey: { table: 'ports', id: path.port.id },
    defaultValues: { label: path.port.label ?? '' },
  });

  function saveLabel(): void {
    void form.submitForm(
      (values) => (builder) => savePortLabel(builder, path.port.id, values.label),
    );
  }

  return (
    <FormScreen
      form={form}
      title={t('common.fields.label')}
      subtitle={formatPortHeading(t, path)}
      onSave={saveLabel}
    >
      <FormTextField
        control={form.control}
        name="label"
        kind="identifier"
        label={t('common.fields.label')}
        hint={t('portForms.labelHint')}
        autoFocus
        onSubmitEditing={saveLabel}
      />
    </FormScreen>
  );
}

export function PortLabelFormScreen({ portId }: { readonly portId: string }): ReactElement {
  const path = useInventorySnapshot((inventory) => getPortPath(inventory, portId));
  return path ? <PortLabelForm path={path} /> : <NotFoundScreen />;
}
