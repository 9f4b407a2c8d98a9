import { PALETTES, type Palette } from '@okolo/common/colors';
import { MAP_FONTS } from '@okolo/common/mapStyle';

import type { SourcelessLayer } from '../../../components/map/GeoJsonLayer';
import { useColorScheme } from '../../../hooks/useColorScheme';

const WHITE = '#FFFFFF';
const INACTIVE_COLOR = '#8A939E';
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Line features take their colour from the `color` property. */
function createLineLayers(id: string, width: number, casingColor: string): SourcelessLayer[] {
  return [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': casingColor, 'line-width': width + 3 },
    },
    {
      id,
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'color'], 'line-width': width },
    },
  ];
}

/** Point features have the properties `color` (the fill) and `name`. */
function createPointLayers(
  id: string,
  radius: number,
  strokeColor: string,
  palette: Palette,
): SourcelessLayer[] {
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
        'text-variable-anchor': ['left', 'right', 'top', 'bottom'],
        'text-radial-offset': 0.9,
        // A larger collision box shows fewer labels in the overview of a dense network.
        'text-padding': ['interpolate', ['linear'], ['zoom'], 12, 8, 15, 2],
      },
      paint: {
        'text-color': palette.text,
        'text-halo-color': palette.background,
        'text-halo-width': 1.5,
      },
    },
  ];
}

const DIRECTION_LAYER: SourcelessLayer = {
  id: 'course-direction',
  type: 'symbol',
  layout: {
    'symbol-placement': 'line',
    'symbol-spacing': 40,
    'text-field': '›',
    'text-font': [MAP_FONTS.bold],
    'text-size': 15,
    'text-offset': [0, -0.1],
    'text-keep-upright': false,
    'text-max-angle': 360,
    'text-allow-overlap': true,
    'text-ignore-placement': true,
  },
  paint: { 'text-color': WHITE },
};

function createMapTheme(palette: Palette) {
  const highlightLayer: SourcelessLayer = {
    id: 'highlight',
    type: 'line',
    layout: ROUND_LINE,
    paint: { 'line-color': palette.warning, 'line-width': 14 },
  };
  return {
    colors: { network: palette.primary, inactive: INACTIVE_COLOR, junction: palette.background },
    layers: {
      highlight: [highlightLayer],
      segments: createLineLayers('segments', 3, palette.background),
      // The casing is white on the dark map too, because a waymark may be black.
      course: [...createLineLayers('course', 6, WHITE), DIRECTION_LAYER],
      junctions: createPointLayers('junctions', 4.5, palette.text, palette),
      markers: createPointLayers('markers', 7, WHITE, palette),
    },
  };
}

const MAP_THEMES = { light: createMapTheme(PALETTES.light), dark: createMapTheme(PALETTES.dark) };

export function useMapTheme() {
  return MAP_THEMES[useColorScheme()];
}
