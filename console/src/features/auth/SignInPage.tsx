import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Form } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { applyFieldErrors } from '../../lib/apiErrors';
import { signIn } from './authApi';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './AuthFields';
import { ForgottenPasswordPage } from './ForgottenPasswordPage';

/** `expiredEmail` is the address of an editor whose session the server has just refused. */
export function SignInPage({ expiredEmail }: { expiredEmail?: string }) {
  const { t } = useTranslation('auth');
  // Not a route: navigating would unmount a half-filled form behind an expired session.
  const [isResettingPassword, setIsResettingPassword] = useState(false);
  const form = useForm({ defaultValues: { email: expiredEmail ?? '', password: '' } });
  const signInMutation = useMutation({
    mutationFn: signIn,
    onError: error => applyFieldErrors(form, error),
  });

  if (isResettingPassword) {
    return (
      <ForgottenPasswordPage
        initialEmail={form.getValues('email')}
        onBack={() => setIsResettingPassword(false)}
      />
    );
  }
  return (
    <AuthLayout title={t('signIn.title')} description={t('signIn.description')}>
      {expiredEmail && <Banner>{t('signIn.expired')}</Banner>}
      <Form form={form} onSubmit={signInMutation.mutate}>
        <EmailField autoComplete="username" />
        <TextField
          name="password"
          label={t('fields.password')}
          type="password"
          autoComplete="current-password"
          rules={{ required: 'required' }}
        />
        <ErrorBanner error={signInMutation.error} />
        <Button type="submit" variant="primary" isLoading={signInMutation.isPending}>
          {t('signIn.submit')}
        </Button>
        <Button variant="text" size="small" onClick={() => setIsResettingPassword(true)}>
          {t('signIn.forgotPassword')}
        </Button>
      </Form>
    </AuthLayout>
  );
}
