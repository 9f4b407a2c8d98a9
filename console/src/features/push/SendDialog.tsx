import type { ApiSchemas } from '@okolo/common/api';
import { LANGUAGES } from '@okolo/common/localized';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Stack } from '../../components/common/Layout';
import { useConsoleLanguage } from '../../hooks/useFormat';
import { getJson } from '../../lib/apiClient';
import { getTranslationStatus } from '../../utils/translationStatus';
import type { NoticeDraft } from './notice';
import { NotificationCard } from './NotificationCard';

interface SendDialogProps {
  draft: NoticeDraft;
  isSending: boolean;
  error: unknown;
  onConfirm: () => void;
  onClose: () => void;
}

export function SendDialog({ draft, isSending, error, onConfirm, onClose }: SendDialogProps) {
  const { t } = useTranslation(['push', 'common']);
  const consoleLanguage = useConsoleLanguage();
  const { data: audience } = useQuery({
    queryKey: ['push', 'audience'],
    queryFn: () => getJson<ApiSchemas['PushAudience']>('/push/audience'),
  });
  const incompleteLanguageNames = LANGUAGES.filter(
    language => getTranslationStatus([draft.title, draft.body], language) !== 'complete',
  ).map(language => t(`common:languages.${language}`));

  return (
    <ConfirmDialog
      title={t('confirmation.title')}
      confirmLabel={t('confirmation.confirm')}
      isLoading={isSending}
      error={error}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <Stack>
        <NotificationCard title={draft.title} body={draft.body} language={consoleLanguage} />
        <p>
          {audience && t('confirmation.audience', { count: audience.deviceCount })}{' '}
          {t('confirmation.irreversible')}
        </p>
        {incompleteLanguageNames.length > 0 && (
          <Banner tone="warning">
            {t('confirmation.untranslated', { languages: incompleteLanguageNames.join(', ') })}
          </Banner>
        )}
      </Stack>
    </ConfirmDialog>
  );
}
