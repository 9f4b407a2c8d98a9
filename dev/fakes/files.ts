import type { FileService } from '@okolo/mobile/src/services/files';
import { createHash } from 'node:crypto';

import { streamDownload } from './streamDownload';

export interface FakeFiles extends FileService {
  /** The bytes of each file by path. A failed download leaves its partial file, as on a phone. */
  contents: Map<string, Uint8Array>;
  freeBytes: number;
}

export function createFakeFiles(fetchResource: typeof fetch): FakeFiles {
  const contents = new Map<string, Uint8Array>();

  function getBytes(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) {
      throw new Error(`File ${path} does not exist`);
    }
    return bytes;
  }

  const files: FakeFiles = {
    contents,
    freeBytes: 10e9,
    async downloadFile(request) {
      contents.set(request.path, new Uint8Array());
      await streamDownload(fetchResource, request, chunk => {
        contents.set(request.path, Buffer.concat([getBytes(request.path), chunk]));
      });
    },
    hashFile: async path => createHash('sha256').update(getBytes(path)).digest('hex'),
    readFile: async path => getBytes(path),
    async moveFile(sourcePath, destinationPath) {
      contents.set(destinationPath, getBytes(sourcePath));
      contents.delete(sourcePath);
    },
    deleteFile: async path => void contents.delete(path),
    listFiles: async () =>
      [...contents].map(([path, bytes]) => ({ path, sizeBytes: bytes.length })),
    getFreeBytes: async () => files.freeBytes,
    getFileUri: path => `file:///content/${path}`,
  };
  return files;
}
