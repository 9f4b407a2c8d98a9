import type { CameraTarget, MapOverlay, MapViewProps } from '@okolo/mobile/src/services/mapView';
import maplibregl from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import { addImages, dispatchPress, moveCamera, syncOverlays } from './mapLibre';

/** The container, by which Playwright and the control panel reach the map. */
export interface MapElement extends HTMLDivElement {
  map: maplibregl.Map;
}

export function BrowserMapView({ ref, ...props }: MapViewProps) {
  const { mapStyle, overlays, isInteractive } = props;
  const containerRef = useRef<MapElement>(null);
  const cameraRef = useRef<CameraTarget>(props.initialCamera);
  const syncedOverlaysRef = useRef<MapOverlay[]>([]);
  const [loadedMap, setLoadedMap] = useState<maplibregl.Map>();
  const getProps = useEffectEvent(() => props);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(target, durationMs) {
        if (containerRef.current?.map) {
          moveCamera(containerRef.current.map, target, durationMs);
        } else {
          cameraRef.current = target;
        }
      },
    }),
    [],
  );

  useEffect(() => {
    const container = containerRef.current!;
    const map = new maplibregl.Map({
      container,
      style: mapStyle,
      interactive: isInteractive,
      attributionControl: false,
      dragRotate: false,
    });
    container.map = map;
    moveCamera(map, cameraRef.current, 0);
    map.on('click', event => dispatchPress(event, getProps()));
    map.on('movestart', event => event.originalEvent && getProps().onUserMove?.());
    map.once('style.load', async () => {
      await addImages(map, getProps().images);
      syncedOverlaysRef.current = [];
      setLoadedMap(map);
    });
    return () => {
      cameraRef.current = { center: map.getCenter().toArray(), zoom: map.getZoom() };
      map.remove();
    };
  }, [mapStyle, isInteractive]);

  useEffect(() => {
    if (loadedMap?.style) {
      syncOverlays(loadedMap, overlays, syncedOverlaysRef.current);
      syncedOverlaysRef.current = overlays;
    }
  }, [loadedMap, overlays]);

  return (
    <div
      ref={containerRef}
      role="group"
      aria-label={props.accessibilityLabel}
      style={{ position: 'absolute', inset: 0 }}
    />
  );
}
