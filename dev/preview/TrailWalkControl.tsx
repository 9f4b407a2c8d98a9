export function TrailWalkControl(_: { simulator: unknown }) {
  return null;
}
