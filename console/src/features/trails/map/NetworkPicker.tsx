import type { MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent } from 'react';

import { useMap, useMapClick } from '../../../components/map/mapContext';
import type { TrailNetwork } from '../trailNetwork';
import { findTargetOnMap, type NetworkTarget } from './picking';

interface NetworkPickerProps {
  network: TrailNetwork;
  /** Replaces the default cursor, which is a pointer over a junction or segment. */
  cursor?: string;
  onPick: (target: NetworkTarget) => void;
}

export function NetworkPicker({ network, cursor, onPick }: NetworkPickerProps) {
  const map = useMap();
  const findEventTarget = ({ lngLat }: MapMouseEvent) =>
    findTargetOnMap(map, network, [lngLat.lat, lngLat.wrap().lng]);

  useMapClick(event => onPick(findEventTarget(event)));

  const getCursor = useEffectEvent((event: MapMouseEvent) => {
    const { junction, segment } = findEventTarget(event);
    return cursor ?? (junction || segment ? 'pointer' : '');
  });

  useEffect(() => {
    const { style } = map.getCanvas();
    const subscription = map.on('mousemove', event =>
      style.setProperty('cursor', getCursor(event)),
    );
    return () => {
      subscription.unsubscribe();
      style.removeProperty('cursor');
    };
  }, [map]);

  return null;
}
