import type { Coordinates } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';

import { createPolyline } from './polyline';

/** Passes this close to a stop's nearest one count as equally near, so the first of them wins. */
const EQUAL_PASS_MARGIN_M = 15;

/** Adds `offsetM` to each stop: how far along `coordinates` a walker first passes it. */
export function sortStopsInWalkingOrder<Stop extends Coordinates>(
  coordinates: LatLon[],
  stops: Stop[],
): (Stop & { offsetM: number })[] {
  const { projectPoint } = createPolyline(coordinates);
  return stops
    .map(stop => ({ ...stop, offsetM: projectPoint(stop, EQUAL_PASS_MARGIN_M)[0].offsetM }))
    .sort((first, second) => first.offsetM - second.offsetM);
}
