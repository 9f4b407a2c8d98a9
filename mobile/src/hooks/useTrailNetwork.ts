import { useQuery } from '@tanstack/react-query';

import { CONTENT_QUERY_KEY, useContentStore } from '../context/ContentContext';
import { readTrailNetwork } from '../offline/trailNetwork';

export function useTrailNetwork() {
  const { database } = useContentStore();
  return useQuery({
    queryKey: [CONTENT_QUERY_KEY, 'trailNetwork'],
    queryFn: () => readTrailNetwork(database),
    staleTime: Infinity,
  });
}
