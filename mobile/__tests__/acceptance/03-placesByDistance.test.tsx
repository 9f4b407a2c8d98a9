import { screen } from '@testing-library/react-native';

import { TOWN_CENTER } from '../support/factories';
import { createInstalledPhone } from '../support/phone';
import { createNamedPlace, getShownNames } from '../support/places';
import { launchApp, pressByRole, pressTab } from '../support/renderApp';

const places = [
  createNamedPlace('Alpine Inn', 'food', 2400),
  createNamedPlace('Castle', 'monument', 50),
  createNamedPlace('Mill Café', 'food', 120),
  createNamedPlace('Bakery', 'food', 650),
];

async function openFoodPlaces() {
  const phone = await createInstalledPhone({ content: { places } });
  phone.services.location.setPermission('granted');
  phone.services.location.emitFix(TOWN_CENTER);
  await launchApp(phone);
  await pressTab('Places');
  await pressByRole('radio', 'Food');
}

describe('acceptance check 3: Places with location granted', () => {
  it('lists only food places, nearest first', async () => {
    await openFoodPlaces();

    expect(getShownNames(places)).toEqual(['Mill Café', 'Bakery', 'Alpine Inn']);
  });

  it('shows the distance to each place', async () => {
    await openFoodPlaces();

    expect(screen.getByRole('button', { name: /Mill Café/ })).toHaveTextContent(/120 m/);
    expect(screen.getByRole('button', { name: /Alpine Inn/ })).toHaveTextContent(/2\.4 km/);
  });
});
