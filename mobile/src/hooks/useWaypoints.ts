import type { Localized } from '@okolo/common/localized';
import { useMemo } from 'react';

import type { Place } from '../offline/types';
import type { Course } from '../utils/course';
import { sortStopsInWalkingOrder } from '../utils/trailStops';
import { useCoursePlaces } from './useCoursePlaces';

export interface Waypoint {
  id: string;
  name: Localized;
  offsetM: number;
  /** Null for a junction. */
  place: Place | null;
}

/** Returns the stops and junctions of `course` in walking order. */
export function useWaypoints(course: Course): Waypoint[] {
  const { coordinates, junctions } = course;
  const places = useCoursePlaces(course);
  return useMemo(
    () =>
      sortStopsInWalkingOrder(coordinates, [
        ...places.map(place => ({ ...place, place })),
        ...junctions.map(junction => ({ ...junction, place: null })),
      ]),
    [coordinates, junctions, places],
  );
}
