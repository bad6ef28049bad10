import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatPortName } from '../../../store/model/paths';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { CableEndPicker } from './CableEndPicker';
import { getEditedCable, type PatchFieldProps } from './patchFormValues';

/** The end from which the form was opened. A fixed end is shown only when it has an error. */
export function NearEndField({ form, target }: PatchFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { error } = useController({ control: form.control, name: 'fromPortId' }).fieldState;
  const [isMoving, setIsMoving] = useState(false);
  const label = t('portForms.patch.nearEnd');
  if (!getEditedCable(target)) {
    return error?.message ? <Banner tone="error" title={error.message} /> : null;
  }
  return (
    <Field label={label} error={error?.message}>
      {isMoving ? (
        <CableEndPicker form={form} target={target} name="fromPortId" label={label} />
      ) : (
        <RowGroup>
          <ListRow
            title={formatPortName(target.path)}
            titleFont="mono"
            trailing={
              <AppText font="semibold" color="accent">
                {t('portForms.patch.moveNearEnd')}
              </AppText>
            }
            onPress={() => setIsMoving(true)}
          />
        </RowGroup>
      )}
    </Field>
  );
}
