import { type Language, LANGUAGE_NAMES } from '@okolo/common/localized';
import { download } from '@okolo/mobile/src/i18n/translations/download';
import { expect, type Page } from '@playwright/test';

const DOWNLOAD_TIMEOUT_MS = 60_000;

export async function chooseLanguage(phone: Page, language: Language): Promise<void> {
  await phone.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
}

/** Takes a fresh install through Language and Download to Home. */
export async function installGuide(phone: Page, language: Language = 'en'): Promise<void> {
  await chooseLanguage(phone, language);
  await phone.getByRole('button', { name: download[language].start }).click();
  await expect(phone.getByRole('tablist')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

/** Restarts the app, and installs the update that Home then offers. */
export async function acceptUpdate(phone: Page, language: Language = 'en'): Promise<void> {
  const { action, done } = download[language].update;
  await phone.reload();
  await phone.getByRole('button', { name: action, exact: true }).click();
  await expect(phone.getByText(done)).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}

export async function openTab(phone: Page, name: string): Promise<void> {
  await phone.getByRole('tab', { name }).click();
}
