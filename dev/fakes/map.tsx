import type { CameraTarget, MapViewProps } from '@okolo/mobile/src/services/mapView';
import type { Feature } from 'geojson';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createProbeView, type ProbeView } from './probeView';

export interface FakeMap extends ProbeView<MapViewProps> {
  cameraMoves: CameraTarget[];
  getFeatures(overlayId: string): Feature[];
  pressFeature(overlayId: string, feature: Feature): void;
}

export function createFakeMap(): FakeMap {
  const probe = createProbeView<MapViewProps>('MapView');
  const cameraMoves: CameraTarget[] = [];
  const findOverlay = (id: string) => probe.getProps().overlays.find(overlay => overlay.id === id);

  function FakeMapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ moveCamera: target => void cameraMoves.push(target) }), []);
    return (
      <View accessibilityLabel={props.accessibilityLabel}>
        <probe.Component {...props} />
      </View>
    );
  }

  return {
    ...probe,
    Component: FakeMapView,
    cameraMoves,
    getFeatures: overlayId => findOverlay(overlayId)?.data.features ?? [],
    pressFeature: (overlayId, feature) => findOverlay(overlayId)?.onPress?.(feature),
  };
}
