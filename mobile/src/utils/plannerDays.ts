import { getTownDay } from '@okolo/common/townTime';

import { hasEnded, isInProgress, type Period } from './eventSchedule';
import type { PlannerItem } from './plannerItems';

export interface PlannerDay {
  date: string;
  isPast: boolean;
  items: PlannerItem[];
}

/** Returns null for news and trips, which have no end. */
export function getItemPeriod({ startAt, endAt }: PlannerItem): Period | null {
  return startAt !== null && endAt !== null ? { startAt, endAt } : null;
}

export function hasItemEnded(item: PlannerItem, nowMs: number): boolean {
  const period = getItemPeriod(item);
  return period !== null && hasEnded(period, nowMs);
}

/** Items with a start time come first, and the others follow in the order they were saved. */
function compareItems(first: PlannerItem, second: PlannerItem): number {
  return (
    Number(first.startAt === null) - Number(second.startAt === null) ||
    Date.parse(first.startAt ?? first.createdAt) - Date.parse(second.startAt ?? second.createdAt)
  );
}

/**
 * Returns today and the coming days in order, then the past days from the most recent. An event in
 * progress is under today, whichever day it started on.
 */
export function groupItemsByDay(
  items: PlannerItem[],
  nowMs: number,
  timeZone: string,
): PlannerDay[] {
  const today = getTownDay(nowMs, timeZone);
  const itemsByDate = new Map<string, PlannerItem[]>();
  for (const item of [...items].sort(compareItems)) {
    const period = getItemPeriod(item);
    const date = period && isInProgress(period, nowMs) ? today : item.date;
    itemsByDate.set(date, [...(itemsByDate.get(date) ?? []), item]);
  }
  const days = [...itemsByDate]
    .map(([date, dayItems]) => ({ date, isPast: date < today, items: dayItems }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
  return [...days.filter(day => !day.isPast), ...days.filter(day => day.isPast).reverse()];
}
