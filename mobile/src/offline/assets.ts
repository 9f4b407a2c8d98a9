import type { Language } from '@okolo/common/localized';

import type { FileService } from '../services/files';
import { InstallError } from './installError';
import type { PackageAsset } from './types';

/** A relative path in which no segment starts with a dot, so it cannot leave the directory. */
const ASSET_PATH = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;

/** Returns the device path of a photo, a recording or a package: the last segment of its URL. */
export function getAssetPath(url: string): string {
  return url.slice(url.lastIndexOf('/') + 1);
}

export function validateAssetPath({ path }: PackageAsset): void {
  if (!ASSET_PATH.test(path)) {
    throw new InstallError('corrupt', `Asset path "${path}" is not a plain relative path`);
  }
}

export function isAssetNeeded(asset: PackageAsset, language: Language): boolean {
  return asset.kind !== 'audio' || asset.languages.includes(language);
}

export function sumBytes(entries: { sizeBytes: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.sizeBytes, 0);
}

/** A file reaches its final path only after verification, so its path and size identify it. */
export async function findMissingAssets(
  files: FileService,
  assets: PackageAsset[],
): Promise<PackageAsset[]> {
  const storedSizes = new Map((await files.listFiles()).map(file => [file.path, file.sizeBytes]));
  const uniqueAssets = new Map(assets.map(asset => [asset.path, asset]));
  return [...uniqueAssets.values()].filter(
    asset => storedSizes.get(asset.path) !== asset.sizeBytes,
  );
}
