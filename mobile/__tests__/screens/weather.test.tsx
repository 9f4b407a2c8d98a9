import { screen } from '@testing-library/react-native';

import { resumeApp } from '../support/appState';
import { resetClock, setClock } from '../support/clock';
import { createErrorResponse } from '../support/fakeServer';
import { createInstalledPhone, type Phone } from '../support/phone';
import { launchApp, navigateTo, pressButton, restartApp } from '../support/renderApp';
import { countRequests, serveWeather } from '../support/residentRoutes';
import { goOffline, goOnline } from '../support/residentSteps';

const createUnavailableResponse = () => createErrorResponse(503, 'weather_unavailable');

async function launchWithWeather(overrides?: Parameters<typeof serveWeather>[1]): Promise<Phone> {
  const phone = await createInstalledPhone();
  serveWeather(phone.server, overrides);
  await launchApp(phone);
  await screen.findByText('18°');
  return phone;
}

beforeEach(() => setClock('2027-06-16T10:00:00Z'));
afterEach(resetClock);

it("shows the temperature and today's range on Home", async () => {
  await launchWithWeather();

  expect(screen.getByRole('button', { name: '18°' })).toHaveTextContent(/11° to 21° today/);
});

it('shows the wind, the update time and the attribution', async () => {
  await launchWithWeather();

  await pressButton(/^18°/);

  expect(await screen.findByText('Wind 12 km/h')).toBeVisible();
  expect(screen.getByText('Updated at 11:50')).toBeVisible();
  expect(screen.getByText('Weather data by Test Source')).toBeVisible();
  expect(screen.queryByText('Stale')).toBeNull();
});

it('shows a 3-day forecast', async () => {
  await launchWithWeather();

  await navigateTo('Weather');

  expect(await screen.findByLabelText('Today, Cloudy, 11° to 21°')).toBeVisible();
  expect(screen.getByLabelText('Tomorrow, Rain, 9° to 16°')).toBeVisible();
  expect(screen.getByLabelText('Friday, Snow, −2° to 5°')).toBeVisible();
});

it('sends no request within 30 minutes, even after a restart', async () => {
  const phone = await launchWithWeather();
  setClock('2027-06-16T10:29:00Z');

  await restartApp(phone);
  await pressButton(/^18°/);
  await screen.findByText('Wind 12 km/h');

  expect(countRequests(phone.server, 'GET /weather')).toBe(1);
});

it('refreshes after 30 minutes', async () => {
  const phone = await launchWithWeather();
  serveWeather(phone.server, { tempC: 23 });
  setClock('2027-06-16T10:31:00Z');

  await resumeApp();

  expect(await screen.findByText('23°')).toBeVisible();
});

it("is stale online when the server's snapshot is over 6 hours old", async () => {
  await launchWithWeather({ fetchedAt: '2027-06-16T03:00:00Z' });

  expect(screen.getByText('Stale')).toBeVisible();
});

it('is stale as soon as the phone is offline', async () => {
  const phone = await launchWithWeather();

  await goOffline(phone);

  expect(await screen.findByText('Stale')).toBeVisible();
});

it.each([
  ['an error', createUnavailableResponse],
  ['a malformed body', () => Response.json({ tempC: null })],
])('shows the cache when the server answers with %s', async (_, createResponse) => {
  const phone = await launchWithWeather();
  phone.server.setRoute('GET /weather', createResponse);
  setClock('2027-06-16T11:00:00Z');

  await restartApp(phone);
  await pressButton('Weather');

  expect(await screen.findByText('Updated at 11:50')).toBeVisible();
});

it('offers Retry when no weather has ever loaded', async () => {
  const phone = await createInstalledPhone();
  phone.server.setRoute('GET /weather', createUnavailableResponse);
  await launchApp(phone);
  await navigateTo('Weather');
  await screen.findByText(/The forecast couldn’t be loaded/);
  serveWeather(phone.server);

  await pressButton('Retry');

  expect(await screen.findByText('18°')).toBeVisible();
});

it('loads by itself on reconnection', async () => {
  const phone = await createInstalledPhone();
  serveWeather(phone.server);
  await goOffline(phone);
  await launchApp(phone);
  await navigateTo('Weather');
  await screen.findByText('Connect to the internet to see the forecast.');

  await goOnline(phone);

  expect(await screen.findByText('18°')).toBeVisible();
});
