import logins from '@okolo/dev/test-logins.json';
import { expect, type Locator, type Page } from '@playwright/test';

import type { Role } from './editorApi';
import type { Stack } from './stack';

const JOB_TIMEOUT_MS = 60_000;

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getMenu(page: Page): Locator {
  return page.getByRole('navigation', { name: 'Main menu', includeHidden: true });
}

export async function submitSignInForm(
  page: Page,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await getTextbox(page, 'E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens the console at `path` and signs in with a test login. */
export async function signIn(
  page: Page,
  stack: Stack,
  role: Role = 'admin',
  path = '/',
): Promise<void> {
  await page.goto(stack.consoleUrl + path);
  await submitSignInForm(page, logins[role]);
  await expect(getMenu(page)).toBeAttached();
}

export async function openMenuEntry(page: Page, name: string): Promise<void> {
  await getMenu(page).getByRole('link', { name, exact: true }).click();
}

/** Presses Publish on a content form and waits for the confirmation. */
export async function publishItem(page: Page): Promise<void> {
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Saved and published').last()).toBeVisible();
}

export async function publishPackage(page: Page): Promise<void> {
  await openMenuEntry(page, 'Publish package');
  await getButton(page, 'Publish new version').click();
  await expect(page.getByText(/Version \d+ is live/)).toBeVisible({ timeout: JOB_TIMEOUT_MS });
}

/** Waits for the newest mail to `email` and returns the link in it. */
export async function readMailedLink(stack: Stack, email: string): Promise<string> {
  let link = '';
  await expect(async () => {
    const response = await fetch(`${stack.mailboxUrl}/messages`);
    const messages = (await response.json()) as { to: string[]; text: string }[];
    link = messages.find(message => message.to.includes(email))?.text.match(/http\S+/)?.[0] ?? '';
    expect(link).not.toBe('');
  }).toPass({ timeout: JOB_TIMEOUT_MS });
  return link;
}
