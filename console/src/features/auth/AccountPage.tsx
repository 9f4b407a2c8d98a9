import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Facts } from '../../components/common/Facts';
import { Card, Columns, Row } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { Form } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { useSession } from '../../hooks/useSession';
import { applyFieldErrors } from '../../lib/apiErrors';
import { changePassword } from './authApi';
import { NewPasswordFields } from './AuthFields';

const EMPTY_VALUES = { currentPassword: '', password: '', repeatedPassword: '' };

export function AccountPage() {
  const { t } = useTranslation(['auth', 'editors']);
  const editor = useSession()?.editor;
  const form = useForm({ defaultValues: EMPTY_VALUES });
  const passwordMutation = useMutation({
    mutationFn: (values: typeof EMPTY_VALUES) =>
      changePassword(values.currentPassword, values.password),
    onSuccess: () => {
      form.reset();
      toast.success(t('account.changed'));
    },
    onError: error => applyFieldErrors(form, error),
  });

  return (
    <Page title={t('account.title')}>
      <Columns>
        <Card title={t('account.changePassword')}>
          <p className="muted">{t('account.description')}</p>
          <Form form={form} onSubmit={passwordMutation.mutate}>
            <TextField
              name="currentPassword"
              label={t('fields.currentPassword')}
              type="password"
              autoComplete="current-password"
              rules={{ required: 'required' }}
            />
            <NewPasswordFields />
            <ErrorBanner error={passwordMutation.error} />
            <Row>
              <Button type="submit" variant="primary" isLoading={passwordMutation.isPending}>
                {t('account.changePassword')}
              </Button>
            </Row>
          </Form>
        </Card>
        {editor && (
          <Card title={editor.displayName}>
            <Facts
              facts={[
                { label: t('fields.email'), value: editor.email },
                { label: t('editors:role'), value: t(`editors:roles.${editor.role}`) },
              ]}
            />
          </Card>
        )}
      </Columns>
    </Page>
  );
}
