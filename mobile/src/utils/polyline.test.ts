import { getDistanceM } from '@okolo/common/geo';
import fc from 'fast-check';

import {
  createFixAt,
  densifyPath,
  parsePath,
  type PlanePoint,
  toLatLon,
} from '../../__tests__/support/walkSimulation';
import { createPolyline, findNearestProjection } from './polyline';

function getPassOffsetsM(path: string, point: PlanePoint): number[] {
  const projections = createPolyline(parsePath(path).map(toLatLon)).projectPoint(
    createFixAt(point),
    30,
  );
  return projections.map(({ offsetM }) => Math.round(offsetM));
}

describe('projectPoint', () => {
  it('returns one projection for each pass', () => {
    expect(getPassOffsetsM('0,0 500,0 0,0', [100, 10])).toEqual([100, 900]);
  });

  it('returns one projection outside a corner with a repeated vertex', () => {
    expect(getPassOffsetsM('0,0 100,0 100,0 100,100', [110, -10])).toEqual([100]);
  });

  it('projects onto a line of zero length', () => {
    expect(getPassOffsetsM('0,0 0,0', [10, 10])).toEqual([0]);
  });

  it('finds a point as near as a scan of all vertices does', () => {
    const coordinateArbitrary = fc.integer({ min: -300, max: 300 });
    const pointArbitrary = fc.tuple(coordinateArbitrary, coordinateArbitrary);
    const property = fc.property(
      fc.array(pointArbitrary, { minLength: 2, maxLength: 8 }),
      pointArbitrary,
      (path, point) => {
        const coordinates = densifyPath(path, 2).map(toLatLon);
        const fix = createFixAt(point);
        const expectedM = Math.min(
          ...coordinates.map(([lat, lon]) => getDistanceM(fix, { lat, lon })),
        );

        const { distanceM } = findNearestProjection(
          createPolyline(coordinates).projectPoint(fix, 0),
        );

        expect(Math.abs(distanceM - expectedM)).toBeLessThan(1.1);
      },
    );

    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});
