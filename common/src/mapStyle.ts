import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Polygon } from 'geojson';

import type { ColorScheme } from './colors';
import type { Bounds } from './geo';
import type { Language } from './localized';
import { createAreaLayers } from './mapStyleAreas';
import { createLabelLayers } from './mapStyleLabels';
import { MAP_PALETTES } from './mapStylePalette';
import { createRoadLayers } from './mapStyleRoads';
import { TILE_SOURCE_ID } from './mapStyleSource';

export { MAP_FONTS } from './mapStyleSource';

const OUTSIDE_SOURCE_ID = 'basemap-outside';

export interface MapStyleOptions {
  /** Absolute URL or file URI of the PMTiles file. */
  tilePackUrl: string;
  /** Absolute URL or file URI of the directory that holds `<fontstack>/<range>.pbf`. */
  glyphsUrl: string;
  /** The area of the tile pack. The map is grey outside it. */
  bounds: Bounds;
  colorScheme: ColorScheme;
  language: Language;
}

const WORLD_BOUNDS: Bounds = { west: -180, south: -85, east: 180, north: 85 };

function createRing({ west, south, east, north }: Bounds): number[][] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
}

export function createMapStyle(options: MapStyleOptions): StyleSpecification {
  const palette = MAP_PALETTES[options.colorScheme];
  const outsideArea: Polygon = {
    type: 'Polygon',
    coordinates: [createRing(WORLD_BOUNDS), createRing(options.bounds).reverse()],
  };
  return {
    version: 8,
    glyphs: `${options.glyphsUrl}/{fontstack}/{range}.pbf`,
    sources: {
      [TILE_SOURCE_ID]: {
        type: 'vector',
        url: `pmtiles://${options.tilePackUrl}`,
        attribution: '© OpenStreetMap',
      },
      [OUTSIDE_SOURCE_ID]: { type: 'geojson', data: outsideArea },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...createAreaLayers(palette),
      ...createRoadLayers(palette),
      {
        id: 'outside',
        type: 'fill',
        source: OUTSIDE_SOURCE_ID,
        paint: { 'fill-color': palette.outside },
      },
      ...createLabelLayers(palette, options.language),
    ],
  };
}
