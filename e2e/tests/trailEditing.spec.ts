import type { ApiSchemas } from '@okolo/common/api';
import type { Page } from '@playwright/test';

import { getButton, getTextbox, publishItem, signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { clickMap, dragOnMap, drawSegment, getNetwork } from '../support/trailSteps';

type Trail = ApiSchemas['EditableTrail'];

const LATITUDE = 50.9;
const START_LONGITUDE = 15.33;
const KILOMETRE_IN_DEGREES = 0.01426;

test.use({ dataset: 'empty' });

let api: EditorApi;

test.beforeEach(async ({ stack }) => {
  api = await EditorApi.signIn(stack);
});

/** Creates 1 km segments from west to east, so they lie across the middle of a fitted map. */
async function createSegmentRow(segmentCount: number): Promise<string[]> {
  const segmentIds = [];
  for (let index = 0; index < segmentCount; index++) {
    const geometry = [index, index + 1].map(kilometres => [
      LATITUDE,
      START_LONGITUDE + kilometres * KILOMETRE_IN_DEGREES,
    ]);
    segmentIds.push((await api.send<{ id: string }>('POST', '/trail-segments', { geometry })).id);
  }
  return segmentIds;
}

async function expectNetworkSize(page: Page, junctionCount: number, segmentCount: number) {
  await getButton(page, 'Select').click();
  await expect(getButton(page, `Junctions (${junctionCount})`)).toBeVisible();
  await expect(getButton(page, `Segments (${segmentCount})`)).toBeVisible();
}

async function pressButton(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name }).press('Enter');
}

test.describe('the network editor', () => {
  test('joins a drawn segment to the segment that it starts on', async ({ page, stack }) => {
    await createSegmentRow(1);
    await signIn(page, stack, 'editor', '/trail-network');

    await getButton(page, 'Draw segment').click();
    await drawSegment(page, [
      [0.5, 0.51],
      [0.55, 0.7],
      [0.7, 0.8],
    ]);

    await expect(page.getByText('Network saved')).toBeVisible();
    await expectNetworkSize(page, 4, 3);
  });

  test('keeps a drawn segment through a lost connection', async ({ page, stack }) => {
    await createSegmentRow(1);
    await signIn(page, stack, 'editor', '/trail-network');
    await getButton(page, 'Draw segment').click();
    await page.route('**/trail-segments', route => route.abort());
    await drawSegment(page, [
      [0.3, 0.7],
      [0.7, 0.8],
    ]);
    await expect(page.getByText('The change was not saved')).toBeVisible();

    await page.unrouteAll();
    await getButton(page, 'Retry').click();

    await expect(page.getByText('Network saved')).toBeVisible();
    await expectNetworkSize(page, 4, 2);
  });

  test('splits a segment and lets the editor name the junction', async ({ page, stack }) => {
    await api.send('POST', '/trails', { segmentIds: await createSegmentRow(1) });
    await signIn(page, stack, 'editor', '/trail-network');

    await getButton(page, 'Split segment').click();
    await clickMap(page, [0.4, 0.5], 'crosshair');
    await getTextbox(page, 'Name').fill('Bród');
    await getButton(page, 'Save').click();

    await expect
      .poll(async () => (await getNetwork(api)).nodes.map(node => node.name.pl))
      .toContain('Bród');
    expect((await api.findItem<Trail>('/trails')).segmentIds).toHaveLength(2);
  });

  test('asks before another tool discards a typed name', async ({ page, stack }) => {
    await createSegmentRow(1);
    await signIn(page, stack, 'editor', '/trail-network');
    await pressButton(page, /^Junction 1/);
    await getTextbox(page, 'Name').fill('Bród');

    await getButton(page, 'Draw segment').click();
    await getButton(page, 'Keep editing').click();

    await expect(getTextbox(page, 'Name')).toHaveValue('Bród');
  });

  test('moves a junction with its segments', async ({ page, stack }) => {
    await createSegmentRow(2);
    await signIn(page, stack, 'editor', '/trail-network');
    await clickMap(page, [0.5, 0.5], 'pointer');
    await expect(page.getByRole('img', { name: 'Selected junction' })).toBeVisible();

    await dragOnMap(page, [0.5, 0.5], [0.5, 0.9]);

    await expect(page.getByRole('button', { name: /^Junction 1 1\.\d km$/ })).toBeVisible();
  });

  test('reshapes a segment by its midpoint handle', async ({ page, stack }) => {
    await createSegmentRow(1);
    await signIn(page, stack, 'editor', '/trail-network');
    await clickMap(page, [0.3, 0.5], 'pointer');
    await getButton(page, 'Reshape').click();

    await clickMap(page, [0.5, 0.5], 'crosshair');
    await dragOnMap(page, [0.5, 0.5], [0.5, 0.9]);
    await getButton(page, 'Save shape').click();

    await expect(page.getByRole('group', { name: 'Length' })).toContainText(/1\.\d km/);
  });

  test('names the trails that keep a segment from being deleted', async ({ page, stack }) => {
    const segmentIds = await createSegmentRow(1);
    await api.send('POST', '/trails', { name: { pl: 'Grzbietowy' }, segmentIds });
    await signIn(page, stack, 'editor', '/trail-network');

    await clickMap(page, [0.5, 0.5], 'pointer');
    await getButton(page, 'Delete').click();
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(page.getByRole('alert')).toContainText('these trails first: Grzbietowy');
  });

  test('adds and connects a junction without a pointer', async ({ page, stack }) => {
    await createSegmentRow(1);
    await signIn(page, stack, 'editor', '/trail-network');

    await pressButton(page, /^Add junction$/);
    await getTextbox(page, 'Name').fill('Bród');
    await getTextbox(page, 'Coordinates').fill('50,9045 15,33');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', { name: 'Bród' })).toBeFocused();
    await pressButton(page, /^Draw segment$/);
    await page.getByLabel('From', { exact: true }).selectOption('Bród');
    await page.getByLabel('To', { exact: true }).selectOption('Junction 1');
    await pressButton(page, /^Add segment$/);

    await expect(page.getByRole('group', { name: 'Length' })).toContainText('500 m');
  });
});

test.describe('the trail form', () => {
  test('measures the segments clicked on the map', async ({ page, stack }) => {
    const segmentIds = await createSegmentRow(3);
    await signIn(page, stack, 'editor', '/trails/new');
    await getTextbox(page, 'Name').fill('Grzbietowy');

    await clickMap(page, [0.5, 0.5], 'pointer');
    await clickMap(page, [0.2, 0.5], 'pointer');

    await expect(page.getByRole('definition')).toHaveText(['2 km', '30 min', '0 m']);
    await publishItem(page);
    expect((await api.findItem<Trail>('/trails')).segmentIds).toEqual([
      segmentIds[1],
      segmentIds[0],
    ]);
  });

  test('names the gap before a segment that does not connect', async ({ page, stack }) => {
    await createSegmentRow(3);
    await signIn(page, stack, 'editor', '/trails/new');

    await clickMap(page, [0.2, 0.5], 'pointer');
    await clickMap(page, [0.8, 0.5], 'pointer');

    await expect(page.getByRole('alert')).toContainText(
      'Junction 3 – Junction 4 does not reach Junction 2',
    );
  });

  test('builds an out-and-back course without a pointer', async ({ page, stack }) => {
    await createSegmentRow(2);
    await signIn(page, stack, 'editor', '/trails/new');

    await page.getByRole('combobox', { name: 'Start' }).selectOption('Junction 3');
    await pressButton(page, /^Junction 2/);
    await pressButton(page, /^Junction 1/);
    await pressButton(page, /^Return the same way$/);

    await expect(page.getByRole('definition')).toHaveText(['4 km', '1 h', '0 m']);
  });

  test('saves a stop and an overridden time', async ({ page, stack }) => {
    const segmentIds = await createSegmentRow(1);
    const { id } = await api.send<Trail>('POST', '/trails', { name: { pl: 'Łąki' }, segmentIds });
    const place = await api.send<{ id: string }>('POST', '/places', {
      name: { pl: 'Kapliczka' },
      categoryId: 'monument',
      lat: LATITUDE,
      lon: START_LONGITUDE,
    });
    await signIn(page, stack, 'editor', `/trails/${id}`);

    await page.getByRole('checkbox', { name: 'Kapliczka' }).check();
    await getTextbox(page, 'Your own time (min)').fill('50');
    await publishItem(page);

    expect(await api.get(`/trails/${id}`)).toMatchObject({ placeIds: [place.id], durationMin: 50 });
  });
});
