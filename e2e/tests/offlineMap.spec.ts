import type { Page } from '@playwright/test';

import type { MapElement } from '../../dev/preview/MapView';
import { installGuide, openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { setDeviceState, waitForMaps } from '../support/phone';

function getRenderedLayerIds(phone: Page): Promise<string[]> {
  return phone
    .locator('.maplibregl-map')
    .evaluate(({ map }: MapElement) => [
      ...new Set(map.queryRenderedFeatures().map(({ layer }) => layer.id)),
    ]);
}

test('a published place shows on the map and with its photo after a cold start without the server', async ({
  phone,
  stack,
}) => {
  const editorApi = await EditorApi.signIn(stack);
  await editorApi.send('POST', '/places', {
    categoryId: 'food',
    name: { pl: 'Nowa piekarnia' },
    lat: 50.9015,
    lon: 15.3475,
    status: 'published',
    photoUrls: (await editorApi.findItem<{ photoUrls: string[] }>('/places', 'Ratusz')).photoUrls,
  });
  await editorApi.publishPackage();
  await installGuide(phone);

  await stack.stopProcess('api');
  await setDeviceState(phone, { connection: 'offline' });
  await phone.reload();
  await openTab(phone, 'Places');
  await phone.getByRole('searchbox').fill('nowa piekarnia');
  await phone.getByRole('button', { name: 'Nowa piekarnia Food' }).click();

  const photo = phone.getByAltText(/^Photo 1 of/);
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);

  await phone.getByRole('button', { name: 'Show on map' }).click();
  await waitForMaps(phone);

  await expect
    .poll(() => getRenderedLayerIds(phone))
    .toEqual(expect.arrayContaining(['building', 'label-street', 'selected-place-pins']));
});
