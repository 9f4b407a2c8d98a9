import { screen } from '@testing-library/react-native';

import { createStalledResponse } from '../support/faults';
import { TILE_PACK } from '../support/packages';
import { createFreshPhone, type Phone } from '../support/phone';
import { launchApp, pressButton, pressByRole } from '../support/renderApp';

async function startStalledDownload(): Promise<Phone> {
  const phone = createFreshPhone();
  phone.server.publishVersion();
  phone.server.setRoute(`GET ${TILE_PACK.url}`, createStalledResponse);
  await launchApp(phone);
  await pressByRole('radio', 'English');
  await screen.findByText('Total');
  await pressButton('Download now');
  return phone;
}

it('keeps the screen awake during a download', async () => {
  const { services } = await startStalledDownload();

  expect(services.device.isKeptAwake).toBe(true);
});

it('allows the screen lock after the download is cancelled', async () => {
  const { services } = await startStalledDownload();

  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Download now' });

  expect(services.device.isKeptAwake).toBe(false);
});
