import Geolocation from '@react-native-community/geolocation';

import type { LocationService } from '../services/location';
import { locationPermission } from './permissions';

const FIX_INTERVAL_MS = 2000;

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Without Google Play services the library keeps Android's own provider.
    locationProvider: 'playServices',
  });

  return {
    ...locationPermission,
    watchPosition(onFix, onUnavailable) {
      const watchId = Geolocation.watchPosition(
        ({ coords }) =>
          onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
        () => onUnavailable(),
        // The default distanceFilter of 100 m is too coarse for trail tracking and audio stops.
        { enableHighAccuracy: true, distanceFilter: 0, interval: FIX_INTERVAL_MS },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
