import { screen } from '@testing-library/react-native';

import { TOWN_CENTER } from '../support/factories';
import { createInstalledPhone } from '../support/phone';
import { createNamedPlace, getShownNames } from '../support/places';
import { launchApp, pressTab } from '../support/renderApp';

const places = [
  createNamedPlace('Mill', 'food', 100),
  createNamedPlace('Abbey', 'monument', 3000),
  createNamedPlace('Castle', 'monument', 500),
];

async function openPlacesWithLocationDenied() {
  const phone = await createInstalledPhone({ content: { places } });
  phone.services.location.setPermission('denied');
  phone.services.location.emitFix(TOWN_CENTER);
  await launchApp(phone);
  await pressTab('Places');
  await screen.findByText(/3 places/);
}

describe('acceptance check 4: location denied', () => {
  it('sorts the places by name', async () => {
    await openPlacesWithLocationDenied();

    expect(getShownNames(places)).toEqual(['Abbey', 'Castle', 'Mill']);
  });

  it('shows no distance', async () => {
    await openPlacesWithLocationDenied();

    expect(screen.queryByText(/\d k?m$/)).toBeNull();
  });
});
