import 'maplibre-gl/dist/maplibre-gl.css';

import { PALETTES, type ColorScheme } from '@okolo/common/colors';
import type { Bounds } from '@okolo/common/geo';
import type { Language } from '@okolo/common/localized';
import { createMapStyle } from '@okolo/common/mapStyle';
import i18next from 'i18next';
import {
  addProtocol,
  Map as MapLibreMap,
  NavigationControl,
  type StyleSpecification,
} from 'maplibre-gl';
import { Protocol } from 'pmtiles';

import { API_URL, resolveAssetUrl } from '../../lib/apiClient';

addProtocol('pmtiles', new Protocol().tile);

const GLYPHS_URL = `${API_URL}/glyphs`;
const MAX_ZOOM = 19;
const MAX_INITIAL_ZOOM = 16;

export interface MapSettings {
  label: string;
  baseMap: { tilePackUrl: string; bounds: Bounds } | null;
  initialBounds: Bounds | null;
  colorScheme: ColorScheme;
  language: Language;
}

function createStyle({ baseMap, colorScheme, language }: MapSettings): StyleSpecification {
  if (!baseMap) {
    const paint = { 'background-color': PALETTES[colorScheme].border };
    return {
      version: 8,
      glyphs: `${GLYPHS_URL}/{fontstack}/{range}.pbf`,
      sources: {},
      layers: [{ id: 'background', type: 'background', paint }],
    };
  }
  return createMapStyle({
    tilePackUrl: resolveAssetUrl(baseMap.tilePackUrl),
    glyphsUrl: GLYPHS_URL,
    bounds: baseMap.bounds,
    colorScheme,
    language,
  });
}

export function createMap(container: HTMLElement, settings: MapSettings): MapLibreMap {
  const bounds = settings.initialBounds;
  const map = new MapLibreMap({
    container,
    style: createStyle(settings),
    bounds: bounds ? [bounds.west, bounds.south, bounds.east, bounds.north] : undefined,
    fitBoundsOptions: { padding: 24, maxZoom: MAX_INITIAL_ZOOM },
    maxZoom: MAX_ZOOM,
    dragRotate: false,
    touchPitch: false,
    attributionControl: { compact: false },
    locale: {
      'Map.Title': settings.label,
      'NavigationControl.ZoomIn': i18next.t('map.zoomIn'),
      'NavigationControl.ZoomOut': i18next.t('map.zoomOut'),
      'AttributionControl.ToggleAttribution': i18next.t('map.attribution'),
    },
  });
  map.touchZoomRotate.disableRotation();
  map.addControl(new NavigationControl({ showCompass: false }));
  return map;
}
