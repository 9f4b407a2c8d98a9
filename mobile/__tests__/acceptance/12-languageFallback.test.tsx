import type { Localized } from '@okolo/common/localized';
import { screen } from '@testing-library/react-native';

import { createLocalized, createPlace } from '../support/factories';
import { pressButton, renderApp } from '../support/renderApp';

async function openPlaceInCzech(description: Partial<Localized>) {
  const place = createPlace({
    name: createLocalized({ pl: 'Ratusz' }),
    description: createLocalized(description),
  });
  await renderApp({ content: { places: [place] }, settings: { language: 'cs' } });
  await pressButton(/Ratusz/);
}

describe('acceptance check 12: a field without Czech text', () => {
  it('shows the English text', async () => {
    await openPlaceInCzech({ pl: 'Z 1520 roku.', en: 'Built in 1520.' });

    expect(await screen.findByText('Built in 1520.')).toBeOnTheScreen();
  });

  it('shows the Polish text when English is empty too', async () => {
    await openPlaceInCzech({ pl: 'Z 1520 roku.' });

    expect(await screen.findByText('Z 1520 roku.')).toBeOnTheScreen();
  });

  it('treats English that is only whitespace as empty', async () => {
    await openPlaceInCzech({ pl: 'Z 1520 roku.', en: ' \n' });

    expect(await screen.findByText('Z 1520 roku.')).toBeOnTheScreen();
  });
});
