import type { Page } from '@playwright/test';

import { installGuide, openTab } from '../support/appSteps';
import { getButton, openMenuEntry, publishPackage, signIn } from '../support/consoleSteps';
import { expect, test } from '../support/fixtures';
import {
  DEMO_EXTRACT_PATH,
  findProposals,
  importListedProposals,
  publishImportedDrafts,
  setUpTown,
} from '../support/townSetupSteps';

test.use({ dataset: 'empty' });

async function chooseJunction(phone: Page, endpoint: 'From' | 'To', name: string): Promise<void> {
  await getButton(phone, `${endpoint}: Choose a junction`).click();
  await phone.getByLabel('Search junctions').fill(name);
  await getButton(phone, name).click();
}

test.beforeEach(async ({ page, stack }) => {
  await signIn(page, stack);
  await setUpTown(page, 'Srebrny Bród', DEMO_EXTRACT_PATH);
  await findProposals(page);
});

test('a new admin turns an extract into a guide that works offline', async ({
  page,
  phone,
  stack,
}) => {
  await importListedProposals(page);
  await publishImportedDrafts(page);
  await publishPackage(page);
  await phone.reload();
  await installGuide(phone);
  await stack.stopProcess('api');

  await test.step('the imported places can be browsed', async () => {
    await openTab(phone, 'Places');
    await phone.getByLabel('Search places').fill('castle');
    await expect(phone.getByText('Silver Castle')).toBeVisible();
  });

  await test.step('a trip leads from River Walk onto Miners’ Path', async () => {
    await openTab(phone, 'Trails');
    await phone.getByRole('button', { name: /Plan your own trip/ }).click();
    await chooseJunction(phone, 'From', 'Parkowa / Aleja Zdrojowa');
    await chooseJunction(phone, 'To', 'Miners’ Falls');
    await expect(phone.getByText(/^Parkowa .* The Old Adit – Miners’ Falls$/)).toBeVisible();
  });
});

test('the filter limits what Select all imports', async ({ page }) => {
  await page.getByRole('button', { name: /^Trails · / }).click();

  await importListedProposals(page);

  await expect(page.getByText('Imported 0 places and 4 trails.')).toBeVisible();
});

test('an imported place cannot be selected again', async ({ page }) => {
  await page.getByRole('searchbox').fill('zamek srebrny');
  await importListedProposals(page);

  await openMenuEntry(page, 'Dashboard');
  await openMenuEntry(page, 'Import from OpenStreetMap');
  await page.getByRole('searchbox').fill('zamek srebrny');

  await expect(page.getByRole('checkbox', { name: 'Select Silver Castle' })).toBeDisabled();
});

test('a skipped element is listed under its reason', async ({ page }) => {
  const skippedCard = page.getByRole('region', { name: 'Skipped, and why' });

  await skippedCard.getByText('Another place of the same name').click();

  await expect(skippedCard.getByText('Park Zdrojowy')).toBeVisible();
});
