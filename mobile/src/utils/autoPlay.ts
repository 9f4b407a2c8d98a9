import { getDistanceM, type Coordinates } from '@okolo/common/geo';

import type { LocationFix } from '../services/location';
import { isFixAccurate } from './gpsAccuracy';
import { sortByDistance } from './sorting';

interface TriggerArea extends Coordinates {
  triggerRadiusM: number;
}

export function isWithinRadius(stop: TriggerArea, position: Coordinates): boolean {
  return getDistanceM(position, stop) <= stop.triggerRadiusM;
}

/** Returns the nearest of `stops` whose trigger radius holds `fix`, if `fix` is accurate. */
export function findStopInRange<Stop extends TriggerArea>(
  stops: Stop[],
  fix: LocationFix,
): Stop | null {
  if (!isFixAccurate(fix)) {
    return null;
  }
  const stopsInRange = stops.filter(stop => isWithinRadius(stop, fix));
  return sortByDistance(stopsInRange, fix)[0] ?? null;
}
