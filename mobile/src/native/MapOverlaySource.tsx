import {
  GeoJSONSource,
  type GeoJSONSourceRef,
  Layer,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useMemo, useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { CameraTarget, MapOverlay } from '../services/mapView';

interface MapOverlaySourceProps {
  overlay: MapOverlay;
  onClusterPress(target: CameraTarget): void;
}

export function MapOverlaySource({ overlay, onClusterPress }: MapOverlaySourceProps) {
  const { id, data, layers, cluster, onPress } = overlay;
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  // GeoJSONSource would serialize an object again on every GPS fix.
  const serializedData = useMemo(() => JSON.stringify(data), [data]);

  async function handlePress(event: NativeSyntheticEvent<PressEventWithFeatures>): Promise<void> {
    event.stopPropagation();
    const [feature] = event.nativeEvent.features;
    if (feature.properties?.cluster && feature.geometry.type === 'Point') {
      const [lon, lat] = feature.geometry.coordinates;
      const zoom = await sourceRef.current?.getClusterExpansionZoom(feature.properties.cluster_id);
      onClusterPress({ center: [lon, lat], zoom });
    } else {
      onPress?.(feature);
    }
  }

  return (
    <GeoJSONSource
      ref={sourceRef}
      id={id}
      data={serializedData}
      cluster={cluster !== undefined}
      clusterRadius={cluster?.radius}
      clusterMaxZoom={cluster?.maxZoom}
      onPress={onPress || cluster ? handlePress : undefined}
    >
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}
