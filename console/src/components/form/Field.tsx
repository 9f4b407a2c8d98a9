import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateFieldCode } from '../../lib/apiErrors';
import styles from './Field.module.css';

export interface ControlProps {
  id: string;
  className: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps {
  label: string;
  hint?: ReactNode;
  /** A key of `fieldCodes` in any translation namespace. */
  errorCode?: string;
}

function FieldMessages({ id, hint, errorCode }: Omit<FieldProps, 'label'> & { id: string }) {
  // Subscribes to language changes, which `translateFieldCode` does not.
  useTranslation();
  return (
    <div id={id} className={styles.messages}>
      {errorCode && <p className={styles.error}>{translateFieldCode(errorCode)}</p>}
      {hint && <p className="caption">{hint}</p>}
    </div>
  );
}

/** Gives one control its label, hint and error. Spread the argument of `children` on it. */
export function Field({
  label,
  hint,
  errorCode,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }) {
  const controlId = useId();
  const messagesId = useId();
  return (
    <div className={styles.field}>
      <label htmlFor={controlId} className={styles.label}>
        {label}
      </label>
      {children({
        id: controlId,
        className: styles.control,
        'aria-invalid': Boolean(errorCode),
        'aria-describedby': messagesId,
      })}
      <FieldMessages id={messagesId} hint={hint} errorCode={errorCode} />
    </div>
  );
}

/** Like `Field`, for a value that is edited with several controls. */
export function FieldGroup({
  label,
  hint,
  errorCode,
  children,
}: FieldProps & { children: ReactNode }) {
  const labelId = useId();
  const messagesId = useId();
  return (
    <div
      role="group"
      className={styles.field}
      aria-labelledby={labelId}
      aria-describedby={messagesId}
    >
      <span id={labelId} className={styles.label}>
        {label}
      </span>
      {children}
      <FieldMessages id={messagesId} hint={hint} errorCode={errorCode} />
    </div>
  );
}

/** Lays fields out in a row that wraps. */
export function FieldRow({ children }: { children: ReactNode }) {
  return <div className={styles.fieldRow}>{children}</div>;
}
