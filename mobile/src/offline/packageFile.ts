import zlib from 'react-zlib-js';
// The library accepts its own Buffer class on every engine, but not Node's.
import Buffer from 'react-zlib-js/buffer';

import { getAssetPath } from './assets';
import { InstallError } from './installError';
import type { ContentPackage, ContentVersion, PackageAsset } from './types';

const SUPPORTED_FORMAT_VERSION = 1;

export function validateFormatVersion({ formatVersion }: { formatVersion: number }): void {
  if (formatVersion > SUPPORTED_FORMAT_VERSION) {
    throw new InstallError(
      'unsupportedFormat',
      `formatVersion is ${formatVersion}, and this app reads up to ${SUPPORTED_FORMAT_VERSION}`,
    );
  }
}

/** Describes the package file as an asset, so that it is verified and resumed like the others. */
export function createPackageAsset(version: ContentVersion): PackageAsset {
  return {
    path: getAssetPath(version.packageUrl),
    url: version.packageUrl,
    sha256: version.packageSha256,
    sizeBytes: version.sizeBytes,
    // `kind` only selects a progress group, and the package belongs to "Map and texts".
    kind: 'tiles',
    languages: [],
  };
}

export function parsePackage(gzippedJson: Uint8Array): ContentPackage {
  try {
    return JSON.parse(zlib.gunzipSync(Buffer.from(gzippedJson)).toString('utf8')) as ContentPackage;
  } catch (error) {
    throw new InstallError('corrupt', `The package is not gzipped JSON: ${String(error)}`);
  }
}
