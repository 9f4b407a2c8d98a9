import { openMenuEntry, signIn, waitForConsolePage } from '../support/consoleSteps';
import { test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import {
  DEMO_EXTRACT_PATH,
  findProposals,
  importListedProposals,
  setUpTown,
} from '../support/townSetupSteps';

test.use({ dataset: 'empty' });

test('import from OpenStreetMap', async ({ page, stack }) => {
  await signIn(page, stack, 'admin', '/osm-import');
  await waitForConsolePage(page);
  await saveScreenshot(page, 'console', 'osm-import-no-base-map');

  await openMenuEntry(page, 'Dashboard');
  await setUpTown(page, 'Srebrny Bród', DEMO_EXTRACT_PATH);
  await waitForConsolePage(page);
  await saveScreenshot(page, 'console', 'osm-import-start');

  await findProposals(page);
  await page.getByRole('button', { name: /^Castle Loop/ }).click();
  await page.getByRole('checkbox', { name: 'Select for import' }).check();
  await waitForConsolePage(page);
  await saveScreenshot(page, 'console', 'osm-import-review');

  await importListedProposals(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 820, height: 1180 });
  await waitForConsolePage(page);
  await saveScreenshot(page, 'console', 'osm-import-done-tablet-dark');
});
