import type { ApiSchemas } from '@okolo/common/api';
import type { Page } from '@playwright/test';

import { getButton, getTextbox, signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { simulateWebhookFailure } from '../support/failureSteps';
import { expect, test } from '../support/fixtures';
import type { Stack } from '../support/stack';

const TITLE = 'Przerwa w dostawie wody';

async function listSentNotices(stack: Stack): Promise<ApiSchemas['Notice'][]> {
  const response = await fetch(`${stack.apiUrl}/notices`);
  const { items } = (await response.json()) as ApiSchemas['NoticeList'];
  return items.filter(notice => notice.title.pl === TITLE);
}

/** The server stores the next notice, but the console never gets the response. */
async function dropNextResponse(page: Page, stack: Stack): Promise<void> {
  let isDropped = false;
  await page.route(`${stack.apiUrl}/push`, async route => {
    if (isDropped) {
      return route.continue();
    }
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
}

test.beforeEach(async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/push');
  await getTextbox(page, 'Title').fill(TITLE);
});

test('a double click and a retry after a lost response send one notice', async ({
  page,
  stack,
}) => {
  await dropNextResponse(page, stack);
  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await getButton(page, 'Send now').dblclick();

  await expect(page.getByText('Notice sent')).toBeVisible();
  expect(await listSentNotices(stack)).toHaveLength(1);
});

test('text edited after a lost response warns that a version was sent', async ({ page, stack }) => {
  await dropNextResponse(page, stack);
  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await getTextbox(page, 'Message').fill('Od 8:00 do 12:00.');
  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();

  await expect(page.getByRole('alert')).toContainText('An earlier version');
});

test('the history follows the delivery without a reload', async ({ page, stack }) => {
  await stack.stopProcess('worker');
  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();
  const status = page.getByRole('row', { name: TITLE }).getByRole('status');
  await expect(status).toContainText('Waiting');

  stack.startProcess('worker');

  await expect(status).toContainText('Sent', { timeout: 60_000 });
});

test('a delivery that the webhook refused succeeds on Retry', async ({ page, stack }) => {
  await simulateWebhookFailure(stack);
  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();
  const status = page.getByRole('row', { name: TITLE }).getByRole('status');
  await expect(status).toContainText(/Not forwarded.*webhook refused it/, { timeout: 60_000 });

  await getButton(status, 'Retry').click();

  await expect(status).toContainText('Sent');
});

test('a target withdrawn meanwhile is refused beside its field', async ({ page, stack }) => {
  const api = await EditorApi.signIn(stack);
  const newsItem = await api.findItem<ApiSchemas['NewsItem']>('/news');
  await page.getByLabel('A tap opens').selectOption({ label: 'A news item' });
  await page.getByRole('combobox', { name: 'News item' }).selectOption(newsItem.id);
  await api.send('PUT', `/news/${newsItem.id}`, { ...newsItem, status: 'draft' });

  await getButton(page, 'Send').click();
  await getButton(page, 'Send now').click();

  await expect(page.getByText('This item is no longer published')).toBeVisible();
});
