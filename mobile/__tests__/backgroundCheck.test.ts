import { runBackgroundCheck } from '../src/lib/backgroundCheck';
import { readLastSeenVersion } from '../src/lib/latestVersion';
import { createPollingPushGateway, deliverPendingNotices } from '../src/lib/pollingPushGateway';
import { syncReminders } from '../src/lib/reminderSync';
import type { Settings } from '../src/lib/settings';
import { loadPlanner } from '../src/offline/plannerStorage';
import { createEvent } from './support/factories';
import { createErrorResponse } from './support/fakeServer';
import { serveFeed, serveNotices } from './support/residentRoutes';
import {
  createNotifiablePhone,
  createPhoneWithSavedEvent,
  getReminderTimes,
} from './support/residentSteps';

async function createPhoneWithPendingNotice(settings?: Partial<Settings>) {
  const phone = await createNotifiablePhone({ settings });
  const { sendNotice } = serveNotices(phone.server);
  await createPollingPushGateway(phone.services).register();
  sendNotice();
  return phone;
}

it('records a new version without downloading it', async () => {
  const { services, server } = await createNotifiablePhone();
  server.publishVersion();

  await runBackgroundCheck(services);

  expect(await readLastSeenVersion(services.storage)).toBe(2);
  expect(server.requests).toEqual(['GET /content/latest']);
});

it("shows a notice in the user's language", async () => {
  const { services } = await createPhoneWithPendingNotice({ language: 'de' });

  await runBackgroundCheck(services);

  expect(services.notifications.shown).toMatchObject([
    { title: 'Brücke gesperrt', body: 'Nutzen Sie die Furt.' },
  ]);
});

it('leaves a shown notice to no later poll', async () => {
  const { services } = await createPhoneWithPendingNotice();
  const deliverNotice = jest.fn();

  await runBackgroundCheck(services);
  await deliverPendingNotices(services, deliverNotice);

  expect(deliverNotice).not.toHaveBeenCalled();
});

it('shows no notice that the foreground has delivered', async () => {
  const { services } = await createPhoneWithPendingNotice();
  await deliverPendingNotices(services, () => {});

  await runBackgroundCheck(services);

  expect(services.notifications.shown).toEqual([]);
});

it('shows no notice after an opt-out', async () => {
  const { services } = await createPhoneWithPendingNotice({ notificationsOn: false });

  await runBackgroundCheck(services);

  expect(services.notifications.shown).toEqual([]);
});

it('shows notices although the version check fails', async () => {
  const { services, server } = await createPhoneWithPendingNotice();
  server.setRoute('GET /content/latest', () => createErrorResponse(500, 'internal_error'));

  await runBackgroundCheck(services);

  expect(services.notifications.shown).toHaveLength(1);
});

it('resolves offline', async () => {
  const { services } = await createPhoneWithPendingNotice();
  services.network.setConnection('offline');

  await expect(runBackgroundCheck(services)).resolves.toBeUndefined();
});

it('moves the reminder of an event that was moved', async () => {
  const event = createEvent();
  const phone = await createPhoneWithSavedEvent(event, '1h');
  const { items } = await loadPlanner(phone.services.storage);
  await syncReminders(phone.services.notifications, items, 'en', 'Europe/Warsaw');
  const period = { startAt: '2099-06-18T17:00:00Z', endAt: '2099-06-18T19:00:00Z' };
  serveFeed(phone.server, { events: [{ ...event, ...period }] });

  await runBackgroundCheck(phone.services);

  expect(getReminderTimes(phone)).toEqual([new Date('2099-06-18T16:00:00Z')]);
});
