import type { ComponentProps, CSSProperties, ReactNode } from 'react';
import { useController, type UseControllerProps } from 'react-hook-form';

import { Field } from './Field';

export interface TextFieldProps extends Omit<ComponentProps<'input'>, 'name'> {
  name: string;
  label: string;
  hint?: ReactNode;
  /** Renders a text area of at least this many rows. */
  rowCount?: number;
  /** Messages are field codes, for example `{ required: 'required' }`. */
  rules?: UseControllerProps['rules'];
}

/** A text input bound to the enclosing form. Its value is always a string. */
export function TextField({ name, label, hint, rowCount, rules, ...inputProps }: TextFieldProps) {
  const { field, fieldState } = useController({ name, rules });
  return (
    <Field label={label} hint={hint} errorCode={fieldState.error?.message}>
      {controlProps =>
        rowCount ? (
          <textarea
            {...controlProps}
            {...field}
            rows={rowCount}
            lang={inputProps.lang}
            maxLength={inputProps.maxLength}
            style={{ '--row-count': rowCount } as CSSProperties}
          />
        ) : (
          <input autoComplete="off" {...inputProps} {...controlProps} {...field} />
        )
      }
    </Field>
  );
}
