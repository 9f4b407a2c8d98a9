import { screen } from '@testing-library/react-native';

import { getPositionNorth } from '../support/factories';
import { createInstalledPhone } from '../support/phone';
import { createNamedPlace, getShownNames } from '../support/places';
import { launchApp, pressButton, renderApp } from '../support/renderApp';

function createPlaces(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createNamedPlace(`Sight ${index}`, 'monument', index * 20),
  );
}

/** Returns how many database rows a launch reads until Home is complete. */
async function countRowsReadAtLaunch(placeCount: number): Promise<number> {
  const phone = await createInstalledPhone({ content: { places: createPlaces(placeCount) } });
  phone.services.network.setConnection('offline');
  const queryRows = jest.spyOn(phone.services.database, 'queryRows');
  await launchApp(phone);
  await screen.findByText('Sight 0');
  screen.unmount();
  return (await Promise.all(queryRows.mock.results.map(result => result.value))).flat().length;
}

it('opens while the server does not answer', async () => {
  const phone = await createInstalledPhone();
  const pendingRequests: (() => void)[] = [];
  phone.server.setRoute(
    'GET /content/latest',
    () => new Promise(resolve => pendingRequests.push(() => resolve(Response.error()))),
  );

  await launchApp(phone);

  expect(screen.getByRole('heading', { name: 'Testville' })).toBeOnTheScreen();
  screen.unmount();
  pendingRequests.forEach(respond => respond());
});

it('reads no more rows for ten times the places', async () => {
  expect(await countRowsReadAtLaunch(200)).toBe(await countRowsReadAtLaunch(20));
});

it('shows the places nearest to the user first', async () => {
  const places = createPlaces(20);
  const phone = await createInstalledPhone({ content: { places } });
  phone.services.location.setPermission('granted');
  phone.services.location.emitFix(getPositionNorth(1000));

  await launchApp(phone);
  await screen.findByText('Sight 19');

  expect(getShownNames(places).slice(0, 2)).toEqual(['Sight 19', 'Sight 18']);
});

it('shows the centre to a user who is far from the town', async () => {
  const phone = await createInstalledPhone({ content: { places: createPlaces(1) } });
  phone.services.location.setPermission('granted');
  phone.services.location.emitFix(getPositionNorth(300_000));

  await launchApp(phone);

  expect(await screen.findByText('In the centre')).toBeOnTheScreen();
});

it('switches to a tab from its tile', async () => {
  await renderApp();

  await pressButton('Places');

  expect(screen.getByRole('tab', { name: 'Places' })).toBeSelected();
});
