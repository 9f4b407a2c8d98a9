import { useTranslation } from 'react-i18next';
import { NavigationType, useBeforeUnload, useBlocker } from 'react-router';

import { ConfirmDialog } from '../common/Dialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** A change within the page, such as another selection, that needs the same confirmation. */
  blockedChange?: { proceed: () => void; cancel: () => void } | null;
}

/**
 * Asks before the editor leaves a page with unsaved changes. A navigation with `replace: true`
 * is not blocked, so a form can redirect after it has saved or deleted its record.
 */
export function UnsavedChangesGuard({ hasChanges, blockedChange }: UnsavedChangesGuardProps) {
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

  const blockedAction =
    blocker.state === 'blocked'
      ? { proceed: blocker.proceed, cancel: blocker.reset }
      : blockedChange;
  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('unsavedChanges.title')}
      confirmLabel={t('unsavedChanges.leave')}
      cancelLabel={t('unsavedChanges.stay')}
      isDestructive
      onConfirm={blockedAction.proceed}
      onClose={blockedAction.cancel}
    >
      {t('unsavedChanges.message')}
    </ConfirmDialog>
  );
}
