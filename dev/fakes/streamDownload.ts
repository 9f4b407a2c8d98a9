import type { DownloadRequest } from '@okolo/mobile/src/services/files';

/** Passes the response body to `onChunk`, and fails as `FileService.downloadFile` specifies. */
export async function streamDownload(
  fetchResource: typeof fetch,
  { url, signal, onProgress }: DownloadRequest,
  onChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
): Promise<void> {
  const response = await fetchResource(url, { signal, cache: 'no-store' });
  if (response.status !== 200) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  let receivedBytes = 0;
  const destination = new WritableStream<Uint8Array<ArrayBuffer>>({
    write(chunk) {
      onChunk(chunk);
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
    },
  });
  await response.body?.pipeTo(destination, { signal });
}
