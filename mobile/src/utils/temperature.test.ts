import { formatTemperature } from './temperature';

it.each([
  [17.6, '18°'],
  [-3.2, '−3°'],
  [-0.3, '0°'],
])('formats %d °C as %s', (tempC, expected) => {
  expect(formatTemperature(tempC)).toBe(expected);
});
