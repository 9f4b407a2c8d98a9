import { Send } from 'lucide-react';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Button } from '../../components/common/Button';
import { Card, Row, Stack } from '../../components/common/Layout';
import { Form } from '../../components/form/Form';
import { LanguageTabs } from '../../components/form/LanguageTabs';
import { LocalizedField } from '../../components/form/LocalizedField';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { applyFieldErrors, getApiError } from '../../lib/apiErrors';
import { EMPTY_LOCALIZED } from '../../utils/translationStatus';
import type { NoticeDraft } from './notice';
import styles from './NoticeComposer.module.css';
import { NoticePreview } from './NoticePreview';
import { SendDialog } from './SendDialog';
import { TargetFields } from './TargetFields';
import { useSendNotice } from './useSendNotice';

const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 500;
const EMPTY_DRAFT: NoticeDraft = {
  title: EMPTY_LOCALIZED,
  body: EMPTY_LOCALIZED,
  targetType: 'none',
  targetId: null,
};

export function NoticeComposer({ onSent }: { onSent: () => void }) {
  const { t } = useTranslation('push');
  const form = useForm<NoticeDraft>({ defaultValues: EMPTY_DRAFT });
  const sendMutation = useSendNotice();
  const [draftToConfirm, setDraftToConfirm] = useState<NoticeDraft | null>(null);

  function openConfirmation(draft: NoticeDraft) {
    sendMutation.reset();
    setDraftToConfirm(draft);
  }

  function sendDraft(draft: NoticeDraft) {
    sendMutation.mutate(draft, {
      onSuccess: () => {
        toast.success(t('sentMessage'));
        onSent();
      },
      onError: error => {
        if (getApiError(error)?.code === 'validation_failed') {
          setDraftToConfirm(null);
          applyFieldErrors(form, error);
        }
      },
    });
  }

  return (
    <Card>
      <Form form={form} onSubmit={openConfirmation}>
        <LanguageTabs fieldNames={['title', 'body']}>
          <div className={styles.columns}>
            <Stack>
              <LocalizedField
                name="title"
                label={t('fields.title')}
                maxLength={MAX_TITLE_LENGTH}
                requirePolish="always"
              />
              <LocalizedField
                name="body"
                label={t('fields.body')}
                maxLength={MAX_BODY_LENGTH}
                rowCount={3}
              />
              <TargetFields />
              <Row>
                <Button type="submit" variant="primary" icon={Send}>
                  {t('send')}
                </Button>
              </Row>
            </Stack>
            <NoticePreview />
          </div>
        </LanguageTabs>
      </Form>
      {draftToConfirm && (
        <SendDialog
          draft={draftToConfirm}
          isSending={sendMutation.isPending}
          error={sendMutation.error}
          onConfirm={() => sendDraft(draftToConfirm)}
          onClose={() => setDraftToConfirm(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={form.formState.isDirty} />
    </Card>
  );
}
