import type { CameraTarget, MapOverlay, MapViewProps } from '@okolo/mobile/src/services/mapView';
import type { Point } from 'geojson';
import maplibregl, { type GeoJSONSource, type MapMouseEvent } from 'maplibre-gl';
import { Protocol } from 'pmtiles';

const PRESS_RADIUS_PX = 12;
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

maplibregl.addProtocol('pmtiles', new Protocol().tile);

export function moveCamera(map: maplibregl.Map, target: CameraTarget, durationMs: number): void {
  const padding = target.padding ?? NO_PADDING;
  if ('bounds' in target) {
    // fitBounds adds its padding to the one that the last easeTo left behind.
    map.setPadding(NO_PADDING).fitBounds(target.bounds, { padding, duration: durationMs });
  } else {
    const zoom = target.zoom ?? map.getZoom();
    map.easeTo({ center: target.center, zoom, padding, duration: durationMs });
  }
}

export async function addImages(
  map: maplibregl.Map,
  images: MapViewProps['images'],
): Promise<void> {
  // Vite resolves an image import to its URL.
  for (const [name, url] of Object.entries(images)) {
    const image = new Image();
    image.src = String(url);
    await image.decode();
    if (map.style && !map.hasImage(name)) {
      map.addImage(name, image);
    }
  }
}

export function syncOverlays(
  map: maplibregl.Map,
  overlays: MapOverlay[],
  previousOverlays: MapOverlay[],
): void {
  for (const { id, data, cluster } of overlays) {
    const previous = previousOverlays.find(overlay => overlay.id === id);
    if (!previous) {
      const clusterOptions = cluster && {
        cluster: true,
        clusterRadius: cluster.radius,
        clusterMaxZoom: cluster.maxZoom,
      };
      map.addSource(id, { type: 'geojson', data, ...clusterOptions });
    } else if (previous.data !== data) {
      map.getSource<GeoJSONSource>(id)?.setData(data);
    }
  }
  const listLayers = (list: MapOverlay[]) =>
    list.flatMap(({ id, layers }) => layers.map(layer => ({ ...layer, source: id })));
  const layers = listLayers(overlays);
  const previousLayers = listLayers(previousOverlays);
  if (JSON.stringify(layers) !== JSON.stringify(previousLayers)) {
    previousLayers.forEach(layer => map.removeLayer(layer.id));
    layers.forEach(layer => map.addLayer(layer));
  }
}

export async function dispatchPress(event: MapMouseEvent, props: MapViewProps): Promise<void> {
  const { target: map, point } = event;
  const features = map.queryRenderedFeatures([
    [point.x - PRESS_RADIUS_PX, point.y - PRESS_RADIUS_PX],
    [point.x + PRESS_RADIUS_PX, point.y + PRESS_RADIUS_PX],
  ]);
  for (const feature of features) {
    const overlay = props.overlays.find(({ id }) => id === feature.source);
    if (overlay && feature.properties.cluster) {
      const source = map.getSource<GeoJSONSource>(overlay.id);
      const zoom = await source?.getClusterExpansionZoom(feature.properties.cluster_id);
      const [lon, lat] = (feature.geometry as Point).coordinates;
      map.easeTo({ center: [lon, lat], zoom });
      return;
    }
    if (overlay?.onPress) {
      overlay.onPress(feature);
      return;
    }
  }
  props.onPress?.();
}
