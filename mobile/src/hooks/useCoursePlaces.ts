import { useMemo } from 'react';

import type { Place } from '../offline/types';
import type { Course } from '../utils/course';
import { useRecords } from './useContent';

/** Returns the installed places that are stops of `course`; none while they load. */
export function useCoursePlaces({ placeIds }: Course): Place[] {
  const { data: places } = useRecords('places', { isEnabled: placeIds.length > 0 });
  return useMemo(() => places?.filter(({ id }) => placeIds.includes(id)) ?? [], [placeIds, places]);
}
