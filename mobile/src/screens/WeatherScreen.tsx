export function WeatherScreen() {
  return null;
}
