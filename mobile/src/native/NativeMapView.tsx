import { Camera, type CameraRef, Images, Map } from '@maplibre/maplibre-react-native';
import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraTarget, MapViewProps } from '../services/mapView';
import { MapOverlaySource } from './MapOverlaySource';

const CLUSTER_ZOOM_DURATION_MS = 400;
const MIN_ZOOM = 9;
const MAX_ZOOM = 19;

export function NativeMapView({ ref, ...props }: MapViewProps) {
  const { isInteractive, images } = props;
  const cameraRef = useRef<CameraRef>(null);
  const isLoadedRef = useRef(false);
  const pendingTargetRef = useRef<CameraTarget>(null);
  const [initialCamera] = useState(props.initialCamera);
  // Map would serialize an object again on every GPS fix.
  const serializedStyle = useMemo(() => JSON.stringify(props.mapStyle), [props.mapStyle]);
  const imageEntries = useMemo(
    () => Object.fromEntries(Object.entries(images).map(([name, source]) => [name, { source }])),
    [images],
  );

  function moveCamera(target: CameraTarget, durationMs: number): void {
    if (isLoadedRef.current) {
      cameraRef.current?.setStop({ ...target, duration: durationMs, easing: 'ease' });
    } else {
      // setStop throws until the native map exists.
      pendingTargetRef.current = target;
    }
  }

  function handleStyleLoad(): void {
    isLoadedRef.current = true;
    if (pendingTargetRef.current) {
      moveCamera(pendingTargetRef.current, 0);
      pendingTargetRef.current = null;
    }
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  return (
    <Map
      style={StyleSheet.absoluteFill}
      mapStyle={serializedStyle}
      accessibilityLabel={props.accessibilityLabel}
      // A SurfaceView ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onPress={() => props.onPress?.()}
      onRegionWillChange={event => event.nativeEvent.userInteraction && props.onUserMove?.()}
      onDidFinishLoadingStyle={handleStyleLoad}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={imageEntries} />
      {props.overlays.map(overlay => (
        <MapOverlaySource
          key={overlay.id}
          overlay={overlay}
          onClusterPress={target => moveCamera(target, CLUSTER_ZOOM_DURATION_MS)}
        />
      ))}
    </Map>
  );
}
