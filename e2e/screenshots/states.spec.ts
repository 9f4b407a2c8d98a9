import type { ApiSchemas } from '@okolo/common/api';
import { createItem } from '@okolo/mobile/src/utils/plannerItems';

import { chooseLanguage, openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';
import { startInstalledSession, startSession } from '../support/phoneSession';
import { PHONE_VARIANTS } from '../support/screenshots';

const COLLECTION_PATHS = ['/news', '/events', '/trails', '/audio-stops', '/places'];
const NOTICES_URL = /\/notices(\?|$)/;

async function publishEmptyGuide(api: EditorApi): Promise<void> {
  for (const path of COLLECTION_PATHS) {
    const { items } = await api.get<{ items: { id: string; revision: number }[] }>(
      `${path}?pageSize=100`,
    );
    for (const { id, revision } of items) {
      await api.send('DELETE', `${path}/${id}?revision=${revision}`);
    }
  }
  await api.publishPackage();
}

/** Creates a trip over a segment that the guide does not have. */
function createOutdatedTrip(name: string, nodeIds: string[]) {
  return { id: name, name, nodeIds, segmentIds: ['deleted'], totalKm: 2, totalMin: 30 };
}

for (const variant of PHONE_VARIANTS) {
  test.describe('before the first publication', () => {
    test.use({ dataset: 'empty' });

    test(`loading states, ${variant.name}`, async ({ browser, stack }) => {
      const { phone, t, pressButton, captureScreen, captureState } = await startSession(
        browser,
        stack,
        variant,
      );
      await chooseLanguage(phone, variant.language);
      await captureState('download-nothing-published', t('download.nothingPublished.title'));

      await phone.route(/\/(content\/latest|weather)$/, () => {});
      await phone.reload();
      await phone.getByLabel(t('common.loading')).waitFor();
      await captureScreen('download-loading');
      await pressButton(t('download.later'));
      await captureScreen('home-loading');
      await pressButton(t('home.tiles.Weather'));
      await captureScreen('weather-loading');
      await phone.context().close();
    });
  });

  test(`empty lists and the crash screen, ${variant.name}`, async ({ browser, stack }) => {
    await publishEmptyGuide(await EditorApi.signIn(stack));
    const { phone, t, pressButton, goBack, selectOption, captureState } =
      await startInstalledSession(browser, stack, variant);

    await pressButton(t('home.tiles.NewsAndEvents'));
    await captureState('news-empty', t('events.noNews.title'));
    await selectOption(t('events.tabs.events'));
    await captureState('events-empty', t('events.noEvents.all'));
    await goBack();
    await pressButton(t('home.tiles.AudioGuide'));
    await captureState('audio-guide-empty', t('audio.empty.title'));
    await goBack();
    await openTab(phone, t('common.tabs.Places'));
    await captureState('places-empty', t('places.empty.title'));
    await openTab(phone, t('common.tabs.Trails'));
    await captureState('trails-empty', t('trails.empty.title'));

    await openTab(phone, t('common.tabs.Home'));
    await phone.getByRole('button', { name: t('notices.bannerCaption', { age: '' }) }).click();
    const noticeList: ApiSchemas['NoticeList'] = { items: [], latestSequence: 0 };
    await phone.route(NOTICES_URL, async route =>
      route.fulfill({ response: await route.fetch(), json: noticeList }),
    );
    await setDeviceState(phone, {});
    await captureState('notices-empty', t('notices.empty.title'));
    await goBack();

    await phone.evaluate(() => {
      window.simulator.device.getAppVersion = () => {
        throw new Error('getAppVersion failed');
      };
    });
    await pressButton(t('settings.title'));
    await captureState('crash', t('crash.title'));
    await phone.context().close();
  });

  test(`trips after a change of the trails, ${variant.name}`, async ({ browser, stack }) => {
    const api = await EditorApi.signIn(stack);
    const { segments } = await api.get<ApiSchemas['TrailNetwork']>('/trail-network');
    const { fromNodeId, toNodeId } = segments[0];
    const reroutedTrip = createOutdatedTrip('Spacer', [fromNodeId, toNodeId]);
    const disconnectedTrip = createOutdatedTrip('Wycieczka', [fromNodeId, 'deleted']);
    const trips = [reroutedTrip, disconnectedTrip];
    const date = new Date().toISOString().slice(0, 10);
    const items = trips.map(trip =>
      createItem({ kind: 'trip', refId: trip.id, title: trip.name, date }),
    );
    const { phone, t, pressText, goBack, storePlanner, captureMap, captureState } =
      await startInstalledSession(browser, stack, variant);
    await storePlanner({ items, trips });
    await setDeviceState(phone, {});

    await openTab(phone, t('common.tabs.Planner'));
    await pressText(reroutedTrip.name);
    await captureMap('trip-rerouted');
    await goBack();
    await pressText(disconnectedTrip.name);
    await captureState('trip-unavailable', t('trips.unavailable.disconnected'));
    await phone.context().close();
  });
}
