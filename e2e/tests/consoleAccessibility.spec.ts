import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  getButton,
  getMenu,
  getTextbox,
  signIn,
  waitForConsolePage,
} from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';

const COLLECTION_PATHS = ['/places', '/audio-stops', '/trails', '/news', '/events'];

async function expectNoViolations(page: Page): Promise<void> {
  await waitForConsolePage(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings, page.url()).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in the ${colorScheme} scheme`, () => {
    test.use({ colorScheme });

    test('every page in the menu passes axe', async ({ page, stack }) => {
      test.slow();
      await signIn(page, stack);
      const urls = await getMenu(page)
        .getByRole('link')
        .filter({ hasNotText: 'Sign out' })
        .evaluateAll(links => links.map(link => (link as HTMLAnchorElement).href));

      for (const url of urls) {
        await page.goto(url);
        await expectNoViolations(page);
      }
    });

    test('every content form passes axe', async ({ page, stack }) => {
      test.slow();
      const api = await EditorApi.signIn(stack);
      await signIn(page, stack);

      for (const collectionPath of COLLECTION_PATHS) {
        const { id } = await api.findItem<{ id: string }>(collectionPath);
        await page.goto(`${stack.consoleUrl}${collectionPath}/${id}`);
        await expectNoViolations(page);
      }
    });

    test('the plaque page passes axe', async ({ page, stack }) => {
      const { id } = await (await EditorApi.signIn(stack)).findItem<{ id: string }>('/places');

      await signIn(page, stack, 'editor', `/places/${id}/plaque`);

      await expectNoViolations(page);
    });
  });
}

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('the signed-out pages pass axe', async ({ page, stack }) => {
    await page.goto(`${stack.consoleUrl}/`);
    await expectNoViolations(page);
    await getButton(page, 'Forgot your password?').click();
    await expectNoViolations(page);
    await page.goto(`${stack.consoleUrl}/set-password#token=unused`);
    await expectNoViolations(page);
  });

  test('the set-up steps, a form with errors and a dialog pass axe', async ({ page, stack }) => {
    await signIn(page, stack);
    await expectNoViolations(page);
    await page.goto(`${stack.consoleUrl}/places/new`);
    await getButton(page, 'Publish').click();
    await expectNoViolations(page);
    await page.goto(`${stack.consoleUrl}/editors`);
    await getButton(page, 'Invite an editor').click();
    await expectNoViolations(page);
  });

  test('a translation can be typed with the keyboard alone', async ({ page, stack }) => {
    await signIn(page, stack, 'editor', '/news/new');
    await page.getByRole('tab', { name: 'Polski' }).focus();

    await page.keyboard.press('ArrowRight');
    await expect(page.getByRole('tab', { selected: true })).toContainText('Deutsch');
    await page.keyboard.press('Tab');
    await page.keyboard.type('Neuigkeit');

    await expect(getTextbox(page, 'Title')).toHaveValue('Neuigkeit');
  });
});
