import type { Language } from '@okolo/common/localized';

/** Formats with one decimal place. `toFixed` avoids a native `Intl` call for each list row. */
function formatDecimal(value: number, language: Language): string {
  const text = (Math.round(value * 10) / 10).toFixed(1);
  return language === 'en' ? text : text.replace('.', ',');
}

/** Returns `650 m` below 1 km, otherwise `2.4 km`. */
export function formatDistance(distanceM: number, language: Language): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${formatDecimal(distanceM / 1000, language)} km`;
}

/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatBytes(byteCount: number, language: Language): string {
  if (byteCount >= 1e9) {
    return `${formatDecimal(byteCount / 1e9, language)} GB`;
  }
  if (byteCount >= 1e5) {
    return `${formatDecimal(byteCount / 1e6, language)} MB`;
  }
  return `${Math.ceil(byteCount / 1e3)} kB`;
}

/** Returns `45 min`, `1 h` or `1 h 20 min`. The unit symbols hold in all four languages. */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns a playback time such as `1:48`. */
export function formatClock(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSec / 60)}:${String(wholeSec % 60).padStart(2, '0')}`;
}
