import type { FillValues } from './fillValues';
import type { FillForm } from './useFillForm';
import type { FillErrors } from './useFillPreview';

/** The props of each group of fields on the Fill ports form. */
export interface FillFieldProps {
  readonly form: FillForm;
  readonly values: FillValues;
  readonly errors: FillErrors;
}
