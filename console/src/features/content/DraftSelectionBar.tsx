import type { ApiSchemas } from '@okolo/common/api';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner';

import { Button } from '../../components/common/Button';
import { postJson } from '../../lib/apiClient';
import { getErrorMessage } from '../../lib/apiErrors';
import { fetchAllItems, type ContentFilter } from './contentQueries';
import type { ContentItem, ContentType } from './contentType';
import styles from './DraftSelectionBar.module.css';

interface DraftSelectionBarProps<Item extends ContentItem> {
  type: ContentType<Item>;
  filter: ContentFilter;
  hasOtherPages: boolean;
  selectedIds: string[];
  onSelectionChange: (ids: string[]) => void;
}

export function DraftSelectionBar<Item extends ContentItem>({
  type,
  filter,
  hasOtherPages,
  selectedIds,
  onSelectionChange,
}: DraftSelectionBarProps<Item>) {
  const { t } = useTranslation('content');
  const selectAllMutation = useMutation({
    mutationFn: () => fetchAllItems<Item>(type.path, { ...filter, status: 'draft' }),
    onSuccess: drafts => onSelectionChange(drafts.map(draft => draft.id)),
    onError: error => toast.error(getErrorMessage(error)),
  });
  const publishMutation = useMutation({
    mutationFn: () =>
      postJson<ApiSchemas['PublishedDrafts']>('/drafts/publish', {
        items: selectedIds.map(id => ({ type: type.kind, id })),
      }),
    onSuccess: ({ publishedCount, skipped }) => {
      if (publishedCount > 0) {
        toast.success(t('selection.published', { count: publishedCount }));
      }
      if (skipped.length > 0) {
        toast.warning(t('selection.skipped', { count: skipped.length }));
      }
      onSelectionChange([]);
    },
    onError: error => toast.error(getErrorMessage(error)),
  });

  return (
    <div className={styles.bar}>
      <strong role="status">{t('selection.count', { count: selectedIds.length })}</strong>
      {hasOtherPages && (
        <Button
          variant="text"
          size="small"
          isLoading={selectAllMutation.isPending}
          onClick={() => selectAllMutation.mutate()}
        >
          {t('selection.selectAllPages')}
        </Button>
      )}
      <Button variant="text" size="small" onClick={() => onSelectionChange([])}>
        {t('selection.clear')}
      </Button>
      <Button
        variant="primary"
        size="small"
        isLoading={publishMutation.isPending}
        onClick={() => publishMutation.mutate()}
      >
        {t('selection.publish')}
      </Button>
    </div>
  );
}
