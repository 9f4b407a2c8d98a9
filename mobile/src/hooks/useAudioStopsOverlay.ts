import type { MapOverlay } from '../services/mapView';

const OVERLAY: MapOverlay = {
  id: 'audio-stops',
  data: { type: 'FeatureCollection', features: [] },
  layers: [],
};

export function useAudioStopsOverlay(): MapOverlay {
  return OVERLAY;
}
