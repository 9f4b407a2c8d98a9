import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { DEMO_TOWN_DIRECTORY, getButton, getTextbox } from './consoleSteps';

export const DEMO_EXTRACT_PATH = path.join(DEMO_TOWN_DIRECTORY, 'srebrny-brod.osm.pbf');

const JOB_TIMEOUT = { timeout: 90_000 };

/** Follows the links from an empty Dashboard through Town and Base map to the import page. */
export async function setUpTown(page: Page, townName: string, extractPath: string): Promise<void> {
  await page.getByRole('link', { name: 'Set up the town' }).click();
  await getTextbox(page, 'Name of the town').fill(townName);
  await getButton(page, 'Save').click();
  await page.getByRole('link', { name: 'Add the base map' }).click();
  await page.getByLabel('Drop an extract').setInputFiles(extractPath);
  await page.getByRole('link', { name: 'Import places and trails' }).click(JOB_TIMEOUT);
}

export async function findProposals(page: Page): Promise<void> {
  await getButton(page, 'Find places and trails').click();
  await expect(page.getByRole('list', { name: 'Proposals' })).toBeVisible(JOB_TIMEOUT);
}

/** Imports every proposal that passes the current filter. */
export async function importListedProposals(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: /^Select all/ }).check();
  await page.getByRole('button', { name: /^Import \d+ drafts?$/ }).click();
  await expect(page.getByText(/^Imported \d+ places?/)).toBeVisible(JOB_TIMEOUT);
}

export async function publishImportedDrafts(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Publish \d+ drafts?$/ }).click();
  await getButton(page.getByRole('dialog'), 'Publish').click();
  await expect(page.getByText('The imported items are published.')).toBeVisible();
}
