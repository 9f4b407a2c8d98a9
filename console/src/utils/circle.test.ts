import { getDistanceM } from '@okolo/common/geo';

import { createCirclePolygon } from './circle';

describe('createCirclePolygon', () => {
  it('puts every vertex at the radius from the centre', () => {
    const center = { lat: 50.9, lon: 15.35 };

    const [ring] = createCirclePolygon(center, 200).coordinates;

    ring.forEach(([lon, lat]) => expect(getDistanceM(center, { lat, lon })).toBeCloseTo(200, 1));
  });
});
