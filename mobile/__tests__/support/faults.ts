import { getAssetBytes } from './assets';

/** Sends the first half of the asset at `url`, then fails as a lost connection does. */
export function createDroppedResponse(url: string): Response {
  const bytes = getAssetBytes(url);
  const chunks = [new Uint8Array(bytes.subarray(0, bytes.length / 2))];
  return new Response(
    new ReadableStream({
      pull(controller) {
        const chunk = chunks.shift();
        return chunk
          ? controller.enqueue(chunk)
          : controller.error(new TypeError('Connection lost'));
      },
    }),
  );
}

/** Sends one byte, then nothing, and never fails. */
export function createStalledResponse(): Response {
  return new Response(
    new ReadableStream({ start: controller => controller.enqueue(new Uint8Array(1)) }),
  );
}

/** Sends the asset at `url` one byte at a time. */
export function createSlowResponse(url: string, delayPerByteMs: number): Response {
  const bytes = [...getAssetBytes(url)];
  return new Response(
    new ReadableStream({
      async pull(controller) {
        await new Promise(resolve => setTimeout(resolve, delayPerByteMs));
        return bytes.length > 0
          ? controller.enqueue(new Uint8Array(bytes.splice(0, 1)))
          : controller.close();
      },
    }),
  );
}

/** Defers every response until `release` is called. */
export function createDeferredHandler(url: string) {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  return {
    release,
    handler: () => released.then(() => new Response(new Uint8Array(getAssetBytes(url)))),
  };
}
