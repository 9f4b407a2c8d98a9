import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StatusBadge } from '../../components/common/Badge';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/common/Dialog';
import { Page } from '../../components/common/Page';
import { SaveErrorBanner } from '../../components/form/SaveErrorBanner';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { useIsUploading } from '../../hooks/useMediaUpload';
import type { ContentItem } from './contentType';
import { useItemTitle } from './ItemLink';
import { useContentForm, type ContentFormOptions } from './useContentForm';

export interface ContentFormProps<
  Item extends ContentItem,
  Values extends FieldValues,
> extends ContentFormOptions<Item, Values> {
  initialItem: Item | undefined;
  onReload: () => void;
  /** Extra header actions for an item that has been saved. */
  renderActions?: (item: Item) => ReactNode;
  /** The fields. They reach the form through react-hook-form's context. */
  children: ReactNode;
}

export function ContentForm<Item extends ContentItem, Values extends FieldValues>({
  initialItem,
  onReload,
  renderActions,
  children,
  ...options
}: ContentFormProps<Item, Values>) {
  const { type } = options;
  const { t } = useTranslation(['content', 'common']);
  const { t: translateType } = useTranslation(type.namespace);
  const getItemTitle = useItemTitle();
  const { form, savedItem, saveItem, saveMutation, deleteMutation } = useContentForm(
    options,
    initialItem,
  );
  const [openDialog, setOpenDialog] = useState<'delete' | 'withdraw' | null>(null);
  const isUploading = useIsUploading();

  const { isDirty, errors } = form.formState;
  const title = savedItem ? getItemTitle(type.getTitle(savedItem)) : translateType('newItem');
  const pendingStatus = saveMutation.isPending ? saveMutation.variables.status : undefined;

  function closeDialog() {
    setOpenDialog(null);
    deleteMutation.reset();
  }

  function withdrawItem() {
    closeDialog();
    saveItem('draft');
  }

  const actions = (
    <>
      {savedItem && renderActions?.(savedItem)}
      {savedItem && (
        <Button variant="dangerText" onClick={() => setOpenDialog('delete')}>
          {t('common:actions.delete')}
        </Button>
      )}
      <Button
        disabled={isUploading || pendingStatus === 'published'}
        isLoading={pendingStatus === 'draft'}
        onClick={() =>
          savedItem?.status === 'published' ? setOpenDialog('withdraw') : saveItem('draft')
        }
      >
        {t('form.saveDraft')}
      </Button>
      <Button
        variant="primary"
        disabled={isUploading || pendingStatus === 'draft'}
        isLoading={pendingStatus === 'published'}
        onClick={() => saveItem('published')}
      >
        {t('form.publish')}
      </Button>
    </>
  );

  return (
    <FormProvider {...form}>
      <Page
        title={title}
        parent={{ label: translateType('title'), path: type.path }}
        badge={savedItem && <StatusBadge status={savedItem.status} />}
        actions={actions}
      >
        {Object.keys(errors).length > 0 && !saveMutation.isError && (
          <Banner tone="danger">{t('form.invalid')}</Banner>
        )}
        {saveMutation.isError && (
          <SaveErrorBanner
            error={saveMutation.error}
            onReload={onReload}
            onOverwrite={() => saveItem(saveMutation.variables.status, { shouldOverwrite: true })}
          />
        )}
        {children}
      </Page>
      <UnsavedChangesGuard hasChanges={isDirty || isUploading} />
      {openDialog === 'withdraw' && (
        <ConfirmDialog
          title={t('form.withdrawTitle')}
          confirmLabel={t('form.withdraw')}
          onConfirm={withdrawItem}
          onClose={closeDialog}
        >
          {t('form.withdrawMessage')}
        </ConfirmDialog>
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('form.deleteTitle', { title })}
          confirmLabel={t('common:actions.delete')}
          isDestructive
          isLoading={deleteMutation.isPending}
          error={deleteMutation.error}
          onConfirm={() => deleteMutation.mutate()}
          onClose={closeDialog}
        >
          {translateType('deleteWarning')} {t('form.deleteMessage')}
        </ConfirmDialog>
      )}
    </FormProvider>
  );
}
