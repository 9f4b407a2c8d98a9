import { screen } from '@testing-library/react-native';

import { createInstalledPhone, type Phone } from '../support/phone';
import { launchApp, navigateTo, pressButton } from '../support/renderApp';

const renderError = new Error('WebView failed to render');

async function crashApp(): Promise<Phone> {
  const phone = await createInstalledPhone();
  phone.services.WebView = () => {
    throw renderError;
  };
  await launchApp(phone);
  await navigateTo('Browser', { url: 'https://museum.example' });
  return phone;
}

// React logs every error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.mocked(console.error).mockRestore());

it('reports a crash', async () => {
  const { services } = await crashApp();

  expect(await screen.findByText('Something went wrong')).toBeVisible();
  expect(services.recordedErrors).toEqual([renderError]);
});

it('restarts on Home', async () => {
  await crashApp();

  await pressButton('Restart');

  expect(await screen.findByRole('button', { name: 'News & events' })).toBeVisible();
});
