import { PALETTES } from '@okolo/common/colors';
import type { Coordinates } from '@okolo/common/geo';
import { useMemo } from 'react';

import { GeoJsonLayer, type SourcelessLayer } from '../../components/map/GeoJsonLayer';
import { useColorScheme } from '../../hooks/useColorScheme';
import { createCirclePolygon } from '../../utils/circle';

interface TriggerRadiusProps extends Coordinates {
  radiusM: number;
}

export function TriggerRadius({ lat, lon, radiusM }: TriggerRadiusProps) {
  const color = PALETTES[useColorScheme()].primary;
  const circle = useMemo(() => createCirclePolygon({ lat, lon }, radiusM), [lat, lon, radiusM]);
  const layers = useMemo<SourcelessLayer[]>(
    () => [
      {
        id: 'trigger-radius-fill',
        type: 'fill',
        paint: { 'fill-color': color, 'fill-opacity': 0.16 },
      },
      {
        id: 'trigger-radius-outline',
        type: 'line',
        paint: { 'line-color': color, 'line-width': 2 },
      },
    ],
    [color],
  );
  return <GeoJsonLayer sourceId="trigger-radius" data={circle} layers={layers} />;
}
