import { isInsideBounds } from '@okolo/common/geo';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { CONTENT_QUERY_KEY, useContentStore } from '../context/ContentContext';
import { useLocationState } from '../context/LocationContext';
import { readNearestPlaceIds } from '../offline/queries';
import type { Town } from '../offline/types';

const NEARBY_PLACE_COUNT = 8;

/** Finds the few places nearest to the user, or to the centre while the user is not in the town. */
export function useNearbyPlaces(town: Town) {
  const { database } = useContentStore();
  const position = useLocationState(({ stablePosition }) =>
    stablePosition && isInsideBounds(stablePosition, town.bounds) ? stablePosition : null,
  );
  const { lat, lon } = position ?? { lat: town.centerLat, lon: town.centerLon };
  const { data: placeIds } = useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'nearbyPlaces', lat, lon],
    queryFn: () => readNearestPlaceIds(database, { lat, lon }, NEARBY_PLACE_COUNT),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: 0,
  });
  return { placeIds, isNearUser: position !== null };
}
