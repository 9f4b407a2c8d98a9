import { z } from 'zod';

import type { Town } from '../offline/types';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readStoredValue, writeStoredValue } from './storedValue';

const STORAGE_KEY = 'townTimeZone';

/**
 * Stores and returns the time zone of `town`, or returns the stored one without a `town`. The
 * planner needs it after the offline data is deleted.
 */
export async function syncTownTimeZone(
  storage: KeyValueStorage,
  town: Town | undefined,
): Promise<string | null> {
  if (!town) {
    return readStoredValue(storage, STORAGE_KEY, z.string()).catch(() => null);
  }
  // The next launch repeats a failed write.
  writeStoredValue(storage, STORAGE_KEY, town.timeZone).catch(() => undefined);
  return town.timeZone;
}
