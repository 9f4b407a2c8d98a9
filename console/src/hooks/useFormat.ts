import { resolveLocalized, type Localized } from '@okolo/common/localized';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConsoleLanguage } from '../i18n';
import { formatBytes } from '../utils/format';
import { useTown } from './useTown';

export function useConsoleLanguage(): ConsoleLanguage {
  return useTranslation().i18n.language === 'pl' ? 'pl' : 'en';
}

/** Formatters for the console's language. Times are shown in the town's time zone. */
export function useFormat() {
  const language = useConsoleLanguage();
  const timeZone = useTown().data?.timeZone;

  return useMemo(() => {
    const locale = language === 'pl' ? 'pl-PL' : 'en-GB';
    const dateTimeFormat = new Intl.DateTimeFormat(locale, {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    });
    return {
      localize: (value: Localized) => resolveLocalized(value, language),
      formatDateTime: (isoTime: string) => dateTimeFormat.format(new Date(isoTime)),
      formatDateTimeRange: (startTime: string, endTime: string) =>
        dateTimeFormat.formatRange(new Date(startTime), new Date(endTime)),
      formatNumber: (value: number, maximumFractionDigits = 0) =>
        value.toLocaleString(locale, { maximumFractionDigits }),
      formatBytes: (byteCount: number) => formatBytes(byteCount, locale),
    };
  }, [language, timeZone]);
}
