import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '../lib/storedValue';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { EMPTY_PLANNER, plannerSchema, type Planner } from '../utils/plannerItems';

const STORAGE_KEY = 'planner';
const FORMAT_VERSION = 1;

const versionSchema = z.object({ formatVersion: z.number() });
const writeMutex = new Mutex();

export class UnreadablePlannerError extends Error {
  constructor(readonly reason: 'corrupt' | 'newerFormat') {
    super(`The stored planner is unreadable: reason=${reason}`);
  }
}

/** Rejects with `UnreadablePlannerError` if the data is corrupt or a newer app wrote it. */
export async function loadPlanner(storage: KeyValueStorage): Promise<Planner> {
  if ((await storage.getItem(STORAGE_KEY)) === null) {
    return EMPTY_PLANNER;
  }
  const header = await readStoredValue(storage, STORAGE_KEY, versionSchema);
  if (header && header.formatVersion > FORMAT_VERSION) {
    throw new UnreadablePlannerError('newerFormat');
  }
  const planner = await readStoredValue(storage, STORAGE_KEY, plannerSchema);
  if (!planner) {
    throw new UnreadablePlannerError('corrupt');
  }
  return planner;
}

/**
 * Applies `update` to the stored planner and returns the result. Updates run one at a time.
 * Nothing is written if the stored data is unreadable or the result is invalid.
 */
export function updatePlanner(
  storage: KeyValueStorage,
  update: (planner: Planner) => Planner,
): Promise<Planner> {
  return writeMutex.runExclusive(async () => {
    const planner = plannerSchema.parse(update(await loadPlanner(storage)));
    await writeStoredValue(storage, STORAGE_KEY, { formatVersion: FORMAT_VERSION, ...planner });
    return planner;
  });
}

/** Starts an empty planner. The previous data stays under a timestamped key. */
export function archivePlanner(storage: KeyValueStorage): Promise<void> {
  return writeMutex.runExclusive(async () => {
    const text = await storage.getItem(STORAGE_KEY);
    if (text !== null) {
      await storage.setItem(`${STORAGE_KEY}.archived.${Date.now()}`, text);
      await storage.removeItem(STORAGE_KEY);
    }
  });
}
