import type { Coordinates } from '@okolo/common/geo';
import type { LatLon } from '@okolo/common/trailGeometry';

import { createPolyline } from './polyline';

/** Passes this close to a stop's nearest one count as equally near, so the first of them wins. */
const EQUAL_PASS_MARGIN_M = 15;

export interface TrailStop<Place> {
  place: Place;
  /** How far along the trail a walker first passes `place`. */
  offsetM: number;
}

export function sortStopsInWalkingOrder<Place extends Coordinates>(
  coordinates: LatLon[],
  places: Place[],
): TrailStop<Place>[] {
  const { projectPoint } = createPolyline(coordinates);
  return places
    .map(place => ({ place, offsetM: projectPoint(place, EQUAL_PASS_MARGIN_M)[0].offsetM }))
    .sort((first, second) => first.offsetM - second.offsetM);
}
