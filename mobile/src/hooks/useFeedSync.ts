import { useQuery, useQueryClient } from '@tanstack/react-query';

import { CONTENT_QUERY_KEY, useContentStore, useInstallation } from '../context/ContentContext';
import { useNetworkState } from '../context/NetworkContext';
import { PLANNER_QUERY_KEY } from '../context/PlannerContext';
import { useServices } from '../context/ServicesContext';
import { syncFeed } from '../lib/feed';
import { FEED_TABLES } from '../offline/types';

const FEED_READER_KEYS = [
  ...FEED_TABLES.map(table => [CONTENT_QUERY_KEY, table]),
  PLANNER_QUERY_KEY,
];

/** Revalidates the feed on mount, on resume, on reconnection and after an install. */
export function useFeedSync() {
  const { httpClient } = useServices();
  const store = useContentStore();
  const installation = useInstallation();
  const queryClient = useQueryClient();
  const { isOnline, isCellular } = useNetworkState();

  async function refreshFeed() {
    try {
      await syncFeed(httpClient, store);
    } finally {
      // The background check can have stored a feed that the cached queries have not read.
      await Promise.all(
        FEED_READER_KEYS.map(queryKey => queryClient.invalidateQueries({ queryKey })),
      );
    }
    if (!isCellular) {
      // A missing photo loads from the server when shown, and the next sync downloads it.
      store.downloadFeedPhotos().catch(() => undefined);
    }
    return null;
  }

  const { isError, refetch } = useQuery({
    queryKey: ['feed', installation?.version],
    queryFn: refreshFeed,
    enabled: isOnline && installation !== null,
  });
  return { isRefreshFailed: isError, refresh: refetch };
}
