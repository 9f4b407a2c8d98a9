export function TrailsScreen() {
  return null;
}
