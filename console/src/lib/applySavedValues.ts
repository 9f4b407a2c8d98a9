import type { FieldValues, UseFormReturn } from 'react-hook-form';

/**
 * Resets `form` to `savedValues`, the server's response to `submittedValues`. A field that was
 * edited while the request was in flight keeps its value and stays dirty.
 */
export function applySavedValues<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'reset' | 'resetDefaultValues'>,
  submittedValues: Values,
  savedValues: Values,
): void {
  const editedEntries = Object.entries(form.getValues()).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(submittedValues[name]),
  );
  form.reset({ ...savedValues, ...Object.fromEntries(editedEntries) }, { keepDirtyValues: false });
  form.resetDefaultValues(savedValues);
}
