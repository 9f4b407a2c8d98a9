import { REPOSITORY_DIRECTORY } from '@okolo/dev/scripts/settings';
import logins from '@okolo/dev/test-logins.json';
import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';

import { EditorApi, type Role } from './editorApi';
import type { Stack } from './stack';

export const DEMO_TOWN_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev/demo-town');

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

/** Opens the console at `pagePath` and signs in with a test login. */
export async function signIn(
  page: Page,
  stack: Stack,
  role: Role = 'admin',
  pagePath = '/',
): Promise<void> {
  await page.goto(stack.consoleUrl + pagePath);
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

/** Opens the form of the item named `title` from its list. */
export async function openItem(page: Page, menuEntry: string, title: string): Promise<void> {
  await openMenuEntry(page, menuEntry);
  await page.getByRole('searchbox').fill(title);
  await page.getByRole('link', { name: title, exact: true }).click();
  await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
}

/** `pictureName` is a file in the demo town's pictures of places. */
export async function uploadPlacePhoto(page: Page, pictureName: string): Promise<void> {
  const photos = page.getByRole('img', { name: /^Photo \d+$/ });
  const photoCount = await photos.count();
  await page
    .getByLabel('Drop photos')
    .setInputFiles(path.join(DEMO_TOWN_DIRECTORY, 'pictures/places', pictureName));
  await expect(photos).toHaveCount(photoCount + 1);
}

/** Revokes the tokens of a test login, by setting its password to the same value. */
export async function revokeSessions(stack: Stack, role: Role): Promise<void> {
  const { password } = logins[role];
  const api = await EditorApi.signIn(stack, role);
  await api.send('PUT', '/auth/password', { currentPassword: password, password });
}

/** Waits until the page has its heading, nothing on it is loading and its maps are drawn. */
export async function waitForConsolePage(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading|Wczytywanie/ })).toHaveCount(0);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}
