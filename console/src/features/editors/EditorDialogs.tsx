import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { ErrorBanner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ConfirmDialog, Dialog, DialogActions } from '../../components/common/Dialog';
import { Form } from '../../components/form/Form';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { postJson } from '../../lib/apiClient';
import { applyFieldErrors } from '../../lib/apiErrors';
import { EmailField } from '../auth/AuthFields';
import { updateEditor, type Editor } from './editorsApi';

const ROLES: Editor['role'][] = ['editor', 'admin'];

type ProfileValues = Pick<Editor, 'displayName' | 'role'>;
type InvitationValues = ProfileValues & Pick<Editor, 'email'>;

interface EditorDialogProps {
  editor: Editor;
  onClose: () => void;
}

function ProfileFields() {
  const { t } = useTranslation('editors');
  return (
    <>
      <TextField name="displayName" label={t('name')} rules={{ required: 'required' }} />
      <SelectField
        name="role"
        label={t('role')}
        hint={t('roleHint')}
        options={ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
      />
    </>
  );
}

export function InviteDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['editors', 'common']);
  const form = useForm<InvitationValues>({
    defaultValues: { email: '', displayName: '', role: 'editor' },
  });
  const inviteMutation = useMutation({
    mutationFn: (values: InvitationValues) => postJson<Editor>('/editors', values),
    onSuccess: ({ email }) => {
      toast.success(t('invitationSent', { email }));
      onClose();
    },
    onError: error => applyFieldErrors(form, error),
  });

  return (
    <Dialog title={t('invite')} onClose={onClose}>
      <Form form={form} onSubmit={inviteMutation.mutate}>
        <EmailField autoComplete="off" />
        <ProfileFields />
        <ErrorBanner error={inviteMutation.error} />
        <DialogActions>
          <Button onClick={onClose}>{t('common:actions.cancel')}</Button>
          <Button type="submit" variant="primary" isLoading={inviteMutation.isPending}>
            {t('sendInvitation')}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

export function EditDialog({ editor, onClose }: EditorDialogProps) {
  const { t } = useTranslation(['editors', 'common']);
  const form = useForm<ProfileValues>({
    defaultValues: { displayName: editor.displayName, role: editor.role },
  });
  const editMutation = useMutation({
    mutationFn: (values: ProfileValues) => updateEditor(editor, values),
    onSuccess: onClose,
    onError: error => applyFieldErrors(form, error),
  });

  return (
    <Dialog title={editor.email} onClose={onClose}>
      <Form form={form} onSubmit={editMutation.mutate}>
        <ProfileFields />
        <ErrorBanner error={editMutation.error} />
        <DialogActions>
          <Button onClick={onClose}>{t('common:actions.cancel')}</Button>
          <Button type="submit" variant="primary" isLoading={editMutation.isPending}>
            {t('common:actions.save')}
          </Button>
        </DialogActions>
      </Form>
    </Dialog>
  );
}

export function DeactivateDialog({ editor, onClose }: EditorDialogProps) {
  const { t } = useTranslation('editors');
  const deactivateMutation = useMutation({
    mutationFn: () => updateEditor(editor, { isActive: false }),
    onSuccess: onClose,
  });

  return (
    <ConfirmDialog
      title={t('deactivateTitle', { name: editor.displayName })}
      confirmLabel={t('deactivate')}
      isDestructive
      isLoading={deactivateMutation.isPending}
      error={deactivateMutation.error}
      onConfirm={() => deactivateMutation.mutate()}
      onClose={onClose}
    >
      {t('deactivateMessage')}
    </ConfirmDialog>
  );
}
