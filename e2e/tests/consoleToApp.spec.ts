import path from 'node:path';

import { acceptUpdate, installGuide, openTab } from '../support/appSteps';
import {
  DEMO_TOWN_DIRECTORY,
  getButton,
  getTextbox,
  openMenuEntry,
  publishItem,
  publishPackage,
  readMailedLink,
  signIn,
  uploadPlacePhoto,
} from '../support/consoleSteps';
import { expect, test } from '../support/fixtures';

test('an invited editor publishes a place with a photo, and the app shows it after an update', async ({
  page,
  phone,
  stack,
}) => {
  await installGuide(phone);

  await test.step('an administrator invites the editor', async () => {
    await signIn(page, stack, 'admin', '/editors');
    await getButton(page, 'Invite an editor').click();
    await getTextbox(page, 'E-mail').fill('anna@example.org');
    await getTextbox(page, 'Name').fill('Anna Nowak');
    await getButton(page, 'Send invitation').click();
    await expect(page.getByRole('row', { name: /Anna Nowak.*Invited/ })).toBeVisible();
    await openMenuEntry(page, 'Sign out');
  });

  await test.step('the editor sets a password', async () => {
    await page.goto(await readMailedLink(stack, 'anna@example.org'));
    await page.getByLabel('New password', { exact: true }).fill('a long new password');
    await page.getByLabel('Repeat the new password').fill('a long new password');
    await getButton(page, 'Save and sign in').click();
  });

  await test.step('the editor publishes a place and a package', async () => {
    await openMenuEntry(page, 'Places');
    await page.getByRole('link', { name: 'Add place' }).click();
    await getTextbox(page, 'Name').fill('Apteka Pod Orłem');
    await page.getByRole('tab', { name: 'English' }).click();
    await getTextbox(page, 'Name').fill('Apothecary Museum');
    await uploadPlacePhoto(page, 'villa.1.png');
    await page.getByRole('region', { name: 'Map' }).click();
    await publishItem(page);
    await publishPackage(page);
  });

  await acceptUpdate(phone);
  await openTab(phone, 'Places');
  await phone.getByLabel('Search places').fill('Apothecary');

  const placeCard = phone.getByRole('button', { name: /Apothecary Museum/ });
  await expect(placeCard).toBeVisible();
  await expect(placeCard.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test('a recording uploaded in the console plays in the app with the server stopped', async ({
  page,
  phone,
  stack,
}) => {
  await signIn(page, stack, 'editor', '/audio-stops/new');
  await getTextbox(page, 'Title').fill('Apteczna legenda');
  await page
    .getByLabel('Drop a recording')
    .setInputFiles(path.join(DEMO_TOWN_DIRECTORY, 'recordings/falls.pl.m4a'));
  await expect(getButton(page, 'Remove the recording')).toBeVisible();
  await getTextbox(page, 'Coordinates').fill('50.9041, 15.3487');
  await publishItem(page);
  await publishPackage(page);
  await installGuide(phone);

  await stack.stopProcess('api');
  await phone.reload();
  await phone.getByRole('button', { name: /Audio guide/ }).click();
  await phone
    .getByRole('button', { name: /Apteczna legenda/ })
    .first()
    .click();

  await expect
    .poll(() => phone.evaluate(() => window.simulator.audioElement.currentTime))
    .toBeGreaterThan(1);
});
