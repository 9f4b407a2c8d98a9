export function NewsAndEventsScreen() {
  return null;
}
