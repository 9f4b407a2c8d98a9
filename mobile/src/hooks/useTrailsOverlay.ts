import type { MapOverlay } from '../services/mapView';

const OVERLAY: MapOverlay = {
  id: 'trails',
  data: { type: 'FeatureCollection', features: [] },
  layers: [],
};

export function useTrailsOverlay(): MapOverlay {
  return OVERLAY;
}
