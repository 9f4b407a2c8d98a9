export function AudioGuideScreen() {
  return null;
}
