import { common } from '@okolo/mobile/src/i18n/translations/common';
import { download } from '@okolo/mobile/src/i18n/translations/download';
import { map } from '@okolo/mobile/src/i18n/translations/map';
import { places } from '@okolo/mobile/src/i18n/translations/places';
import { settings } from '@okolo/mobile/src/i18n/translations/settings';
import type { Page } from '@playwright/test';

import { chooseLanguage, installGuide, openTab } from '../support/appSteps';
import { expect, test } from '../support/fixtures';
import { openPhone, setDeviceState, waitForMaps } from '../support/phone';
import { PHONE_VARIANTS, saveScreenshot } from '../support/screenshots';

function pressButton(phone: Page, name: string): Promise<void> {
  return phone.getByRole('button', { name }).first().click();
}

for (const { name: variant, language, options } of PHONE_VARIANTS) {
  const { tabs } = common[language];

  test(`first run, ${variant}`, async ({ browser, stack }) => {
    const phone = await openPhone(browser, stack.previewUrl, options);
    const save = (name: string) => saveScreenshot(phone, variant, name);
    await expect(phone.getByRole('radiogroup')).toBeVisible();
    await save('language');

    await setDeviceState(phone, { connection: 'offline' });
    await chooseLanguage(phone, language);
    await save('download-offline');

    await pressButton(phone, download[language].later);
    await save('home-without-guide');
    await openTab(phone, tabs.Places);
    await save('places-without-guide');

    await setDeviceState(phone, { connection: 'wifi' });
    await pressButton(phone, common[language].noGuide.action);
    await expect(phone.getByText(download[language].total)).toBeVisible();
    await save('download');

    await phone.context().route('**/*.m4a', () => {});
    await pressButton(phone, download[language].start);
    await expect(phone.getByText(/[1-9]\d%/)).toBeVisible();
    await save('download-progress');

    await phone.context().route('**/*.m4a', route => route.abort());
    await pressButton(phone, common[language].cancel);
    await pressButton(phone, download[language].start);
    await expect(phone.getByText(download[language].failed)).toBeVisible();
    await save('download-failed');
    await phone.context().close();
  });

  test(`places, map and settings, ${variant}`, async ({ browser, stack }) => {
    await stack.waitForWeather();
    const phone = await openPhone(browser, stack.previewUrl, options);
    const save = (name: string) => saveScreenshot(phone, variant, name);
    await installGuide(phone, language);

    await openTab(phone, tabs.Places);
    await save('places-without-location');
    await pressButton(phone, places[language].location.title);
    await save('places');
    await phone.getByRole('searchbox').fill('xyz');
    await save('places-no-match');
    await phone.getByRole('searchbox').fill('zamek');
    await pressButton(phone, places[language].category.monument);
    await save('place-detail');

    await pressButton(phone, places[language].showOnMap);
    await waitForMaps(phone);
    await save('map-selected');
    await pressButton(phone, map[language].locate);
    await waitForMaps(phone);
    await save('map-located');

    await setDeviceState(phone, { notifications: 'granted' });
    await phone.reload();
    await openTab(phone, tabs.Map);
    await waitForMaps(phone);
    await save('map');
    await openTab(phone, tabs.Home);
    await save('home');

    await pressButton(phone, settings[language].title);
    await save('settings');
    await pressButton(phone, settings[language].deleteData);
    await save('settings-delete');
    await pressButton(phone, common[language].cancel);
    await pressButton(phone, settings[language].credits.title);
    await save('credits');

    await phone.context().route('**/content/latest', async route => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), version: 99 } });
    });
    await phone.reload();
    await expect(phone.getByText(download[language].update.title)).toBeVisible();
    await save('home-update');
    await phone.context().close();
  });
}
