import type { Map as MapLibreMap, MapMouseEvent } from 'maplibre-gl';
import { createContext, use, useEffect, useEffectEvent } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);

/** The map of the enclosing `MapView`. Its style has loaded. */
export function useMap(): MapLibreMap {
  const map = use(MapContext);
  if (!map) {
    throw new Error('useMap must be called inside a MapView.');
  }
  return map;
}

export function useMapClick(onClick: (event: MapMouseEvent) => void): void {
  const map = useMap();
  const handleClick = useEffectEvent(onClick);

  useEffect(() => map.on('click', event => handleClick(event)).unsubscribe, [map]);
}
