export function AudioPlayerScreen() {
  return null;
}
