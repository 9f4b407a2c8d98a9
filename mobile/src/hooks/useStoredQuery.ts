import { useQuery } from '@tanstack/react-query';

import { useNetworkState } from '../context/NetworkContext';

interface StoredQueryOptions<Data> {
  name: string;
  loadStored(): Promise<Data | null>;
  /** Requests the data from the server and stores it. */
  refreshStored(): Promise<Data>;
  refetchIntervalMs?: number;
}

/** Returns the stored data at once, and refreshes it on mount, on resume and on reconnection. */
export function useStoredQuery<Data>({
  name,
  loadStored,
  refreshStored,
  refetchIntervalMs,
}: StoredQueryOptions<Data>) {
  const { isOnline } = useNetworkState();
  const stored = useQuery({ queryKey: [name, 'stored'], queryFn: loadStored, staleTime: Infinity });
  const remote = useQuery({
    queryKey: [name, 'remote'],
    queryFn: refreshStored,
    enabled: isOnline,
    refetchInterval: refetchIntervalMs,
  });
  const data = remote.data ?? stored.data ?? null;

  return {
    data,
    isLoading: data === null && (stored.isPending || remote.isFetching),
    isRefreshFailed: remote.isError,
    refresh: remote.refetch,
  };
}
