import { screen, waitFor } from '@testing-library/react-native';

import { createNoticeNotification } from '../../src/lib/notificationContent';
import { createEvent, createLocalized, createNewsItem, createPlace } from '../support/factories';
import { createInstalledPhone, type PhoneOptions } from '../support/phone';
import {
  launchApp,
  navigateTo,
  pressButton,
  pressByRole,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { createNotice, serveFeed, serveNotices } from '../support/residentRoutes';
import {
  createNotifiablePhone,
  emitNotice,
  goOffline,
  goOnline,
  pressLatestNotification,
  waitForRoute,
} from '../support/residentSteps';

const launchNotifiableApp = async (options?: PhoneOptions) =>
  launchApp(await createNotifiablePhone(options));

describe('delivery', () => {
  it.each([
    ['de', 'Brücke gesperrt'],
    ['cs', 'Bridge closed'],
  ] as const)('shows a notice on a phone set to %s as "%s"', async (language, title) => {
    const phone = await launchNotifiableApp({ settings: { language } });

    await emitNotice(phone, createNotice());

    expect(phone.services.notifications.shown).toMatchObject([{ title }]);
  });

  it('unregisters on an opt-out in Settings', async () => {
    const { services } = await launchNotifiableApp();
    await navigateTo('Settings');

    await pressByRole('switch', 'Notifications');

    expect(services.pushGateway.isRegistered()).toBe(false);
  });

  it('registers when notifications are turned back on', async () => {
    const { services } = await launchNotifiableApp({ settings: { notificationsOn: false } });
    await navigateTo('Settings');

    await pressByRole('switch', 'Notifications');

    expect(services.pushGateway.isRegistered()).toBe(true);
  });

  it('repeats a failed registration on reconnection', async () => {
    const phone = await createNotifiablePhone();
    jest.spyOn(phone.services.pushGateway, 'register').mockRejectedValueOnce(new Error('Offline'));
    await goOffline(phone);
    await launchApp(phone);

    await goOnline(phone);

    expect(phone.services.pushGateway.isRegistered()).toBe(true);
  });
});

describe('a tap', () => {
  const place = createPlace({ id: 'town-hall' });
  const event = createEvent({ id: 'concert' });

  it.each([
    ['PlaceDetail', 'place', place.id],
    ['EventDetail', 'event', event.id],
    ['NewsAndEvents', 'none', null],
    ['NewsAndEvents', 'place', 'missing'],
    ['NewsAndEvents', 'event', 'missing'],
    ['NewsAndEvents', 'news', 'missing'],
  ] as const)(
    'opens %s for target type %s with id %s',
    async (expectedRoute, targetType, targetId) => {
      const phone = await launchNotifiableApp({ content: { places: [place], events: [event] } });
      await emitNotice(phone, createNotice({ targetType, targetId }));

      await pressLatestNotification(phone);

      await waitForRoute(expectedRoute);
    },
  );

  it('opens News when the phone is offline and lacks the target', async () => {
    const phone = await launchNotifiableApp();
    await emitNotice(phone, createNotice({ targetType: 'news', targetId: 'missing' }));
    await goOffline(phone);

    await pressLatestNotification(phone);

    expect(await screen.findByText('That item isn’t available.')).toBeVisible();
    await waitForRoute('NewsAndEvents');
  });

  it('opens the target from a cold start, and Back leads to Home', async () => {
    const phone = await createNotifiablePhone();
    const newsItem = createNewsItem();
    serveFeed(phone.server, { news: [newsItem] });
    const notice = createNotice({ targetType: 'news', targetId: newsItem.id });
    phone.services.notifications.pressNotification(createNoticeNotification(notice, 'en'));

    await launchApp(phone);
    await screen.findByRole('heading', { name: 'New bridge opens' });
    await pressButton('Back');

    await waitForRoute('Home');
  });
});

describe('banner and list', () => {
  async function launchWithNotices(options?: PhoneOptions) {
    const phone = await createNotifiablePhone(options);
    const { sendNotice } = serveNotices(phone.server);
    sendNotice({ title: createLocalized({ en: 'Water outage' }) });
    sendNotice({ sentAt: new Date(Date.now() - 2 * 3_600_000).toISOString() });
    await launchApp(phone);
    await screen.findByText('Bridge closed');
    return { phone, sendNotice };
  }

  it('leads from the latest notice on Home to the earlier ones', async () => {
    await launchWithNotices();

    await pressButton('Town notice · 2 hours ago');

    expect(await screen.findByText('Water outage')).toBeVisible();
  });

  it('shows a notice on Home when it arrives', async () => {
    const { phone, sendNotice } = await launchWithNotices();

    await emitNotice(phone, sendNotice({ title: createLocalized({ en: 'Storm warning' }) }));

    expect(await screen.findByText('Storm warning')).toBeVisible();
  });

  it('keeps the banner offline after a restart', async () => {
    const { phone } = await launchWithNotices();

    await goOffline(phone);
    await restartApp(phone);

    expect(await screen.findByText('Bridge closed')).toBeVisible();
  });

  it('keeps the banner after an opt-out', async () => {
    await launchWithNotices({ settings: { notificationsOn: false } });

    expect(screen.getByText('Bridge closed')).toBeVisible();
  });

  it("opens a notice's target from the list", async () => {
    const place = createPlace();
    const { sendNotice } = await launchWithNotices({ content: { places: [place] } });
    sendNotice({ targetType: 'place', targetId: place.id });
    await navigateTo('Notices');

    await pressButton('See the place');

    await waitForRoute('PlaceDetail');
  });

  it('offers Retry when the list has never loaded', async () => {
    const { server } = await renderApp();
    await navigateTo('Notices');
    await screen.findByText('Notices couldn’t be loaded');
    serveNotices(server);

    await pressButton('Retry');

    expect(await screen.findByText('No notices')).toBeVisible();
  });
});

describe('permission', () => {
  it('is requested only after the user accepts the offer on Home', async () => {
    const { services } = await renderApp();
    await screen.findByText('Hear from the town first');
    expect(await services.notifications.getPermission()).toBe('undetermined');

    await pressButton('Allow');

    expect(await services.notifications.getPermission()).toBe('granted');
    await waitFor(() => expect(screen.queryByText('Hear from the town first')).toBeNull());
  });

  it('turns notifications off when the user declines the offer', async () => {
    const { services } = await renderApp();

    await pressButton('No, thanks');

    expect(services.pushGateway.isRegistered()).toBe(false);
  });

  it('links from Settings to the system settings after a denial', async () => {
    const phone = await createInstalledPhone();
    phone.services.notifications.setPermission('denied');
    await launchApp(phone);
    await navigateTo('Settings');

    await pressButton(/Notifications for Okolo are turned off/);

    expect(phone.services.device.systemSettingsOpenCount).toBe(1);
  });
});
