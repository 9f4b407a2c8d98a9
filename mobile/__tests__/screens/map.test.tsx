import { act, screen } from '@testing-library/react-native';

import type { PermissionStatus } from '../../src/services/permissions';
import { getPositionNorth } from '../support/factories';
import { createInstalledPhone } from '../support/phone';
import { createNamedPlace } from '../support/places';
import { launchApp, pressButton, pressByRole, pressTab } from '../support/renderApp';

const castle = createNamedPlace('Castle', 'monument');
const inn = createNamedPlace('Inn', 'food');

async function openMap(permission: PermissionStatus = 'undetermined') {
  const phone = await createInstalledPhone({ content: { places: [castle, inn] } });
  phone.services.location.setPermission(permission);
  await launchApp(phone);
  await pressTab('Map');
  await screen.findByLabelText('Map of the town');
  return phone.services;
}

it('credits OpenStreetMap', async () => {
  await openMap();

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

it('filters the pins by category', async () => {
  const { map } = await openMap();

  await pressByRole('radio', 'Food');

  expect(map.getFeatures('places')).toMatchObject([{ properties: { id: inn.id } }]);
});

it('hides the card after a press beside the pins', async () => {
  const { map } = await openMap();
  await act(async () => map.pressFeature('places', map.getFeatures('places')[0]));

  await act(async () => map.getProps().onPress?.());

  expect(screen.queryByRole('button', { name: /Castle/ })).toBeNull();
});

it('draws the position dot at the fix', async () => {
  const { map, location } = await openMap('granted');
  const position = getPositionNorth(200);

  await act(async () => location.emitFix(position));

  expect(map.getFeatures('position')).toMatchObject([
    { geometry: { coordinates: [position.lon, position.lat] } },
  ]);
});

describe('the locate button', () => {
  it('asks for the permission and centres on the first fix', async () => {
    const { map, location } = await openMap();
    const position = getPositionNorth(200);

    await pressButton('Show my position');
    await act(async () => location.emitFix(position));

    expect(map.cameraMoves).toMatchObject([{ center: [position.lon, position.lat] }]);
  });

  it('leads to the system settings after a denial', async () => {
    const { device } = await openMap('denied');

    await pressButton('Show my position');
    await pressButton('Open settings');

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  it('says when location is switched off', async () => {
    const { location } = await openMap('granted');

    await pressButton('Show my position');
    await act(async () => location.emitUnavailable());

    expect(screen.getByText(/Check that location is switched on/)).toBeOnTheScreen();
  });

  it('offers the way back when the user is outside the map', async () => {
    const { location } = await openMap('granted');

    await pressButton('Show my position');
    await act(async () => location.emitFix(getPositionNorth(300_000)));

    expect(screen.getByRole('button', { name: 'Show the town' })).toBeOnTheScreen();
  });
});
