import { type ReactElement, useMemo } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  listUsedValues,
  selectSuggestions,
  type SuggestionSource,
} from '../../store/queries/valueSuggestions';
import { useInventoryStore } from '../../store/state/hooks';
import { FormTextField, type FormTextFieldProps } from '../forms/FormTextField';
import { ChipGroup } from '../ui/Chip';
import { Column } from '../ui/Stacks';

const SOURCE_FIELDS = {
  patchCableType: 'cableType',
  terminationCableType: 'cableType',
  service: 'service',
  device: 'device',
  externalLabel: 'externalLabel',
} as const satisfies Record<SuggestionSource, string>;

interface SuggestionFieldProps<Values extends FieldValues, Parsed> extends Omit<
  FormTextFieldProps<Values, Parsed>,
  'label'
> {
  readonly source: SuggestionSource;
  /** Suggestions come from the records nearest to this panel. */
  readonly panelId: string;
  /** The default is the name of the field that `source` reads. */
  readonly label?: string;
}

/** A text field, followed by values that are already in use as one-tap chips. */
export function SuggestionField<Values extends FieldValues, Parsed>({
  source,
  panelId,
  ...fieldProps
}: SuggestionFieldProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const { control, name, label = t(`common.fields.${SOURCE_FIELDS[source]}`) } = fieldProps;
  const { value, onChange } = useController({ control, name }).field;
  const store = useInventoryStore();
  // Unlike `useInventoryQuery`, this does not sample again when the form's own save commits.
  const usedValues = useMemo(
    () => listUsedValues(store.inventory, source, panelId),
    [store, source, panelId],
  );
  const suggestions = selectSuggestions(usedValues, value);
  return (
    <Column gap={8}>
      <FormTextField kind="name" {...fieldProps} label={label} />
      {suggestions.length > 0 && (
        <ChipGroup<string>
          label={t('portForms.suggestionsFor', { label })}
          options={suggestions.map((text) => ({ value: text, label: text }))}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
