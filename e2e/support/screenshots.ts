import { REPOSITORY_DIRECTORY } from '@okolo/dev/scripts/settings';
import type { BrowserContextOptions, Page } from '@playwright/test';
import path from 'node:path';

const SETTLE_DELAY_MS = 600;

interface PhoneVariant {
  name: string;
  language: 'en' | 'de';
  options: BrowserContextOptions;
}

export const PHONE_VARIANTS: PhoneVariant[] = [
  { name: 'light', language: 'en', options: { colorScheme: 'light' } },
  { name: 'dark', language: 'en', options: { colorScheme: 'dark' } },
  {
    name: 'german-320',
    language: 'de',
    options: { locale: 'de-DE', viewport: { width: 320, height: 640 } },
  },
];

/** Writes screenshots/<directoryName>/<name>.png once fonts, images and transitions have settled. */
export async function saveScreenshot(
  page: Page,
  directoryName: string,
  name: string,
): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', directoryName, `${name}.png`),
  });
}
