import { chooseLanguage, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';
import { startInstalledSession, startSession } from '../support/phoneSession';
import { PHONE_VARIANTS } from '../support/screenshots';

for (const variant of PHONE_VARIANTS) {
  test(`first run, ${variant.name}`, async ({ browser, stack }) => {
    const { phone, t, pressButton, captureScreen } = await startSession(browser, stack, variant);
    await expect(phone.getByRole('radiogroup')).toBeVisible();
    await captureScreen('language');

    await setDeviceState(phone, { connection: 'offline' });
    await chooseLanguage(phone, variant.language);
    await captureScreen('download-offline');

    await pressButton(t('download.later'));
    await captureScreen('home-without-guide');
    await openTab(phone, t('common.tabs.Places'));
    await captureScreen('places-without-guide');

    await setDeviceState(phone, { connection: 'wifi' });
    await pressButton(t('common.noGuide.action'));
    await expect(phone.getByText(t('download.total'))).toBeVisible();
    await captureScreen('download');

    await phone.context().route('**/*.m4a', () => {});
    await pressButton(t('download.start'));
    await expect(phone.getByText(/[1-9]\d%/)).toBeVisible();
    await captureScreen('download-progress');

    await phone.context().route('**/*.m4a', route => route.abort());
    await pressButton(t('common.cancel'));
    await pressButton(t('download.start'));
    await expect(phone.getByText(t('download.failed'))).toBeVisible();
    await captureScreen('download-failed');
    await phone.context().close();
  });

  test(`places, map and settings, ${variant.name}`, async ({ browser, stack }) => {
    await stack.waitForWeather();
    const { phone, t, pressButton, pressText, captureScreen, captureMap } =
      await startInstalledSession(browser, stack, variant);

    await openTab(phone, t('common.tabs.Places'));
    await captureScreen('places-without-location');
    await pressText(t('places.location.title'));
    await captureScreen('places');
    await phone.getByRole('searchbox').fill('xyz');
    await captureScreen('places-no-match');
    await phone.getByRole('searchbox').fill('zamek');
    await phone
      .getByRole('button', { name: t('places.category.monument') })
      .first()
      .click();
    await captureScreen('place-detail');

    await pressButton(t('places.showOnMap'));
    await captureMap('map-selected');
    await pressButton(t('map.locate'));
    await captureMap('map-located');

    await setDeviceState(phone, { notifications: 'granted' });
    await phone.reload();
    await openTab(phone, t('common.tabs.Map'));
    await captureMap('map');
    await openTab(phone, t('common.tabs.Home'));
    await captureScreen('home');

    await pressButton(t('settings.title'));
    await captureScreen('settings');
    await pressButton(t('settings.deleteData'));
    await captureScreen('settings-delete');
    await pressButton(t('common.cancel'));
    await pressButton(t('settings.credits.title'));
    await captureScreen('credits');

    await phone.context().route('**/content/latest', async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), version: 99 } });
    });
    await phone.reload();
    await expect(phone.getByText(t('download.update.title'))).toBeVisible();
    await captureScreen('home-update');
    await phone.context().close();
  });
}
