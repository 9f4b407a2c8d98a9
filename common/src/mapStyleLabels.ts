import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { Language } from './localized';
import type { MapPalette } from './mapStylePalette';
import { MAP_FONTS, selectFeatures } from './mapStyleSource';

interface LabelStyle {
  id: string;
  features: ReturnType<typeof selectFeatures>;
  font: keyof typeof MAP_FONTS;
  color: string;
  /** Text sizes in pixels at zooms 12 and 18. */
  sizes: [number, number];
  zooms?: { minzoom?: number; maxzoom?: number };
  layout?: SymbolLayerSpecification['layout'];
}

const ALONG_LINE: LabelStyle['layout'] = {
  'symbol-placement': 'line',
  'symbol-spacing': 320,
  'text-max-angle': 35,
};

function getLineLabelStyles(palette: MapPalette): LabelStyle[] {
  const road = { font: 'regular', color: palette.streetLabel, layout: ALONG_LINE } as const;
  const water = { font: 'italic', color: palette.waterLabel } as const;
  return [
    {
      ...road,
      id: 'path',
      features: selectFeatures('road', ['path', 'track', 'service']),
      sizes: [9, 12],
      zooms: { minzoom: 15.5 },
    },
    {
      ...water,
      id: 'stream',
      features: selectFeatures('waterway', ['stream', 'ditch']),
      sizes: [10, 13],
      zooms: { minzoom: 14 },
      layout: ALONG_LINE,
    },
    {
      ...road,
      id: 'street',
      features: selectFeatures('road', ['street']),
      sizes: [9, 14],
      zooms: { minzoom: 14 },
    },
    {
      ...road,
      id: 'main-road',
      features: selectFeatures('road', ['tertiary', 'secondary', 'primary', 'motorway']),
      sizes: [10, 15],
      zooms: { minzoom: 13 },
    },
    {
      ...water,
      id: 'river',
      features: selectFeatures('waterway', ['river']),
      sizes: [12, 18],
      layout: { ...ALONG_LINE, 'text-letter-spacing': 0.15 },
    },
  ];
}

function getPointLabelStyles(palette: MapPalette, name: ExpressionSpecification): LabelStyle[] {
  const createStyle = (
    className: string,
    font: LabelStyle['font'],
    color: string,
    sizes: LabelStyle['sizes'],
  ): LabelStyle => ({
    id: className,
    features: selectFeatures('label', [className]),
    font,
    color,
    sizes,
  });
  const elevation: ExpressionSpecification = [
    'case',
    ['has', 'elevation'],
    ['concat', '\n', ['get', 'elevation'], ' m'],
    '',
  ];
  return [
    createStyle('locality', 'italic', palette.minorLocalityLabel, [10, 13]),
    createStyle('park', 'italic', palette.parkLabel, [10, 13]),
    createStyle('water', 'italic', palette.waterLabel, [11, 15]),
    createStyle('square', 'bold', palette.streetLabel, [9, 13]),
    createStyle('station', 'bold', palette.minorLocalityLabel, [9, 13]),
    {
      ...createStyle('peak', 'regular', palette.peakLabel, [10.5, 14]),
      layout: {
        'text-field': ['concat', '▲\n', name, elevation],
        'text-anchor': 'top',
        // Half a line up, which centres the triangle on the summit.
        'text-offset': [0, -0.6],
      },
    },
    {
      ...createStyle('suburb', 'bold', palette.minorLocalityLabel, [10, 15]),
      zooms: { maxzoom: 16 },
      layout: { 'text-transform': 'uppercase', 'text-letter-spacing': 0.1 },
    },
    { ...createStyle('village', 'bold', palette.localityLabel, [12, 19]), zooms: { maxzoom: 16 } },
    { ...createStyle('town', 'bold', palette.localityLabel, [17, 28]), zooms: { maxzoom: 14.5 } },
  ];
}

/** Later layers take precedence where labels collide. */
export function createLabelLayers(palette: MapPalette, language: Language): LayerSpecification[] {
  const name: ExpressionSpecification = ['coalesce', ['get', `name:${language}`], ['get', 'name']];
  const styles = [...getLineLabelStyles(palette), ...getPointLabelStyles(palette, name)];
  return styles.map(({ id, features, font, color, sizes, zooms, layout }) => ({
    id: `label-${id}`,
    type: 'symbol',
    ...features,
    ...zooms,
    layout: {
      'text-field': name,
      'text-font': [MAP_FONTS[font]],
      'text-size': ['interpolate', ['linear'], ['zoom'], 12, sizes[0], 18, sizes[1]],
      'text-max-width': 8,
      'text-padding': 4,
      ...layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': palette.halo,
      'text-halo-width': id === 'river' ? 0.6 : 1.3,
    },
  }));
}
