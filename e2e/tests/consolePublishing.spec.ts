import type { ApiSchemas } from '@okolo/common/api';
import type { Page, WebSocketRoute } from '@playwright/test';

import { signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';

const SOCKET_CONNECT_PACKET = '40';

/** Routes the page's WebSocket through a switch. `hasConnected` follows the Socket.IO handshake. */
async function interceptSocket(page: Page) {
  const state = { isBlocked: false, hasConnected: false, routes: [] as WebSocketRoute[] };
  await page.routeWebSocket(/socket\.io/, route => {
    if (state.isBlocked) {
      return route.close();
    }
    const server = route.connectToServer();
    server.onMessage(message => {
      state.hasConnected ||= String(message).startsWith(SOCKET_CONNECT_PACKET);
      route.send(message);
    });
    state.routes.push(route);
  });
  return state;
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
  await expect.poll(() => socket.hasConnected).toBe(true);

  await (await EditorApi.signIn(stack)).publishPackage();

  await expect(getVersionHeading(page, 2)).toBeVisible();
});

test('catches up with a job that finished while the socket was disconnected', async ({
  page,
  stack,
}) => {
  const socket = await interceptSocket(page);
  await signIn(page, stack, 'editor', '/publish');
  await expect.poll(() => socket.hasConnected).toBe(true);
  socket.isBlocked = true;
  await Promise.all(socket.routes.map(route => route.close()));
  await (await EditorApi.signIn(stack)).publishPackage();
  await expect(getVersionHeading(page, 1)).toBeVisible();

  socket.isBlocked = false;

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
