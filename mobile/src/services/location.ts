import type { PermissionService } from './permissions';
import type { Unsubscribe } from './subscription';

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
}

/** Foreground location only. */
export interface LocationService extends PermissionService {
  /** `onUnavailable` reports that no provider delivers fixes, such as with GPS switched off. */
  watchPosition(onFix: (fix: LocationFix) => void, onUnavailable: () => void): Unsubscribe;
}
