import type { ApiSchemas } from '@okolo/common/api';
import type { Page, WebSocketRoute } from '@playwright/test';

import { getButton, signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { simulateRedisFailure, simulateStorageFailure } from '../support/failureSteps';
import { expect, test } from '../support/fixtures';

const SOCKET_CONNECT_PACKET = '40';
const JOB_LIST_URL = /\/jobs\?/;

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

  /** Closes the connection, and blocks new ones and job polling until `action` has finished. */
  async function runWhileDisconnected(action: () => Promise<void>): Promise<void> {
    await page.route(JOB_LIST_URL, route => route.abort());
    networkAvailable = Promise.all(routes.map(route => route.close()))
      .then(action)
      .then(() => page.unroute(JOB_LIST_URL));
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

test('reloads a job that finished while the socket was disconnected', async ({ page, stack }) => {
  const socket = await interceptSocket(page);
  await signIn(page, stack, 'editor', '/publish');
  await expect.poll(socket.hasConnected).toBe(true);

  await socket.runWhileDisconnected(async () => {
    await (await EditorApi.signIn(stack)).publishPackage();
    await expect(getVersionHeading(page, 1)).toBeVisible();
  });

  await expect(getVersionHeading(page, 2)).toBeVisible();
});

test('follows jobs while every socket closes during the handshake', async ({ page, stack }) => {
  await page.routeWebSocket(/socket\.io/, route => route.close());
  await signIn(page, stack, 'editor', '/publish');
  await expect(getVersionHeading(page, 1)).toBeVisible();

  await (await EditorApi.signIn(stack)).publishPackage();

  await expect(getVersionHeading(page, 2)).toBeVisible();
});

test.describe('when a server dependency is unavailable', () => {
  test.beforeEach(({ page, stack }) => signIn(page, stack, 'editor', '/publish'));

  test('reports that no worker has started the job', async ({ page, stack }) => {
    await stack.stopProcess('worker');

    await getButton(page, 'Publish new version').click();

    await expect(page.getByText('background worker is busy or stopped')).toBeVisible();
  });

  test('reports that the job waits for the queue', async ({ page, stack }) => {
    await simulateRedisFailure(stack);

    await getButton(page, 'Publish new version').click();

    await expect(page.getByText('starts by itself when the queue is back')).toBeVisible();
  });

  test('reports the storage error that failed the build', async ({ page, stack }) => {
    simulateStorageFailure(stack);

    await getButton(page, 'Publish new version').click();

    await expect(page.getByRole('alert')).toContainText(/was not built.*its file storage/);
  });
});

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('reports the cause of a failed build', async ({ page, stack }) => {
    await signIn(page, stack, 'editor', '/publish');

    await (await EditorApi.signIn(stack)).send('POST', '/publish');

    await expect(page.getByRole('alert')).toContainText(
      /The package was not built.*The town needs a name/,
    );
  });
});
