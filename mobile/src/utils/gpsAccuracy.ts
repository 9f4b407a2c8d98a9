import type { LocationFix } from '../services/location';

/** A less accurate fix cannot tell whether the user is within 50 m of a trail or a stop. */
const MAX_ACCURACY_M = 50;

export function isFixAccurate(fix: LocationFix): boolean {
  return fix.accuracyM <= MAX_ACCURACY_M;
}
