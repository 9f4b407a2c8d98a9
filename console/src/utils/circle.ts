import { EARTH_RADIUS_M, toRadians, type Coordinates } from '@okolo/common/geo';
import type { Polygon } from 'geojson';

const VERTEX_COUNT = 64;
const METERS_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

/** Approximates a circle on a flat Earth, which is accurate for a radius of a few kilometres. */
export function createCirclePolygon(center: Coordinates, radiusM: number): Polygon {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const lonRadius = latRadius / Math.cos(toRadians(center.lat));
  const ring = Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT;
    return [center.lon + lonRadius * Math.cos(angle), center.lat + latRadius * Math.sin(angle)];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}
