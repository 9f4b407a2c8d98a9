import type { ApiSchemas } from '@okolo/common/api';

import { getButton, getTextbox, signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { simulateWebhookFailure } from '../support/failureSteps';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';

test('push composer', async ({ page, stack }) => {
  await simulateWebhookFailure(stack);
  await signIn(page, stack, 'editor', '/push');
  await getButton(page, 'Send').click();
  await saveScreenshot(page, 'console', 'push-invalid');

  await getTextbox(page, 'Title').fill('Jutro koncert organowy');
  await getTextbox(page, 'Message').fill('Początek o 19:00 w kościele św. Barbary. Wstęp wolny.');
  await page.getByLabel('A tap opens').selectOption({ label: 'An event' });
  await page.getByRole('combobox', { name: 'Event' }).selectOption({ index: 2 });
  await saveScreenshot(page, 'console', 'push');

  await getButton(page, 'Send').click();
  await saveScreenshot(page, 'console', 'push-confirmation');

  await getButton(page, 'Send now').click();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'console', 'push-history-failed');

  await getButton(page, 'Retry').click();
  await expect(page.getByRole('row', { name: 'Jutro koncert' })).toContainText('Sent');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('table').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'console', 'push-history-dark');
});

test('QR plaque', async ({ page, stack }) => {
  const api = await EditorApi.signIn(stack);
  const place = await api.findItem<ApiSchemas['Place']>('/places', 'Silver Castle');
  await signIn(page, stack, 'editor', `/places/${place.id}/plaque`);
  await expect(getButton(page, 'Print')).toBeEnabled();
  await saveScreenshot(page, 'console', 'plaque');

  await page.emulateMedia({ media: 'print' });
  await saveScreenshot(page, 'console', 'plaque-print');
});
