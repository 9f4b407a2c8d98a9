import { useMutation } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocation, useNavigate } from 'react-router';

import { Banner, ErrorBanner } from '../../components/common/Banner';
import { Button, LinkButton } from '../../components/common/Button';
import { Form } from '../../components/form/Form';
import { applyFieldErrors } from '../../lib/apiErrors';
import { setPassword } from './authApi';
import { NewPasswordFields } from './AuthFields';
import { AuthLayout } from './AuthLayout';

/** The target of invitation and reset links. */
export function SetPasswordPage() {
  const { t } = useTranslation('auth');
  const navigate = useNavigate();
  // The token is in the fragment, which browsers do not send to servers or their logs.
  const token = new URLSearchParams(useLocation().hash.slice(1)).get('token');
  const form = useForm({ defaultValues: { password: '', repeatedPassword: '' } });
  const passwordMutation = useMutation({
    mutationFn: (password: string) => setPassword(token!, password),
    onSuccess: () => navigate('/', { replace: true }),
    onError: error => applyFieldErrors(form, error),
  });

  return (
    <AuthLayout title={t('setPassword.title')} description={t('setPassword.description')}>
      {token ? (
        <Form form={form} onSubmit={({ password }) => passwordMutation.mutate(password)}>
          <NewPasswordFields />
          <ErrorBanner error={passwordMutation.error} />
          <Button type="submit" variant="primary" isLoading={passwordMutation.isPending}>
            {t('setPassword.submit')}
          </Button>
        </Form>
      ) : (
        <Banner tone="danger">{t('errorCodes.invalid_link')}</Banner>
      )}
      <LinkButton to="/" variant="text" size="small" icon={ArrowLeft}>
        {t('backToSignIn')}
      </LinkButton>
    </AuthLayout>
  );
}
