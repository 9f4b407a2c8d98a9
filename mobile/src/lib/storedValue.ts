import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../services/keyValueStorage';

/** Returns the JSON value at `key`, or null if it is absent or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  if (text === null) {
    return null;
  }
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
