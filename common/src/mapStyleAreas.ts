import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from './mapStylePalette';
import { interpolateByZoom, selectFeatures, type ZoomStops } from './mapStyleSource';

const WATERWAY_WIDTHS: Record<string, ZoomStops> = {
  ditch: [
    [14, 0.5],
    [18, 2],
  ],
  stream: [
    [12, 0.6],
    [18, 5],
  ],
  river: [
    [9, 1],
    [14, 4],
    [18, 18],
  ],
};

/** Land cover, water and buildings. */
export function createAreaLayers(palette: MapPalette): LayerSpecification[] {
  const landcoverLayers = Object.entries(palette.landcover).map(
    ([className, color]): LayerSpecification => ({
      id: `landcover-${className}`,
      type: 'fill',
      ...selectFeatures('landcover', [className]),
      paint: { 'fill-color': color },
    }),
  );
  const waterwayLayers = Object.entries(WATERWAY_WIDTHS).map(
    ([className, widths]): LayerSpecification => ({
      id: `waterway-${className}`,
      type: 'line',
      ...selectFeatures('waterway', [className]),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': className === 'river' ? palette.water : palette.waterway,
        'line-width': interpolateByZoom(widths),
      },
    }),
  );
  // The square class includes piers and bridge decks, which lie above the water.
  const isAboveWater = (layer: LayerSpecification) => layer.id === 'landcover-square';
  return [
    ...landcoverLayers.filter(layer => !isAboveWater(layer)),
    ...waterwayLayers,
    {
      id: 'water',
      type: 'fill',
      ...selectFeatures('water'),
      paint: { 'fill-color': palette.water },
    },
    ...landcoverLayers.filter(isAboveWater),
    {
      id: 'building',
      type: 'fill',
      ...selectFeatures('building'),
      paint: {
        'fill-color': ['match', ['get', 'class'], 'landmark', palette.landmark, palette.building],
      },
    },
    {
      id: 'building-outline',
      type: 'line',
      minzoom: 15,
      ...selectFeatures('building'),
      paint: {
        'line-color': palette.buildingOutline,
        'line-width': ['interpolate', ['linear'], ['zoom'], 15, 0.1, 17, 0.8],
      },
    },
  ];
}
