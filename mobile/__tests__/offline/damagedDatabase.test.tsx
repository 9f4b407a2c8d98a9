import { screen } from '@testing-library/react-native';

import { createInstalledPhone } from '../support/phone';
import { createNamedPlace } from '../support/places';
import { launchApp, pressButton, pressTab, renderApp } from '../support/renderApp';

const content = { places: [createNamedPlace('Castle')] };

async function launchWithCorruptFile() {
  const phone = await createInstalledPhone({ content });
  await phone.services.storage.setItem('unrelated', 'kept');
  phone.services.database.replaceFile(new Uint8Array(4096).fill(7));
  return launchApp(phone);
}

it('opens Download when the database file is corrupt', async () => {
  await launchWithCorruptFile();

  expect(await screen.findByRole('button', { name: 'Download now' })).toBeOnTheScreen();
});

it('keeps the key-value storage, which holds the planner', async () => {
  const { services } = await launchWithCorruptFile();

  expect(await services.storage.getItem('unrelated')).toBe('kept');
});

it('recovers by downloading only the package file', async () => {
  const { server } = await launchWithCorruptFile();
  await screen.findByText('Total');

  await pressButton('Download now');

  expect(await screen.findByRole('button', { name: /Castle/ })).toBeOnTheScreen();
  expect(server.requests.filter(request => request.includes('/assets/'))).toEqual([
    expect.stringMatching(/\.json\.gz$/),
  ]);
});

it('offers the download when a row turns out to be corrupt later', async () => {
  const { services } = await renderApp({ content });
  await screen.findByRole('button', { name: /Castle/ });
  await services.database.runTransaction([{ sql: `UPDATE places SET data = '{"id'` }]);

  await pressTab('Places');

  expect(await screen.findByRole('button', { name: 'Download the guide' })).toBeOnTheScreen();
});
