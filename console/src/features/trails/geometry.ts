import {
  EARTH_RADIUS_M,
  getDistanceM,
  toRadians,
  type Bounds,
  type Coordinates,
} from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';

const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

export interface NearestPoint {
  position: LatLon;
  distanceM: number;
  /** The index of the preceding position plus the fraction of the edge after it. */
  fractionalIndex: number;
}

export function toLatLon({ lat, lon }: Coordinates): LatLon {
  return [lat, lon];
}

export function toCoordinates([lat, lon]: LatLon): Coordinates {
  return { lat, lon };
}

export function getBounds(positions: LatLon[]): Bounds | null {
  if (positions.length === 0) {
    return null;
  }
  return positions.reduce(
    (bounds, [lat, lon]) => ({
      west: Math.min(bounds.west, lon),
      south: Math.min(bounds.south, lat),
      east: Math.max(bounds.east, lon),
      north: Math.max(bounds.north, lat),
    }),
    { west: 180, south: 90, east: -180, north: -90 },
  );
}

function interpolatePosition(start: LatLon, end: LatLon, fraction: number): LatLon {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Uses planar geometry, which is fast enough to test every place in town against a trail. */
export function findNearestPoint(line: LatLon[], [lat, lon]: LatLon): NearestPoint {
  const lonScale = Math.cos(toRadians(lat));
  let nearest: NearestPoint = { position: line[0], distanceM: Infinity, fractionalIndex: 0 };
  for (let index = 0; index < line.length - 1; index++) {
    const [start, end] = [line[index], line[index + 1]];
    const [x, y] = [(start[1] - lon) * lonScale, start[0] - lat];
    const [dx, dy] = [(end[1] - start[1]) * lonScale, end[0] - start[0]];
    const fraction = Math.min(1, Math.max(0, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
    const distanceM = Math.hypot(x + dx * fraction, y + dy * fraction) * METRES_PER_DEGREE;
    if (distanceM < nearest.distanceM) {
      const position = interpolatePosition(start, end, fraction);
      nearest = { position, distanceM, fractionalIndex: index + fraction };
    }
  }
  return nearest;
}

/** Returns the position halfway along `line`. */
export function findMidpoint(line: LatLon[]): LatLon {
  const edgeLengthsM = line
    .slice(1)
    .map((end, index) => getDistanceM(toCoordinates(line[index]), toCoordinates(end)));
  let remainingM = edgeLengthsM.reduce((sum, lengthM) => sum + lengthM) / 2;
  let index = 0;
  while (remainingM > edgeLengthsM[index]) {
    remainingM -= edgeLengthsM[index++];
  }
  return interpolatePosition(line[index], line[index + 1], remainingM / edgeLengthsM[index]);
}
