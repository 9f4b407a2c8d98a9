import type { ApiSchemas } from '@okolo/common/api';
import { randomUUID } from 'node:crypto';

import { EditorApi } from '../support/editorApi';
import { test } from '../support/fixtures';
import { PHONE_VARIANTS, saveScreenshot } from '../support/screenshots';

test('place page', async ({ browser, stack }) => {
  const api = await EditorApi.signIn(stack);
  const place = await api.findItem<ApiSchemas['Place']>('/places', 'Silver Castle');

  for (const { name, language, options } of PHONE_VARIANTS) {
    const page = await browser.newPage({ viewport: { width: 390, height: 844 }, ...options });
    await page.goto(`${stack.apiUrl}/p/${place.id}?lang=${language}`);
    await saveScreenshot(page, name, 'website-place');
    await page.getByRole('contentinfo').scrollIntoViewIfNeeded();
    await saveScreenshot(page, name, 'website-place-end');
    await page.goto(`${stack.apiUrl}/p/${randomUUID()}?lang=${language}`);
    await saveScreenshot(page, name, 'website-not-found');
    await page.close();
  }
});
