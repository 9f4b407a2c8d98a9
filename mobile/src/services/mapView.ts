import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ref } from 'react';
import type { ImageSourcePropType } from 'react-native';

export type LonLat = [lon: number, lat: number];
export type MapBounds = [west: number, south: number, east: number, north: number];

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget =
  | { center: LonLat; zoom?: number; padding?: MapPadding }
  | { bounds: MapBounds; padding?: MapPadding };

type WithoutSource<Layer> = Layer extends unknown ? Omit<Layer, 'source'> : never;

export type OverlayLayer = WithoutSource<
  Extract<LayerSpecification, { type: 'circle' | 'fill' | 'line' | 'symbol' }>
>;

/** A GeoJSON source with its layers. Later overlays draw on top and get a press first. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
  /** Clusters nearby points. A press on a cluster zooms in until it splits. */
  cluster?: { radius: number; maxZoom: number };
  onPress?(feature: Feature): void;
}

export interface MapViewHandle {
  moveCamera(target: CameraTarget, durationMs: number): void;
}

/** Fills its parent, north up. The caller draws the attribution. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** A new object reloads the map, so memoize it. */
  mapStyle: StyleSpecification;
  initialCamera: CameraTarget;
  /** Keep the ids and their order constant while mounted; hide an overlay with empty `data`. */
  overlays: MapOverlay[];
  /** Bitmaps for `icon-image`, drawn at one point per pixel before `icon-size`. */
  images: Record<string, ImageSourcePropType>;
  isInteractive: boolean;
  accessibilityLabel: string;
  /** A press that hit no overlay with `onPress`. */
  onPress?(): void;
  /** The user started to pan or zoom. */
  onUserMove?(): void;
}
