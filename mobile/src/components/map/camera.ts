import { useReducedMotion } from 'react-native-reanimated';

/** Shows the streets around the centre, with their names. */
export const TOWN_ZOOM = 14.5;

/** Shows single houses, and is past the last zoom at which pins cluster. */
export const STREET_ZOOM = 16;

const CAMERA_DURATION_MS = 500;

/** Returns the duration of a camera move, which is 0 under the system's reduced motion setting. */
export function useCameraDurationMs(): number {
  return useReducedMotion() ? 0 : CAMERA_DURATION_MS;
}
