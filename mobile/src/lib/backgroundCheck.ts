import type { Language } from '@okolo/common/localized';

import { createContentStore } from '../offline/contentStore';
import { readInstallation } from '../offline/queries';
import { loadReconciledPlanner } from '../offline/reconciledPlanner';
import type { Services } from '../services';
import { syncFeed } from './feed';
import { fetchLatestVersion } from './latestVersion';
import { refreshStoredNotices } from './notices';
import { createNoticeNotification } from './notificationContent';
import { deliverPendingNotices } from './pollingPushGateway';
import { syncReminders } from './reminderSync';
import { loadSettings, type Settings } from './settings';

async function showPendingNotices(services: Services, { language, notificationsOn }: Settings) {
  if (!notificationsOn) {
    return;
  }
  let shownCount = 0;
  await deliverPendingNotices(services, async notice => {
    await services.notifications.showNotification(createNoticeNotification(notice, language));
    shownCount += 1;
  });
  if (shownCount > 0) {
    await refreshStoredNotices(services);
  }
}

/** Lets the reminders follow an event that is moved or deleted while the app is closed. */
async function refreshReminders(services: Services, language: Language) {
  const { httpClient, notifications, storage } = services;
  const store = createContentStore(services);
  const hasPendingReminders = (await notifications.getScheduledIds()).length > 0;
  const installation = hasPendingReminders ? await readInstallation(store.database) : null;
  if (installation) {
    await syncFeed(httpClient, store);
    const { items } = await loadReconciledPlanner({ storage, database: store.database }, language);
    await syncReminders(notifications, items, language, installation.town.timeZone);
  }
}

/**
 * The background fetch task. It needs no React tree and downloads no package or asset. A step that
 * fails does not stop the others, and the next run repeats it.
 */
export async function runBackgroundCheck(services: Services): Promise<void> {
  const settings = await loadSettings(services);
  await Promise.allSettled([
    fetchLatestVersion(services),
    showPendingNotices(services, settings),
    refreshReminders(services, settings.language),
  ]);
}
