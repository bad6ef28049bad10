import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function NoteField<Values extends FieldValues, Parsed>(
  props: Pick<FormTextFieldProps<Values, Parsed>, 'control' | 'name'> & {
    readonly name: 'notes' | 'comment';
  },
): ReactElement {
  const { t } = useTranslation();
  const fieldName: 'notes' | 'comment' = props.name;
  return <FormTextField {...props} kind="multiline" label={t(`common.fields.${fieldName}`)} />;
}
