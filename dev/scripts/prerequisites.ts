import { existsSync } from 'node:fs';

import { connectRedis, runMaintenanceQuery } from './databases';
import { PYTHON_PATH } from './python';
import { DATABASE_URL, REDIS_URL } from './settings';

function describeFailure(service: string, setting: string, url: string, error: unknown): string {
  const { message, code } = error as NodeJS.ErrnoException;
  const address = new URL(url).host;
  return `Cannot connect to ${service} at ${address} (${message || code}). Start it or set ${setting}.`;
}

/** Returns one line that names the first missing prerequisite, or `undefined` if none is missing. */
export async function findMissingPrerequisite(): Promise<string | undefined> {
  if (!existsSync(PYTHON_PATH)) {
    return "The server's packages are not installed. Run: poetry -C server install";
  }
  try {
    await runMaintenanceQuery(DATABASE_URL, 'SELECT 1');
  } catch (error) {
    return describeFailure('PostgreSQL', 'DATABASE_URL', DATABASE_URL, error);
  }
  try {
    (await connectRedis()).destroy();
  } catch (error) {
    return describeFailure('Redis', 'REDIS_URL', REDIS_URL, error);
  }
  return undefined;
}
