/** Shows the streets around the centre, with their names. */
export const TOWN_ZOOM = 14.5;

/** Shows single houses, and is past the last zoom at which pins cluster. */
export const STREET_ZOOM = 16;

export const CAMERA_DURATION_MS = 500;
