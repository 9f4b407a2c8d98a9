/** Returns whole degrees with a typographic minus sign. */
export function formatTemperature(tempC: number): string {
  return `${Math.round(tempC)}°`.replace('-', '−');
}
