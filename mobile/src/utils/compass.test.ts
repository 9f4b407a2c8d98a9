import { createFixAt } from '../../__tests__/support/walkSimulation';
import { getCompassDirection } from './compass';

it.each([
  [-10, 100, 'north'],
  [100, 100, 'northEast'],
  [100, 35, 'east'],
  [35, -100, 'south'],
  [-100, -100, 'southWest'],
  [-100, 0, 'west'],
])('names a point %i m east and %i m north as %s', (eastM, northM, expectedDirection) => {
  const direction = getCompassDirection(createFixAt([0, 0]), createFixAt([eastM, northM]));

  expect(direction).toBe(expectedDirection);
});
