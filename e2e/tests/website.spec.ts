import type { ApiSchemas } from '@okolo/common/api';
import { REPOSITORY_DIRECTORY } from '@okolo/dev/scripts/settings';
import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import type { Stack } from '../support/stack';

const SCAN_SIZE_PX = 300;

async function findCastle(stack: Stack): Promise<ApiSchemas['Place']> {
  const api = await EditorApi.signIn(stack);
  return api.findItem('/places', 'Silver Castle');
}

async function scanQrCode(image: Locator): Promise<string> {
  const pixels = await image.evaluate(async (element: HTMLImageElement, size) => {
    await element.decode();
    const context = new OffscreenCanvas(size, size).getContext('2d');
    context?.drawImage(element, 0, 0, size, size);
    return Array.from(context?.getImageData(0, 0, size, size).data ?? []);
  }, SCAN_SIZE_PX);
  return jsQR(Uint8ClampedArray.from(pixels), SCAN_SIZE_PX, SCAN_SIZE_PX)?.data ?? '';
}

/** Runs the HTML example of docs/website.md on an origin other than the API's. */
async function openEventListExample(page: Page, stack: Stack): Promise<void> {
  const markdown = await readFile(path.join(REPOSITORY_DIRECTORY, 'docs/website.md'), 'utf8');
  const example = /```html\n(.*?)```/s.exec(markdown)?.[1] ?? '';
  await page.goto(`${stack.mailboxUrl}/messages`);
  await page.setContent(example.replaceAll('https://guide.example.org', stack.apiUrl));
}

test('the code on a plaque opens the page of its place', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', `/places/${(await findCastle(stack)).id}`);
  await page.getByRole('link', { name: 'QR plaque' }).click();

  await page.goto(await scanQrCode(page.getByRole('img', { name: /QR code/ })));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Silver Castle');
});

test('the place page loads everything that its security policy covers', async ({ page, stack }) => {
  const failedUrls: string[] = [];
  page.on('requestfailed', request => {
    if (request.failure()?.errorText === 'csp') {
      failedUrls.push(request.url());
    }
  });

  await page.goto(`${stack.apiUrl}/p/${(await findCastle(stack)).id}`);

  await expect(page.getByRole('img', { name: 'Photo 1' })).not.toHaveJSProperty('naturalWidth', 0);
  expect(failedUrls).toEqual([]);
});

test('the documented example lists a title with markup as text', async ({ page, stack }) => {
  const api = await EditorApi.signIn(stack);
  await api.send('POST', '/events', {
    status: 'published',
    title: { pl: '<b>Wystawa</b>' },
    startAt: '2020-06-18T17:00:00Z',
    endAt: '2099-06-18T17:00:00Z',
  });

  await openEventListExample(page, stack);

  await expect(page.getByRole('listitem').first()).toHaveText(
    '<b>Wystawa</b>, 18 June 2020 at 19:00',
  );
});
