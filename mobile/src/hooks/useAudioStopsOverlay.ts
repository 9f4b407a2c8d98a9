import type { FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { PIN_SCALE } from '../components/map/pinImages';
import { useAppNavigation } from '../navigation/routes';
import type { MapOverlay, OverlayLayer } from '../services/mapView';
import { useGuideStops } from './useGuideStops';

const LAYERS: OverlayLayer[] = [
  {
    id: 'audio-stop-pins',
    type: 'symbol',
    minzoom: 13,
    layout: {
      'icon-image': 'audio',
      'icon-size': PIN_SCALE * 0.75,
      'icon-allow-overlap': true,
      // A stop at a place would lie under the place's pin, so it moves to the pin's upper right.
      'icon-offset': ['case', ['get', 'hasPlace'], ['literal', [66, -66]], ['literal', [0, 0]]],
    },
  },
];

/** Returns a pin for every audio stop. A press opens it in the player. */
export function useAudioStopsOverlay(): MapOverlay {
  const navigation = useAppNavigation();
  const { data: stops } = useGuideStops();
  const data = useMemo<FeatureCollection>(
    () => ({
      type: 'FeatureCollection',
      features: (stops ?? []).map(({ id, lat, lon, place }) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lon, lat] },
        properties: { id, hasPlace: place !== null },
      })),
    }),
    [stops],
  );
  return {
    id: 'audio-stops',
    data,
    layers: LAYERS,
    onPress: feature =>
      navigation.navigate('AudioPlayer', { audioStopId: String(feature.properties?.id) }),
  };
}
