import { REQUEST_TIMEOUT_MS, resolveApiUrl } from '../lib/httpClient';
import type { Services } from '../services';
import type { DownloadRequest, FileService } from '../services/files';
import { validateAssetPath } from './assets';
import { InstallError } from './installError';
import type { PackageAsset } from './types';

export const PARTIAL_DIRECTORY = 'partial/';

const CONCURRENT_DOWNLOAD_COUNT = 4;
/** Limits re-renders while hundreds of small files arrive. */
const PROGRESS_INTERVAL_MS = 100;

export const ASSET_GROUPS = ['map', 'photos', 'audio'] as const;

export type AssetGroup = (typeof ASSET_GROUPS)[number];

const GROUP_BY_KIND: Record<PackageAsset['kind'], AssetGroup> = {
  tiles: 'map',
  glyphs: 'map',
  photo: 'photos',
  audio: 'audio',
};

export interface ByteProgress {
  receivedBytes: number;
  totalBytes: number;
}

export interface DownloadProgress extends ByteProgress {
  groups: Record<AssetGroup, ByteProgress>;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress?(progress: DownloadProgress): void;
}

type DownloadServices = Pick<Services, 'files' | 'httpClient'>;

/** Aborts `controller` together with `signal`, and returns the function that removes the listener. */
function linkAbort(signal: AbortSignal, controller: AbortController): () => void {
  const abortController = () => controller.abort();
  if (signal.aborted) {
    abortController();
  }
  signal.addEventListener('abort', abortController);
  return () => signal.removeEventListener('abort', abortController);
}

/** Fails after `REQUEST_TIMEOUT_MS` without bytes. A slow transfer has no time limit. */
async function downloadWithStallTimeout(files: FileService, request: DownloadRequest) {
  const controller = new AbortController();
  const unlinkAbort = linkAbort(request.signal, controller);
  const startTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();
  try {
    await files.downloadFile({
      ...request,
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(timer);
        timer = startTimer();
        request.onProgress(receivedBytes);
      },
    });
  } catch (error) {
    throw new InstallError('network', `Download of ${request.url} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    unlinkAbort();
  }
}

/** Downloads to a temporary path, and moves the file to `asset.path` only if its SHA-256 matches. */
async function downloadAsset(
  { files, httpClient }: DownloadServices,
  asset: PackageAsset,
  signal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<void> {
  validateAssetPath(asset);
  const partialPath = PARTIAL_DIRECTORY + asset.path;
  try {
    const url = resolveApiUrl(httpClient, asset.url);
    await downloadWithStallTimeout(files, { url, path: partialPath, signal, onProgress });
    const sha256 = await files.hashFile(partialPath);
    if (sha256 !== asset.sha256) {
      throw new InstallError('corrupt', `${url} has SHA-256 ${sha256}, expected ${asset.sha256}`);
    }
    await files.moveFile(partialPath, asset.path);
  } catch (error) {
    await files.deleteFile(partialPath);
    throw error;
  }
}

/** Returns the function that records how many bytes of one of `assets` have arrived. */
function createProgressReporter(assets: PackageAsset[], onProgress: DownloadOptions['onProgress']) {
  const receivedByPath = new Map<string, number>();
  const createCounter = (): ByteProgress => ({ receivedBytes: 0, totalBytes: 0 });
  const total = createCounter();
  const groups = { map: createCounter(), photos: createCounter(), audio: createCounter() };
  for (const asset of assets) {
    total.totalBytes += asset.sizeBytes;
    groups[GROUP_BY_KIND[asset.kind]].totalBytes += asset.sizeBytes;
  }
  let reportedAtMs = -Infinity;

  return (asset: PackageAsset, receivedBytes: number) => {
    const clampedBytes = Math.min(receivedBytes, asset.sizeBytes);
    const addedBytes = clampedBytes - (receivedByPath.get(asset.path) ?? 0);
    receivedByPath.set(asset.path, clampedBytes);
    total.receivedBytes += addedBytes;
    groups[GROUP_BY_KIND[asset.kind]].receivedBytes += addedBytes;

    const isComplete = total.receivedBytes === total.totalBytes;
    if (isComplete || Date.now() - reportedAtMs >= PROGRESS_INTERVAL_MS) {
      reportedAtMs = Date.now();
      onProgress?.({
        ...total,
        groups: {
          map: { ...groups.map },
          photos: { ...groups.photos },
          audio: { ...groups.audio },
        },
      });
    }
  };
}

/** Downloads a few assets at a time. The first failure aborts the rest; verified files remain. */
export async function downloadAssets(
  services: DownloadServices,
  assets: PackageAsset[],
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const controller = new AbortController();
  const unlinkAbort = linkAbort(signal, controller);
  const reportProgress = createProgressReporter(assets, onProgress);
  const queue = ASSET_GROUPS.flatMap(group =>
    assets.filter(asset => GROUP_BY_KIND[asset.kind] === group),
  );
  const errors: unknown[] = [];
  let nextIndex = 0;

  async function runWorker() {
    while (nextIndex < queue.length && !controller.signal.aborted) {
      const asset = queue[nextIndex++];
      try {
        await downloadAsset(services, asset, controller.signal, bytes =>
          reportProgress(asset, bytes),
        );
        reportProgress(asset, asset.sizeBytes);
      } catch (error) {
        errors.push(error);
        controller.abort();
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runWorker));
  unlinkAbort();
  if (controller.signal.aborted) {
    throw errors[0] ?? new InstallError('network', 'The download was aborted');
  }
}
