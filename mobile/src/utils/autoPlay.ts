import { getDistanceM, type Coordinates } from '@okolo/common/geo';

import type { LocationFix } from '../services/location';
import { isFixAccurate } from './gpsAccuracy';

interface TriggerArea extends Coordinates {
  triggerRadiusM: number;
}

/** Returns the nearest of `stops` whose trigger radius holds `fix`, if `fix` is accurate. */
export function findStopInRange<Stop extends TriggerArea>(
  stops: Stop[],
  fix: LocationFix,
): Stop | null {
  if (!isFixAccurate(fix)) {
    return null;
  }
  const stopsInRange = stops
    .map(stop => ({ stop, distanceM: getDistanceM(fix, stop) }))
    .filter(({ stop, distanceM }) => distanceM <= stop.triggerRadiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
  return stopsInRange[0]?.stop ?? null;
}
