import AxeBuilder from '@axe-core/playwright';

import { acceptUpdate, installGuide, openTab } from '../support/appSteps';
import { getButton, publishItem, publishPackage, signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { createMillTrackXml, createTrackXml, uploadGpx } from '../support/trailSteps';

const SHORT_TRACK_XML = createTrackXml('Dojście', [
  [50.92, 15.33],
  [50.921, 15.331],
]);

test('an imported track reaches the trip planner of the app', async ({ page, phone, stack }) => {
  test.slow();
  await installGuide(phone);
  await signIn(page, stack, 'editor', '/trails/import');

  await uploadGpx(page, await createMillTrackXml(await EditorApi.signIn(stack)));
  await getButton(page, 'Import as draft').click();
  await publishItem(page);
  await publishPackage(page);
  await acceptUpdate(phone);
  await openTab(phone, 'Trails');
  await phone.getByRole('button', { name: /Plan your own trip/ }).click();
  await getButton(phone, 'From: Choose a junction').click();
  await phone.getByRole('button', { name: /^Junction 1/ }).click();
  await getButton(phone, 'To: Choose a junction').click();
  await phone.getByRole('button', { name: /^Market Square/ }).click();

  await expect(phone.getByText(/Old Mill/).last()).toBeVisible();
  await expect(getButton(phone, 'Save')).toBeVisible();
});

test('the editor chooses one of several tracks', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/trails/import');
  await uploadGpx(
    page,
    (await createMillTrackXml(await EditorApi.signIn(stack))) + SHORT_TRACK_XML,
  );

  await page.getByRole('radio', { name: /^Dojście/ }).check();
  await getButton(page, 'Import as draft').click();

  await expect(page.getByRole('heading', { name: 'Dojście', level: 1 })).toBeVisible();
});

test('a file with only waypoints gets a message that says so', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/trails/import');

  await uploadGpx(page, '<wpt lat="50.9" lon="15.35"/>');

  await expect(page.getByRole('alert')).toContainText('only separate waypoints');
});

test('the preview passes axe', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/trails/import');
  await uploadGpx(page, SHORT_TRACK_XML + SHORT_TRACK_XML);
  await expect(getButton(page, 'Import as draft')).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(violations).toEqual([]);
});
