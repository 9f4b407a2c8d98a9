import type { SqlStatement } from '../services/database';
import {
  type ContentPackage,
  type ContentTable,
  type Feed,
  FEED_TABLES,
  GUIDE_TABLES,
  type Installation,
  type PackageAsset,
} from './types';

/** What keeps a file from being deleted. `pending` is an install that has not committed yet. */
export type AssetOwner = 'package' | 'feed' | 'pending';

// Each list is bound as one JSON parameter, so a table takes two statements whatever its size.
function createRecordStatements(
  table: ContentTable,
  records: unknown[],
  condition = 'TRUE',
): SqlStatement[] {
  return [
    { sql: `DELETE FROM ${table} WHERE ${condition}` },
    {
      sql: `INSERT INTO ${table} (id, data)
            SELECT json_extract(value, '$.id'), value FROM json_each(?) WHERE ${condition}`,
      parameters: [JSON.stringify(records)],
    },
  ];
}

export function createAssetStatements(
  owner: AssetOwner,
  assets: PackageAsset[],
  condition = 'TRUE',
): SqlStatement[] {
  return [
    { sql: `DELETE FROM assets WHERE owner = ? AND ${condition}`, parameters: [owner] },
    {
      sql: `INSERT INTO assets (owner, data) SELECT ?, value FROM json_each(?) WHERE ${condition}`,
      parameters: [owner, JSON.stringify(assets)],
    },
  ];
}

/** Replaces news and events unless the stored ones are newer. The check is part of the transaction. */
export function createFeedStatements(feed: Feed, etag: string | null): SqlStatement[] {
  const generatedAtMs = Date.parse(feed.generatedAt);
  const condition = `NOT EXISTS (SELECT 1 FROM feedState WHERE generatedAtMs > ${generatedAtMs})`;
  return [
    ...FEED_TABLES.flatMap(table => createRecordStatements(table, feed[table], condition)),
    ...createAssetStatements('feed', feed.assets, condition),
    {
      sql: `REPLACE INTO feedState (id, generatedAtMs, etag) SELECT 1, ?, ? WHERE ${condition}`,
      parameters: [generatedAtMs, etag],
    },
  ];
}

/** Switches the content, the asset manifest and the installed version together. */
export function createPackageStatements(contentPackage: ContentPackage): SqlStatement[] {
  const { version, generatedAt, town, map, news, events, assets } = contentPackage;
  const installation: Installation = { version, generatedAt, town, map };
  return [
    ...GUIDE_TABLES.flatMap(table => createRecordStatements(table, contentPackage[table])),
    { sql: 'DELETE FROM placePositions' },
    {
      sql: `INSERT INTO placePositions (id, lat, lon)
            SELECT id, json_extract(data, '$.lat'), json_extract(data, '$.lon') FROM places`,
    },
    ...createFeedStatements({ generatedAt, news, events, assets: [] }, null),
    ...createAssetStatements('package', assets),
    ...createAssetStatements('pending', []),
    {
      sql: 'REPLACE INTO installation (id, data) VALUES (1, ?)',
      parameters: [JSON.stringify(installation)],
    },
  ];
}
