import type { Page } from '@playwright/test';

import {
  getButton,
  getTextbox,
  openItem,
  openMenuEntry,
  publishPackage,
  revokeSessions,
  signIn,
  waitForConsolePage,
} from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { simulateRedisFailure, simulateStorageFailure } from '../support/failureSteps';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import type { Stack } from '../support/stack';
import { DEMO_EXTRACT_PATH } from '../support/townSetupSteps';

const COLLECTIONS = ['places', 'audio-stops', 'news', 'events'];

test.slow();

async function capturePage(page: Page, name: string): Promise<void> {
  await waitForConsolePage(page);
  await saveScreenshot(page, 'console', name);
}

async function createDrafts(api: EditorApi): Promise<void> {
  const position = { lat: 50.9041, lon: 15.3487 };
  await api.send('POST', '/places', {
    ...position,
    categoryId: 'culture',
    name: { pl: 'Galeria Pod Arkadami', en: 'Arcade Gallery' },
  });
  await api.send('POST', '/places', {
    ...position,
    categoryId: 'food',
    name: { pl: 'Lodziarnia Malina' },
    status: 'published',
  });
  await api.send('POST', '/news', { title: { pl: 'Nowy rozkład jazdy autobusów' } });
}

async function signInWithDrafts(page: Page, stack: Stack): Promise<EditorApi> {
  const api = await EditorApi.signIn(stack);
  await createDrafts(api);
  await signIn(page, stack);
  return api;
}

test('pages', async ({ page, stack }) => {
  const api = await signInWithDrafts(page, stack);
  await capturePage(page, 'dashboard');
  for (const name of [...COLLECTIONS, 'publish', 'town', 'base-map', 'editors', 'account']) {
    await page.goto(`${stack.consoleUrl}/${name}`);
    await capturePage(page, name);
  }
  for (const name of COLLECTIONS.slice(1)) {
    const { id } = await api.findItem<{ id: string }>(`/${name}`, 'the');
    await page.goto(`${stack.consoleUrl}/${name}/${id}`);
    await capturePage(page, `${name}-form`);
  }
  await publishPackage(page);
  await capturePage(page, 'publish-succeeded');
});

test.describe(() => {
  test.use({ viewport: { width: 1440, height: 960 } });

  test('the whole place form', async ({ page, stack }) => {
    await signIn(page, stack);
    await openItem(page, 'Places', 'Town Hall');
    await page.getByRole('tab', { name: 'English' }).click();
    await capturePage(page, 'places-form');
  });
});

test('pages in Polish', async ({ page, stack }) => {
  const api = await signInWithDrafts(page, stack);
  await getButton(page, 'Polski').click();
  await capturePage(page, 'polish-dashboard');
  for (const name of ['places', 'push', 'publish', 'town']) {
    await page.goto(`${stack.consoleUrl}/${name}`);
    await capturePage(page, `polish-${name}`);
  }
  const { id } = await api.findItem<{ id: string }>('/places', 'Town Hall');
  await page.goto(`${stack.consoleUrl}/places/${id}`);
  await capturePage(page, 'polish-places-form');
});

test('publishing failures', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/publish');
  simulateStorageFailure(stack);
  await getButton(page, 'Publish new version').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'publish-failed');

  await simulateRedisFailure(stack);
  await getButton(page, 'Publish new version').click();
  await expect(page.getByText('job queue is unavailable')).toBeVisible();
  await capturePage(page, 'publish-queue-unavailable');
});

test('states', async ({ page, stack }) => {
  const api = await signInWithDrafts(page, stack);
  await openMenuEntry(page, 'Places');
  await page.getByLabel('Select the drafts on this page').check();
  await capturePage(page, 'places-selection');

  await page.getByRole('link', { name: 'Add place' }).click();
  await getButton(page, 'Publish').click();
  await capturePage(page, 'places-form-invalid');

  await page.goto(`${stack.consoleUrl}/`);
  await openItem(page, 'Places', 'Arcade Gallery');
  await getButton(page, 'Delete').click();
  await capturePage(page, 'places-form-delete');
  await page.keyboard.press('Escape');
  const { id } = await api.findItem<{ id: string }>('/places', 'Arcade Gallery');
  await api.send('POST', '/drafts/publish', { items: [{ type: 'place', id }] });
  await getButton(page, 'Publish').click();
  await capturePage(page, 'places-form-conflict');

  await stack.stopProcess('api');
  await openMenuEntry(page, 'Events');
  await capturePage(page, 'events-unreachable');
});

test.describe(() => {
  test.use({ dataset: 'empty' });

  test('a new installation', async ({ page, stack }) => {
    await page.goto(`${stack.consoleUrl}/set-password#token=unused`);
    await capturePage(page, 'set-password');
    await page.goto(`${stack.consoleUrl}/`);
    await capturePage(page, 'sign-in');
    await signIn(page, stack);
    await capturePage(page, 'setup-dashboard');
    for (const name of ['places', 'publish', 'base-map', 'town']) {
      await page.goto(`${stack.consoleUrl}/${name}`);
      await capturePage(page, `setup-${name}`);
    }
    await getTextbox(page, 'Name of the town').fill('Srebrny Bród');
    await getButton(page, 'Save').click();
    await page.getByRole('link', { name: 'Add the base map' }).click();
    await page.getByLabel('Drop an extract').setInputFiles(DEMO_EXTRACT_PATH);
    await expect(page.getByText('The base map is ready')).toBeVisible({ timeout: 60_000 });
    await capturePage(page, 'setup-base-map-built');

    await openMenuEntry(page, 'Editors');
    await getButton(page, 'Invite an editor').click();
    await getTextbox(page, 'E-mail').fill('anna@example.org');
    await getTextbox(page, 'Name').fill('Anna Nowak');
    await capturePage(page, 'editors-invite');
    await revokeSessions(stack, 'admin');
    await getButton(page, 'Send invitation').click();
    await capturePage(page, 'sign-in-expired');
  });
});

test.describe(() => {
  test.use({ viewport: { width: 820, height: 1100 }, hasTouch: true, colorScheme: 'dark' });

  test('a tablet in Polish with the dark scheme', async ({ page, stack }) => {
    const api = await signInWithDrafts(page, stack);
    await getButton(page, 'Menu').click();
    await capturePage(page, 'tablet-menu');
    await getButton(page, 'Polski').click();
    await capturePage(page, 'tablet-dashboard');
    await page.goto(`${stack.consoleUrl}/places`);
    await capturePage(page, 'tablet-places');
    const { id } = await api.findItem<{ id: string }>('/places', 'Silver Castle');
    await page.goto(`${stack.consoleUrl}/places/${id}`);
    await capturePage(page, 'tablet-places-form');
  });
});
