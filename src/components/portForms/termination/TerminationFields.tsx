import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteField } from '../../forms/NoteField';
import { SuggestionField } from '../SuggestionField';
import { FarEndTextFields } from './FarEndTextFields';
import { IdentifierRow } from './IdentifierRow';
import type { TerminationFieldProps, TerminationTarget } from './terminationFormValues';

/** Each field subscribes to its own value, so none needs to render with the form. */
export const TerminationFields = memo(function TerminationFields({
  target,
  ...form
}: TerminationFieldProps['form'] & { readonly target: TerminationTarget }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const suggestionProps = { control, panelId: target.path.panel.id };
  return (
    <>
      <SuggestionField
        {...suggestionProps}
        name="device"
        source="device"
        kind="identifier"
        placeholder={t('portForms.termination.devicePlaceholder')}
        autoFocus={!target.termination && !target.continuedValues}
      />
      <IdentifierRow form={form} names={['devicePort']} />
      <IdentifierRow form={form} names={['cableId', 'strandPair']} />
      <SuggestionField {...suggestionProps} name="cableType" source="terminationCableType" />
      <SuggestionField {...suggestionProps} name="service" source="service" />
      <FarEndTextFields form={form} target={target} />
      <NoteField control={control} name="comment" />
    </>
  );
});
