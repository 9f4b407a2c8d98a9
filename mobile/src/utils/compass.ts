import { toRadians, type Coordinates } from '@okolo/common/geo';

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

/** Uses a flat approximation, which is accurate over walking distances. */
export function getCompassDirection(from: Coordinates, to: Coordinates): CompassDirection {
  const eastDegrees = (to.lon - from.lon) * Math.cos(toRadians(from.lat));
  const turnFraction = Math.atan2(eastDegrees, to.lat - from.lat) / (2 * Math.PI);
  const directionCount = COMPASS_DIRECTIONS.length;
  return COMPASS_DIRECTIONS[Math.round((turnFraction + 1) * directionCount) % directionCount];
}
