import type { ApiSchemas } from '@okolo/common/api';
import type { Bounds } from '@okolo/common/geo';

import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';

export type Town = ApiSchemas['TownSettings'];

export function toFormValues({
  name,
  timeZone,
  coverPhotoUrl,
  bounds,
  centerLat,
  centerLon,
}: Town) {
  const hasCenter = centerLat !== null && centerLon !== null;
  return {
    name,
    timeZone,
    coverPhotoUrl,
    southWest: bounds ? formatCoordinates({ lat: bounds.south, lon: bounds.west }) : '',
    northEast: bounds ? formatCoordinates({ lat: bounds.north, lon: bounds.east }) : '',
    center: hasCenter ? formatCoordinates({ lat: centerLat, lon: centerLon }) : '',
  };
}

export type TownValues = ReturnType<typeof toFormValues>;

/** Returns null unless both corners are valid and `northEast` lies north-east of `southWest`. */
export function parseBounds({
  southWest,
  northEast,
}: Pick<TownValues, 'southWest' | 'northEast'>): Bounds | null {
  const minimum = parseCoordinates(southWest);
  const maximum = parseCoordinates(northEast);
  if (!minimum || !maximum || minimum.lat >= maximum.lat || minimum.lon >= maximum.lon) {
    return null;
  }
  return { west: minimum.lon, south: minimum.lat, east: maximum.lon, north: maximum.lat };
}

export function toInput(values: TownValues, revision: number): ApiSchemas['TownInput'] {
  const center = parseCoordinates(values.center);
  return {
    name: values.name,
    timeZone: values.timeZone,
    coverPhotoUrl: values.coverPhotoUrl,
    bounds: parseBounds(values),
    centerLat: center?.lat ?? null,
    centerLon: center?.lon ?? null,
    revision,
  };
}
