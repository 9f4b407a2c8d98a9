import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  getButton,
  openItem,
  openMenuEntry,
  signIn,
  waitForConsolePage,
} from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { saveScreenshot } from '../support/screenshots';
import {
  clickMap,
  createMillTrackXml,
  createTrackXml,
  hoverMap,
  uploadGpx,
} from '../support/trailSteps';

const DISTANT_TRACK_XML = createTrackXml('Urlop nad morzem', [
  [54.4, 18.6],
  [54.45, 18.58],
]);

test.slow();

/** Also runs axe, because most of these states are reached in no other test. */
async function capturePage(page: Page, name: string): Promise<void> {
  await waitForConsolePage(page);
  await saveScreenshot(page, 'console', `trails-${name}`);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(findings, name).toEqual([]);
}

test('trails, their network and the GPX import', async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/trails');
  await capturePage(page, 'list');
  await page.setViewportSize({ width: 1360, height: 1400 });
  await openItem(page, 'Trails', 'Castle Loop');
  await capturePage(page, 'form');
  await page.setViewportSize({ width: 1360, height: 860 });

  await openMenuEntry(page, 'Trail network');
  await capturePage(page, 'network');
  await page.getByRole('button', { name: /^Stone Bridge/ }).click();
  await capturePage(page, 'network-junction');
  await page.getByRole('button', { name: /^Old Mill/ }).click();
  await capturePage(page, 'network-segment');
  await getButton(page, 'Reshape').click();
  await capturePage(page, 'network-reshape');
  await getButton(page, 'Draw segment').click();
  await clickMap(page, [0.3, 0.7], 'crosshair');
  await clickMap(page, [0.5, 0.8], 'crosshair');
  await hoverMap(page, [0.7, 0.7]);
  await capturePage(page, 'network-draw');

  await page.getByRole('link', { name: 'Import GPX' }).click();
  await capturePage(page, 'gpx');
  await uploadGpx(page, '<wpt lat="50.9" lon="15.35"/>');
  await capturePage(page, 'gpx-error');
  const millTrackXml = await createMillTrackXml(await EditorApi.signIn(stack));
  await uploadGpx(page, millTrackXml + DISTANT_TRACK_XML);
  await capturePage(page, 'gpx-preview');
});

test.describe('in Polish and the dark scheme', () => {
  test.use({ colorScheme: 'dark' });

  test('a junction and a new trail', async ({ page, stack }) => {
    await signIn(page, stack, 'editor', '/trail-network');
    await page.getByRole('button', { name: /^Stone Bridge/ }).click();
    await getButton(page, 'Polski').click();
    await capturePage(page, 'network-dark');
    await page.setViewportSize({ width: 1360, height: 1400 });
    await page.goto(`${stack.consoleUrl}/trails/new`);
    await getButton(page, 'Opublikuj').click();
    await capturePage(page, 'form-dark');
  });
});

test.describe('on an empty installation', () => {
  test.use({ dataset: 'empty' });

  test('the network and a new trail', async ({ page, stack }) => {
    await signIn(page, stack, 'editor', '/trail-network');
    await capturePage(page, 'network-empty');
    await page.goto(`${stack.consoleUrl}/trails/new`);
    await capturePage(page, 'form-empty');
  });
});
