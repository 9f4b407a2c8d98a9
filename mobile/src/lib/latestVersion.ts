import { isAxiosError } from 'axios';
import { z } from 'zod';

import type { ContentVersion } from '../offline/types';
import type { Services } from '../services';
import { readStoredValue, writeStoredValue } from './storedValue';

const STORAGE_KEY = 'latestVersion';

/**
 * Returns the server's latest version, or null if nothing is published. Stores the version number,
 * so that a background check lets the next launch offer the update without a request.
 */
export async function fetchLatestVersion(
  { httpClient, storage }: Pick<Services, 'httpClient' | 'storage'>,
  signal?: AbortSignal,
): Promise<ContentVersion | null> {
  try {
    const { data } = await httpClient.get<ContentVersion>('/content/latest', { signal });
    await writeStoredValue(storage, STORAGE_KEY, z.int().parse(data.version));
    return data;
  } catch (error) {
    if (
      isAxiosError<{ code?: string }>(error) &&
      error.response?.data?.code === 'nothing_published'
    ) {
      return null;
    }
    throw error;
  }
}

export function readLastSeenVersion(storage: Services['storage']): Promise<number | null> {
  return readStoredValue(storage, STORAGE_KEY, z.int());
}
