import { act, screen } from '@testing-library/react-native';

import { getAssetPath } from '../../src/offline/assets';
import { createPhotoUrl } from '../support/assets';
import { createLocalized, createPlace } from '../support/factories';
import { listStoredPaths } from '../support/installation';
import { GLYPH_RANGE, TILE_PACK } from '../support/packages';
import { createInstalledPhone } from '../support/phone';
import { launchApp, pressButton, pressTab } from '../support/renderApp';

const photoUrl = createPhotoUrl('castle');
const castle = createPlace({ name: createLocalized({ en: 'Castle' }), photoUrls: [photoUrl] });

async function openMapInAirplaneMode() {
  const phone = await createInstalledPhone({ content: { places: [castle] } });
  phone.services.network.setConnection('offline');
  await launchApp(phone);
  await pressTab('Map');
  await screen.findByLabelText('Map of the town');
  return phone;
}

describe('acceptance check 2: data downloaded, airplane mode on', () => {
  it('draws tiles and labels from files on the device', async () => {
    const phone = await openMapInAirplaneMode();

    expect(JSON.stringify(phone.services.map.getProps().mapStyle.sources)).toContain(
      `pmtiles://file:///content/${TILE_PACK.path}`,
    );
    expect(phone.services.map.getProps().mapStyle.glyphs).toBe(
      'file:///content/glyphs-1/{fontstack}/{range}.pbf',
    );
    expect(listStoredPaths(phone)).toEqual(
      expect.arrayContaining([TILE_PACK.path, GLYPH_RANGE.path]),
    );
  });

  it('shows a pin for each place', async () => {
    const { services } = await openMapInAirplaneMode();

    expect(services.map.getFeatures('places')).toMatchObject([
      { geometry: { coordinates: [castle.lon, castle.lat] } },
    ]);
  });

  it('opens Place detail from a pin, with its downloaded photo', async () => {
    const phone = await openMapInAirplaneMode();
    const { map } = phone.services;

    await act(async () => map.pressFeature('places', map.getFeatures('places')[0]));
    await pressButton(/Castle/);

    expect(await screen.findByLabelText('Photo 1 of 1')).toHaveProp('source', {
      uri: `file:///content/${getAssetPath(photoUrl)}`,
    });
    expect(listStoredPaths(phone)).toContain(getAssetPath(photoUrl));
  });
});
