import { useServices } from '../context/ServicesContext';
import { loadStoredNotices, refreshStoredNotices } from '../lib/notices';
import { useStoredQuery } from './useStoredQuery';

/** The recent notices, newest first. They load whether or not notifications are on. */
export function useNotices() {
  const services = useServices();
  return useStoredQuery({
    name: 'notices',
    loadStored: () => loadStoredNotices(services.storage),
    refreshStored: () => refreshStoredNotices(services),
  });
}
