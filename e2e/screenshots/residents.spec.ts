import type { ApiSchemas } from '@okolo/common/api';
import { createItem } from '@okolo/mobile/src/utils/plannerItems';

import { openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';
import { startInstalledSession } from '../support/phoneSession';
import { PHONE_VARIANTS } from '../support/screenshots';

const SAMPLE_PAGE = `<body style="margin:0;padding:20px;font-family:sans-serif;background:#fff">
  <h1>Museum</h1><p>Open Tuesday to Sunday, 10:00–18:00.</p></body>`;

/** Returns a planner with tomorrow's trip and an ended copy of `event`, which it publishes. */
async function createPlannerWithEndedEvent(api: EditorApi, event: ApiSchemas['Event']) {
  const getTime = (dayOffset: number) =>
    new Date(Date.now() + dayOffset * 86_400_000).toISOString();
  const period = { startAt: getTime(-2), endAt: getTime(-1.9) };
  const { title, category, venueText, imageUrl } = event;
  const { id } = await api.send<ApiSchemas['Event']>('POST', '/events', {
    title,
    category,
    venueText,
    imageUrl,
    ...period,
    status: 'published',
  });
  const trip = {
    id: 'trip',
    name: 'Rynek – Zamek',
    nodeIds: [],
    segmentIds: [],
    totalKm: 5.2,
    totalMin: 80,
  };
  const date = getTime(1).slice(0, 10);
  const items = [
    createItem({ kind: 'trip', refId: trip.id, title: trip.name, date }),
    createItem({ kind: 'event', refId: id, title: title.pl, date }),
  ];
  return { items, trips: [trip] };
}

for (const variant of PHONE_VARIANTS) {
  const { language } = variant;

  test(`news, events and planner, ${variant.name}`, async ({ browser, stack }) => {
    const { phone, t, pressButton, goBack, selectOption, pressText, storePlanner, captureScreen } =
      await startInstalledSession(browser, stack, variant);
    const api = await EditorApi.signIn(stack);
    const { news } = await api.get<ApiSchemas['Feed']>('/feed');
    const findEvent = (search: string) => api.findItem<ApiSchemas['Event']>('/events', search);
    const [exhibition, market, walk] = await Promise.all(
      ['Cobalt', 'Farmers', 'mine walk'].map(findEvent),
    );

    async function waitForSnackbarToClose() {
      await phone.getByText(t('planner.added')).waitFor();
      await phone.getByText(t('planner.added')).waitFor({ state: 'hidden' });
    }

    await openTab(phone, t('common.tabs.Planner'));
    await captureScreen('planner-empty');
    await pressButton(t('planner.empty.action'));
    await captureScreen('events');
    for (const { title } of [exhibition, walk]) {
      await pressButton(t('planner.addItem', { title: title[language] }));
    }
    await captureScreen('events-saved');
    await waitForSnackbarToClose();

    await pressText(market.title[language]);
    await captureScreen('event-detail');
    await setDeviceState(phone, { notifications: 'denied' });
    await phone.getByText(t('planner.reminder.denied')).scrollIntoViewIfNeeded();
    await captureScreen('event-detail-denied');
    await setDeviceState(phone, { notifications: 'granted' });
    await selectOption(t('planner.reminder.options.1h'));
    await pressButton(t('planner.add'));
    await waitForSnackbarToClose();
    await goBack();

    await selectOption(t('events.tabs.news'));
    await captureScreen('news');
    await pressText(news[0].title[language]);
    await captureScreen('news-detail');
    await pressButton(t('planner.add'));
    await waitForSnackbarToClose();
    await goBack();
    await setDeviceState(phone, { connection: 'offline' });
    await captureScreen('news-offline');
    await api.send('DELETE', `/events/${walk.id}?revision=${walk.revision}`);
    await setDeviceState(phone, { connection: 'wifi' });
    await goBack();

    await phone.getByText(t('planner.unavailable')).waitFor();
    await captureScreen('planner');
    await pressButton(t('planner.reminder.edit', { title: market.title[language] }));
    await captureScreen('planner-reminder');
    await pressButton(t('planner.reminder.done'));
    await pressButton(t('planner.removeItem', { title: exhibition.title[language] }));
    await captureScreen('planner-undo');
    await pressButton(t('common.undo'));

    const planner = await createPlannerWithEndedEvent(api, market);
    await storePlanner(planner);
    await setDeviceState(phone, {});
    await phone.getByText(t('events.ended')).waitFor();
    await captureScreen('planner-trip-and-ended');
    await pressButton(t('planner.reminder.edit', { title: planner.trips[0].name }));
    await selectOption('08:00');
    await captureScreen('planner-trip-reminder');
    await pressButton(t('planner.reminder.done'));

    await phone.evaluate(() => localStorage.setItem('planner', '{'));
    await setDeviceState(phone, {});
    await captureScreen('planner-unreadable');
    await phone.route('**/feed', route => route.abort());
    await openTab(phone, t('common.tabs.Home'));
    await pressButton(t('home.tiles.NewsAndEvents'));
    await captureScreen('news-refresh-failed');
    await phone.context().close();
  });

  test(`notices, weather, scanner and browser, ${variant.name}`, async ({ browser, stack }) => {
    await stack.waitForWeather();
    const { phone, t, pressButton, goBack, scanCode, captureScreen } = await startInstalledSession(
      browser,
      stack,
      variant,
    );

    await captureScreen('home-notification-offer');
    await pressButton(t('notices.prompt.allow'));
    await phone.getByRole('button', { name: t('notices.bannerCaption', { age: '' }) }).click();
    await captureScreen('notices');
    await goBack();

    await pressButton(t('home.tiles.Weather'));
    await captureScreen('weather');
    await setDeviceState(phone, { connection: 'offline' });
    await captureScreen('weather-stale');
    await phone.evaluate(() => localStorage.removeItem('weather'));
    await phone.reload();
    await pressButton(t('home.tiles.Weather'));
    await captureScreen('weather-unavailable');
    await goBack();

    await pressButton(t('home.tiles.QrScanner'));
    await captureScreen('scanner-permission');
    await setDeviceState(phone, { camera: 'denied' });
    await captureScreen('scanner-denied');
    await setDeviceState(phone, { camera: 'granted' });
    await captureScreen('scanner');
    await scanCode('Note: closed on Monday');
    await captureScreen('scanner-text');
    await pressButton(t('scanner.scanAgain'));
    await scanCode('tel:+48751234567');
    await captureScreen('scanner-refused');
    await pressButton(t('scanner.scanAgain'));

    await phone.route('https://museum.example/', route =>
      route.fulfill({ contentType: 'text/html; charset=utf-8', body: SAMPLE_PAGE }),
    );
    await scanCode('https://museum.example/');
    await captureScreen('browser-offline');
    await setDeviceState(phone, { connection: 'wifi' });
    await captureScreen('browser');
    await phone.context().close();
  });
}
