import type { LatLon } from '@okolo/common/trailGeometry';
import { useEffect } from 'react';

import { useMap } from '../../../components/map/mapContext';
import { getBounds } from '../geometry';

const FIT_OPTIONS = { padding: 56, maxZoom: 16, duration: 400 };

interface ViewportFocusProps {
  positions: LatLon[];
  /** Does not move the map while it already shows every position. */
  onlyIfHidden?: boolean;
}

/** Moves the map to `positions` whenever their bounds change. */
export function ViewportFocus({ positions, onlyIfHidden = false }: ViewportFocusProps) {
  const map = useMap();
  const { west, south, east, north } = getBounds(positions) ?? {};

  useEffect(() => {
    if (west === undefined || south === undefined || east === undefined || north === undefined) {
      return;
    }
    const viewport = map.getBounds();
    if (!onlyIfHidden) {
      map.fitBounds([west, south, east, north], FIT_OPTIONS);
    } else if (!viewport.contains([west, south]) || !viewport.contains([east, north])) {
      map.fitBounds([west, south, east, north], { ...FIT_OPTIONS, maxZoom: map.getZoom() });
    }
  }, [map, onlyIfHidden, west, south, east, north]);

  return null;
}
