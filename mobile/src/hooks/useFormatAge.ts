import { DATE_LOCALES } from '@okolo/common/townTime';
import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../context/SettingsContext';
import { useNow } from './useNow';

/** Returns a formatter such as "2 hours ago". A timestamp ahead of the device's clock is "just now". */
export function useFormatAge(): (timestamp: string) => string {
  const { t } = useTranslation();
  const locale = DATE_LOCALES[useLanguage()];
  const nowMs = useNow();
  return timestamp =>
    nowMs - Date.parse(timestamp) < millisecondsInMinute
      ? t('notices.justNow')
      : formatDistanceStrict(timestamp, nowMs, { addSuffix: true, locale });
}
