import { LANGUAGES, resolveLanguage } from '@okolo/common/localized';
import { createHash } from 'node:crypto';

import { getAssetPath } from '../../src/offline/assets';
import type { ContentPackage, PackageAsset } from '../../src/offline/types';

/** Content-addressed, so tests can share it: a URL always names the same bytes. */
const bytesByUrl = new Map<string, Buffer>();

export function hashBytes(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

export function createAssetUrl(content: string | Buffer, extension: string): string {
  const bytes = Buffer.from(content);
  const url = `/assets/${hashBytes(bytes)}.${extension}`;
  bytesByUrl.set(url, bytes);
  return url;
}

export const createPhotoUrl = (name: string) => createAssetUrl(`photo ${name}`, 'jpg');

export const createAudioUrl = (name: string) => createAssetUrl(`audio ${name}`, 'm4a');

export function getAssetBytes(url: string): Buffer {
  const bytes = bytesByUrl.get(url);
  if (!bytes) {
    throw new Error(`${url} was not created by createAssetUrl`);
  }
  return bytes;
}

export function describeAsset(
  url: string,
  kind: PackageAsset['kind'],
  overrides: Partial<PackageAsset> = {},
): PackageAsset {
  const bytes = getAssetBytes(url);
  return {
    path: getAssetPath(url),
    url,
    sha256: hashBytes(bytes),
    sizeBytes: bytes.length,
    kind,
    languages: [],
    ...overrides,
  };
}

/** Lists every photo that `content` mentions. */
export function listPhotoAssets(content: unknown): PackageAsset[] {
  const urls = new Set(JSON.stringify(content).match(/\/assets\/\w+\.jpg/g));
  return [...urls].map(url => describeAsset(url, 'photo'));
}

/** Lists each recording with the languages that play it, after fallback. */
export function listAudioAssets(audioStops: ContentPackage['audioStops']): PackageAsset[] {
  return audioStops.flatMap(({ audioUrl }) =>
    LANGUAGES.filter(recorded => audioUrl[recorded] !== '').map(recorded =>
      describeAsset(audioUrl[recorded], 'audio', {
        languages: LANGUAGES.filter(language => resolveLanguage(audioUrl, language) === recorded),
      }),
    ),
  );
}
