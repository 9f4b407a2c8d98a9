import type { GeoJSON } from 'geojson';
import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  GeoJSONSource,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { useEffect } from 'react';

import { useMap } from './mapContext';

export type SourcelessLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<FillLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

interface GeoJsonLayerProps {
  sourceId: string;
  data: GeoJSON;
  /** A constant or memoized array: a new one recreates the layers. */
  layers: SourcelessLayer[];
}

export function GeoJsonLayer({ sourceId, data, layers }: GeoJsonLayerProps) {
  const map = useMap();

  useEffect(() => {
    map.addSource(sourceId, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    layers.forEach(layer => map.addLayer({ ...layer, source: sourceId }));
    return () => {
      layers.forEach(layer => map.removeLayer(layer.id));
      map.removeSource(sourceId);
    };
  }, [map, sourceId, layers]);

  useEffect(() => {
    map.getSource<GeoJSONSource>(sourceId)?.setData(data);
  }, [map, sourceId, layers, data]);

  return null;
}
