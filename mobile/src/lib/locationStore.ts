import { type Coordinates, getDistanceM } from '@okolo/common/geo';

import type { LocationFix, LocationService } from '../services/location';
import type { PermissionStatus } from '../services/permissions';
import type { Unsubscribe } from '../services/subscription';
import { createObservableState } from './observableState';

/** A smaller movement is GPS noise, and would only make sorted lists jitter. */
const STABLE_POSITION_STEP_M = 10;

export interface LocationState {
  /** Null until the permission has been read. */
  permission: PermissionStatus | null;
  fix: LocationFix | null;
  /** Follows `fix` in steps of `STABLE_POSITION_STEP_M`. */
  stablePosition: Coordinates | null;
  /** The permission is granted, but no provider delivers fixes. */
  isUnavailable: boolean;
}

export type LocationStore = ReturnType<typeof createLocationStore>;

/** Holds the position outside React, so that a fix re-renders only its subscribers. */
export function createLocationStore(location: LocationService) {
  const { getState, setState, subscribe } = createObservableState<LocationState>({
    permission: null,
    fix: null,
    stablePosition: null,
    isUnavailable: false,
  });
  let isForeground = false;
  let stopWatching: Unsubscribe | null = null;

  function updateState(changes: Partial<LocationState>) {
    setState({ ...getState(), ...changes });
  }

  function handleFix(fix: LocationFix) {
    const previous = getState().stablePosition;
    const hasMoved = !previous || getDistanceM(previous, fix) >= STABLE_POSITION_STEP_M;
    updateState({ fix, stablePosition: hasMoved ? fix : previous, isUnavailable: false });
  }

  function syncWatcher() {
    if (isForeground && getState().permission === 'granted') {
      stopWatching ??= location.watchPosition(handleFix, () =>
        updateState({ isUnavailable: true }),
      );
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  function applyPermission(permission: PermissionStatus): PermissionStatus {
    updateState(
      permission === 'granted' ? { permission } : { permission, fix: null, stablePosition: null },
    );
    syncWatcher();
    return permission;
  }

  return {
    getState,
    subscribe,

    requestPermission: () => location.requestPermission().then(applyPermission),

    /** Reads the permission again, because it can change in the system settings. */
    async enterForeground() {
      isForeground = true;
      applyPermission(await location.getPermission());
    },

    leaveForeground() {
      isForeground = false;
      syncWatcher();
    },
  };
}
