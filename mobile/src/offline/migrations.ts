import type { DatabaseService } from '../services/database';

/** `PRAGMA user_version` counts the applied migrations. Append new ones; never edit a released one. */
const MIGRATIONS: string[][] = [
  [
    'CREATE TABLE installation (id INTEGER PRIMARY KEY CHECK (id = 1), data TEXT NOT NULL)',
    // Describes the source of the news and events tables. `etag` is null for a package.
    `CREATE TABLE feedState (
      id INTEGER PRIMARY KEY CHECK (id = 1), generatedAtMs INTEGER NOT NULL, etag TEXT
    )`,
    'CREATE TABLE assets (owner TEXT NOT NULL, data TEXT NOT NULL)',
    'CREATE TABLE categories (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE places (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE audioStops (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE trails (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE trailSegments (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE trailNodes (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE news (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    'CREATE TABLE events (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
    // Narrow rows let Home find the nearest places without reading any JSON.
    'CREATE TABLE placePositions (id TEXT PRIMARY KEY, lat REAL NOT NULL, lon REAL NOT NULL)',
  ],
];

export async function migrateDatabase(database: DatabaseService): Promise<void> {
  const [{ user_version: appliedCount }] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (appliedCount < MIGRATIONS.length) {
    const statements = MIGRATIONS.slice(appliedCount).flat();
    await database.runTransaction(
      [...statements, `PRAGMA user_version = ${MIGRATIONS.length}`].map(sql => ({ sql })),
    );
  }
}
