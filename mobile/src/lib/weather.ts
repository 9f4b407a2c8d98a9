import type { ApiSchemas } from '@okolo/common/api';
import { z, type ZodType } from 'zod';

import type { Services } from '../services';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { isWeatherRefreshDue } from '../utils/weatherFreshness';
import { readStoredValue, writeStoredValue } from './storedValue';

type WeatherSnapshot = ApiSchemas['WeatherSnapshot'];

const STORAGE_KEY = 'weather';

const conditionCodeSchema = z.enum([
  'clear',
  'partly_cloudy',
  'cloudy',
  'fog',
  'drizzle',
  'rain',
  'snow',
  'thunderstorm',
]);

const snapshotSchema: ZodType<WeatherSnapshot> = z.object({
  fetchedAt: z.iso.datetime({ offset: true }),
  tempC: z.number(),
  conditionCode: conditionCodeSchema,
  windKmh: z.number(),
  forecast: z.array(
    z.object({
      date: z.iso.date(),
      minC: z.number(),
      maxC: z.number(),
      conditionCode: conditionCodeSchema,
    }),
  ),
  attribution: z.string(),
});

const cacheSchema = z.object({ snapshot: snapshotSchema, receivedAtMs: z.number() });

export async function loadStoredWeather(storage: KeyValueStorage): Promise<WeatherSnapshot | null> {
  return (await readStoredValue(storage, STORAGE_KEY, cacheSchema))?.snapshot ?? null;
}

/** Sends a request only if a refresh is due. A failure leaves the stored snapshot unchanged. */
export async function refreshStoredWeather({
  httpClient,
  storage,
}: Pick<Services, 'httpClient' | 'storage'>): Promise<WeatherSnapshot> {
  const cache = await readStoredValue(storage, STORAGE_KEY, cacheSchema);
  if (cache && !isWeatherRefreshDue(cache.receivedAtMs, Date.now())) {
    return cache.snapshot;
  }
  const snapshot = snapshotSchema.parse((await httpClient.get('/weather')).data);
  await writeStoredValue(storage, STORAGE_KEY, { snapshot, receivedAtMs: Date.now() });
  return snapshot;
}
