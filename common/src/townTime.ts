import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { cs } from 'date-fns/locale/cs';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { pl } from 'date-fns/locale/pl';
import { parseISO } from 'date-fns/parseISO';

import type { Language } from './localized';

/** A `Date`, a timestamp in milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

export const DATE_LOCALES: Record<Language, Locale> = { pl, de, en: enGB, cs };

/** Returns a date on which date-fns calculates in `timeZone`, whatever the device's zone is. */
export function toTownTime(instant: Instant, timeZone: string): TZDate {
  return new TZDate(new Date(instant).getTime(), timeZone);
}

/** Formats `instant` in `timeZone` with the date-fns `pattern`. */
export function formatTownTime(
  instant: Instant,
  timeZone: string,
  pattern: string,
  language: Language,
): string {
  return format(toTownTime(instant, timeZone), pattern, { locale: DATE_LOCALES[language] });
}

/** Returns the calendar day of `instant` in `timeZone` as `yyyy-MM-dd`. */
export function getTownDay(instant: Instant, timeZone: string): string {
  return format(toTownTime(instant, timeZone), 'yyyy-MM-dd');
}

/** Reads `yyyy-MM-dd` or `yyyy-MM-ddTHH:mm` as a time in `timeZone`. Other text gives an invalid date. */
export function parseTownTime(localTime: string, timeZone: string): Date {
  return new Date(parseISO(localTime, { in: value => toTownTime(value, timeZone) }).getTime());
}
