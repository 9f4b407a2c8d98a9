import { isInsideBounds } from '@okolo/common/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { CONTENT_QUERY_KEY, useContentStore } from '../context/ContentContext';
import { useLocationState } from '../context/LocationContext';
import { readNearestPlaces } from '../offline/queries';
import type { Town } from '../offline/types';

const NEARBY_PLACE_COUNT = 8;

/** Reads the few places nearest to the user, or to the centre while the user is not in the town. */
export function useNearbyPlaces(town: Town) {
  const { database } = useContentStore();
  const position = useLocationState(({ stablePosition }) =>
    stablePosition && isInsideBounds(stablePosition, town.bounds) ? stablePosition : null,
  );
  const { lat, lon } = position ?? { lat: town.centerLat, lon: town.centerLon };
  const { data: places } = useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'nearbyPlaces', lat, lon],
    queryFn: () => readNearestPlaces(database, { lat, lon }, NEARBY_PLACE_COUNT),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { places, isNearUser: position !== null };
}
