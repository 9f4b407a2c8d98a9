import type { ApiSchemas } from '@okolo/common/api';
import type { Page } from '@playwright/test';

import {
  getButton,
  getTextbox,
  openItem,
  openMenuEntry,
  signIn,
  uploadPlacePhoto,
} from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';

/** Presses `buttonName`, and delays the request that it sends until `action` has finished. */
async function runDuringSave(
  page: Page,
  buttonName: string,
  action: () => Promise<void>,
): Promise<void> {
  await page.route(/\/(places|town)(\/[^/]+)?$/, async route => {
    if (route.request().method() !== 'GET') {
      await action();
    }
    await route.continue();
  });
  await getButton(page, buttonName).click();
  await expect(page.getByText(/^(Saved and published|Town saved)$/)).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
}

test.describe('while an existing place is being saved', () => {
  test.beforeEach(async ({ page, stack }) => {
    await signIn(page, stack, 'editor');
    await openItem(page, 'Places', 'Rose Villa');
  });

  test('typed text is kept as an unsaved change', async ({ page }) => {
    await runDuringSave(page, 'Publish', () => getTextbox(page, 'Name').fill('Nowa nazwa'));

    await openMenuEntry(page, 'News');
    await getButton(page, 'Keep editing').click();

    await expect(getTextbox(page, 'Name')).toHaveValue('Nowa nazwa');
  });

  test('an uploaded photo is kept', async ({ page }) => {
    await runDuringSave(page, 'Publish', () => uploadPlacePhoto(page, 'pond.1.png'));

    await expect(page.getByRole('img', { name: 'Photo 2', exact: true })).toBeVisible();
  });
});

test.describe('while a new place is being saved', () => {
  test.beforeEach(async ({ page, stack }) => {
    await signIn(page, stack, 'editor', '/places/new');
    await getTextbox(page, 'Name').fill('Apteka');
    await getTextbox(page, 'Coordinates').fill('50.9041, 15.3487');
  });

  test('typed text is stored by the next save', async ({ page, stack }) => {
    const api = await EditorApi.signIn(stack);
    await runDuringSave(page, 'Publish', () => getTextbox(page, 'Address').fill('Rynek 5'));
    const { id } = await api.findItem<ApiSchemas['Place']>('/places', 'Apteka');
    await expect(page).toHaveURL(new RegExp(id));

    await getButton(page, 'Publish').click();

    await expect.poll(() => api.get(`/places/${id}`)).toMatchObject({ addressText: 'Rynek 5' });
  });

  test('leaving the form is not undone by the response', async ({ page }) => {
    await runDuringSave(page, 'Publish', async () => {
      await openMenuEntry(page, 'News');
      await getButton(page, 'Discard changes').click();
      await expect(page.getByRole('heading', { name: 'News', level: 1 })).toBeVisible();
    });

    await expect(page).toHaveURL(/\/news$/);
  });
});

test('text typed while the town is being saved is kept', async ({ page, stack }) => {
  await signIn(page, stack, 'admin', '/town');
  const nameField = getTextbox(page, 'Name of the town');

  await runDuringSave(page, 'Save', () => nameField.fill('Złoty Bród'));

  await expect(nameField).toHaveValue('Złoty Bród');
});
