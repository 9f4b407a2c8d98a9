import type { ApiSchemas } from '@okolo/common/api';
import type { Page, WebSocketRoute } from '@playwright/test';

import { signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';

const SOCKET_CONNECT_PACKET = '40';

/** Proxies the page's WebSocket. `hasConnected` follows the Socket.IO handshake. */
async function interceptSocket(page: Page) {
  const routes: WebSocketRoute[] = [];
  let networkAvailable = Promise.resolve();
  let hasConnected = false;

  await page.routeWebSocket(/socket\.io/, async route => {
    await networkAvailable;
    route.connectToServer().onMessage(message => {
      hasConnected ||= String(message).startsWith(SOCKET_CONNECT_PACKET);
      route.send(message);
    });
    routes.push(route);
  });

  /** Closes the connection, and stalls new ones until `action` has finished. */
  async function runWhileDisconnected(action: () => Promise<void>): Promise<void> {
    networkAvailable = Promise.all(routes.map(route => route.close())).then(action);
    await networkAvailable;
  }

  return { hasConnected: () => hasConnected, runWhileDisconnected };
}

function getVersionHeading(page: Page, version: number) {
  return page.getByRole('heading', { name: `Version ${version}`, exact: true });
}

test('lists what has changed since the last version', async ({ page, stack }) => {
  const api = await EditorApi.signIn(stack);
  const place = await api.findItem<ApiSchemas['Place']>('/places', 'Rose Villa');
  await api.send('DELETE', `/places/${place.id}?revision=${place.revision}`);

  await signIn(page, stack, 'editor', '/publish');

  await expect(page.getByRole('row', { name: 'Rose Villa' })).toContainText('Removed');
});

test('shows a version that another editor publishes', async ({ page, stack }) => {
  const socket = await interceptSocket(page);
  await signIn(page, stack, 'editor', '/publish');
  await expect(getVersionHeading(page, 1)).toBeVisible();
  await expect.poll(socket.hasConnected).toBe(true);

  await (await EditorApi.signIn(stack)).publishPackage();

  await expect(getVersionHeading(page, 2)).toBeVisible();
});

test('catches up with a job that finished while the socket was disconnected', async ({
  page,
  stack,
}) => {
  const socket = await interceptSocket(page);
  await signIn(page, stack, 'editor', '/publish');
  await expect.poll(socket.hasConnected).toBe(true);

  await socket.runWhileDisconnected(async () => {
    await (await EditorApi.signIn(stack)).publishPackage();
    await expect(getVersionHeading(page, 1)).toBeVisible();
  });

  await expect(getVersionHeading(page, 2)).toBeVisible();
});

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('says why a build failed', async ({ page, stack }) => {
    await signIn(page, stack, 'editor', '/publish');

    await (await EditorApi.signIn(stack)).send('POST', '/publish');

    await expect(page.getByRole('alert')).toContainText(
      /The package was not built.*The town needs a name/,
    );
  });
});
