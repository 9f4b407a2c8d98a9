import { useQuery } from '@tanstack/react-query';

import { useInstallation } from '../context/ContentContext';
import { useNetworkState } from '../context/NetworkContext';
import { useServices } from '../context/ServicesContext';
import { fetchLatestVersion, readLastSeenVersion } from '../lib/latestVersion';

export const LATEST_VERSION_QUERY_KEY = ['latestVersion'];

/** Asks the server on mount, on resume and on reconnection. Null data: nothing is published. */
export function useLatestVersion() {
  const services = useServices();
  const { isOnline } = useNetworkState();
  return useQuery({
    queryKey: LATEST_VERSION_QUERY_KEY,
    queryFn: ({ signal }) => fetchLatestVersion(services, signal),
    enabled: isOnline,
  });
}

/** Returns the number of a version newer than the installed one, or null. */
export function useAvailableUpdate(): number | null {
  const { storage } = useServices();
  const installation = useInstallation();
  const { data: latestVersion } = useLatestVersion();
  const { data: lastSeenVersion } = useQuery({
    queryKey: ['lastSeenVersion'],
    queryFn: () => readLastSeenVersion(storage),
  });

  const version = latestVersion?.version ?? lastSeenVersion;
  return installation && version && version > installation.version ? version : null;
}
