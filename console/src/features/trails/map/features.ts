import type { LatLon } from '@okolo/common/trailGeometry';
import type { Feature, FeatureCollection, GeoJsonProperties, LineString, Point } from 'geojson';

/** Converts between the API's [lat, lon] and GeoJSON's [lon, lat]. */
export function swapAxes([first, second]: number[]): [number, number] {
  return [second, first];
}

export function createLineFeature(
  line: LatLon[],
  properties: GeoJsonProperties = {},
): Feature<LineString> {
  const coordinates = line.map(swapAxes);
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function createPointFeature(
  position: LatLon,
  properties: GeoJsonProperties = {},
): Feature<Point> {
  const coordinates = swapAxes(position);
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates } };
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
