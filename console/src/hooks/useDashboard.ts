import type { ApiSchemas } from '@okolo/common/api';
import { useQuery } from '@tanstack/react-query';

import { getJson } from '../lib/apiClient';

export function useDashboard() {
  return useQuery({
    queryKey: ['dashboard'],
    queryFn: () => getJson<ApiSchemas['Dashboard']>('/dashboard'),
  });
}
