import type { ApiSchemas } from '@okolo/common/api';

import { openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';
import { type SessionVariant, startInstalledSession } from '../support/phoneSession';

const options = { viewport: { width: 320, height: 640 } };

const VARIANTS: SessionVariant[] = [
  { name: 'polish-320', language: 'pl', options },
  { name: 'czech-320', language: 'cs', options },
];

for (const variant of VARIANTS) {
  const { language } = variant;

  test(`main screens, ${variant.name}`, async ({ browser, stack }) => {
    await stack.waitForWeather();
    const api = await EditorApi.signIn(stack);
    const place = await api.findItem<ApiSchemas['Place']>('/places', 'Ratusz');
    const trail = await api.findItem<ApiSchemas['Trail']>('/trails', 'Castle Loop');
    const event = await api.findItem<ApiSchemas['Event']>('/events', 'Farmers');
    const { phone, t, pressButton, pressText, goBack, captureScreen, captureMap } =
      await startInstalledSession(browser, stack, variant);
    await setDeviceState(phone, { location: 'granted', notifications: 'granted' });

    await captureScreen('home');
    await pressButton(t('settings.title'));
    await captureScreen('settings');
    await goBack();
    await pressButton(t('home.tiles.Weather'));
    await captureScreen('weather');

    await openTab(phone, t('common.tabs.Places'));
    await captureScreen('places');
    await phone.getByRole('searchbox').fill(place.name[language]);
    await pressText(place.name[language]);
    await phone.getByRole('slider').scrollIntoViewIfNeeded();
    await captureScreen('place-detail');

    await openTab(phone, t('common.tabs.Planner'));
    await pressButton(t('planner.empty.action'));
    await captureScreen('events');
    await pressText(event.title[language]);
    await phone.getByRole('button', { name: t('planner.add') }).scrollIntoViewIfNeeded();
    await captureScreen('event-detail');

    await openTab(phone, t('common.tabs.Trails'));
    await captureScreen('trails');
    await pressText(trail.name[language]);
    await captureMap('trail-detail');
    await pressButton(t('walk.start'));
    await captureMap('walk');
    await phone.context().close();
  });
}
