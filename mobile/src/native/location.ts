import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import type { LocationFix, LocationService } from '../services/location';
import type { Unsubscribe } from '../services/subscription';
import { locationPermission } from './permissions';

const RESTART_DELAY_MS = 10_000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  interval: 2000,
  // The default of 100 m is too coarse for trail tracking and audio stops.
  distanceFilter: 0,
  // By default Android starts with a cached fix of any age.
  maximumAge: 10_000,
};

/** A watch that Android starts with GPS off never delivers a fix, so a failed watch is restarted. */
function watchPosition(onFix: (fix: LocationFix) => void, onUnavailable: () => void): Unsubscribe {
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let watchId = startWatch();

  function startWatch(): number {
    return Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function handlePosition({ coords }: GeolocationResponse): void {
    clearTimeout(restartTimer);
    onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy });
  }

  function handleError(): void {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      Geolocation.clearWatch(watchId);
      watchId = startWatch();
    }, RESTART_DELAY_MS);
    onUnavailable();
  }

  return () => {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Without Google Play services the library keeps Android's own provider.
    locationProvider: 'playServices',
  });

  return { ...locationPermission, watchPosition };
}
