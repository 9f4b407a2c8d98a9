import fc from 'fast-check';

import { formatCoordinates, getCoordinatesErrorCode, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '50.9041, 15.3487',
    '50.9041,15.3487',
    '50.9041 15.3487',
    '50,9041 15,3487',
    '50,9041, 15,3487',
    '50,9041;15,3487',
    ' (50.9041,\t15.3487) ',
    '50.9041N, 15.3487E',
    '50.9041° n 15.3487° e',
    '15.3487E 50.9041N',
    `50°54'15"N 15°20'55"E`,
    '50° 54′ 14,8″ N, 15° 20′ 55,3″ E',
    `50°54.246'N15°20.922'E`,
  ])('reads %s', text => {
    expect(parseCoordinates(text)).toEqual({
      lat: expect.closeTo(50.9041, 3),
      lon: expect.closeTo(15.3487, 3),
    });
  });

  it('negates southern and western angles', () => {
    expect(parseCoordinates(`33°30'S 70°45'W`)).toEqual({ lat: -33.5, lon: -70.75 });
  });

  it('applies a minus sign to the minutes of an angle below one degree', () => {
    expect(parseCoordinates(`51°30' -0°30'`)).toEqual({ lat: 51.5, lon: -0.5 });
  });

  it.each([
    '',
    'Rynek 1',
    '50.9041',
    '50,15',
    '50.9 15.3 420',
    '91, 15',
    '50, 181',
    `50°61'N 15°20'E`,
  ])('rejects "%s"', text => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('reads back formatted coordinates', () => {
    const latitudes = fc.double({ min: -90, max: 90, noNaN: true });
    const longitudes = fc.double({ min: -180, max: 180, noNaN: true });

    fc.assert(
      fc.property(latitudes, longitudes, (lat, lon) => {
        expect(parseCoordinates(formatCoordinates({ lat, lon }))).toEqual({
          lat: expect.closeTo(lat, 5),
          lon: expect.closeTo(lon, 5),
        });
      }),
      { seed: 1 },
    );
  });
});

describe('getCoordinatesErrorCode', () => {
  const townBounds = { west: 15.3, south: 50.85, east: 15.4, north: 50.95 };

  it('accepts a position in the town', () => {
    expect(getCoordinatesErrorCode('50.9, 15.35', townBounds)).toBeUndefined();
  });

  it('reports a position outside the town', () => {
    expect(getCoordinatesErrorCode('52.2, 21.0', townBounds)).toBe('outside_town');
  });

  it('recognises swapped latitude and longitude', () => {
    expect(getCoordinatesErrorCode('15.35, 50.9', townBounds)).toBe('swapped_coordinates');
  });

  it('accepts any position while the town has no bounds', () => {
    expect(getCoordinatesErrorCode('52.2, 21.0', null)).toBeUndefined();
  });

  it('reports text that is not coordinates', () => {
    expect(getCoordinatesErrorCode('Rynek 1', townBounds)).toBe('invalid_coordinates');
  });
});
