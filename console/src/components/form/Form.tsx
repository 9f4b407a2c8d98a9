import type { FormEvent, ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Stack } from '../common/Layout';

interface FormProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  onSubmit: (values: Values) => void;
  children: ReactNode;
}

export function Form<Values extends FieldValues>({ form, onSubmit, children }: FormProps<Values>) {
  function handleSubmit(event: FormEvent) {
    // Server errors on fields without rules would otherwise block the next submission.
    form.clearErrors();
    void form.handleSubmit(values => onSubmit(values))(event);
  }

  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack>{children}</Stack>
      </form>
    </FormProvider>
  );
}
