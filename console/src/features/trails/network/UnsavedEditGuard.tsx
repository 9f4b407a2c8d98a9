import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/common/Dialog';
import { UnsavedChangesGuard } from '../../../components/form/UnsavedChangesGuard';
import type { EditorContext } from './useNetworkEditor';

interface UnsavedEditGuardProps {
  editor: EditorContext;
  hasChanges: boolean;
}

/** Asks before another selection, tool or page discards a panel's unsaved changes. */
export function UnsavedEditGuard({ editor, hasChanges }: UnsavedEditGuardProps) {
  const { t } = useTranslation();
  const { setHasUnsavedChanges, blockedChange } = editor;

  useEffect(() => {
    setHasUnsavedChanges(hasChanges);
    return () => setHasUnsavedChanges(false);
  }, [setHasUnsavedChanges, hasChanges]);

  return (
    <>
      <UnsavedChangesGuard hasChanges={hasChanges} />
      {blockedChange && (
        <ConfirmDialog
          title={t('unsavedChanges.title')}
          confirmLabel={t('unsavedChanges.leave')}
          cancelLabel={t('unsavedChanges.stay')}
          isDestructive
          onConfirm={blockedChange.proceed}
          onClose={blockedChange.cancel}
        >
          {t('unsavedChanges.message')}
        </ConfirmDialog>
      )}
    </>
  );
}
