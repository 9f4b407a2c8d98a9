import { screen, waitFor } from '@testing-library/react-native';

import { resumeApp } from '../support/appState';
import { resetClock, setClock } from '../support/clock';
import { createEvent, createNewsItem } from '../support/factories';
import { createInstalledPhone, type Phone } from '../support/phone';
import {
  launchApp,
  navigateTo,
  pressButton,
  pressTab,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { serveFeed } from '../support/residentRoutes';
import {
  createPhoneWithSavedEvent,
  getReminderTimes,
  waitForRoute,
} from '../support/residentSteps';

const concert = createEvent({ startAt: '2027-06-18T17:00:00Z', endAt: '2027-06-18T18:30:00Z' });
const REMINDER_TIME = new Date('2027-06-18T16:00:00Z');

async function openPlanner(phone: Phone): Promise<Phone> {
  await launchApp(phone);
  await pressTab('Planner');
  return phone;
}

async function openPlannerWithConcert(): Promise<Phone> {
  const phone = await openPlanner(await createPhoneWithSavedEvent(concert, '1h'));
  await waitFor(() => expect(getReminderTimes(phone)).toEqual([REMINDER_TIME]));
  return phone;
}

beforeEach(() => setClock('2027-06-16T10:00:00Z'));
afterEach(resetClock);

describe('adding and removing', () => {
  it('leads from the empty planner to the events', async () => {
    await openPlanner(await createInstalledPhone());

    await pressButton('See what’s on');

    expect(await screen.findByRole('radio', { name: 'Events', checked: true })).toBeVisible();
  });

  it('adds an event from the list without a reminder', async () => {
    const phone = await renderApp({ content: { events: [concert] } });
    await navigateTo('NewsAndEvents', { tab: 'events' });

    await pressButton('Add Organ concert to planner');

    await screen.findByRole('button', { name: 'Remove Organ concert from planner' });
    expect(getReminderTimes(phone)).toEqual([]);
  });

  it('files a saved news item under today', async () => {
    const newsItem = createNewsItem();
    await renderApp({ content: { news: [newsItem] } });
    await navigateTo('NewsDetail', { newsId: newsItem.id });

    await pressButton('Add to planner');
    await pressTab('Planner');

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeVisible();
    expect(screen.getByText('New bridge opens')).toBeVisible();
  });

  it('opens a saved event', async () => {
    await openPlannerWithConcert();

    await pressButton(/^Organ concert/);

    await waitForRoute('EventDetail');
  });

  it('removes an item with its reminder', async () => {
    const phone = await openPlannerWithConcert();

    await pressButton('Remove Organ concert from planner');

    expect(await screen.findByText('Nothing planned yet')).toBeVisible();
    await waitFor(() => expect(getReminderTimes(phone)).toEqual([]));
  });

  it('restores the item with its reminder on Undo', async () => {
    const phone = await openPlannerWithConcert();
    await pressButton('Remove Organ concert from planner');
    await waitFor(() => expect(getReminderTimes(phone)).toEqual([]));

    await pressButton('Undo');

    expect(await screen.findByText('Organ concert')).toBeVisible();
    await waitFor(() => expect(getReminderTimes(phone)).toEqual([REMINDER_TIME]));
  });
});

describe('a saved event', () => {
  it('moves to another day with its reminder', async () => {
    const phone = await openPlannerWithConcert();
    const period = { startAt: '2027-06-20T12:00:00Z', endAt: '2027-06-20T14:00:00Z' };
    serveFeed(phone.server, { events: [{ ...concert, ...period }] });

    await resumeApp();

    expect(await screen.findByRole('heading', { name: 'Sunday, 20 June 2027' })).toBeVisible();
    await waitFor(() =>
      expect(getReminderTimes(phone)).toEqual([new Date('2027-06-20T11:00:00Z')]),
    );
  });

  it('is no longer available and has no reminder once deleted', async () => {
    const phone = await openPlannerWithConcert();
    serveFeed(phone.server, { events: [] });

    await resumeApp();

    expect(await screen.findByText('No longer available')).toBeVisible();
    await waitFor(() => expect(getReminderTimes(phone)).toEqual([]));
  });

  it('is no longer available after a package without it is installed', async () => {
    const phone = await createPhoneWithSavedEvent(concert);
    phone.server.publishVersion({ events: [] });
    await launchApp(phone);

    await pressButton('Update');
    await pressTab('Planner');

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  it('regains its reminder when it is published again', async () => {
    const phone = await openPlannerWithConcert();
    serveFeed(phone.server, { events: [] });
    await resumeApp();
    await screen.findByText('No longer available');

    serveFeed(phone.server, { events: [concert] });
    await resumeApp();

    await waitFor(() => expect(getReminderTimes(phone)).toEqual([REMINDER_TIME]));
  });

  it('stays, greyed, once it has ended', async () => {
    await openPlannerWithConcert();
    setClock('2027-06-18T18:31:00Z');

    await resumeApp();

    expect(await screen.findByText('Ended')).toBeVisible();
    expect(screen.getByText('Organ concert')).toHaveStyle({ color: '#5B6470' });
  });

  it('stays available with its reminder after the offline data is deleted', async () => {
    const phone = await launchApp(await createPhoneWithSavedEvent(concert, '1h'));
    await navigateTo('Settings');
    await pressButton('Delete offline data');
    await pressButton('Delete');
    await screen.findByText('The offline data is deleted.');

    await restartApp(phone);
    await pressButton('Later');
    await pressTab('Planner');

    expect(await screen.findByRole('button', { name: /^Organ concert/ })).toBeVisible();
    await waitFor(() => expect(getReminderTimes(phone)).toEqual([REMINDER_TIME]));
  });
});

describe('storage failures', () => {
  it('reports a failed save and keeps the item', async () => {
    const { services } = await openPlannerWithConcert();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'));

    await pressButton('Remove Organ concert from planner');

    expect(await screen.findByText(/Couldn’t save the change/)).toBeVisible();
    expect(screen.getByText('Organ concert')).toBeVisible();
  });

  it('asks for an app update when the format is newer', async () => {
    const phone = await createInstalledPhone();
    phone.services.storage.items.set('planner', '{"formatVersion":2}');

    await openPlanner(phone);

    expect(await screen.findByText(/Update the app/)).toBeVisible();
  });

  it('offers a new planner when the data is corrupt', async () => {
    const phone = await createInstalledPhone();
    phone.services.storage.items.set('planner', '{"formatVer');
    await openPlanner(phone);

    await pressButton('Start a new planner');

    expect(await screen.findByText('Nothing planned yet')).toBeVisible();
  });
});
