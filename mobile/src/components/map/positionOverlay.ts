import type { Palette } from '@okolo/common/colors';
import { toRadians } from '@okolo/common/geo';
import type { Feature } from 'geojson';

import type { LocationFix } from '../../services/location';
import type { MapOverlay, OverlayLayer } from '../../services/mapView';

/** The equator's length divided by the 512 points of MapLibre's only tile at zoom 0. */
const METRES_PER_POINT_AT_ZOOM_0 = 78_271.517;
const MAX_ZOOM = 22;

function createPositionFeature({ lat, lon, accuracyM }: LocationFix): Feature {
  const haloRadius = accuracyM / (METRES_PER_POINT_AT_ZOOM_0 * Math.cos(toRadians(lat)));
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { radiusAtZoom0: haloRadius, radiusAtMaxZoom: haloRadius * 2 ** MAX_ZOOM },
  };
}

export function createPositionLayers(colors: Palette): OverlayLayer[] {
  return [
    {
      id: 'position-halo',
      type: 'circle',
      paint: {
        'circle-color': colors.position,
        'circle-opacity': 0.18,
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          ['get', 'radiusAtZoom0'],
          MAX_ZOOM,
          ['get', 'radiusAtMaxZoom'],
        ],
      },
    },
    {
      id: 'position-dot',
      type: 'circle',
      paint: {
        'circle-color': colors.position,
        'circle-radius': 7,
        'circle-stroke-color': colors.onInverseSurface,
        'circle-stroke-width': 3,
      },
    },
  ];
}

export function createPositionOverlay(fix: LocationFix | null, layers: OverlayLayer[]): MapOverlay {
  const features = fix ? [createPositionFeature(fix)] : [];
  return { id: 'position', data: { type: 'FeatureCollection', features }, layers };
}
