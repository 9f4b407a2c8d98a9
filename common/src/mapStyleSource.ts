import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export const TILE_SOURCE_ID = 'basemap';

/** The directory names of the shipped glyphs. Use one per `text-font`. */
export const MAP_FONTS = {
  regular: 'NotoSans-Regular',
  bold: 'NotoSans-Bold',
  italic: 'NotoSans-Italic',
} as const;

/** The layers that server/okolo/basemap/tag_rules.py writes. */
type TileLayer = 'landcover' | 'water' | 'waterway' | 'building' | 'road' | 'rail' | 'label';

/** A value per zoom, in ascending zoom order. */
export type ZoomStops = [zoom: number, value: number][];

/** Returns the style layer properties that select `classes` of `tileLayer`, or all of it. */
export function selectFeatures(tileLayer: TileLayer, classes?: string[]) {
  const source = { source: TILE_SOURCE_ID, 'source-layer': tileLayer };
  if (!classes) {
    return source;
  }
  const filter: ExpressionSpecification = ['match', ['get', 'class'], classes, true, false];
  return { ...source, filter };
}

export function interpolateByZoom(stops: ZoomStops): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.5], ['zoom'], ...stops.flat()];
}
