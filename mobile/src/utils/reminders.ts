import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { PlannerItem, Reminder } from './plannerItems';

const LEAD_TIMES_MS = { '1h': millisecondsInHour, '1d': millisecondsInDay };

export const REMINDER_ID_PREFIX = 'reminder:';

export interface ReminderTrigger {
  /** Includes `timestampMs`, so a changed start time gives a different id. */
  id: string;
  timestampMs: number;
  startAt: string;
  item: PlannerItem;
}

/** A reminder can be chosen only if it would fire after `nowMs`. */
export function isReminderSelectable(reminder: Reminder, startAt: string, nowMs: number): boolean {
  return reminder === 'none' || Date.parse(startAt) - LEAD_TIMES_MS[reminder] > nowMs;
}

/** Returns the triggers of `items` in chronological order, including past ones. */
export function listReminderTriggers(items: PlannerItem[]): ReminderTrigger[] {
  return items
    .flatMap(item => {
      if (item.reminder === 'none' || item.startAt === null || !item.isAvailable) {
        return [];
      }
      const timestampMs = Date.parse(item.startAt) - LEAD_TIMES_MS[item.reminder];
      const id = `${REMINDER_ID_PREFIX}${item.id}:${timestampMs}`;
      return { id, timestampMs, startAt: item.startAt, item };
    })
    .sort((first, second) => first.timestampMs - second.timestampMs);
}
