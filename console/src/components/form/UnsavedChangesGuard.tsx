import { useTranslation } from 'react-i18next';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '../common/Dialog';

/**
 * Asks before the editor leaves a page with unsaved changes. A navigation with `replace: true`
 * is not blocked, so a form can redirect after it has saved or deleted its record.
 */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      hasChanges &&
      historyAction !== NavigationType.Replace &&
      currentLocation.pathname !== nextLocation.pathname,
  );
  useBeforeUnload(event => {
    if (hasChanges) {
      event.preventDefault();
    }
  });

  if (blocker.state !== 'blocked') {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('unsavedChanges.title')}
      confirmLabel={t('unsavedChanges.leave')}
      cancelLabel={t('unsavedChanges.stay')}
      isDestructive
      onConfirm={blocker.proceed}
      onClose={blocker.reset}
    >
      {t('unsavedChanges.message')}
    </ConfirmDialog>
  );
}
