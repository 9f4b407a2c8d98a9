import {
  downloadFile,
  exists,
  getFSInfo,
  hash,
  moveFile,
  readDir,
  readFile,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';

import type { DownloadRequest, FileEntry, FileService } from '../services/files';
import { createDirectory, FILES_DIRECTORY } from './offlineDirectory';

const NETWORK_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 200;

function resolvePath(path: string): string {
  return `${FILES_DIRECTORY}/${path}`;
}

function createParentDirectory(path: string): Promise<void> {
  const absolutePath = resolvePath(path);
  return createDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

async function deleteFile(path: string): Promise<void> {
  if (await exists(resolvePath(path))) {
    await unlink(resolvePath(path));
  }
}

function transferFile({ url, path, signal, onProgress }: DownloadRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    const abortError = new Error(`Download of ${url} was aborted`);
    if (signal.aborted) {
      reject(abortError);
      return;
    }
    const { jobId, promise } = downloadFile({
      fromUrl: url,
      toFile: resolvePath(path),
      cacheable: false,
      connectionTimeout: NETWORK_TIMEOUT_MS,
      readTimeout: NETWORK_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // iOS reports a dropped connection here and leaves `promise` pending.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });

    function abortTransfer(): void {
      stopDownload(jobId);
      reject(abortError);
    }

    signal.addEventListener('abort', abortTransfer);
    promise
      .then(({ statusCode }) => {
        // downloadFile resolves on HTTP 404 and 500 too.
        if (statusCode !== 200) {
          throw new Error(`GET ${url} returned status ${statusCode}`);
        }
      })
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', abortTransfer));
  });
}

async function listDirectory(prefix: string): Promise<FileEntry[]> {
  const entries: FileEntry[] = [];
  for (const item of await readDir(resolvePath(prefix))) {
    if (item.isDirectory()) {
      entries.push(...(await listDirectory(`${prefix}${item.name}/`)));
    } else {
      entries.push({ path: prefix + item.name, sizeBytes: item.size });
    }
  }
  return entries;
}

export const fileService: FileService = {
  async downloadFile(request) {
    await createParentDirectory(request.path);
    await transferFile(request);
  },
  hashFile: path => hash(resolvePath(path), 'sha256'),
  readFile: async path => Buffer.from(await readFile(resolvePath(path), 'base64'), 'base64'),
  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    // moveFile rejects on iOS if the destination exists.
    await deleteFile(destinationPath);
    await moveFile(resolvePath(sourcePath), resolvePath(destinationPath));
  },
  deleteFile,
  async listFiles() {
    await createDirectory(FILES_DIRECTORY);
    return listDirectory('');
  },
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  getFileUri: path => `file://${resolvePath(path)}`,
};
