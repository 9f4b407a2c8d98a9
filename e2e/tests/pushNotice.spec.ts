import type { ApiSchemas } from '@okolo/common/api';
import type { Page } from '@playwright/test';

import { installGuide } from '../support/appSteps';
import { getButton, getTextbox, openMenuEntry, publishItem, signIn } from '../support/consoleSteps';
import { EditorApi } from '../support/editorApi';
import { expect, test } from '../support/fixtures';
import { setDeviceState } from '../support/phone';

function getNotificationTitles(phone: Page): Promise<string[]> {
  return phone.evaluate(() => window.simulator.notifications.shown.map(({ title }) => title));
}

/** The gateway polls on resume, which saves waiting for its interval. */
async function expectNotificationsAfterResume(phone: Page, titles: string[]): Promise<void> {
  await setDeviceState(phone, {});
  await expect.poll(() => getNotificationTitles(phone)).toEqual(titles);
}

async function waitForDeviceCount(api: EditorApi, expectedCount: number): Promise<void> {
  await expect
    .poll(() => api.get<ApiSchemas['PushAudience']>('/push/audience'))
    .toMatchObject({ deviceCount: expectedCount });
}

function sendNotice(api: EditorApi, title: string): Promise<unknown> {
  const text = { pl: title, de: '', en: '', cs: '' };
  return api.send('POST', '/push', {
    idempotencyKey: crypto.randomUUID(),
    title: text,
    body: text,
  });
}

test('acceptance check 8: a notice from the console reaches the app, and a tap opens its news item', async ({
  page,
  phone,
  stack,
}) => {
  const api = await EditorApi.signIn(stack);
  await installGuide(phone);
  await getButton(phone, 'Allow').click();
  await waitForDeviceCount(api, 1);

  await test.step('the editor publishes a news item', async () => {
    await signIn(page, stack, 'editor', '/news/new');
    await getTextbox(page, 'Title').fill('Nowy prom');
    await page.getByRole('tab', { name: 'English' }).click();
    await getTextbox(page, 'Title').fill('A new ferry');
    await getTextbox(page, 'Text').fill('It crosses the river every half hour.');
    await publishItem(page);
  });

  await test.step('the editor sends a notice that targets it, with a double click', async () => {
    const newsItem = await api.findItem<ApiSchemas['NewsItem']>('/news', 'A new ferry');
    await openMenuEntry(page, 'Push notices');
    await expect(page.getByRole('heading', { name: 'Push notices' })).toBeVisible();
    await getTextbox(page, 'Title').fill('Prom już pływa');
    await page.getByRole('tab', { name: 'English' }).click();
    await getTextbox(page, 'Title').fill('The ferry is running');
    await page.getByLabel('A tap opens').selectOption({ label: 'A news item' });
    await page.getByRole('combobox', { name: 'News item', exact: true }).selectOption(newsItem.id);
    await getButton(page, 'Send').click();
    await getButton(page, 'Send now').dblclick();
    await expect(page.getByText('Notice sent')).toBeVisible();
  });

  await test.step("the phone shows that notice once, and none of the town's earlier ones", async () => {
    await expectNotificationsAfterResume(phone, ['The ferry is running']);
  });

  await test.step('a tap opens the news item, and Back leads to Home', async () => {
    await phone.evaluate(() => {
      const { notifications } = window.simulator;
      notifications.pressNotification(notifications.shown[0]);
    });
    await expect(phone.getByText('It crosses the river every half hour.')).toBeVisible();
    await getButton(phone, 'Back').click();
    await expect(phone.getByRole('button', { name: /^The ferry is running/ })).toBeVisible();
  });
});

test('a notice sent during an opt-out raises no notification afterwards', async ({
  phone,
  stack,
}) => {
  const api = await EditorApi.signIn(stack);
  const notificationsSwitch = phone.getByRole('switch', { name: 'Notifications' });
  await installGuide(phone);
  await getButton(phone, 'Allow').click();
  await waitForDeviceCount(api, 1);
  await getButton(phone, 'Settings').click();

  await notificationsSwitch.click();
  await waitForDeviceCount(api, 0);
  await sendNotice(api, 'During the opt-out');
  await notificationsSwitch.click();
  await waitForDeviceCount(api, 1);
  await sendNotice(api, 'After the opt-out');

  await expectNotificationsAfterResume(phone, ['After the opt-out']);
});
