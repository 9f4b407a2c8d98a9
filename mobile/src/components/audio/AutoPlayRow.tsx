export function AutoPlayRow() {
  return null;
}
