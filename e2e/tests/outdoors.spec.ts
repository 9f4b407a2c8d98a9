import type { ApiSchemas } from '@okolo/common/api';
import type { Page } from '@playwright/test';

import type { MapElement } from '../../dev/preview/MapView';
import { installGuide, openTab } from '../support/appSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { setDeviceState, waitForMaps } from '../support/phone';

async function clickMapAt(phone: Page, { lat, lon }: { lat: number; lon: number }): Promise<void> {
  await waitForMaps(phone);
  const container = phone.locator('.maplibregl-map').last();
  const position = await container.evaluate(
    (element: MapElement, lonLat) => ({ ...element.map.project(lonLat) }),
    { lon, lat },
  );
  await container.click({ position });
}

test('two junctions that are tapped on the offline map give a route', async ({ phone, stack }) => {
  const api = await EditorApi.signIn(stack);
  const { nodes } = await api.get<ApiSchemas['TrailNetwork']>('/trail-network');
  await installGuide(phone);
  await setDeviceState(phone, { connection: 'offline' });
  await openTab(phone, 'Trails');
  await phone.getByRole('button', { name: 'Plan your own trip' }).click();

  for (const name of ['Railway Station', 'Below the Falls']) {
    await clickMapAt(phone, nodes.filter(node => node.name.en === name)[0]);
  }

  await expect(phone.getByText('Railway Station – Old Adit – Below the Falls')).toBeVisible();
});

test('dragging the scrubber seeks the recording', async ({ phone }) => {
  await installGuide(phone);
  await phone.getByRole('button', { name: 'Audio guide' }).click();
  await phone.getByRole('button', { name: 'A day underground' }).click();
  await phone.getByRole('button', { name: 'Pause', exact: true }).last().click();
  const scrubber = phone.getByRole('slider');
  const { x, y, width, height } = (await scrubber.boundingBox())!;

  await scrubber.hover({ position: { x: 10, y: height / 2 } });
  await phone.mouse.down();
  await phone.mouse.move(x + width * 0.75, y + height / 2, { steps: 8 });
  await phone.mouse.up();

  const getPlayedFraction = () =>
    phone.evaluate(() => {
      const { currentTime, duration } = window.simulator.audioElement;
      return currentTime / duration;
    });
  await expect.poll(getPlayedFraction).toBeCloseTo(0.75, 1);
});
