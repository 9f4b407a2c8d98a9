import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { Button, LinkButton } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { usePublishDrafts } from './osmImportQueries';
import type { ImportedRecord } from './proposals';

/** Leads from imported drafts to a published package. */
export function ImportedDraftsBanner({ records }: { records: ImportedRecord[] }) {
  const { t } = useTranslation('osmImport');
  const [isConfirming, setIsConfirming] = useState(false);
  const publishDrafts = usePublishDrafts();
  const drafts = records.filter(record => record.status === 'draft');
  const count = drafts.length;

  if (count === 0) {
    const packageLink = (
      <LinkButton variant="primary" size="small" to="/publish">
        {t('drafts.openPublishing')}
      </LinkButton>
    );
    return (
      publishDrafts.isSuccess && (
        <Banner tone="success" actions={packageLink}>
          {t('drafts.published')}
        </Banner>
      )
    );
  }
  return (
    <>
      <Banner
        actions={
          <Button variant="primary" size="small" onClick={() => setIsConfirming(true)}>
            {t('drafts.publish', { count })}
          </Button>
        }
      >
        {t(publishDrafts.data?.skipped.length ? 'drafts.incomplete' : 'drafts.message')}
      </Banner>
      {isConfirming && (
        <ConfirmDialog
          title={t('drafts.publish', { count })}
          confirmLabel={t('drafts.confirm')}
          isLoading={publishDrafts.isPending}
          error={publishDrafts.error}
          onConfirm={() =>
            publishDrafts.mutate(drafts, { onSuccess: () => setIsConfirming(false) })
          }
          onClose={() => setIsConfirming(false)}
        >
          {t('drafts.confirmMessage')}
        </ConfirmDialog>
      )}
    </>
  );
}
