import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { createServer as createHttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

import type { Stack } from './stack';

/** The server is unreferenced, so it ends with the test process. */
async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

/** Restarts the API with a Redis address that closes every connection. */
export async function simulateRedisFailure(stack: Stack): Promise<void> {
  const port = await listenOnFreePort(createServer(socket => socket.destroy()));
  stack.environment.REDIS_URL = `redis://127.0.0.1:${port}/0`;
  await stack.stopProcess('api');
  await stack.startApi();
}

/** Replaces the test's storage directory with a file, so that every write fails. */
export function simulateStorageFailure(stack: Stack): void {
  rmSync(stack.environment.STORAGE_URL, { recursive: true });
  writeFileSync(stack.environment.STORAGE_URL, '');
}

/** Restarts the worker with a push webhook that answers 500 once, and 204 afterwards. */
export async function simulateWebhookFailure(stack: Stack): Promise<void> {
  let requestCount = 0;
  const port = await listenOnFreePort(
    createHttpServer((_request, response) => {
      requestCount += 1;
      response.writeHead(requestCount === 1 ? 500 : 204).end();
    }),
  );
  stack.environment.PUSH_GATEWAY = 'webhook';
  stack.environment.PUSH_WEBHOOK_URL = `http://127.0.0.1:${port}`;
  await stack.stopProcess('worker');
  stack.startProcess('worker');
}
