import { screen } from '@testing-library/react-native';

import { resetClock, setClock } from '../support/clock';
import { createInstalledPhone } from '../support/phone';
import { launchApp, pressButton, restartApp } from '../support/renderApp';
import { serveWeather } from '../support/residentRoutes';
import { goOffline } from '../support/residentSteps';

afterEach(resetClock);

describe('acceptance check 10: weather cached 7 h ago, offline', () => {
  it('shows the cached values with the stale label', async () => {
    setClock('2027-06-16T10:00:00Z');
    const phone = await createInstalledPhone();
    serveWeather(phone.server, { fetchedAt: '2027-06-16T10:00:00Z', tempC: 18 });
    await launchApp(phone);
    await screen.findByText('18°');

    await goOffline(phone);
    setClock('2027-06-16T17:00:00Z');
    await restartApp(phone);
    await pressButton('Weather');

    expect(await screen.findByText('Updated at 12:00')).toBeVisible();
    expect(screen.getByText('18°')).toBeVisible();
    expect(screen.getByText('Stale')).toBeVisible();
  });
});
