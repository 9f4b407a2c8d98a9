import { useMutation } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Form } from '../../components/form/Form';
import { applyFieldErrors } from '../../lib/apiErrors';
import { requestPasswordReset } from './authApi';
import { EmailField } from './AuthFields';
import { AuthLayout } from './AuthLayout';

interface ForgottenPasswordPageProps {
  initialEmail: string;
  onBack: () => void;
}

export function ForgottenPasswordPage({ initialEmail, onBack }: ForgottenPasswordPageProps) {
  const { t } = useTranslation('auth');
  const form = useForm({ defaultValues: { email: initialEmail } });
  const resetMutation = useMutation({
    mutationFn: requestPasswordReset,
    onError: error => applyFieldErrors(form, error),
  });

  return (
    <AuthLayout title={t('reset.title')} description={t('reset.description')}>
      {resetMutation.isSuccess ? (
        <Banner tone="success" title={t('reset.sentTitle')}>
          {t('reset.sent', { email: resetMutation.variables.trim() })}
        </Banner>
      ) : (
        <Form form={form} onSubmit={({ email }) => resetMutation.mutate(email)}>
          <EmailField autoComplete="username" />
          <ErrorBanner error={resetMutation.error} />
          <Button type="submit" variant="primary" isLoading={resetMutation.isPending}>
            {t('reset.submit')}
          </Button>
        </Form>
      )}
      <Button variant="text" size="small" icon={ArrowLeft} onClick={onBack}>
        {t('backToSignIn')}
      </Button>
    </AuthLayout>
  );
}
