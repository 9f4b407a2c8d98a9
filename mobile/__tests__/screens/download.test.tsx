import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createErrorResponse } from '../support/fakeServer';
import { createStalledResponse } from '../support/faults';
import { readInstalledVersion } from '../support/installation';
import { TILE_PACK } from '../support/packages';
import { createFreshPhone, createInstalledPhone, type Phone } from '../support/phone';
import { launchApp, pressButton, pressByRole, pressTab, restartApp } from '../support/renderApp';

function createPhoneWithPublishedGuide(): Phone {
  const phone = createFreshPhone();
  phone.server.publishVersion();
  return phone;
}

async function openDownload(phone: Phone) {
  await launchApp(phone);
  await pressByRole('radio', 'English');
}

async function startDownload(phone: Phone) {
  await openDownload(phone);
  await screen.findByText('Total');
  await pressButton('Download now');
}

describe('Language', () => {
  it.each([
    [['fr', 'cs', 'de'], 'Čeština'],
    [['fr'], 'English'],
  ])('preselects for the device languages %j: %s', async (languages, expectedName) => {
    const phone = createFreshPhone();
    phone.services.device.preferredLanguages = languages;

    await launchApp(phone);

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });
});

describe('Download', () => {
  it('shows the size for the selected language', async () => {
    const phone = createFreshPhone();
    const version = {
      ...phone.server.publishVersion(),
      mapBytes: 4e6,
      photoBytes: 9.6e6,
      audioBytes: { pl: 50e6, de: 50e6, en: 12.4e6, cs: 50e6 },
    };
    phone.server.setRoute('GET /content/latest', () => Response.json(version));

    await openDownload(phone);

    expect(await screen.findByText('26.0 MB')).toBeOnTheScreen();
  });

  it('asks for a connection while offline', async () => {
    const phone = createPhoneWithPublishedGuide();
    phone.services.network.setConnection('offline');

    await openDownload(phone);

    expect(await screen.findByText('Connect once to download the guide.')).toBeOnTheScreen();
  });

  it('offers the download as soon as the connection returns', async () => {
    const phone = createPhoneWithPublishedGuide();
    phone.services.network.setConnection('offline');
    await openDownload(phone);

    await act(async () => phone.services.network.setConnection('wifi'));

    expect(
      await screen.findByRole('button', { name: 'Download now', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('says when nothing is published yet', async () => {
    await openDownload(createFreshPhone());

    expect(await screen.findByText('The guide is not ready yet')).toBeOnTheScreen();
  });

  it.each([
    ['a server error', () => createErrorResponse(500, 'internal_error')],
    ['a captive portal', () => new Response('<html>Sign in</html>')],
  ])('offers Retry after %s', async (_name, respond) => {
    const phone = createFreshPhone();
    phone.server.setRoute('GET /content/latest', respond);

    await openDownload(phone);

    expect(await screen.findByText(/The server could not be reached/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('names the space needed when the phone is full', async () => {
    const phone = createPhoneWithPublishedGuide();
    phone.services.files.freeBytes = 1000;

    await startDownload(phone);

    expect(await screen.findByText(/The download needs 5\.0 MB free/)).toBeOnTheScreen();
  });

  it('announces a failure to a screen reader', async () => {
    const phone = createPhoneWithPublishedGuide();
    phone.services.files.freeBytes = 1000;
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await startDownload(phone);
    await screen.findByText('The download failed');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('The download failed');
  });

  it('returns to its start after Cancel', async () => {
    const phone = createPhoneWithPublishedGuide();
    phone.server.setRoute(`GET ${TILE_PACK.url}`, createStalledResponse);
    await startDownload(phone);

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });

  it.each(['Places', 'Map'])('lets %s explain the missing data after Later', async tabName => {
    await openDownload(createPhoneWithPublishedGuide());

    await pressButton('Later');
    await pressTab(tabName);

    expect(await screen.findByRole('button', { name: 'Download the guide' })).toBeOnTheScreen();
  });

  it('returns to the screen that asked for the download', async () => {
    await openDownload(createPhoneWithPublishedGuide());
    await pressButton('Later');
    await pressTab('Map');

    await pressButton('Download the guide');
    await pressByRole('button', 'Download now');

    expect(await screen.findByLabelText('Map of the town')).toBeOnTheScreen();
  });

  it('appears again at the launch after Later', async () => {
    const phone = createPhoneWithPublishedGuide();
    await openDownload(phone);
    await pressButton('Later');

    await restartApp(phone);

    expect(await screen.findByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });
});

describe('the update banner', () => {
  it('downloads nothing by itself on a cellular connection', async () => {
    const phone = await createInstalledPhone();
    phone.server.publishVersion();
    phone.services.network.setConnection('cellular');

    await launchApp(phone);

    expect(await screen.findByText(/You are using mobile data/)).toBeOnTheScreen();
    expect(phone.server.requests.filter(request => request.includes('/assets/'))).toEqual([]);
  });

  it('asks for an app update when the format is too new', async () => {
    const phone = await createInstalledPhone();
    phone.server.publishVersion({ formatVersion: 2 });
    await launchApp(phone);

    await pressButton('Update');

    expect(await screen.findByText(/Please update the app/)).toBeOnTheScreen();
    expect(await readInstalledVersion(phone)).toBe(1);
  });

  it('hides after Later', async () => {
    const phone = await createInstalledPhone();
    phone.server.publishVersion();
    await launchApp(phone);

    await pressButton('Later');

    expect(screen.queryByText('A guide update is ready')).toBeNull();
  });
});
