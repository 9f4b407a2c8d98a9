import { densifyPath, parsePath, toLatLon } from '../../__tests__/support/walkSimulation';
import { createElevationChart, createOutlinePath } from './chartPaths';

const parseCoordinates = (path: string) => parsePath(path).map(toLatLon);

describe('createOutlinePath', () => {
  it('fits the shape undistorted, with north at the top', () => {
    expect(createOutlinePath(parseCoordinates('0,0 200,0 200,100'), 60, 60)).toBe(
      'M-30.0 15.0L30.0 15.0L30.0 -15.0',
    );
  });

  it('limits the points of a long trail', () => {
    const coordinates = densifyPath(parsePath('0,0 5000,0'), 1).map(toLatLon);

    expect(createOutlinePath(coordinates, 60, 60).split('L').length).toBeLessThanOrEqual(201);
  });
});

describe('createElevationChart', () => {
  it('spaces the elevations by distance', () => {
    const chart = createElevationChart(
      parseCoordinates('0,0 100,0 400,0'),
      [500, 700, 600],
      100,
      50,
    );

    expect(chart.path).toBe('M0.0 50.0L25.0 0.0L100.0 25.0');
  });

  it('draws a small difference in elevation as nearly flat', () => {
    expect(createElevationChart(parseCoordinates('0,0 100,0'), [500, 506], 100, 50).path).toBe(
      'M0.0 50.0L100.0 45.0',
    );
  });
});
