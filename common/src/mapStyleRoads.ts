import type { LayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from './mapStylePalette';
import { interpolateByZoom, selectFeatures } from './mapStyleSource';

/** Line widths in pixels at zooms 10, 14 and 18. */
type Widths = [number, number, number];

const CASING_WIDTHS: Widths = [0.7, 1.3, 2.4];

interface LineStyle {
  className: string;
  color: string;
  widths: Widths;
  /** Dash and gap lengths in line widths. */
  dashes?: number[];
}

function createLineLayer(
  id: string,
  tileLayer: 'road' | 'rail',
  { className, color, widths, dashes }: LineStyle,
): LayerSpecification {
  return {
    id,
    type: 'line',
    ...selectFeatures(tileLayer, [className]),
    layout: { 'line-cap': dashes ? 'butt' : 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': interpolateByZoom([
        [10, widths[0]],
        [14, widths[1]],
        [18, widths[2]],
      ]),
      ...(dashes && { 'line-dasharray': dashes }),
    },
  };
}

function createCasing(road: LineStyle, color: string): LineStyle {
  const [low, middle, high] = road.widths;
  const widths: Widths = [
    low + CASING_WIDTHS[0],
    middle + CASING_WIDTHS[1],
    high + CASING_WIDTHS[2],
  ];
  return { className: road.className, color, widths };
}

/** Paths, roads and rail. Every casing lies below every fill, so that junctions stay open. */
export function createRoadLayers(palette: MapPalette): LayerSpecification[] {
  const { street, streetCasing, primaryCasing, motorwayCasing, rail } = palette;
  const uncasedRoads: LineStyle[] = [
    { className: 'tunnel', color: streetCasing, widths: [0.8, 2, 8], dashes: [1.5, 1] },
    { className: 'path', color: palette.path, widths: [0.3, 0.7, 2], dashes: [2, 1.6] },
    { className: 'track', color: palette.track, widths: [0.3, 0.9, 2.6], dashes: [5, 1.6] },
  ];
  const casedRoads: (LineStyle & { casing: string })[] = [
    { className: 'service', color: street, casing: streetCasing, widths: [0, 0.8, 8] },
    { className: 'street', color: street, casing: streetCasing, widths: [0, 2.4, 18] },
    { className: 'tertiary', color: street, casing: streetCasing, widths: [0.7, 4, 22] },
    { className: 'secondary', color: palette.secondary, casing: primaryCasing, widths: [1, 5, 24] },
    { className: 'primary', color: palette.primary, casing: primaryCasing, widths: [1.4, 5.5, 26] },
    { className: 'motorway', color: palette.motorway, casing: motorwayCasing, widths: [2, 6, 28] },
  ];
  const railways: LineStyle[] = [
    { className: 'tram', color: rail, widths: [0.2, 0.4, 1.2] },
    { className: 'lift', color: rail, widths: [0.6, 1, 2], dashes: [6, 1, 1, 1] },
    { className: 'rail', color: rail, widths: [0.7, 2, 5] },
  ];
  return [
    ...uncasedRoads.map(road => createLineLayer(`road-${road.className}`, 'road', road)),
    ...casedRoads.map(road =>
      createLineLayer(`road-${road.className}-casing`, 'road', createCasing(road, road.casing)),
    ),
    ...casedRoads.map(road => createLineLayer(`road-${road.className}`, 'road', road)),
    ...railways.map(railway => createLineLayer(`rail-${railway.className}`, 'rail', railway)),
    createLineLayer('rail-dashes', 'rail', {
      className: 'rail',
      color: palette.halo,
      widths: [0, 1, 3],
      dashes: [5, 5],
    }),
  ];
}
