import type { FileService } from '@okolo/mobile/src/services/files';

import { streamDownload } from '../fakes/streamDownload';

const BASE_URI = `${location.origin}/device-files/`;

async function startFileWorker(): Promise<void> {
  await navigator.serviceWorker.register('/deviceFilesWorker.js');
  const registration = await navigator.serviceWorker.ready;
  if (!navigator.serviceWorker.controller) {
    // A first visit and a hard reload both start without a controlling worker.
    await new Promise(resolve => {
      navigator.serviceWorker.oncontrollerchange = resolve;
      registration.active?.postMessage('claim');
    });
  }
}

/** Keeps files in Cache Storage, from which a service worker serves their URIs. */
export async function openBrowserFiles(fetchResource: typeof fetch): Promise<FileService> {
  await startFileWorker();
  const cache = await caches.open('device-files');
  const getFileUri = (path: string) => BASE_URI + path;

  async function readBlob(path: string): Promise<Blob> {
    const response = await cache.match(getFileUri(path));
    if (!response) {
      throw new Error(`File ${path} does not exist`);
    }
    return response.blob();
  }

  return {
    getFileUri,
    async downloadFile(request) {
      const chunks: BlobPart[] = [];
      await streamDownload(fetchResource, request, chunk => chunks.push(chunk));
      await cache.put(getFileUri(request.path), new Response(new Blob(chunks)));
    },
    async hashFile(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await readBlob(path)).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    readFile: async path => new Uint8Array(await (await readBlob(path)).arrayBuffer()),
    async moveFile(sourcePath, destinationPath) {
      await cache.put(getFileUri(destinationPath), new Response(await readBlob(sourcePath)));
      await cache.delete(getFileUri(sourcePath));
    },
    deleteFile: async path => void (await cache.delete(getFileUri(path))),
    async listFiles() {
      const paths = (await cache.keys()).map(request => request.url.slice(BASE_URI.length));
      return Promise.all(
        paths.map(async path => ({ path, sizeBytes: (await readBlob(path)).size })),
      );
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
