import { useTranslation } from 'react-i18next';

import { getApiError } from '../../lib/apiErrors';
import { Banner, ErrorBanner } from '../common/Banner';
import { Button } from '../common/Button';

interface SaveErrorBannerProps {
  error: unknown;
  onReload: () => void;
  onOverwrite: () => void;
}

/** Shows the error of a failed save. A revision conflict gets actions that resolve it. */
export function SaveErrorBanner({ error, onReload, onOverwrite }: SaveErrorBannerProps) {
  const { t } = useTranslation('content');
  switch (getApiError(error)?.code) {
    case 'stale_revision':
      return (
        <Banner
          tone="danger"
          title={t('conflict.changedTitle')}
          actions={
            <>
              <Button size="small" variant="dangerText" onClick={onReload}>
                {t('conflict.reload')}
              </Button>
              <Button size="small" variant="danger" onClick={onOverwrite}>
                {t('conflict.overwrite')}
              </Button>
            </>
          }
        >
          {t('conflict.message')}
        </Banner>
      );
    case 'record_deleted':
      return (
        <Banner
          tone="danger"
          title={t('conflict.deletedTitle')}
          actions={
            <Button size="small" variant="danger" onClick={onOverwrite}>
              {t('conflict.recreate')}
            </Button>
          }
        >
          {t('conflict.message')}
        </Banner>
      );
    default:
      return <ErrorBanner error={error} />;
  }
}
