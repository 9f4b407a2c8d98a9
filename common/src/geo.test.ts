import { getDistanceM, isInsideBounds } from './geo';

it('measures 252 km from Warsaw to Kraków', () => {
  const distanceM = getDistanceM({ lat: 52.2297, lon: 21.0122 }, { lat: 50.0647, lon: 19.945 });

  expect(distanceM / 1000).toBeCloseTo(252, 0);
});

it('rejects a position whose latitude and longitude are swapped', () => {
  const bounds = { west: 15, south: 50, east: 16, north: 51 };

  expect(isInsideBounds({ lat: 15.5, lon: 50.5 }, bounds)).toBe(false);
});
