import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form/TextField';

export function EmailField({ autoComplete }: { autoComplete: 'username' | 'off' }) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      name="email"
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      spellCheck={false}
      autoComplete={autoComplete}
      rules={{ required: 'required' }}
    />
  );
}

/** Edits the form's `password` and `repeatedPassword`. */
export function NewPasswordFields() {
  const { t } = useTranslation('auth');
  return (
    <>
      <TextField
        name="password"
        label={t('fields.newPassword')}
        hint={t('fields.newPasswordHint')}
        type="password"
        autoComplete="new-password"
        rules={{ required: 'required' }}
      />
      <TextField
        name="repeatedPassword"
        label={t('fields.repeatedPassword')}
        type="password"
        autoComplete="new-password"
        rules={{
          validate: (value: string, values: FieldValues) =>
            value === values.password || 'passwords_differ',
        }}
      />
    </>
  );
}
