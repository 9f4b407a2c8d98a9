import type { ApiSchemas } from '@okolo/common/api';
import { useQuery } from '@tanstack/react-query';

import { getJson, getOptionalJson } from '../lib/apiClient';

const STALE_TIME_MS = 60_000;

export function useTown() {
  return useQuery({
    queryKey: ['town'],
    queryFn: () => getJson<ApiSchemas['TownSettings']>('/town'),
    staleTime: STALE_TIME_MS,
  });
}

/** `data` is null until the first base map is built. */
export function useBaseMap() {
  return useQuery({
    queryKey: ['baseMap'],
    queryFn: () => getOptionalJson<ApiSchemas['BaseMap']>('/basemap'),
    staleTime: STALE_TIME_MS,
  });
}

export function useCategories() {
  return useQuery({
    queryKey: ['categories'],
    queryFn: () => getJson<ApiSchemas['Category'][]>('/categories'),
    staleTime: STALE_TIME_MS,
  });
}
