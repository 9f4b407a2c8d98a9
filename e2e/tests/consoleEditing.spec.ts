import type { ApiSchemas } from '@okolo/common/api';

import {
  getButton,
  getTextbox,
  openItem,
  openMenuEntry,
  publishItem,
  signIn,
  uploadPlacePhoto,
} from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';

type Place = ApiSchemas['Place'];

let api: EditorApi;

test.beforeEach(async ({ page, stack }) => {
  api = await EditorApi.signIn(stack, 'admin');
  await signIn(page, stack, 'editor');
});

test.describe('an existing place', () => {
  let place: Place;

  async function renameAsOtherEditor(): Promise<void> {
    const { id, revision, status, categoryId, lat, lon } = place;
    await api.send('PUT', `/places/${id}`, {
      revision,
      status,
      categoryId,
      lat,
      lon,
      name: { pl: 'Ich nazwa' },
    });
  }

  test.beforeEach(async ({ page }) => {
    place = await api.findItem<Place>('/places', 'Rose Villa');
    await openItem(page, 'Places', 'Rose Villa');
    await getTextbox(page, 'Name').fill('Moja nazwa');
  });

  test('keeps the text when another editor has saved first', async ({ page }) => {
    await renameAsOtherEditor();

    await getButton(page, 'Publish').click();

    await expect(page.getByRole('alert')).toContainText('Another editor changed this');
    await expect(getTextbox(page, 'Name')).toHaveValue('Moja nazwa');
  });

  test('saves over the other editor’s version on request', async ({ page }) => {
    await renameAsOtherEditor();
    await getButton(page, 'Publish').click();

    await getButton(page, 'Save my version').click();

    await expect
      .poll(async () => (await api.get<Place>(`/places/${place.id}`)).name.pl)
      .toBe('Moja nazwa');
  });

  test('loads the other editor’s version on request', async ({ page }) => {
    await renameAsOtherEditor();
    await getButton(page, 'Publish').click();

    await getButton(page, 'Discard mine and load theirs').click();

    await expect(getTextbox(page, 'Name')).toHaveValue('Ich nazwa');
  });

  test('is saved as new after another editor has deleted it', async ({ page }) => {
    await api.send('DELETE', `/places/${place.id}?revision=${place.revision}`);
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('alert')).toContainText('Another editor deleted this');

    await getButton(page, 'Save as new').click();

    await expect(page).not.toHaveURL(new RegExp(place.id));
    await expect(getTextbox(page, 'Name')).toHaveValue('Moja nazwa');
  });

  test('keeps the text when the server is unreachable', async ({ page, stack }) => {
    await stack.stopProcess('api');

    await getButton(page, 'Publish').click();

    await expect(page.getByRole('alert')).toContainText('The server cannot be reached.');
    await expect(getTextbox(page, 'Name')).toHaveValue('Moja nazwa');
  });

  test('asks before leaving with unsaved changes', async ({ page }) => {
    await openMenuEntry(page, 'News');

    await getButton(
      page.getByRole('dialog', { name: 'Leave without saving?' }),
      'Keep editing',
    ).click();

    await expect(getTextbox(page, 'Name')).toHaveValue('Moja nazwa');
  });

  test('is withdrawn by Save draft after a confirmation', async ({ page }) => {
    await getButton(page, 'Save draft').click();

    await getButton(page, 'Withdraw and save').click();

    await expect
      .poll(async () => (await api.get<Place>(`/places/${place.id}`)).status)
      .toBe('draft');
  });

  test('disappears from the list after Delete', async ({ page }) => {
    await getButton(page, 'Delete').click();

    await getButton(page.getByRole('dialog'), 'Delete').click();
    await page.getByRole('searchbox').fill('Rose Villa');

    await expect(page.getByText('Nothing matches this search or filter.')).toBeVisible();
  });

  test('stores photos in the chosen order', async ({ page }) => {
    await uploadPlacePhoto(page, 'pond.1.png');

    await getButton(page, 'Move photo 2 earlier').click();
    await publishItem(page);

    const { photoUrls } = await api.get<Place>(`/places/${place.id}`);
    expect(photoUrls).toEqual([expect.any(String), place.photoUrls[0]]);
  });
});

test.describe('a new place', () => {
  test.beforeEach(async ({ page, stack }) => {
    await page.goto(`${stack.consoleUrl}/places/new`);
    await getTextbox(page, 'Name').fill('Apteka');
    await getTextbox(page, 'Coordinates').fill('50,9041 15,3487');
  });

  test('accepts coordinates in degrees, minutes and seconds', async ({ page }) => {
    await getTextbox(page, 'Coordinates').fill(`50°54'15"N 15°20'55"E`);

    await publishItem(page);

    await expect(getTextbox(page, 'Coordinates')).toHaveValue('50.904167, 15.348611');
  });

  test('reports swapped coordinates as outside the town', async ({ page }) => {
    await getTextbox(page, 'Coordinates').fill('15.3487, 50.9041');

    await getButton(page, 'Publish').click();

    await expect(getTextbox(page, 'Coordinates')).toHaveAccessibleDescription(/outside the town/);
  });

  test('stores a website without a scheme as https', async ({ page }) => {
    await getTextbox(page, 'Website').fill('www.example.org');

    await publishItem(page);

    await expect(getTextbox(page, 'Website')).toHaveValue('https://www.example.org');
  });

  test('rejects a javascript: website beside its field', async ({ page }) => {
    await getTextbox(page, 'Website').fill('javascript:alert(1)');

    await getButton(page, 'Publish').click();

    await expect(getTextbox(page, 'Website')).toHaveAccessibleDescription(/Enter a web address/);
  });

  test('opens the Polish tab when Publish lacks the Polish name', async ({ page }) => {
    await getTextbox(page, 'Name').clear();
    await page.getByRole('tab', { name: 'English' }).click();
    await getTextbox(page, 'Name').fill('Pharmacy');

    await getButton(page, 'Publish').click();

    await expect(page.getByRole('tab', { selected: true })).toContainText('Polski');
    await expect(getTextbox(page, 'Name')).toHaveAccessibleDescription(/before publishing/);
  });

  test('shows markup in a name as plain text', async ({ page }) => {
    const name = '<script>alert("x")</script> & Syn';
    await getTextbox(page, 'Name').fill(name);

    await publishItem(page);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
  });

  test('names an uploaded file that is not a photo', async ({ page }) => {
    const file = { name: 'scan.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') };

    await page.getByLabel('Drop photos').setInputFiles(file);

    await expect(page.getByRole('alert')).toContainText(/scan\.jpg was not added.*not a photo/);
  });
});

test('publishes the drafts of all pages at once', async ({ page, stack }) => {
  for (let index = 0; index < 25; index++) {
    await api.send('POST', '/news', { title: { pl: `Komunikat ${index}` } });
  }
  await page.goto(`${stack.consoleUrl}/news?search=Komunikat&status=draft`);

  await page.getByLabel('Select the drafts on this page').check();
  await getButton(page, 'Select drafts on all pages').click();
  await expect(page.getByText('25 drafts selected')).toBeVisible();
  await getButton(page, 'Publish selected').click();

  await expect(page.getByText('25 drafts published')).toBeVisible();
});

test.describe('in a London browser', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('enters and lists event times in town time across the clock change', async ({
    page,
    stack,
  }) => {
    await page.goto(`${stack.consoleUrl}/events/new`);
    await getTextbox(page, 'Title').fill('Noc duchów');
    await page.getByLabel('Starts').fill('2027-10-30T19:00');
    await page.getByLabel('Ends').fill('2027-10-31T19:00');

    await publishItem(page);
    await openMenuEntry(page, 'Events');

    const { startAt, endAt } = await api.findItem<ApiSchemas['Event']>('/events', 'Noc duchów');
    expect([new Date(startAt), new Date(endAt)]).toEqual([
      new Date('2027-10-30T17:00Z'),
      new Date('2027-10-31T18:00Z'),
    ]);
    await expect(page.getByRole('row', { name: 'Noc duchów' })).toContainText(
      /30 Oct 2027, 19:00.*31 Oct 2027, 19:00/,
    );
  });
});
