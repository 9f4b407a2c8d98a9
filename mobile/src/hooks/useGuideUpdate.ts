import { useTranslation } from 'react-i18next';

import { useInstallActions } from '../context/InstallContext';
import { useShowSnackbar } from '../context/SnackbarContext';

/** Returns a function that installs the latest version and confirms its success. */
export function useGuideUpdate(): () => Promise<void> {
  const { t } = useTranslation();
  const { installLatestVersion } = useInstallActions();
  const showSnackbar = useShowSnackbar();
  return async () => {
    if (await installLatestVersion()) {
      showSnackbar({ message: t('download.update.done') });
    }
  };
}
