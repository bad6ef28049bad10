import { useState } from 'react';
import type { FieldValues, Path, PathValue, UseFormReturn } from 'react-hook-form';

type SuggestValue<Values extends FieldValues> = <Name extends Path<Values>>(
  name: Name,
  value: PathValue<Values, Name>,
) => void;

/** Returns a setter that replaces a default or an earlier suggestion, but never the user's input. */
export function useSuggestedValues<Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
): SuggestValue<Values> {
  const [suggestions] = useState(() => new Map(Object.entries(form.getValues())));
  return (name, value) => {
    if (form.getValues(name) !== suggestions.get(name)) return;
    suggestions.set(name, value);
    form.setValue(name, value);
  };
}
