import logins from '@okolo/dev/test-logins.json';
import type { Page } from '@playwright/test';

import {
  getButton,
  getMenu,
  getTextbox,
  openMenuEntry,
  readMailedLink,
  revokeSessions,
  signIn,
  submitSignInForm,
} from '../support/consoleSteps';
import { expect, test } from '../support/fixtures';

const NEW_PASSWORD = 'a long new password';

test.use({ dataset: 'empty' });

async function fillNewPassword(page: Page): Promise<void> {
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByLabel('Repeat the new password').fill(NEW_PASSWORD);
}

test('signs in with an e-mail typed with a space and capitals', async ({ page, stack }) => {
  await page.goto(`${stack.consoleUrl}/`);

  await submitSignInForm(page, { ...logins.editor, email: ' Editor@Example.org' });

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('refuses a wrong password', async ({ page, stack }) => {
  await page.goto(`${stack.consoleUrl}/`);

  await submitSignInForm(page, { ...logins.editor, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is incorrect.');
});

test('restores a half-filled form after the session ends', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/news/new');
  await getTextbox(page, 'Title').fill('Remont mostu');
  await revokeSessions(stack, 'editor');

  await getButton(page, 'Save draft').click();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await submitSignInForm(page, logins.editor);

  await expect(getTextbox(page, 'Title')).toHaveValue('Remont mostu');
});

test('resets a forgotten password through the mailed link', async ({ page, stack }) => {
  await page.goto(`${stack.consoleUrl}/`);
  await getButton(page, 'Forgot your password?').click();
  await getTextbox(page, 'E-mail').fill(logins.editor.email);
  await getButton(page, 'Send the link').click();

  await page.goto(await readMailedLink(stack, logins.editor.email));
  await fillNewPassword(page);
  await getButton(page, 'Save and sign in').click();

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('signs in with a changed password', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/account');
  await page.getByLabel('Current password').fill(logins.editor.password);
  await fillNewPassword(page);
  await getButton(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();

  await openMenuEntry(page, 'Sign out');
  await submitSignInForm(page, { ...logins.editor, password: NEW_PASSWORD });

  await expect(getMenu(page)).toBeVisible();
});

test('tells an editor that a page is for administrators', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/editors');

  await expect(page.getByRole('heading', { name: 'Only for administrators' })).toBeVisible();
});

test('explains why the last administrator cannot be deactivated', async ({ page, stack }) => {
  await signIn(page, stack, 'admin', '/editors');

  await getButton(page, `Deactivate ${logins.admin.displayName}`).click();
  await getButton(page.getByRole('dialog'), 'Deactivate').click();

  await expect(page.getByRole('alert')).toContainText('This is the only administrator.');
});

test('shows the administration menu to an editor whose role was changed', async ({
  page,
  stack,
}) => {
  await signIn(page, stack, 'admin', '/editors');
  await getButton(page, `Edit ${logins.editor.displayName}`).click();
  await page.getByLabel('Role').selectOption({ label: 'Administrator' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openMenuEntry(page, 'Sign out');
  await submitSignInForm(page, logins.editor);

  await expect(getMenu(page).getByRole('link', { name: 'Editors' })).toBeVisible();
});

test('signs in an editor who was deactivated and reactivated', async ({ page, stack }) => {
  const { displayName } = logins.editor;
  await signIn(page, stack, 'admin', '/editors');
  await getButton(page, `Deactivate ${displayName}`).click();
  await getButton(page.getByRole('dialog'), 'Deactivate').click();
  await getButton(page, `Reactivate ${displayName}`).click();
  await expect(page.getByRole('row', { name: displayName })).toContainText('Active');

  await openMenuEntry(page, 'Sign out');
  await submitSignInForm(page, logins.editor);

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('keeps the chosen language after a reload', async ({ page, stack }) => {
  await signIn(page, stack, 'editor');

  await getButton(page, 'Polski').click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Pulpit' })).toBeVisible();
});
