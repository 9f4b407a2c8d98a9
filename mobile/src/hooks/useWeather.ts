import { useNetworkState } from '../context/NetworkContext';
import { useServices } from '../context/ServicesContext';
import { loadStoredWeather, refreshStoredWeather } from '../lib/weather';
import { isWeatherStale, WEATHER_REFRESH_INTERVAL_MS } from '../utils/weatherFreshness';
import { useNow } from './useNow';
import { useStoredQuery } from './useStoredQuery';

export function useWeather() {
  const services = useServices();
  const { isOnline } = useNetworkState();
  const nowMs = useNow();
  const {
    data: snapshot,
    isLoading,
    refresh,
  } = useStoredQuery({
    name: 'weather',
    loadStored: () => loadStoredWeather(services.storage),
    refreshStored: () => refreshStoredWeather(services),
    refetchIntervalMs: WEATHER_REFRESH_INTERVAL_MS,
  });
  const isStale = snapshot !== null && isWeatherStale(snapshot.fetchedAt, nowMs, isOnline);
  return { snapshot, isLoading, isStale, refresh };
}
