import { useTranslation } from 'react-i18next';

import { useSettings } from '../context/SettingsContext';
import { useShowSnackbar } from '../context/SnackbarContext';
import type { Settings } from '../lib/settings';

/** Returns a function that changes settings and tells the user if they could not be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { updateSettings } = useSettings();
  const showSnackbar = useShowSnackbar();
  return changes => {
    updateSettings(changes).catch(() => showSnackbar({ message: t('common.saveFailed') }));
  };
}
