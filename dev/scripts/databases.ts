import { createClient } from '@redis/client';
import { rmSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

import { getDatabaseName, getDataDirectory, REDIS_URL, replaceDatabaseName } from './settings';

// libpq, which the server uses, defaults to the account's name; pg defaults to $USER.
pg.defaults.user = userInfo().username;

/** Runs `sql` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  sql: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existsSql = 'SELECT 1 FROM pg_database WHERE datname = $1';
  const { rowCount } = await runMaintenanceQuery(databaseUrl, existsSql, [name]);
  if (rowCount === 0) {
    const [database, template] = [name, templateName].map(pg.escapeIdentifier);
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${database} TEMPLATE ${template}`);
  }
}

export function connectRedis() {
  return createClient({ url: REDIS_URL, socket: { reconnectStrategy: false } }).connect();
}

/** Deletes a stack's database, stored files and Redis keys. */
export async function deleteStackData(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const dropSql = `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`;
  await runMaintenanceQuery(databaseUrl, dropSql);
  rmSync(getDataDirectory(databaseUrl), { recursive: true, force: true });

  const redis = await connectRedis();
  const keys = await redis.keys(`*${name}:*`);
  if (keys.length > 0) {
    await redis.del(keys);
  }
  redis.destroy();
}
