import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../forms/FormTextField';
import { ColourField } from '../portForms/ColourField';
import { LengthField } from '../portForms/LengthField';
import { SuggestionField } from '../portForms/SuggestionField';
import type { FillFieldProps } from './fillFieldProps';

/** The optional description of the cables that a mode records. */
export function DetailFields({
  form,
  values: { mode },
  errors,
}: FillFieldProps): ReactElement | null {
  const { t } = useTranslation();
  if (mode !== 'outlets' && mode !== 'patchCables' && mode !== 'trunk') return null;
  const { control } = form;
  const panelId = form.path.panel.id;
  return (
    <>
      <SuggestionField
        control={control}
        name="cableType"
        source={mode === 'patchCables' ? 'patchCableType' : 'terminationCableType'}
        panelId={panelId}
      />
      {mode === 'patchCables' && (
        <>
          <LengthField control={control} name="lengthM" />
          <ColourField control={control} name="colour" />
        </>
      )}
      {mode !== 'trunk' && (
        <>
          <FormTextField
            control={control}
            name="firstCableId"
            kind="identifier"
            label={t('fill.firstValues.cableIds')}
            hint={t('fill.firstCableIdHint')}
            error={errors.firstCableId}
          />
          <SuggestionField control={control} name="service" source="service" panelId={panelId} />
        </>
      )}
    </>
  );
}
