import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { isWeatherRefreshDue, isWeatherStale } from './weatherFreshness';

const FETCHED_AT = '2027-06-16T06:00:00Z';
const FETCHED_AT_MS = Date.parse(FETCHED_AT);

it.each([
  [29, false],
  [30, true],
  [-60, true],
])('is due for a refresh after %i minutes: %s', (ageMinutes, expected) => {
  const nowMs = FETCHED_AT_MS + minutesToMilliseconds(ageMinutes);

  expect(isWeatherRefreshDue(FETCHED_AT_MS, nowMs)).toBe(expected);
});

it.each([
  [5.9, false],
  [6, true],
])('is stale online after %d hours: %s', (ageHours, expected) => {
  const nowMs = FETCHED_AT_MS + hoursToMilliseconds(ageHours);

  expect(isWeatherStale(FETCHED_AT, nowMs, true)).toBe(expected);
});

it('is stale offline at any age', () => {
  expect(isWeatherStale(FETCHED_AT, FETCHED_AT_MS, false)).toBe(true);
});
