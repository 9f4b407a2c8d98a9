import type { Palette } from '@okolo/common/colors';
import { MAP_FONTS } from '@okolo/common/mapStyle';
import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { useTheme } from '../../context/SettingsContext';
import type { Place } from '../../offline/types';
import type { MapOverlay, OverlayLayer } from '../../services/mapView';
import { PIN_SCALE } from './pinImages';

/** Pins closer than their own width merge, up to the zoom at which neighbouring houses separate. */
const CLUSTER = { radius: 36, maxZoom: 15 };

interface PlacesOverlayOptions {
  id: string;
  /** Memoize the list: a new one sends the whole source to the map again. */
  places: Place[];
  isClustered?: boolean;
  /** Multiplies the pin size. */
  scale?: number;
  onSelect?(placeId: string): void;
}

function createPlaceFeature({ id, categoryId, lat, lon }: Place): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { id, pin: categoryId },
  };
}

function createPlaceLayers(id: string, scale: number, colors: Palette): OverlayLayer[] {
  return [
    {
      id: `${id}-clusters`,
      type: 'circle',
      filter: ['has', 'point_count'],
      paint: {
        'circle-color': colors.primary,
        'circle-radius': ['step', ['get', 'point_count'], 16, 10, 19, 100, 23],
        'circle-stroke-color': colors.onInverseSurface,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${id}-cluster-counts`,
      type: 'symbol',
      filter: ['has', 'point_count'],
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': [MAP_FONTS.bold],
        'text-size': 14,
        'text-allow-overlap': true,
      },
      paint: { 'text-color': colors.onPrimary },
    },
    {
      id: `${id}-pins`,
      type: 'symbol',
      filter: ['!', ['has', 'point_count']],
      layout: {
        'icon-image': ['get', 'pin'],
        'icon-size': PIN_SCALE * scale,
        'icon-allow-overlap': true,
      },
    },
  ];
}

/** Returns an overlay with a category pin for each place. */
export function usePlacesOverlay({
  id,
  places,
  isClustered,
  scale = 1,
  onSelect,
}: PlacesOverlayOptions): MapOverlay {
  const { colors } = useTheme();
  const layers = useMemo(() => createPlaceLayers(id, scale, colors), [colors, id, scale]);
  const data = useMemo<FeatureCollection>(
    () => ({ type: 'FeatureCollection', features: places.map(createPlaceFeature) }),
    [places],
  );
  return {
    id,
    data,
    layers,
    cluster: isClustered ? CLUSTER : undefined,
    onPress: onSelect && (feature => onSelect(String(feature.properties?.id))),
  };
}
