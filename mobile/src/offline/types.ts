import type { ApiSchemas } from '@okolo/common/api';

export type ContentVersion = ApiSchemas['ContentVersion'];
export type ContentPackage = ApiSchemas['ContentPackage'];
export type PackageAsset = ApiSchemas['PackageAsset'];
export type Feed = ApiSchemas['Feed'];
export type Town = ContentPackage['town'];

/** Each table is named after its list in the package. */
export const GUIDE_TABLES = [
  'categories',
  'places',
  'audioStops',
  'trails',
  'trailSegments',
  'trailNodes',
] as const;

/** The tables that the feed also writes. */
export const FEED_TABLES = ['news', 'events'] as const;

export type ContentTable = (typeof GUIDE_TABLES)[number] | (typeof FEED_TABLES)[number];

export type ContentRecord<Table extends ContentTable> = ContentPackage[Table][number];

export type Place = ContentRecord<'places'>;

export type Installation = Pick<ContentPackage, 'version' | 'generatedAt' | 'town' | 'map'>;
