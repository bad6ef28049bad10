import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { FillInput } from '../../store/commands/fill/fillInput';
import { type FillPreview, previewFill } from '../../store/commands/fill/previewFill';
import { useInventoryQuery, useInventoryStore } from '../../store/state/hooks';
import { formatValidationError } from '../i18n/formatters';
import { createFillInput, type FillValues } from './fillValues';
import type { FillForm } from './useFillForm';

/** Messages by form field. */
export type FillErrors = Partial<Record<string, string>>;

interface LivePreview {
  readonly input: FillInput;
  readonly preview: FillPreview;
  readonly errors: FillErrors;
}

/** Returns the form field that supplies `field` of a record or of the input. */
function getFormField(field: string, { mode }: FillInput): string {
  if (field === 'device' || field === 'label') return 'firstValue';
  if (field !== 'cableId' || mode === 'trunk') return field;
  return mode === 'cableIds' ? 'firstValue' : 'firstCableId';
}

/** Plans the fill after each keystroke has been rendered. */
export function useFillPreview(form: FillForm, currentValues: FillValues): LivePreview {
  const { t } = useTranslation();
  const { context } = useInventoryStore();
  const values = useDeferredValue(currentValues);
  const panelId = form.path.panel.id;
  const lengthM = form.parseLength(values);
  const input = useMemo(
    () => createFillInput(panelId, values, lengthM),
    [panelId, values, lengthM],
  );
  const preview = useInventoryQuery(previewFill, context, input);

  const errors: FillErrors = {};
  for (const { field, error } of preview.status === 'invalid' ? preview.violations : []) {
    // An empty field is not an error until the user tries to save.
    if (error.code === 'required' && !(field in form.formState.errors)) continue;
    errors[getFormField(field, input)] ??= formatValidationError(t, error);
  }
  return { input, preview, errors };
}
