import type { LatLon } from '@okolo/common/trailGeometry';

import { findMidpoint, findNearestPoint } from './geometry';

const LINE: LatLon[] = [
  [0, 0],
  [0, 0.01],
  [0, 0.04],
];

it('measures the distance to the nearest point between two positions', () => {
  expect(findNearestPoint(LINE, [0.001, 0.02]).distanceM).toBeCloseTo(111.2, 1);
});

it('stops at the end of the line', () => {
  expect(findNearestPoint(LINE, [0, 0.05]).position).toEqual([0, 0.04]);
});

it('finds the midpoint by distance, not by position count', () => {
  expect(findMidpoint(LINE)[1]).toBeCloseTo(0.02, 6);
});
