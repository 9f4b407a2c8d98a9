import { screen, userEvent } from '@testing-library/react-native';

import { createLocalized, createPlace, TOWN_CENTER } from '../support/factories';
import { createNamedPlace, getShownNames } from '../support/places';
import { navigateTo, pressButton, pressByRole, pressTab, renderApp } from '../support/renderApp';

describe('Places', () => {
  const places = [
    createNamedPlace('Castle', 'monument', 300),
    createNamedPlace('Falls', 'nature', 900),
    createNamedPlace('Station', 'other', 600),
  ];

  async function openPlaces() {
    const phone = await renderApp({ content: { places } });
    await pressTab('Places');
    return phone;
  }

  it('groups nature and other places under Others', async () => {
    await openPlaces();

    await pressByRole('radio', 'Others');

    expect(getShownNames(places).sort()).toEqual(['Falls', 'Station']);
  });

  it('finds the Polish name on a sign while the app is in German', async () => {
    const mill = createPlace({ name: createLocalized({ pl: 'Stary Młyn', de: 'Alte Mühle' }) });
    await renderApp({ content: { places: [mill, ...places] }, settings: { language: 'de' } });
    await pressTab('Orte');

    await userEvent.type(await screen.findByLabelText('Orte suchen'), 'mlyn');

    expect(await screen.findByText(/^1 Ort /)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Alte Mühle/ })).toBeOnTheScreen();
  });

  it('leads from a search without a match back to all places', async () => {
    await openPlaces();
    await userEvent.type(await screen.findByLabelText('Search places'), 'zoo');

    await pressButton('Show all places');

    expect(await screen.findByText(/^3 places/)).toBeOnTheScreen();
  });

  it('shows distances once the user allows location', async () => {
    const { services } = await openPlaces();
    services.location.emitFix(TOWN_CENTER);

    await pressButton(/See what is nearby/);

    expect(await screen.findByText('300 m')).toBeOnTheScreen();
  });

  it('explains a guide that has no places', async () => {
    await renderApp();

    await pressTab('Places');

    expect(await screen.findByText('No places yet')).toBeOnTheScreen();
  });
});

describe('Place detail', () => {
  const inn = createPlace({
    name: createLocalized({ en: 'Inn' }),
    phone: '+48 75 123-45-67',
    website: 'https://inn.test',
    addressText: 'Rynek 1',
    openingNotes: createLocalized({ en: 'Closed on Monday' }),
  });

  async function openPlace(place = inn) {
    const phone = await renderApp({ content: { places: [place] } });
    await navigateTo('PlaceDetail', { placeId: place.id });
    await screen.findByRole('heading', { name: place.name.en });
    return phone;
  }

  it('shows the address and the opening notes', async () => {
    await openPlace();

    expect(screen.getByText('Rynek 1')).toBeOnTheScreen();
    expect(screen.getByText('Closed on Monday')).toBeOnTheScreen();
  });

  it('dials the phone number', async () => {
    const { services } = await openPlace();

    await pressButton(/^Call/);

    expect(services.device.openedUrls).toEqual(['tel:+48751234567']);
  });

  it('shows the number on a device that cannot call', async () => {
    const { services } = await openPlace();
    jest.spyOn(services.device, 'openUrl').mockRejectedValue(new Error('No handler'));

    await pressButton(/^Call/);

    expect(await screen.findByText(/The number is \+48 75 123-45-67/)).toBeOnTheScreen();
  });

  it('opens the website in the in-app browser', async () => {
    const { services } = await openPlace();

    await pressButton('Open the website');

    expect(services.webView.getProps().url).toBe('https://inn.test');
  });

  it('has no contact buttons without contact details', async () => {
    await openPlace(createPlace());

    expect(screen.queryByRole('button', { name: /^Call|website/ })).toBeNull();
  });

  it('opens Map centred on the place', async () => {
    const { services } = await openPlace();

    await pressButton('Show on map');
    await screen.findByLabelText('Map of the town');

    expect(services.map.cameraMoves.at(-1)).toMatchObject({ center: [inn.lon, inn.lat] });
  });

  it('explains a place that is not in the guide', async () => {
    await renderApp();

    await navigateTo('PlaceDetail', { placeId: 'removed' });

    expect(await screen.findByText('This place is not in the guide')).toBeOnTheScreen();
  });
});
