import type { Palette } from '@okolo/common/colors';
import { MAP_FONTS } from '@okolo/common/mapStyle';
import type { LatLon } from '@okolo/common/trailGeometry';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { CameraTarget, MapOverlay, OverlayLayer } from '../../services/mapView';
import { PIN_SCALE } from '../map/pinImages';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
/** Separates a line of any colour from both base maps. */
export const CASING_COLOR = '#FFFFFF';
/** The walked part of a course, and the network behind a planned route. */
export const INACTIVE_LINE_COLOR = '#7B8491';

/** Above this count, junctions are drawn small and unlabelled until the map is zoomed in. */
const MAX_OVERVIEW_JUNCTION_COUNT = 20;

interface MapLine {
  id: string;
  colour: string;
  coordinates: LatLon[];
}

function toFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

function createPointFeature([lat, lon]: LatLon, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lon, lat] }, properties };
}

function createLineData(lines: MapLine[]): FeatureCollection {
  const drawableLines = lines.filter(line => line.coordinates.length >= 2);
  return toFeatureCollection(
    drawableLines.map(({ id, colour, coordinates }) => ({
      type: 'Feature',
      geometry: { type: 'LineString', coordinates: coordinates.map(([lat, lon]) => [lon, lat]) },
      properties: { id, colour },
    })),
  );
}

/** Cased lines, `width` points wide. */
export function createLinesOverlay(
  id: string,
  lines: MapLine[],
  width: number,
  casingColor = CASING_COLOR,
): MapOverlay {
  const layers: OverlayLayer[] = [
    {
      id: `${id}-casing`,
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': casingColor, 'line-width': width + 3, 'line-opacity': 0.85 },
    },
    {
      id: `${id}-line`,
      type: 'line',
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'colour'], 'line-width': width },
    },
  ];
  return { id, data: createLineData(lines), layers };
}

/** A line with chevrons that point in the walking direction. */
export function createCourseOverlay(line: MapLine | null): MapOverlay {
  const overlay = createLinesOverlay('course', line ? [line] : [], 5);
  const chevrons: OverlayLayer = {
    id: 'course-direction',
    type: 'symbol',
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 90,
      'text-field': '»',
      'text-font': [MAP_FONTS.bold],
      'text-size': 16,
      'text-keep-upright': false,
      'text-offset': [0, -0.08],
    },
    paint: {
      'text-color': CASING_COLOR,
      'text-halo-color': ['get', 'colour'],
      'text-halo-width': 1.5,
    },
  };
  return { ...overlay, layers: [...overlay.layers, chevrons] };
}

/** A dashed line from the walker to the trail. */
export function createReturnLineOverlay(coordinates: LatLon[], colors: Palette): MapOverlay {
  return {
    id: 'return-line',
    data: createLineData([{ id: 'return-line', colour: colors.warningText, coordinates }]),
    layers: [
      {
        id: 'return-line',
        type: 'line',
        paint: { 'line-color': ['get', 'colour'], 'line-width': 3, 'line-dasharray': [2, 1.5] },
      },
    ],
  };
}

/** Start and finish pins. On a loop the start pin covers the other. */
export function createEndpointsOverlay(start: LatLon | null, finish: LatLon | null): MapOverlay {
  const features = [
    finish && createPointFeature(finish, { pin: 'finish' }),
    start && createPointFeature(start, { pin: 'start' }),
  ];
  return {
    id: 'endpoints',
    data: toFeatureCollection(features.filter(feature => feature !== null)),
    layers: [
      {
        id: 'endpoints',
        type: 'symbol',
        layout: {
          'icon-image': ['get', 'pin'],
          'icon-size': PIN_SCALE * 0.9,
          'icon-allow-overlap': true,
          'icon-ignore-placement': true,
          'symbol-z-order': 'source',
        },
      },
    ],
  };
}

export function createJunctionsOverlay(
  junctions: { id: string; label: string; lat: number; lon: number }[],
  colors: Palette,
): MapOverlay {
  const isDense = junctions.length > MAX_OVERVIEW_JUNCTION_COUNT;
  return {
    id: 'junctions',
    data: toFeatureCollection(
      junctions.map(({ id, label, lat, lon }) => createPointFeature([lat, lon], { id, label })),
    ),
    layers: [
      {
        id: 'junction-dots',
        type: 'circle',
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, isDense ? 1.5 : 4, 15, 6],
          'circle-color': colors.background,
          'circle-stroke-color': colors.primary,
          'circle-stroke-width': [
            'interpolate',
            ['linear'],
            ['zoom'],
            11,
            isDense ? 1 : 2.5,
            15,
            3,
          ],
        },
      },
      {
        id: 'junction-labels',
        minzoom: isDense ? 14 : 0,
        type: 'symbol',
        layout: {
          'text-field': ['get', 'label'],
          'text-font': [MAP_FONTS.bold],
          'text-size': 11,
          'text-anchor': 'top',
          'text-offset': [0, 1.5],
          'text-max-width': 8,
        },
        paint: {
          'text-color': colors.text,
          'text-halo-color': colors.background,
          'text-halo-width': 1.5,
        },
      },
    ],
  };
}

/** Keeps the pins at the ends of a line in view. */
const FIT_MARGIN = 32;
const ATTRIBUTION_HEIGHT = 16;

/** Returns the camera that shows all of `coordinates` between `insets` that cover the map. */
export function createFittingCamera(
  coordinates: LatLon[],
  insets: { top?: number; bottom?: number } = {},
): CameraTarget {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lat, lon] of coordinates) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  const padding = {
    top: FIT_MARGIN + (insets.top ?? 0),
    right: FIT_MARGIN,
    bottom: FIT_MARGIN + ATTRIBUTION_HEIGHT + (insets.bottom ?? 0),
    left: FIT_MARGIN,
  };
  return { bounds: [west, south, east, north], padding };
}
