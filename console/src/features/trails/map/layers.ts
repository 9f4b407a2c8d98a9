import { PALETTES } from '@okolo/common/colors';
import { MAP_FONTS } from '@okolo/common/mapStyle';

import type { SourcelessLayer } from '../../../components/map/GeoJsonLayer';

// Every line has a white casing, so one set of colours serves the light and the dark map.
export const MAP_COLORS = {
  casing: PALETTES.light.background,
  network: PALETTES.light.primary,
  inactive: '#8A939E',
  highlight: PALETTES.light.warning,
  label: PALETTES.light.text,
};

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Layers for line features, which take their colour from the `color` property. */
function createLineLayers(id: string, width: number): SourcelessLayer[] {
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': MAP_COLORS.casing, 'line-width': width + 3 },
    },
    {
      id,
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'color'], 'line-width': width },
    },
  ];
}

/** Layers for point features with the properties `color` (the fill) and `name`. */
function createPointLayers(id: string, radius: number, strokeColor: string): SourcelessLayer[] {
  return [
    {
      id,
      type: 'circle',
      paint: {
        'circle-radius': radius,
        'circle-color': ['get', 'color'],
        'circle-stroke-color': strokeColor,
        'circle-stroke-width': 2,
      },
    },
    {
      id: `${id}-labels`,
      type: 'symbol',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [MAP_FONTS.bold],
        'text-size': 12,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 0.9,
      },
      paint: {
        'text-color': MAP_COLORS.label,
        'text-halo-color': MAP_COLORS.casing,
        'text-halo-width': 1.5,
      },
    },
  ];
}

export const SEGMENT_LAYERS = createLineLayers('segments', 3);
export const JUNCTION_LAYERS = createPointLayers('junctions', 4.5, MAP_COLORS.label);
export const MARKER_LAYERS = createPointLayers('markers', 7, MAP_COLORS.casing);

export const HIGHLIGHT_LAYERS: SourcelessLayer[] = [
  {
    id: 'highlight',
    type: 'line',
    layout: ROUND_LINE,
    paint: { 'line-color': MAP_COLORS.highlight, 'line-width': 14 },
  },
];

export const COURSE_LAYERS: SourcelessLayer[] = [
  ...createLineLayers('course', 5),
  {
    id: 'course-direction',
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 90,
      'text-field': '›',
      'text-font': [MAP_FONTS.bold],
      'text-size': 24,
      'text-offset': [0, -0.1],
      'text-keep-upright': false,
    },
    paint: {
      'text-color': MAP_COLORS.casing,
      'text-halo-color': ['get', 'color'],
      'text-halo-width': 2,
    },
  },
];
