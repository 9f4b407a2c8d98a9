import { formatBytes, formatClock, formatDistance, formatDuration } from './format';

it.each([
  [0, 'en', '0 m'],
  [999.4, 'en', '999 m'],
  [999.6, 'en', '1.0 km'],
  [1250, 'pl', '1,3 km'],
  [1150, 'de', '1,2 km'],
] as const)('formats %d m in %s as "%s"', (distanceM, language, expected) => {
  expect(formatDistance(distanceM, language)).toBe(expected);
});

it.each([
  [0, '0 kB'],
  [1200, '2 kB'],
  [26_040_000, '26.0 MB'],
  [1_500_000_000, '1.5 GB'],
])('formats %d bytes as "%s"', (byteCount, expected) => {
  expect(formatBytes(byteCount, 'en')).toBe(expected);
});

it.each([
  [45, '45 min'],
  [59.6, '1 h'],
  [80, '1 h 20 min'],
])('formats %d minutes as "%s"', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

it('pads the seconds of a playback time', () => {
  expect(formatClock(65.9)).toBe('1:05');
});
