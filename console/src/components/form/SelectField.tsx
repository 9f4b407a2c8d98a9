import { useController, type UseControllerProps } from 'react-hook-form';

import { Field } from './Field';

export interface SelectOption {
  value: string;
  label: string;
}

interface SelectFieldProps {
  name: string;
  label: string;
  hint?: string;
  options: SelectOption[];
  /** Adds a first option, whose form value is null. */
  emptyLabel?: string;
  rules?: UseControllerProps['rules'];
  onChange?: (value: string | null) => void;
}

export function SelectField({
  name,
  label,
  hint,
  options,
  emptyLabel,
  rules,
  onChange,
}: SelectFieldProps) {
  const { field, fieldState } = useController({ name, rules });

  function handleChange(value: string | null) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field label={label} hint={hint} errorCode={fieldState.error?.message}>
      {controlProps => (
        <select
          {...controlProps}
          {...field}
          value={field.value ?? ''}
          onChange={event => handleChange(event.target.value || null)}
        >
          {emptyLabel && <option value="">{emptyLabel}</option>}
          {options.map(option => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Field>
  );
}
