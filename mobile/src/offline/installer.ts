import type { Language } from '@okolo/common/localized';

import type { Services } from '../services';
import type { FileService } from '../services/files';
import { downloadAssets, type DownloadOptions, PARTIAL_DIRECTORY } from './assetDownloader';
import { findMissingAssets, isAssetNeeded, sumBytes } from './assets';
import { InstallError } from './installError';
import { createPackageAsset, parsePackage, validateFormatVersion } from './packageFile';
import { readRecordings, readReferencedPaths } from './queries';
import { createAssetStatements, createPackageStatements } from './statements';
import type { ContentVersion, PackageAsset } from './types';

/** Space for the SQLite tables and their journal. */
const DATABASE_RESERVE_BYTES = 5_000_000;

export type InstallerServices = Pick<Services, 'database' | 'files' | 'httpClient'>;

/** Returns the size of a first download in `language`. */
export function getDownloadBytes(version: ContentVersion, language: Language): number {
  return version.sizeBytes + version.mapBytes + version.photoBytes + version.audioBytes[language];
}

async function ensureFreeSpace(files: FileService, downloadBytes: number): Promise<void> {
  const requiredBytes = Math.max(0, downloadBytes) + DATABASE_RESERVE_BYTES;
  const freeBytes = await files.getFreeBytes();
  if (freeBytes < requiredBytes) {
    const message = `The download needs ${requiredBytes} bytes, and ${freeBytes} are free`;
    throw new InstallError('insufficientStorage', message, requiredBytes);
  }
}

export async function downloadMissingAssets(
  services: InstallerServices,
  assets: PackageAsset[],
  options: DownloadOptions,
): Promise<void> {
  const missingAssets = await findMissingAssets(services.files, assets);
  if (missingAssets.length > 0) {
    await ensureFreeSpace(services.files, sumBytes(missingAssets));
  }
  await downloadAssets(services, missingAssets, options);
}

/**
 * Downloads what the device lacks of `version`, then switches to it in one transaction. Until that
 * commits the installed version is untouched, and a second call resumes from the verified files.
 */
export async function installVersion(
  services: InstallerServices,
  version: ContentVersion,
  language: Language,
  options: DownloadOptions,
): Promise<void> {
  const { database, files } = services;
  validateFormatVersion(version);
  // A lower bound, known before any request. The exact size follows from the package's manifest.
  const storedBytes = sumBytes(await files.listFiles());
  await ensureFreeSpace(files, getDownloadBytes(version, language) - storedBytes);

  const packageAsset = createPackageAsset(version);
  await downloadMissingAssets(services, [packageAsset], { signal: options.signal });
  const contentPackage = parsePackage(await files.readFile(packageAsset.path));
  validateFormatVersion(contentPackage);

  const assets = contentPackage.assets.filter(asset => isAssetNeeded(asset, language));
  await database.runTransaction(createAssetStatements('pending', [packageAsset, ...assets]));
  await downloadMissingAssets(services, assets, {
    signal: options.signal,
    onProgress: progress =>
      options.onProgress?.({
        ...progress,
        receivedBytes: progress.receivedBytes + version.sizeBytes,
        totalBytes: progress.totalBytes + version.sizeBytes,
      }),
  });
  await database.runTransaction(createPackageStatements(contentPackage));
}

/** Downloads the installed version's recordings for `language` that are missing or corrupt. */
export async function downloadAudio(
  services: InstallerServices,
  language: Language,
  options: DownloadOptions,
): Promise<void> {
  const { database, files } = services;
  const recordings = await readRecordings(database, language);
  const missingRecordings = new Set(await findMissingAssets(files, recordings));
  for (const recording of recordings.filter(asset => !missingRecordings.has(asset))) {
    if ((await files.hashFile(recording.path)) !== recording.sha256) {
      await files.deleteFile(recording.path);
    }
  }
  await downloadMissingAssets(services, recordings, options);
}

export async function deleteFiles(
  files: FileService,
  shouldDelete: (path: string) => boolean,
): Promise<void> {
  for (const { path } of await files.listFiles()) {
    if (shouldDelete(path)) {
      await files.deleteFile(path);
    }
  }
}

/** An empty manifest means a lost database. Its verified files then stay for the next install. */
export async function deleteUnreferencedFiles({
  database,
  files,
}: InstallerServices): Promise<void> {
  const referencedPaths = await readReferencedPaths(database);
  await deleteFiles(files, path =>
    referencedPaths.size === 0 ? path.startsWith(PARTIAL_DIRECTORY) : !referencedPaths.has(path),
  );
}
