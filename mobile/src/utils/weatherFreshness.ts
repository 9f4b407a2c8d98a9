import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const WEATHER_REFRESH_INTERVAL_MS = 30 * millisecondsInMinute;
const STALE_AFTER_MS = 6 * millisecondsInHour;

/** A `receivedAtMs` in the future means that the device's clock was set back. */
export function isWeatherRefreshDue(receivedAtMs: number, nowMs: number): boolean {
  return nowMs < receivedAtMs || nowMs - receivedAtMs >= WEATHER_REFRESH_INTERVAL_MS;
}

/** `fetchedAt` is when the server read its source, which can be long before the app's request. */
export function isWeatherStale(fetchedAt: string, nowMs: number, isOnline: boolean): boolean {
  return !isOnline || nowMs - Date.parse(fetchedAt) >= STALE_AFTER_MS;
}
