import type { Locator, Page } from '@playwright/test';
import path from 'node:path';

import {
  DEMO_TOWN_DIRECTORY,
  getTextbox,
  signIn,
  waitForConsolePage,
} from '../support/consoleSteps';
import { expect, test } from '../support/fixtures';

const INITIAL_POSITION = { lat: 50.9041, lon: 15.3487 };

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags `filePaths` in from outside the browser, which Playwright's mouse cannot do. */
async function dropFiles(page: Page, target: Locator, filePaths: string[]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const position = await getCenter(target);
  const data = { items: [], files: filePaths, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', { type, ...position, data });
  }
}

test.beforeEach(async ({ page, stack }) => {
  await signIn(page, stack, 'editor', '/places/new');
  await waitForConsolePage(page);
});

test('dragging the pin to the north-east increases both coordinates', async ({ page }) => {
  const coordinatesField = getTextbox(page, 'Coordinates');
  const initialText = `${INITIAL_POSITION.lat}, ${INITIAL_POSITION.lon}`;
  await coordinatesField.fill(initialText);
  const { x, y } = await getCenter(page.getByRole('img', { name: 'Chosen position' }));

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y - 40, { steps: 5 });
  await page.mouse.up();

  await expect(coordinatesField).not.toHaveValue(initialText);
  const [lat, lon] = (await coordinatesField.inputValue()).split(', ').map(Number);
  expect(lat).toBeGreaterThan(INITIAL_POSITION.lat);
  expect(lon).toBeGreaterThan(INITIAL_POSITION.lon);
});

test('dropping two files adds two photos', async ({ page }) => {
  const filePaths = ['pond.1.png', 'hut.1.png'].map(fileName =>
    path.join(DEMO_TOWN_DIRECTORY, 'pictures/places', fileName),
  );

  await dropFiles(page, page.getByText('Drop photos'), filePaths);

  await expect(page.getByRole('img', { name: /^Photo \d+$/ })).toHaveCount(2);
});
