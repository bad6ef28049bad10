import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../forms/FormTextField';
import { FieldRow } from '../../ui/Field';
import type { TerminationFieldProps, TerminationValues } from './terminationFormValues';

interface IdentifierRowProps extends Pick<TerminationFieldProps, 'form'> {
  readonly names: readonly (keyof TerminationValues)[];
}

export function IdentifierRow({ form, names }: IdentifierRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldRow>
      {names.map((name) => (
        <FormTextField
          key={name}
          control={form.control}
          name={name}
          kind="identifier"
          label={t(`common.fields.${name}`)}
        />
      ))}
    </FieldRow>
  );
}
