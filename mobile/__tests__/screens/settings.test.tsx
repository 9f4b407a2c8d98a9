import { fireEvent, screen } from '@testing-library/react-native';

import { loadSettings } from '../../src/lib/settings';
import { listStoredPaths, readInstalledVersion } from '../support/installation';
import { createInstalledPhone } from '../support/phone';
import { launchApp, pressButton, pressByRole, renderApp, restartApp } from '../support/renderApp';

async function openSettings() {
  const phone = await renderApp({ content: { version: 4 } });
  await pressButton('Settings');
  return phone;
}

async function deleteOfflineData() {
  await pressButton('Delete offline data');
  await pressButton('Delete');
  await screen.findByText('The offline data is deleted.');
}

it('switches the language at once', async () => {
  await openSettings();

  await pressButton(/^Language/);
  await pressByRole('radio', 'Polski');

  expect(screen.getByRole('heading', { name: 'Ustawienia' })).toBeOnTheScreen();
});

it("closes a sheet on VoiceOver's escape gesture", async () => {
  await openSettings();
  await pressButton(/^Language/);

  fireEvent(screen.getByRole('radio', { name: 'Polski' }), 'accessibilityEscape');

  expect(screen.queryByRole('radio', { name: 'Polski' })).toBeNull();
});

it('stores the theme', async () => {
  const { services } = await openSettings();

  await pressByRole('radio', 'Dark');

  expect(await loadSettings(services)).toMatchObject({ theme: 'dark' });
});

it('says when a setting could not be stored', async () => {
  const { services } = await openSettings();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await pressByRole('radio', 'Dark');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

it('starts with the defaults when the stored settings are corrupt', async () => {
  const phone = await createInstalledPhone();
  await phone.services.storage.setItem('settings', '{"language":');

  await launchApp(phone);

  expect(screen.getByRole('heading', { name: 'Testville' })).toBeOnTheScreen();
});

it('shows the new version after an update', async () => {
  const { server } = await openSettings();
  server.publishVersion({ version: 5 });

  await pressButton('Download / update data');

  expect(await screen.findByText('5')).toBeOnTheScreen();
});

it('credits the map data', async () => {
  await openSettings();

  await pressButton('Credits');

  expect(screen.getByText('Open Database License 1.0')).toBeOnTheScreen();
});

describe('Delete offline data', () => {
  it('deletes nothing without the confirmation', async () => {
    const phone = await openSettings();

    await pressButton('Delete offline data');
    await pressButton('Cancel');

    expect(await readInstalledVersion(phone)).toBe(4);
  });

  it('removes the content and every file', async () => {
    const phone = await openSettings();

    await deleteOfflineData();

    expect(await readInstalledVersion(phone)).toBeNull();
    expect(listStoredPaths(phone)).toEqual([]);
  });

  it('leads to Download at the next launch', async () => {
    const phone = await openSettings();
    await deleteOfflineData();

    await restartApp(phone);

    expect(await screen.findByRole('button', { name: 'Download now' })).toBeOnTheScreen();
  });
});
