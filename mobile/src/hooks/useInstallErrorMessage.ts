import { useTranslation } from 'react-i18next';

import type { InstallError } from '../offline/installError';
import { useFormatters } from './useFormatters';

/** Returns a function that explains a failed download to the user. */
export function useInstallErrorMessage(): (error: InstallError) => string {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  return error => t(`download.error.${error.code}`, { size: formatBytes(error.requiredBytes) });
}
