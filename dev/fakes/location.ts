import type { LocationFix, LocationService } from '@okolo/mobile/src/services/location';

import { createEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './permission';

const DEFAULT_ACCURACY_M = 10;

export interface FakeLocation extends LocationService, FakePermission {
  /** Sends a fix to every watcher. A later watcher starts with it. */
  emitFix(position: { lat: number; lon: number; accuracyM?: number }): void;
  emitUnavailable(): void;
  getWatcherCount(): number;
}

export function createFakeLocation(): FakeLocation {
  const fixes = createEmitter<LocationFix>();
  const outages = createEmitter<void>();
  let lastFix: LocationFix | undefined;
  return {
    ...createFakePermission(),
    watchPosition(onFix, onUnavailable) {
      const subscriptions = [fixes.subscribe(onFix), outages.subscribe(onUnavailable)];
      if (lastFix) {
        onFix(lastFix);
      }
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    emitFix({ lat, lon, accuracyM = DEFAULT_ACCURACY_M }) {
      lastFix = { lat, lon, accuracyM };
      fixes.emit(lastFix);
    },
    emitUnavailable() {
      lastFix = undefined;
      outages.emit();
    },
    getWatcherCount: fixes.getListenerCount,
  };
}
