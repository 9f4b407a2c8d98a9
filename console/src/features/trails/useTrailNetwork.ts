import type { ApiSchemas } from '@okolo/common/api';
import { useQuery } from '@tanstack/react-query';

import { getJson } from '../../lib/apiClient';
import { indexNetwork } from './trailNetwork';

export const NETWORK_QUERY_KEY = ['trailNetwork'];

export function useTrailNetwork() {
  return useQuery({
    queryKey: NETWORK_QUERY_KEY,
    queryFn: () => getJson<ApiSchemas['TrailNetwork']>('/trail-network'),
    select: indexNetwork,
  });
}
