export interface FileEntry {
  path: string;
  sizeBytes: number;
}

export interface DownloadRequest {
  url: string;
  path: string;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/**
 * The app's private directory for downloaded content. Every path is relative to it, because the
 * iOS container path changes between app updates. Parent directories are created on demand.
 */
export interface FileService {
  /** Streams a response body to `path`. Rejects on a non-200 status, a network error or an abort. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Returns the file's SHA-256 digest in lower-case hexadecimal. */
  hashFile(path: string): Promise<string>;
  readFile(path: string): Promise<Uint8Array>;
  /** Replaces `destinationPath` if it exists. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Resolves if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Lists the files of all subdirectories too. */
  listFiles(): Promise<FileEntry[]>;
  getFreeBytes(): Promise<number>;
  /** Returns the URI that images, the audio player and the map load. `path` is not escaped. */
  getFileUri(path: string): string;
}
