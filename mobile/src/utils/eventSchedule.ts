import { getTownDay, toTownTime } from '@okolo/common/townTime';
import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfDay } from 'date-fns/startOfDay';

export const EVENT_FILTERS = ['today', 'week', 'all'] as const;

export type EventFilter = (typeof EVENT_FILTERS)[number];

export interface Period {
  startAt: string;
  endAt: string;
}

export function hasEnded({ endAt }: Pick<Period, 'endAt'>, nowMs: number): boolean {
  return Date.parse(endAt) <= nowMs;
}

export function isInProgress(period: Period, nowMs: number): boolean {
  return Date.parse(period.startAt) <= nowMs && !hasEnded(period, nowMs);
}

/** `endAt` is exclusive, so a period that ends at midnight does not include the next day. */
export function getLastInstantMs({ startAt, endAt }: Period): number {
  return Math.max(Date.parse(startAt), Date.parse(endAt) - 1);
}

/** A night that runs past midnight is not multi-day, nor is the 25-hour day when DST ends. */
export function isMultiDay(period: Period, timeZone: string): boolean {
  return (
    Date.parse(period.endAt) - Date.parse(period.startAt) >= millisecondsInDay &&
    getTownDay(period.startAt, timeZone) !== getTownDay(getLastInstantMs(period), timeZone)
  );
}

/** True for one calendar day from 00:00 to 23:59 or to the next midnight. */
export function isAllDay(period: Period, timeZone: string): boolean {
  const start = toTownTime(period.startAt, timeZone);
  return (
    start.getTime() === startOfDay(start).getTime() &&
    addMinutes(period.endAt, 1) > endOfDay(start) &&
    !isMultiDay(period, timeZone)
  );
}

/** Returns now for a period in progress, which is listed under today, and otherwise its start. */
export function getListingInstantMs(period: Period, nowMs: number): number {
  return isInProgress(period, nowMs) ? nowMs : Date.parse(period.startAt);
}

function getFilterEndMs(filter: EventFilter, nowMs: number, timeZone: string): number {
  const now = toTownTime(nowMs, timeZone);
  const endsMs = {
    today: endOfDay(now).getTime(),
    week: endOfISOWeek(now).getTime(),
    all: Infinity,
  };
  return endsMs[filter];
}

/**
 * Returns the events of `filter` that have not ended, day by day in town time. Within a day,
 * multi-day events come last, so that a long exhibition does not precede tonight's concert.
 */
export function selectEvents<Event extends Period>(
  events: Event[],
  filter: EventFilter,
  nowMs: number,
  timeZone: string,
): Event[] {
  const filterEndMs = getFilterEndMs(filter, nowMs, timeZone);
  return events
    .filter(event => !hasEnded(event, nowMs) && Date.parse(event.startAt) <= filterEndMs)
    .map(event => ({
      event,
      dayStartMs: startOfDay(toTownTime(getListingInstantMs(event, nowMs), timeZone)).getTime(),
      rank: isMultiDay(event, timeZone) ? 1 : 0,
    }))
    .sort(
      (first, second) =>
        first.dayStartMs - second.dayStartMs ||
        first.rank - second.rank ||
        Date.parse(first.event.startAt) - Date.parse(second.event.startAt),
    )
    .map(({ event }) => event);
}
