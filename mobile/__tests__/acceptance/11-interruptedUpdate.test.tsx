import { act, screen } from '@testing-library/react-native';

import { createPhotoUrl } from '../support/assets';
import { createLocalized, createPlace } from '../support/factories';
import { createDroppedResponse } from '../support/faults';
import { readInstalledVersion } from '../support/installation';
import { createInstalledPhone } from '../support/phone';
import { createNamedPlace } from '../support/places';
import { launchApp, pressButton, pressTab } from '../support/renderApp';

const photoUrl = createPhotoUrl('new museum');

async function loseNetworkDuringUpdate() {
  const phone = await createInstalledPhone({
    content: { version: 4, places: [createNamedPlace('Old Mill')] },
  });
  const museum = createPlace({ name: createLocalized({ en: 'Museum' }), photoUrls: [photoUrl] });
  phone.server.publishVersion({ version: 5, places: [museum] });
  phone.server.setRoute(`GET ${photoUrl}`, () => {
    phone.services.network.setConnection('offline');
    return createDroppedResponse(photoUrl);
  });
  await launchApp(phone);
  await pressButton('Update');
  await screen.findByText('The update failed');
  return phone;
}

describe('acceptance check 11: the network fails during an update', () => {
  it('keeps running on version 4', async () => {
    const phone = await loseNetworkDuringUpdate();

    await pressTab('Places');

    expect(await screen.findByRole('button', { name: /Old Mill/ })).toBeOnTheScreen();
    expect(await readInstalledVersion(phone)).toBe(4);
  });

  it('offers Retry, which installs version 5', async () => {
    const phone = await loseNetworkDuringUpdate();
    phone.server.removeRoute(`GET ${photoUrl}`);
    await act(async () => phone.services.network.setConnection('wifi'));

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: /Museum/ })).toBeOnTheScreen();
    expect(await readInstalledVersion(phone)).toBe(5);
  });
});
