import { useMutation } from '@tanstack/react-query';
import { Ban, Pencil, Send, UserCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { IconButton } from '../../components/common/Button';
import { postJson } from '../../lib/apiClient';
import { getErrorMessage } from '../../lib/apiErrors';
import { DeactivateDialog, EditDialog } from './EditorDialogs';
import { updateEditor, type Editor } from './editorsApi';

export function EditorActions({ editor }: { editor: Editor }) {
  const { t } = useTranslation('editors');
  const [openDialog, setOpenDialog] = useState<'edit' | 'deactivate' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const name = editor.displayName;

  const resendMutation = useMutation({
    mutationFn: () => postJson(`/editors/${editor.id}/invitation`),
    onSuccess: () => toast.success(t('invitationSent', { email: editor.email })),
    onError: error => toast.error(getErrorMessage(error)),
  });
  const reactivateMutation = useMutation({
    mutationFn: () => updateEditor(editor, { isActive: true }),
    onError: error => toast.error(getErrorMessage(error)),
  });

  return (
    <>
      <IconButton
        icon={Pencil}
        label={t('actions.edit', { name })}
        onClick={() => setOpenDialog('edit')}
      />
      {editor.isActive ? (
        <IconButton
          icon={Ban}
          label={t('actions.deactivate', { name })}
          onClick={() => setOpenDialog('deactivate')}
        />
      ) : (
        <IconButton
          icon={UserCheck}
          label={t('actions.reactivate', { name })}
          disabled={reactivateMutation.isPending}
          onClick={() => reactivateMutation.mutate()}
        />
      )}
      {editor.isActive && !editor.hasPassword && (
        <IconButton
          icon={Send}
          label={t('actions.resend', { name })}
          disabled={resendMutation.isPending}
          onClick={() => resendMutation.mutate()}
        />
      )}
      {openDialog === 'edit' && <EditDialog editor={editor} onClose={closeDialog} />}
      {openDialog === 'deactivate' && <DeactivateDialog editor={editor} onClose={closeDialog} />}
    </>
  );
}
