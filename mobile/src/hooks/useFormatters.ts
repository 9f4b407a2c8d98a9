import { type Localized, resolveLocalized } from '@okolo/common/localized';
import { formatTownTime, type Instant } from '@okolo/common/townTime';
import { useMemo } from 'react';

import { useTownTimeZone } from '../context/ContentContext';
import { useLanguage } from '../context/SettingsContext';
import { formatBytes, formatDistance } from '../utils/format';

/** Returns the town's time zone, or the device's until the first install. */
export function useTimeZone(): string {
  return useTownTimeZone() ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns formatters for the current language and the town's time zone. */
export function useFormatters() {
  const language = useLanguage();
  const timeZone = useTimeZone();
  return useMemo(
    () => ({
      localize: (value: Localized) => resolveLocalized(value, language),
      formatDistance: (distanceM: number) => formatDistance(distanceM, language),
      formatBytes: (byteCount: number) => formatBytes(byteCount, language),
      formatDate: (instant: Instant, pattern: string) =>
        formatTownTime(instant, timeZone, pattern, language),
    }),
    [language, timeZone],
  );
}
