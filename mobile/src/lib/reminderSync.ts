import type { Language } from '@okolo/common/localized';
import { Mutex } from 'async-mutex';

import type { NotificationService } from '../services/notifications';
import type { PlannerItem } from '../utils/plannerItems';
import { listReminderTriggers, REMINDER_ID_PREFIX } from '../utils/reminders';
import { createReminderNotification } from './notificationContent';

/** Android's limit; iOS allows 64. Later reminders are scheduled by a later sync. */
const MAX_PENDING_COUNT = 50;

const syncMutex = new Mutex();

/** Makes the system's pending reminders match `items`. */
export function syncReminders(
  notifications: NotificationService,
  items: PlannerItem[],
  language: Language,
  timeZone: string,
): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const nowMs = Date.now();
    const triggers = listReminderTriggers(items);
    const scheduledIds = await notifications.getScheduledIds();

    // Android delivers inexact alarms late, so a due reminder that is still pending is kept.
    const expectedTriggers = triggers
      .filter(({ id, timestampMs }) => timestampMs > nowMs || scheduledIds.includes(id))
      .slice(0, MAX_PENDING_COUNT);
    const expectedIds = new Set(expectedTriggers.map(trigger => trigger.id));

    for (const id of scheduledIds) {
      if (id.startsWith(REMINDER_ID_PREFIX) && !expectedIds.has(id)) {
        await notifications.cancelNotification(id);
      }
    }
    // Scheduling an existing id again updates its text after a change of title or language.
    for (const trigger of expectedTriggers) {
      if (trigger.timestampMs > Date.now()) {
        const notification = createReminderNotification(trigger, language, timeZone);
        await notifications.scheduleNotification(notification, trigger.timestampMs);
      }
    }
  });
}
