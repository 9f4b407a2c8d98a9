export function WeatherStrip() {
  return null;
}
