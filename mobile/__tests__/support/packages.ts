import { LANGUAGES } from '@okolo/common/localized';
import { gzipSync } from 'node:zlib';

import { getAssetPath, isAssetNeeded, sumBytes } from '../../src/offline/assets';
import type { ContentPackage, ContentVersion, Feed } from '../../src/offline/types';
import {
  createAssetUrl,
  describeAsset,
  hashBytes,
  listAudioAssets,
  listPhotoAssets,
} from './assets';
import { createTown } from './factories';

export const TILE_PACK = describeAsset(createAssetUrl('tiles', 'pmtiles'), 'tiles');

export const GLYPH_RANGE = describeAsset(createAssetUrl('glyphs', 'pbf'), 'glyphs', {
  path: 'glyphs-1/NotoSans-Regular/0-255.pbf',
});

/** Derives the asset manifest from the content, as the server does. */
export function createPackage(overrides: Partial<ContentPackage> = {}): ContentPackage {
  const town = overrides.town ?? createTown();
  return {
    formatVersion: 1,
    version: 1,
    generatedAt: new Date().toISOString(),
    town,
    categories: [],
    places: [],
    audioStops: [],
    trails: [],
    trailSegments: [],
    trailNodes: [],
    news: [],
    events: [],
    map: {
      tilePackPath: getAssetPath(TILE_PACK.url),
      glyphDirectory: 'glyphs-1',
      bounds: town.bounds,
    },
    assets: [
      TILE_PACK,
      GLYPH_RANGE,
      ...listPhotoAssets(overrides),
      ...listAudioAssets(overrides.audioStops ?? []),
    ],
    ...overrides,
  };
}

export function createVersion(contentPackage: ContentPackage): ContentVersion {
  const { assets, formatVersion, generatedAt, version } = contentPackage;
  const packageBytes = gzipSync(JSON.stringify(contentPackage));
  const recordings = assets.filter(asset => asset.kind === 'audio');
  const [pl, de, en, cs] = LANGUAGES.map(language =>
    sumBytes(recordings.filter(asset => isAssetNeeded(asset, language))),
  );
  return {
    version,
    formatVersion,
    publishedAt: generatedAt,
    packageUrl: createAssetUrl(packageBytes, 'json.gz'),
    packageSha256: hashBytes(packageBytes),
    sizeBytes: packageBytes.length,
    tilePackUrl: TILE_PACK.url,
    tilePackBytes: TILE_PACK.sizeBytes,
    mapBytes: sumBytes([TILE_PACK, GLYPH_RANGE]),
    photoBytes: sumBytes(assets.filter(asset => asset.kind === 'photo')),
    audioBytes: { pl, de, en, cs },
  };
}

export function createFeed(overrides: Partial<Feed> = {}): Feed {
  return {
    generatedAt: new Date().toISOString(),
    news: [],
    events: [],
    assets: listPhotoAssets(overrides),
    ...overrides,
  };
}
