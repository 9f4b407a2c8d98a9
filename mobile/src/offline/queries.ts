import { type Coordinates, toRadians } from '@okolo/common/geo';
import type { Language } from '@okolo/common/localized';

import type { DatabaseService, SqlValue } from '../services/database';
import { isAssetNeeded } from './assets';
import type { AssetOwner } from './statements';
import type { ContentRecord, ContentTable, Installation, PackageAsset } from './types';

/** `json()` makes SQLite validate each value, so that a corrupt one is detected as corruption. */
async function readValues<Value>(
  database: DatabaseService,
  fromClause: string,
  parameters?: SqlValue[],
): Promise<Value[]> {
  const rows = await database.queryRows<{ data: string }>(
    `SELECT json(data) AS data FROM ${fromClause}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.data) as Value);
}

export async function readInstallation(database: DatabaseService): Promise<Installation | null> {
  const [installation] = await readValues<Installation>(database, 'installation');
  return installation ?? null;
}

export function readRecords<Table extends ContentTable>(
  database: DatabaseService,
  table: Table,
): Promise<ContentRecord<Table>[]> {
  return readValues(database, `${table} ORDER BY rowid`);
}

export async function readRecord<Table extends ContentTable>(
  database: DatabaseService,
  table: Table,
  id: string,
): Promise<ContentRecord<Table> | null> {
  const [record] = await readValues<ContentRecord<Table>>(database, `${table} WHERE id = ?`, [id]);
  return record ?? null;
}

/** Ranks by planar distance, which has the same order as haversine across one town. */
export async function readNearestPlaceIds(
  database: DatabaseService,
  { lat, lon }: Coordinates,
  limit: number,
): Promise<string[]> {
  const lonScale = Math.cos(toRadians(lat));
  const rows = await database.queryRows<{ id: string }>(
    `SELECT id FROM placePositions
     ORDER BY (lat - ?) * (lat - ?) + (lon - ?) * (lon - ?) * ? LIMIT ?`,
    [lat, lat, lon, lon, lonScale ** 2, limit],
  );
  return rows.map(row => row.id);
}

export function readAssets(database: DatabaseService, owner: AssetOwner): Promise<PackageAsset[]> {
  return readValues(database, 'assets WHERE owner = ? ORDER BY rowid', [owner]);
}

/** Returns the installed version's audio assets that `language` needs. */
export async function readRecordings(
  database: DatabaseService,
  language: Language,
): Promise<PackageAsset[]> {
  const assets = await readAssets(database, 'package');
  return assets.filter(asset => asset.kind === 'audio' && isAssetNeeded(asset, language));
}

export async function readReferencedPaths(database: DatabaseService): Promise<Set<string>> {
  const rows = await database.queryRows<{ path: string }>(
    "SELECT json_extract(data, '$.path') AS path FROM assets",
  );
  return new Set(rows.map(row => row.path));
}

/** Returns the ETag of the stored feed, or null if the news and events came from a package. */
export async function readFeedEtag(database: DatabaseService): Promise<string | null> {
  const [state] = await database.queryRows<{ etag: string | null }>('SELECT etag FROM feedState');
  return state?.etag ?? null;
}
