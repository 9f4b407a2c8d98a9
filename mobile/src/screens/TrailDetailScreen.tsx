export function TrailDetailScreen() {
  return null;
}
