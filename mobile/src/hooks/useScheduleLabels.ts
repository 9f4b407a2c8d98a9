import { getTownDay, parseTownTime, toTownTime } from '@okolo/common/townTime';
import { addDays } from 'date-fns/addDays';
import { useTranslation } from 'react-i18next';

import {
  getLastInstantMs,
  isAllDay,
  isInProgress,
  isMultiDay,
  type Period,
} from '../utils/eventSchedule';
import { useFormatters, useTimeZone } from './useFormatters';

const TIME_PATTERN = 'HH:mm';

/** Polish and Czech write weekdays in lower case, also where one starts a label. */
function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Returns formatters for days and event times in the town's time zone, relative to `nowMs`. */
export function useScheduleLabels(nowMs: number) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const timeZone = useTimeZone();
  const shortDatePattern = t('events.shortDatePattern');

  /** Returns "Today", "Tomorrow", or the `yyyy-MM-dd` day `date` formatted with `pattern`. */
  function formatDay(date: string, pattern: string): string {
    if (date === getTownDay(nowMs, timeZone)) {
      return t('events.today');
    }
    if (date === getTownDay(addDays(toTownTime(nowMs, timeZone), 1), timeZone)) {
      return t('events.tomorrow');
    }
    return capitalizeLabel(formatDate(parseTownTime(date, timeZone), pattern));
  }

  function formatHours(period: Period): string {
    return isAllDay(period, timeZone)
      ? t('events.allDay')
      : `${formatDate(period.startAt, TIME_PATTERN)}–${formatDate(period.endAt, TIME_PATTERN)}`;
  }

  /** For a row that shows its day separately: "19:00–20:30", "18 Jun – 20 Sep" or "Until 23:00". */
  function formatShortPeriod(period: Period): string {
    if (isMultiDay(period, timeZone)) {
      const end = formatDate(getLastInstantMs(period), shortDatePattern);
      return isInProgress(period, nowMs)
        ? t('events.until', { end })
        : `${formatDate(period.startAt, shortDatePattern)} – ${end}`;
    }
    return isInProgress(period, nowMs) && !isAllDay(period, timeZone)
      ? t('events.until', { end: formatDate(period.endAt, TIME_PATTERN) })
      : formatHours(period);
  }

  /** Returns the two lines of a detail screen: the day and the hours, or the start and the end. */
  function formatFullPeriod(period: Period): [string, string] {
    if (isMultiDay(period, timeZone)) {
      const pattern = `PPP, ${TIME_PATTERN}`;
      return [
        formatDate(period.startAt, pattern),
        t('events.until', { end: formatDate(period.endAt, pattern) }),
      ];
    }
    return [capitalizeLabel(formatDate(period.startAt, 'PPPP')), formatHours(period)];
  }

  return { formatDay, formatShortPeriod, formatFullPeriod };
}
