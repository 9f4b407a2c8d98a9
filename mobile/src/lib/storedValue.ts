import type { ZodType } from 'zod';

import type { KeyValueStorage } from '../services/keyValueStorage';
import { parseJson } from '../utils/json';

/** Returns the JSON value at `key`, or null if it is absent or does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key);
  return text === null ? null : parseJson(text, schema);
}

export function writeStoredValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}
