import type { ApiSchemas } from '@okolo/common/api';
import { createI18n } from '@okolo/mobile/src/i18n/createI18n';
import { createItem } from '@okolo/mobile/src/utils/plannerItems';
import type { Browser, Page } from '@playwright/test';

import { installGuide, openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { openPhone, setDeviceState } from '../support/phone';
import { PHONE_VARIANTS, saveScreenshot } from '../support/screenshots';
import type { Stack } from '../support/stack';

const SAMPLE_PAGE = `<body style="margin:0;padding:20px;font-family:sans-serif;background:#fff">
  <h1>Museum</h1><p>Open Tuesday to Sunday, 10:00–18:00.</p></body>`;

/** Installs the guide on a phone of `variant`, and returns the steps that every test uses. */
async function startSession(
  browser: Browser,
  stack: Stack,
  variant: (typeof PHONE_VARIANTS)[number],
) {
  const phone = await openPhone(browser, stack.previewUrl, variant.options);
  await installGuide(phone, variant.language);
  const { t } = createI18n(variant.language);
  const pressButton = (name: string) =>
    phone.getByRole('button', { name, exact: true }).last().click();
  return {
    phone,
    t,
    pressButton,
    goBack: () => pressButton(t('common.back')),
    selectOption: (name: string) => phone.getByRole('radio', { name, exact: true }).click(),
    openCard: (text: string) =>
      phone.getByText(text, { exact: true }).filter({ visible: true }).last().click(),
    scanCode: (text: string) => phone.evaluate(code => window.simulator.qrCodes.emit(code), text),
    capture: (name: string) => saveScreenshot(phone, variant.name, name),
  };
}

/** Replaces the planner with tomorrow's trip and an event that has ended. */
async function storeTripAndEndedEvent(phone: Page, api: EditorApi, event: ApiSchemas['Event']) {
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
  await phone.evaluate(
    text => localStorage.setItem('planner', text),
    JSON.stringify({ formatVersion: 1, items, trips: [trip] }),
  );
  return trip;
}

for (const variant of PHONE_VARIANTS) {
  const { language } = variant;

  test(`news, events and planner, ${variant.name}`, async ({ browser, stack }) => {
    const { phone, t, pressButton, goBack, selectOption, openCard, capture } = await startSession(
      browser,
      stack,
      variant,
    );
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
    await capture('planner-empty');
    await pressButton(t('planner.empty.action'));
    await capture('events');
    for (const { title } of [exhibition, walk]) {
      await pressButton(t('planner.addItem', { title: title[language] }));
    }
    await capture('events-saved');
    await waitForSnackbarToClose();

    await openCard(market.title[language]);
    await capture('event-detail');
    await setDeviceState(phone, { notifications: 'denied' });
    await phone.getByText(t('planner.reminder.denied')).scrollIntoViewIfNeeded();
    await capture('event-detail-denied');
    await setDeviceState(phone, { notifications: 'granted' });
    await selectOption(t('planner.reminder.options.1h'));
    await pressButton(t('planner.add'));
    await waitForSnackbarToClose();
    await goBack();

    await selectOption(t('events.tabs.news'));
    await capture('news');
    await openCard(news[0].title[language]);
    await capture('news-detail');
    await pressButton(t('planner.add'));
    await waitForSnackbarToClose();
    await goBack();
    await setDeviceState(phone, { connection: 'offline' });
    await capture('news-offline');
    await api.send('DELETE', `/events/${walk.id}?revision=${walk.revision}`);
    await setDeviceState(phone, { connection: 'wifi' });
    await goBack();

    await phone.getByText(t('planner.unavailable')).waitFor();
    await capture('planner');
    await pressButton(t('planner.reminder.edit', { title: market.title[language] }));
    await capture('planner-reminder');
    await pressButton(t('planner.reminder.done'));
    await pressButton(t('planner.removeItem', { title: exhibition.title[language] }));
    await capture('planner-undo');
    await pressButton(t('common.undo'));

    const trip = await storeTripAndEndedEvent(phone, api, market);
    await setDeviceState(phone, {});
    await phone.getByText(t('events.ended')).waitFor();
    await capture('planner-trip-and-ended');
    await pressButton(t('planner.reminder.edit', { title: trip.name }));
    await selectOption('08:00');
    await capture('planner-trip-reminder');
    await pressButton(t('planner.reminder.done'));

    await phone.evaluate(() => localStorage.setItem('planner', '{'));
    await setDeviceState(phone, {});
    await capture('planner-unreadable');
    await phone.route('**/feed', route => route.abort());
    await openTab(phone, t('common.tabs.Home'));
    await pressButton(t('home.tiles.NewsAndEvents'));
    await capture('news-refresh-failed');
    await phone.context().close();
  });

  test(`notices, weather, scanner and browser, ${variant.name}`, async ({ browser, stack }) => {
    await stack.waitForWeather();
    const { phone, t, pressButton, goBack, scanCode, capture } = await startSession(
      browser,
      stack,
      variant,
    );

    await capture('home-notification-offer');
    await pressButton(t('notices.prompt.allow'));
    await phone.getByRole('button', { name: t('notices.bannerCaption', { age: '' }) }).click();
    await capture('notices');
    await goBack();

    await pressButton(t('home.tiles.Weather'));
    await capture('weather');
    await setDeviceState(phone, { connection: 'offline' });
    await capture('weather-stale');
    await phone.evaluate(() => localStorage.removeItem('weather'));
    await phone.reload();
    await pressButton(t('home.tiles.Weather'));
    await capture('weather-unavailable');
    await goBack();

    await pressButton(t('home.tiles.QrScanner'));
    await capture('scanner-permission');
    await setDeviceState(phone, { camera: 'denied' });
    await capture('scanner-denied');
    await setDeviceState(phone, { camera: 'granted' });
    await capture('scanner');
    await scanCode('Note: closed on Monday');
    await capture('scanner-text');
    await pressButton(t('scanner.scanAgain'));
    await scanCode('tel:+48751234567');
    await capture('scanner-refused');
    await pressButton(t('scanner.scanAgain'));

    await phone.route('https://museum.example/', route =>
      route.fulfill({ contentType: 'text/html; charset=utf-8', body: SAMPLE_PAGE }),
    );
    await scanCode('https://museum.example/');
    await capture('browser-offline');
    await setDeviceState(phone, { connection: 'wifi' });
    await capture('browser');
    await phone.context().close();
  });
}
